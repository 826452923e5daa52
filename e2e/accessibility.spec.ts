import AxeBuilder from "@axe-core/playwright"
import type { Page } from "@playwright/test"
import { sizes } from "../helpers/theme"
import { ScenarioRunner } from "./screenshots/ScenarioRunner"
import { listSmallControls } from "./screenshots/pageScripts"
import { SCENARIOS } from "./screenshots/scenarios"
import { expect, test } from "./support/fixtures"

const ROLE_TIMEOUT_MS = 600_000

async function listSeriousViolations(page: Page, ruleIds?: string[]): Promise<string[]> {
	const { violations } = await new AxeBuilder({ page })
		// Both settings save time: no second page is opened, and passing nodes are not described.
		.setLegacyMode()
		.options({ resultTypes: ["violations"], runOnly: ruleIds })
		.analyze()
	return violations
		.filter(({ impact }) => impact === "serious" || impact === "critical")
		.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`))
}

for (const user of new Set(SCENARIOS.map((scenario) => scenario.user))) {
	test(`the screens of ${user ?? "a signed-out user"} are accessible`, async ({
		browser,
		previewUrl,
		server,
	}) => {
		test.setTimeout(ROLE_TIMEOUT_MS)
		const runner = new ScenarioRunner(browser, previewUrl, server)

		for (const scenario of SCENARIOS.filter((scenario) => scenario.user === user)) {
			await test.step(scenario.name, async () => {
				const page = await runner.openScenario(scenario, "content")
				const smallControls = await page.evaluate(listSmallControls, sizes.touchTarget)
				const lightViolations = await listSeriousViolations(page)
				await page.emulateMedia({ colorScheme: "dark" })
				await runner.waitUntilIdle(page)
				// Only colours differ in the dark theme.
				const darkViolations = await listSeriousViolations(page, ["color-contrast"])

				expect
					.soft([...smallControls, ...lightViolations, ...darkViolations], scenario.name)
					.toEqual([])
			})
		}
		await runner.closePage()
	})
}
