import type { Page } from "@playwright/test"
import { attachFile, PHOTO_PATH } from "../../support/media"
import { openFromTab, pressButtons, pressTab } from "../actions"
import type { Scenario } from "../scenario"

export async function writePost(page: Page): Promise<void> {
	await pressButtons(page, "Share with your class")
	await page.getByLabel("What would you like to share?").fill("Look what we grew this week!")
}

export const muralScenarios: Scenario[] = [
	{
		name: "mural",
		user: "maya",
		states: ["loading", "empty", "error", "offline", "archived", "long"],
		requestPattern: /^\/posts$/,
	},
	{ name: "mural-own-menu", user: "maya", open: openFromTab("Mural", "Options for Maya") },
	{
		name: "mural-delete-dialog",
		user: "maya",
		open: openFromTab("Mural", "Options for Maya", "Delete"),
	},
	{
		name: "mural-report-sheet",
		user: "maya",
		open: openFromTab("Mural", "Options for Helena", "Report"),
	},
	{ name: "composer", user: "maya", states: ["long"], open: openFromTab("Mural", "Share with") },
	{
		name: "composer-source-sheet",
		user: "maya",
		open: openFromTab("Mural", "Share with", "Add a photo"),
	},
	{
		name: "composer-photo",
		user: "maya",
		states: ["offline"],
		async open(page) {
			await writePost(page)
			await attachFile(page, PHOTO_PATH)
			await page.getByRole("button", { name: "Remove photo" }).waitFor()
		},
	},
	{
		name: "post-detail",
		user: "maya",
		states: ["loading", "empty", "error", "archived", "long"],
		requestPattern: /comments$/,
		open: openFromTab("Mural", "Comment, 3"),
	},
	{ name: "photo-viewer", user: "maya", open: openFromTab("Mural", /^Open .*photo/) },
	{
		name: "mural-muted",
		user: "maya",
		changeData: ({ server }) => server.executeSql("UPDATE class_members SET muted = true"),
	},
	{
		name: "mural-no-class",
		user: "maya",
		changeData: ({ server }) => server.executeSql("DELETE FROM class_members"),
	},
	{
		name: "mural-teacher-menu",
		user: "helena",
		states: ["long"],
		open: openFromTab("Mural", "Options for Maya"),
	},
	{
		name: "mural-share-sheet",
		user: "helena",
		open: openFromTab("Mural", "Options for Helena", "Share to another class"),
	},
	{
		name: "class-picker",
		user: "helena",
		states: ["long"],
		async open(page) {
			await pressTab(page, "Mural")
			await pressButtons(page, /Change class$/)
		},
	},
]
