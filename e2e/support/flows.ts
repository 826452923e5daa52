// Steps through the app's screens that several specs share.

import { expect, type Page } from "@playwright/test"
import { fillFields, pressButton, pressTab } from "./pageActions"

export async function acceptInvite(page: Page, code: string, name: string): Promise<Page> {
	await pressButton(page, "I have an invite code")
	await fillFields(page, { "Invite code": code })
	await pressButton(page, "Continue")
	await fillFields(page, { "Your name": name, "Choose a password": "a long password" })
	await pressButton(page, "Join")
	await expect(page.getByRole("tab", { name: "Profile" })).toBeVisible()
	return page
}

export async function fillComposer(page: Page, text: string): Promise<void> {
	await pressButton(page, "Share with your class…")
	await page.getByLabel("What would you like to share?").fill(text)
}

export async function openReviewQueue(page: Page): Promise<void> {
	await pressTab(page, "Missions")
	await pressTab(page, "Review queue")
}
