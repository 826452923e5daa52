import { defineConfig } from "@playwright/test"
import { CHROMIUM_ARGUMENTS, findChromium } from "./e2e/support/chromium"

export default defineConfig({
	testDir: "e2e",
	testMatch: "**/*.spec.ts",
	outputDir: "e2e/.output/results",
	globalSetup: "./e2e/support/globalSetup.ts",
	fullyParallel: true,
	forbidOnly: Boolean(process.env.CI),
	workers: 2,
	timeout: 90_000,
	expect: { timeout: 15_000 },
	reporter: "list",
	use: {
		launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
		actionTimeout: 20_000,
		screenshot: "only-on-failure",
	},
})
