import type { Page } from "@playwright/test"
import { attachFile, PHOTO_PATH } from "../../support/media"
import { openFromTab, pressButtons, respondWith } from "../actions"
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

export const uploadScenarios: Scenario[] = [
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
]
