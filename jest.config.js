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

const createProject = (platform) => ({
	preset: `jest-expo/${platform}`,
	displayName: platform,
	testMatch: ["<rootDir>/tests/**/*.test.ts?(x)"],
	modulePathIgnorePatterns: ["<rootDir>/server/", "<rootDir>/dev/package.json"],
	resolver: "react-native-worklets/jest/resolver.js",
	transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join("|")}))`],
	setupFilesAfterEnv: ["<rootDir>/tests/support/setUp.ts"],
})

module.exports = {
	projects: [createProject("ios"), createProject("android")],
	testTimeout: 60_000,
	coverageReporters: ["text-summary", "html"],
	coverageThreshold: { global: { branches: 80 } },
	collectCoverageFrom: [
		"App.tsx",
		"{components,helpers,hooks,navigation,screens,services,store}/**/*.{ts,tsx}",
	],
}
