const { defineConfig, globalIgnores } = require("eslint/config")
const expoConfig = require("eslint-config-expo/flat")

// A layer imports only the layers after it.
const LAYERS = ["navigation", "screens", "components", "hooks", "store", "services", "helpers"]
const NON_RELEASE_DIRECTORIES = ["dev", "e2e", "tests"]

const layerZones = LAYERS.map((layer, index) => ({
	target: `./${layer}`,
	from: [...LAYERS.slice(0, index), ...NON_RELEASE_DIRECTORIES].map((name) => `./${name}`),
}))
const entryZone = {
	target: ["./index.ts", "./App.tsx", "./types"],
	from: NON_RELEASE_DIRECTORIES.map((name) => `./${name}`),
}

module.exports = defineConfig([
	globalIgnores(["server", "types/api.ts", "**/dist", "**/.*/", "coverage"]),
	expoConfig,
	{
		rules: {
			"import/no-restricted-paths": ["error", { zones: [...layerZones, entryZone] }],
			// The type checker covers these, and they parse every imported package.
			"import/namespace": "off",
			"import/no-named-as-default": "off",
			"import/no-named-as-default-member": "off",
			"import/order": ["error", { alphabetize: { order: "asc" }, "newlines-between": "never" }],
		},
	},
	{
		files: ["**/*.config.js"],
		languageOptions: { globals: { __dirname: "readonly" } },
	},
])
