import type { Page } from "@playwright/test"
import { getTestLogin } from "../ScenarioRunner"
import { fillField, openFromTab, pressButtons } from "../actions"
import { disableLongTimers } from "../pageScripts"
import type { Scenario } from "../scenario"

async function editPhone(page: Page): Promise<void> {
	await openFromTab("Profile", "Edit profile")(page)
	await fillField(page, "Phone", "555 0199")
}

export const profileScenarios: Scenario[] = [
	{
		name: "inbox",
		user: "maya",
		states: ["loading", "empty", "error", "long"],
		requestPattern: /notifications/,
		open: (page) => pressButtons(page, "Inbox"),
	},
	{ name: "profile", user: "maya", states: ["long"], open: openFromTab("Profile") },
	{ name: "profile-edit", user: "maya", open: openFromTab("Profile", "Edit profile") },
	{ name: "profile-staff", user: "helena", states: ["long"], open: openFromTab("Profile") },
	{
		name: "profile-discard-dialog",
		user: "maya",
		async open(page) {
			await editPhone(page)
			await pressButtons(page, "Back")
		},
	},
	{
		name: "profile-saved-toast",
		user: "maya",
		async open(page) {
			await editPhone(page)
			await page.evaluate(disableLongTimers, 4000)
			await page.context().setOffline(true)
			await pressButtons(page, "Save")
			await page.getByText("It will upload when").waitFor()
		},
	},
	{ name: "sign-out-dialog", user: "maya", open: openFromTab("Profile", "Sign out") },
	{ name: "settings", user: "maya", open: openFromTab("Profile", "Settings") },
	{
		name: "settings-erase-dialog",
		user: "maya",
		open: openFromTab("Profile", "Settings", "Erase my account"),
	},
	{
		name: "settings-erasure-requested",
		user: "maya",
		changeData: ({ server }) => server.executeSql("UPDATE users SET erasure_requested_at = now()"),
		open: openFromTab("Profile", "Settings"),
	},
	{
		name: "change-password",
		user: "maya",
		open: openFromTab("Profile", "Settings", "Change password", "Save password"),
	},
	{
		name: "notification-banner",
		user: "maya",
		changeData: ({ server }) => server.executeSql("DELETE FROM notifications"),
		async open(page, { school, server }) {
			const id = await server.executeSql("SELECT id FROM posts WHERE text LIKE 'I painted%'")
			await page.getByRole("article").first().waitFor()
			await page.evaluate(disableLongTimers, 5000)
			await school.createComment(await school.signIn(getTestLogin("theo")), { id })
			await page.getByRole("button", { name: /^Notification:/ }).waitFor()
		},
	},
]
