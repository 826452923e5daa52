import { expect, type Page } from "@playwright/test"
import { attachFile, PHOTO_PATH, VIDEO_PATH } from "../../support/media"
import { getTestLogin } from "../ScenarioRunner"
import { openFromTab, pressButtons, pressTab, respondWith } from "../actions"
import type { Scenario } from "../scenario"

export async function writePost(page: Page, text = "Look what we grew this week!"): Promise<void> {
	await pressButtons(page, "Share with your class")
	await page.getByLabel("What would you like to share?").fill(text)
}

/** Scrolls the feed until it has rendered the element labelled `label`, and centres that element. */
async function scrollFeedTo(page: Page, label: RegExp): Promise<void> {
	const target = page.getByLabel(label).first()
	await expect(async () => {
		await page.getByTestId("feed").evaluate((feed) => (feed.scrollTop += 400))
		await expect(target).toBeAttached({ timeout: 500 })
	}).toPass({ intervals: [0] })
	await target.evaluate((element) => element.scrollIntoView({ block: "center" }))
}

/** Offline, the comment stays in the queue and leaves the demo school unchanged. */
async function queueCommentOffline(page: Page): Promise<void> {
	await pressButtons(page, "Comment, 3")
	await page.getByText("Mine has two leaves").waitFor()
	await page.context().setOffline(true)
	await page.getByLabel("Write a kind comment").fill("Mine is as tall as my pencil!")
	await pressButtons(page, "Send comment")
}

// The browser's media picker asks for the camera's permission, and prepares a file by fetching it.
function denyCameraPermission(): void {
	Object.assign(navigator.permissions, { query: async () => ({ state: "denied" }) })
}

function blockMediaPreparation(): void {
	const { fetch } = window
	window.fetch = (input, options) =>
		String(input).startsWith("blob:") ? new Promise(() => undefined) : fetch(input, options)
}

export const muralScenarios: Scenario[] = [
	{
		name: "mural",
		user: "maya",
		states: ["loading", "empty", "error", "offline", "archived", "long"],
		requestPattern: /^\/posts$/,
	},
	{
		name: "mural-video-offline",
		user: "maya",
		async open(page) {
			await scrollFeedTo(page, /^Play Helena/)
			await page.context().setOffline(true)
			await page.getByText(/^Offline/).waitFor()
			await pressButtons(page, "Play Helena")
		},
	},
	{
		name: "mural-new-posts",
		user: "maya",
		// Also has the demo school reloaded, which removes the post that `open` creates.
		changeData: ({ server }) =>
			server.executeSql("UPDATE posts SET edited_at = now() WHERE text LIKE 'Kindness Week%'"),
		async open(page, { school, server }) {
			const id = await server.executeSql("SELECT id FROM classes WHERE name = 'Class 5A'")
			await scrollFeedTo(page, /^Post by Grace/)
			await school.createPost(await school.signIn(getTestLogin("theo")), { id })
			await page.getByRole("button", { name: "New posts" }).waitFor()
		},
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
		name: "composer-remove-dialog",
		user: "maya",
		async open(page) {
			await writePost(page)
			await attachFile(page, VIDEO_PATH)
			await pressButtons(page, "Remove video")
		},
	},
	{
		name: "composer-camera-denied",
		user: "maya",
		async open(page) {
			await page.evaluate(denyCameraPermission)
			await pressButtons(page, "Post from your camera")
			await page.getByText("The camera is turned off").waitFor()
		},
	},
	{
		name: "composer-compression",
		user: "maya",
		async open(page) {
			await writePost(page)
			await page.evaluate(blockMediaPreparation)
			await attachFile(page, VIDEO_PATH)
			await page.getByRole("progressbar").waitFor()
		},
	},
	{
		name: "composer-edit",
		user: "maya",
		states: ["long"],
		open: openFromTab("Mural", "Options for Maya", "Edit"),
	},
	{
		name: "composer-too-long",
		user: "maya",
		open: (page) => writePost(page, "We planted beans. ".repeat(56)),
	},
	{
		name: "post-detail",
		user: "maya",
		states: ["loading", "empty", "error", "archived", "long"],
		requestPattern: /comments$/,
		open: openFromTab("Mural", "Comment, 3"),
	},
	{
		name: "post-removed",
		user: "maya",
		async open(page) {
			const message = "This post is no longer available"
			await respondWith(page, "**/posts/*", 404, { code: "post_not_found", message })
			await pressButtons(page, "Comment, 3")
			await page.getByText(message).waitFor()
		},
	},
	{ name: "comment-unsent", user: "maya", open: queueCommentOffline },
	{
		name: "comment-unsent-edit",
		user: "maya",
		async open(page) {
			await queueCommentOffline(page)
			await pressButtons(page, "Options for your unsent comment", "Edit")
		},
	},
	{
		name: "comment-menu",
		user: "helena",
		open: openFromTab("Mural", "Comment, 3", /^Options for Maya.*comment$/),
	},
	{ name: "photo-viewer", user: "maya", open: openFromTab("Mural", /^Open .*photo/) },
	{
		name: "mural-muted-with-two-pins",
		user: "maya",
		changeData: ({ server }) =>
			server.executeSql(`UPDATE class_members SET muted = true;
				UPDATE posts SET pinned_at = now() WHERE text LIKE 'Look at our new%'`),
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
		name: "mural-hidden-post",
		user: "helena",
		async open(page) {
			await page.getByRole("article").first().waitFor()
			await page.context().setOffline(true)
			await pressButtons(page, "Options for Helena", "Hide")
		},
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
