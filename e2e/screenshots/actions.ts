import type { Page } from "@playwright/test"

/** A string matches the start of an accessible name. */
type Name = string | RegExp

function toPattern(name: Name): RegExp {
	return typeof name === "string" ? RegExp(`^${name.replace(/[^\w\s’…]/g, "\\$&")}`) : name
}

/** Presses a bottom tab or a segment. */
export async function pressTab(page: Page, name: Name): Promise<void> {
	await page
		.getByRole("tab", { name: toPattern(name) })
		.first()
		.click()
}

/** Presses the first button with each name, in order. */
export async function pressButtons(page: Page, ...names: Name[]): Promise<void> {
	for (const name of names) {
		await page
			.getByRole("button", { name: toPattern(name) })
			.first()
			.click()
	}
}

/** Returns an `open` function that presses a tab and then each button. */
export function openFromTab(tabName: Name, ...buttonNames: Name[]) {
	return async (page: Page): Promise<void> => {
		await pressTab(page, tabName)
		await pressButtons(page, ...buttonNames)
	}
}

export async function fillField(page: Page, label: string, text: string): Promise<void> {
	await page.getByLabel(label, { exact: true }).fill(text)
}

/** Answers every later request that matches `urlPattern`, until the scenario ends. */
export async function respondWith(
	page: Page,
	urlPattern: string,
	status: number,
	json: object,
): Promise<void> {
	await page.route(urlPattern, (route) =>
		route.fulfill({ status, json, headers: { "Access-Control-Allow-Origin": "*" } }),
	)
}
