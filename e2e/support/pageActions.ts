import type { Locator, Page } from "@playwright/test"

export function getButton(page: Page, name: string | RegExp): Locator {
	return page.getByRole("button", { name, exact: true })
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
	return getButton(page, name).click()
}

/** A name matches its start, because a tab's name can end with a count. */
export function pressTab(page: Page, name: string): Promise<void> {
	return page.getByRole("tab", { name: new RegExp(`^${name}`) }).click()
}

export async function fillFields(page: Page, textsByLabel: Record<string, string>): Promise<void> {
	for (const [label, text] of Object.entries(textsByLabel)) {
		await page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text)
	}
}

export async function chooseOption(
	page: Page,
	fieldLabel: string,
	optionName: string,
): Promise<void> {
	await pressButton(page, new RegExp(`^${fieldLabel}:`))
	await page.getByRole("radio", { name: optionName }).click()
}

/** Returns the function that gives the number of taps since this call. */
export async function trackTaps(page: Page): Promise<() => number> {
	let tapCount = 0
	await page.exposeFunction("countTap", () => ++tapCount)
	await page.evaluate("addEventListener('pointerdown', () => countTap(), true)")
	return () => tapCount
}
