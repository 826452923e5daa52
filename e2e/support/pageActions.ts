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
