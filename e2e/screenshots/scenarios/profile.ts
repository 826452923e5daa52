import type { Page } from "@playwright/test"
import { attachFile, PHOTO_PATH } from "../../support/media"
import { getTestLogin } from "../ScenarioRunner"
import { fillField, openFromTab, pressButtons, respondWith } from "../actions"
import { disableLongTimers } from "../pageScripts"
import type { Scenario } from "../scenario"
import { writePost } from "./mural"

async function queuePostOffline(page: Page): Promise<void> {
	await writePost(page)
	await page.context().setOffline(true)
	await pressButtons(page, /^Post$/)
}

async function postPhoto(page: Page): Promise<void> {
	await writePost(page)
	await attachFile(page, PHOTO_PATH)
	await page.getByRole("button", { name: "Remove photo" }).waitFor()
	await pressButtons(page, /^Post$/)
}

async function postRefusedPhoto(page: Page): Promise<void> {
	const refusal = { code: "file_too_large", message: "This photo is too big." }
	await respondWith(page, "**/media", 413, refusal)
	await postPhoto(page)
	await page.getByText("Your photo didn’t upload").first().waitFor()
}

async function editPhone(page: Page): Promise<void> {
	await openFromTab("Profile", "Edit profile")(page)
	await fillField(page, "Phone", "555 0199")
}

export const profileScenarios: Scenario[] = [
	{
		name: "media",
		user: "maya",
		states: ["loading", "empty", "error", "long"],
		requestPattern: /^\/media-items/,
		open: openFromTab("Media"),
	},
	{ name: "media-item", user: "maya", states: ["long"], open: openFromTab("Media", "Play ") },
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
	{ name: "uploads-empty", user: "maya", open: openFromTab("Profile", "Settings", "Uploads") },
	{ name: "uploads-on-mural", user: "maya", open: queuePostOffline },
	{
		name: "uploads-waiting",
		user: "maya",
		async open(page) {
			await queuePostOffline(page)
			await openFromTab("Profile", "Settings", "Uploads")(page)
		},
	},
	{ name: "uploads-failed-on-mural", user: "maya", open: postRefusedPhoto },
	{
		name: "uploads-failed-and-draft",
		user: "maya",
		async open(page) {
			await postRefusedPhoto(page)
			await writePost(page)
			await pressButtons(page, "Back", "1 upload not sent yet")
		},
	},
	{
		name: "uploads-progress",
		user: "maya",
		heldRequestPattern: /^\/media$/,
		async open(page) {
			await postPhoto(page)
			await openFromTab("Profile", "Settings", "Uploads")(page)
		},
	},
	{
		name: "uploads-discard-dialog",
		user: "maya",
		async open(page) {
			await queuePostOffline(page)
			await pressButtons(page, "1 upload not sent yet", "Discard")
		},
	},
	{
		name: "sign-out-unsent-sheet",
		user: "maya",
		async open(page) {
			await queuePostOffline(page)
			await openFromTab("Profile", "Sign out")(page)
		},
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
