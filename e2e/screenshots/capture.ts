import path from "node:path"
import type { Page } from "@playwright/test"
import { ROOT_DIRECTORY } from "../../dev/scripts/environment"
import { PHONE_VIEWPORT, test, type ScenarioRunner } from "./ScenarioRunner"
import { SQL_BY_STATE } from "./dataSets"
import { scaleText } from "./pageScripts"
import { getStates, STATES } from "./scenario"
import { SCENARIOS } from "./scenarios"

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "e2e/.output/screenshots")
const SMALL_VIEWPORT = { width: 320, height: 568 }
/** Shows what a phone reaches by scrolling. */
const TALL_VIEWPORT = { width: 390, height: 1700 }

async function saveScreenshot(runner: ScenarioRunner, page: Page, fileName: string): Promise<void> {
	await runner.waitUntilIdle(page)
	await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${fileName}.png`) })
}

const stateGroups = [
	STATES.filter((state) => !SQL_BY_STATE[state]),
	...STATES.filter((state) => SQL_BY_STATE[state]).map((state) => [state]),
]
const captures = stateGroups.flatMap((states) =>
	SCENARIOS.flatMap((scenario) =>
		getStates(scenario)
			.filter((state) => states.includes(state))
			.map((state) => ({ scenario, state, title: `${scenario.name}.${state}` })),
	),
)

for (const { scenario, state, title } of captures) {
	test(title, async ({ runner }) => {
		const page = await runner.openScenario(scenario, state)

		for (const [colorScheme, viewport] of [
			["light", PHONE_VIEWPORT],
			["dark", PHONE_VIEWPORT],
			["dark", SMALL_VIEWPORT],
			["light", SMALL_VIEWPORT],
		] as const) {
			await page.emulateMedia({ colorScheme })
			await page.setViewportSize(viewport)
			await saveScreenshot(runner, page, `${title}.${colorScheme}-${viewport.width}`)
		}
		if (state !== "content") return

		await page.setViewportSize(TALL_VIEWPORT)
		await saveScreenshot(runner, page, `${title}.tall`)
		await page.setViewportSize(PHONE_VIEWPORT)
		await runner.waitUntilIdle(page)
		await page.evaluate(scaleText, 2)
		await saveScreenshot(runner, page, `${title}.text-200`)
	})
}
