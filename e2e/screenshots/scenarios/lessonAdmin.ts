import { attachFile, VIDEO_PATH } from "../../support/media"
import { fillField, openFromTab, pressButtons, pressTab, respondWith } from "../actions"
import { disableLongTimers } from "../pageScripts"
import type { Scenario } from "../scenario"

const TEACH_CLASS_5A = `
	INSERT INTO class_members (class_id, user_id) SELECT classes.id, users.id FROM classes, users
	WHERE starts_with(classes.name, 'Class 5A') AND role = 'coordinator'`

const OPEN_LESSON = ["Lessons", "What makes a good"] as const

/** Runs in the browser. Each file upload reports `percent` and is never sent. */
function stallUploads(percent: number): void {
	const { send } = XMLHttpRequest.prototype
	XMLHttpRequest.prototype.send = function (body) {
		if (!(body instanceof FormData)) return send.call(this, body)
		const progress = { lengthComputable: true, loaded: percent, total: 100 }
		this.upload.dispatchEvent(new ProgressEvent("progress", progress))
	}
}

const scenarios: Scenario[] = [
	{
		name: "teaching-coordinator",
		changeData: ({ server }) => server.executeSql(TEACH_CLASS_5A),
		async open(page) {
			await pressTab(page, "Teaching")
			await pressTab(page, "Roster")
		},
	},
	{
		name: "admin-lessons",
		states: ["loading", "empty", "error", "archived", "long"],
		requestPattern: /^\/lessons/,
		open: openFromTab("Admin", "Lessons"),
	},
	{
		name: "admin-lessons-of-class",
		async open(page) {
			await openFromTab("Admin", "Lessons")(page)
			await page.getByRole("radio", { name: "Class 5B" }).click()
		},
	},
	{
		name: "admin-schedule-sheet",
		states: ["archived"],
		open: openFromTab("Lessons", "Schedule options"),
	},
	{
		name: "admin-schedule-copy",
		states: ["empty", "long"],
		requestPattern: /^\/lessons/,
		open: openFromTab("Lessons", "Schedule options", "Copy schedule"),
	},
	{ name: "admin-lesson-plan", open: openFromTab(...OPEN_LESSON) },
	{
		name: "admin-lesson-plan-blank",
		changeData: ({ server }) => server.executeSql("UPDATE lessons SET objectives = '', steps = ''"),
		open: openFromTab("Lessons", "Our class garden"),
	},
	{
		name: "admin-lesson-form",
		// An archived class's lesson opens as a plan that can only be copied.
		states: ["archived", "long"],
		open: openFromTab("Admin", ...OPEN_LESSON),
	},
	{
		name: "admin-lesson-new",
		// Without an active class, the form leads to creating one.
		states: ["archived"],
		open: openFromTab("Admin", "Lessons", "New lesson"),
	},
	{ name: "admin-lesson-errors", open: openFromTab("Admin", "Lessons", "New lesson", "Save") },
	{
		name: "admin-lesson-upload-failed",
		async open(page) {
			await respondWith(page, "**/media", 413, {
				code: "file_too_large",
				message: "This video is too big.",
			})
			await openFromTab(...OPEN_LESSON, "Edit")(page)
			await attachFile(page, VIDEO_PATH)
			await page.getByRole("button", { name: "Retry" }).scrollIntoViewIfNeeded()
		},
	},
	{ name: "admin-lesson-copy", open: openFromTab(...OPEN_LESSON, "Copy") },
	{
		name: "admin-media",
		states: ["loading", "empty", "error", "long"],
		requestPattern: /^\/media-items/,
		open: openFromTab("Admin", "Media"),
	},
	{ name: "admin-media-form", open: openFromTab("Admin", "Media", /The first step/) },
	{ name: "admin-media-errors", open: openFromTab("Admin", "Media", "New video", "Save") },
	{
		name: "admin-media-uploading",
		async open(page) {
			await openFromTab("Admin", "Media", "New video")(page)
			await page.evaluate(stallUploads, 60)
			// An upload without progress would otherwise time out.
			await page.evaluate(disableLongTimers, 10_000)
			await attachFile(page, VIDEO_PATH)
			await page.getByText("Uploading · 60%").waitFor()
		},
	},
	{
		name: "admin-discard-dialog",
		async open(page) {
			await openFromTab("Admin", "Media", "New video")(page)
			await fillField(page, "Title", "Taking turns")
			await pressButtons(page, "Back")
		},
	},
]

export const lessonAdminScenarios = scenarios.map((scenario): Scenario => ({
	...scenario,
	user: "grace",
}))
