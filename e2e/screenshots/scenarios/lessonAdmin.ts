import { openFromTab, pressButtons } from "../actions"
import type { Scenario } from "../scenario"

const OPEN_LESSON = ["Lessons", "What makes a good"] as const

const scenarios: Scenario[] = [
	{
		name: "admin-lessons",
		states: ["loading", "empty", "error", "archived", "long"],
		requestPattern: /^\/lessons/,
		open: openFromTab("Admin", "Lessons"),
	},
	{
		name: "admin-schedule-sheet",
		states: ["archived"],
		open: openFromTab("Lessons", "Schedule options"),
	},
	{
		name: "admin-schedule-copy",
		states: ["archived", "long"],
		open: openFromTab("Lessons", "Schedule options", "Copy schedule"),
	},
	{ name: "admin-lesson-plan", open: openFromTab(...OPEN_LESSON) },
	{ name: "admin-lesson-form", states: ["long"], open: openFromTab(...OPEN_LESSON, "Edit") },
	{ name: "admin-lesson-copy", open: openFromTab(...OPEN_LESSON, "Copy") },
	{
		name: "admin-media",
		states: ["loading", "empty", "error", "long"],
		requestPattern: /^\/media-items/,
		open: openFromTab("Admin", "Media"),
	},
	{ name: "admin-media-form", open: openFromTab("Admin", "Media", /The first step/) },
	{
		name: "admin-discard-dialog",
		async open(page) {
			await openFromTab("Admin", "Media", "New video")(page)
			await page.getByRole("textbox", { name: "Title" }).fill("Taking turns")
			await pressButtons(page, "Back")
		},
	},
]

export const lessonAdminScenarios = scenarios.map((scenario): Scenario => ({
	...scenario,
	user: "grace",
}))
