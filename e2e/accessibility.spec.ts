import { readFileSync } from "node:fs"
import type * as Axe from "axe-core"
import { sizes } from "../helpers/theme"
import { test } from "./screenshots/ScenarioRunner"
import { listSmallControls } from "./screenshots/pageScripts"
import { SCENARIOS } from "./screenshots/scenarios"
import { expect } from "./support/fixtures"

const AXE_SOURCE = readFileSync(require.resolve("axe-core/axe.min.js"), "utf8")

/** The global that `AXE_SOURCE` defines in the page. */
declare const axe: typeof Axe

/** Runs in the browser, with every rule unless `ruleIds` is given. */
async function listSeriousViolations(ruleIds?: string[]): Promise<string[]> {
	const { violations } = await axe.run({ resultTypes: ["violations"], runOnly: ruleIds })
	return violations
		.filter(({ impact }) => impact === "serious" || impact === "critical")
		.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`))
}

for (const scenario of SCENARIOS) {
	test(`${scenario.name} is accessible to ${scenario.user ?? "a guest"}`, async ({ runner }) => {
		const page = await runner.openScenario(scenario, "content")
		await page.evaluate(AXE_SOURCE)

		const smallControls = await page.evaluate(listSmallControls, sizes.touchTarget)
		const lightViolations = await page.evaluate(listSeriousViolations, undefined)
		await page.emulateMedia({ colorScheme: "dark" })
		await runner.waitUntilIdle(page)
		// Only colours differ in the dark theme.
		const darkViolations = await page.evaluate(listSeriousViolations, ["color-contrast"])

		expect([...smallControls, ...lightViolations, ...darkViolations]).toEqual([])
	})
}
