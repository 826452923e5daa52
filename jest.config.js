const TRANSFORMED_PACKAGES = [
	"react-native",
	"@react-native",
	"expo",
	"@expo",
	"@react-navigation",
	"standard-navigation",
	"@reduxjs/toolkit",
	"react-redux",
	"immer",
	"@shopify/flash-list",
	"color",
	"uuid",
]

const createProject = (platform, testMatch) => ({
	preset: `jest-expo/${platform}`,
	displayName: platform,
	testMatch,
	modulePathIgnorePatterns: ["<rootDir>/server/", "<rootDir>/dev/package.json"],
	resolver: "react-native-worklets/jest/resolver.js",
	transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join("|")}))`],
	setupFilesAfterEnv: ["<rootDir>/tests/support/setUp.ts"],
})

module.exports = {
	projects: [
		createProject("ios", ["<rootDir>/tests/**/*.test.ts?(x)"]),
		// The other .ts tests render nothing and call no native module, so one platform covers them.
		createProject("android", ["<rootDir>/tests/**/*.test.tsx", "<rootDir>/tests/device/*.test.ts"]),
	],
	// A worker otherwise grows to 1.4 GB, and can take longer to exit than the 500 ms that Jest waits.
	workerIdleMemoryLimit: "600MB",
	testTimeout: 60_000,
	coverageReporters: ["text-summary", "html"],
	coverageThreshold: { global: { branches: 80 } },
	collectCoverageFrom: [
		"App.tsx",
		"{components,helpers,hooks,navigation,screens,services,store}/**/*.{ts,tsx}",
	],
}
