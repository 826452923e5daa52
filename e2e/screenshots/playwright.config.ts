import { defineConfig } from "@playwright/test"
import baseConfig from "../../playwright.config"

export default defineConfig(baseConfig, {
	testDir: ".",
	testMatch: "capture.ts",
	outputDir: "../.output/screenshot-results",
	globalSetup: "../support/globalSetup.ts",
	// Tests run in file order, which groups them by data set and user.
	fullyParallel: false,
	timeout: 240_000,
})
