import { openFromTab } from "../actions"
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
]

export const contentAdminScenarios = scenarios.map((scenario): Scenario => ({
	...scenario,
	user: "grace",
}))
