// A school with more classes than one page holds.
import type { Page } from "@playwright/test"
import { openFromTab, pressButtons, pressTab } from "../actions"
import type { Scenario } from "../scenario"

const ADD_CLASSES = `
	INSERT INTO classes (id, name, search_key, term)
	SELECT gen_random_uuid(), name, lower(name), 'This year'
	FROM unnest(ARRAY['Hillside', 'Oakwood', 'Riverside', 'Westfield']) school,
		generate_series(1, 300) number, concat(school, ' ', number) name`

async function searchClasses(page: Page, search: string): Promise<void> {
	const response = page.waitForResponse(/\/classes\?.*search=/)
	await page.getByRole("searchbox", { name: "Search classes" }).fill(search)
	await response
}

async function chooseCopyTargets(page: Page): Promise<void> {
	await openFromTab("Admin", "Lessons", "Copy What", "Choose classes")(page)
	await searchClasses(page, "oak 29")
	await page.getByRole("checkbox", { name: /^Oakwood 129/ }).click()
	await page.getByRole("checkbox", { name: /^Oakwood 229/ }).click()
}

const scenarios: Scenario[] = [
	{
		name: "district-class-search",
		async open(page) {
			await openFromTab("Admin", "Invites", "Invite someone")(page)
			await pressTab(page, "Teacher")
			await pressButtons(page, "Class:")
		},
	},
	{ name: "district-copy-search", open: chooseCopyTargets },
	{
		name: "district-lesson-copy",
		async open(page) {
			await chooseCopyTargets(page)
			await pressButtons(page, "Done")
			await page.getByRole("checkbox", { name: /^Oakwood 229/ }).scrollIntoViewIfNeeded()
		},
	},
	{ name: "district-lessons", open: openFromTab("Admin", "Lessons") },
]

export const districtScenarios = scenarios.map((scenario): Scenario => ({
	...scenario,
	user: "grace",
	changeData: ({ server }) => server.executeSql(ADD_CLASSES),
}))
