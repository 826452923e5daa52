import { openFromTab, pressButtons } from "../actions"
import type { Scenario } from "../scenario"

const LIST_STATES: Scenario["states"] = ["loading", "empty", "error", "long"]
const OPEN_LESSON = ["Lessons", "What makes a good"] as const

const scenarios: Scenario[] = [
	{
		name: "admin-values",
		states: LIST_STATES,
		requestPattern: /^\/values/,
		open: openFromTab("Admin", "Values"),
	},
	{
		name: "admin-value-form",
		states: ["offline", "long"],
		open: openFromTab("Admin", "Values", "Kindness"),
	},
	{
		name: "admin-value-delete-dialog",
		open: openFromTab("Admin", "Values", "Kindness", "Delete value"),
	},
	{ name: "admin-value-order", open: openFromTab("Admin", "Values", "Reorder") },
	{
		name: "admin-missions",
		states: LIST_STATES,
		requestPattern: /^\/(missions|values)/,
		open: openFromTab("Admin", "Missions"),
	},
	{ name: "admin-mission-form", open: openFromTab("Admin", "Missions", "Help out") },
	{ name: "admin-mission-errors", open: openFromTab("Admin", "Missions", "New mission", "Save") },
	{
		name: "admin-mission-value-sheet",
		open: openFromTab("Admin", "Missions", "Help out", "Value:"),
	},
	{ name: "admin-mission-order-sheet", open: openFromTab("Admin", "Missions", "Reorder") },
	{
		name: "admin-mission-order",
		states: ["long"],
		async open(page) {
			await openFromTab("Admin", "Missions", "Reorder")(page)
			await page
				.getByRole("dialog")
				.getByRole("button", { name: /^Kindness/ })
				.click()
		},
	},
	{
		name: "admin-patches",
		states: LIST_STATES,
		requestPattern: /^\/patches/,
		open: openFromTab("Admin", "Patches"),
	},
	{ name: "admin-patch-form", open: openFromTab("Admin", "Patches", "Kind Heart") },
	{
		name: "admin-lessons",
		states: [...LIST_STATES, "archived"],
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
		states: LIST_STATES,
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

export const contentAdminScenarios = scenarios.map((scenario): Scenario => ({
	...scenario,
	user: "grace",
}))
