import { fillField, openFromTab, pressButtons } from "../actions"
import type { Scenario } from "../scenario"

const LIST_STATES: Scenario["states"] = ["loading", "empty", "error", "long"]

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
	{
		name: "admin-value-in-use",
		open: openFromTab("Admin", "Values", "Kindness", "Delete value", /^Delete$/),
	},
	{
		name: "admin-value-saved-offline",
		async open(page) {
			await openFromTab("Admin", "Values", "New value")(page)
			await fillField(page, "Name", "Patience")
			await page.context().setOffline(true)
			await pressButtons(page, "Save")
			await page.getByRole("alert").last().waitFor()
		},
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
	{
		name: "admin-mission-order",
		states: ["long"],
		open: openFromTab("Admin", "Missions", "Reorder Kindness"),
	},
	{
		name: "admin-patches",
		states: LIST_STATES,
		requestPattern: /^\/patches/,
		open: openFromTab("Admin", "Patches"),
	},
	{ name: "admin-patch-form", open: openFromTab("Admin", "Patches", "Kind Heart") },
	{
		name: "admin-patch-unreachable",
		async open(page) {
			await openFromTab("Admin", "Patches", "Kind Heart")(page)
			await fillField(page, "Approved missions needed", "9")
		},
	},
]

export const contentAdminScenarios = scenarios.map((scenario): Scenario => ({
	...scenario,
	user: "grace",
}))
