import type { Page } from "@playwright/test"
import { openFromTab, pressButtons, pressTab } from "../actions"
import type { Scenario } from "../scenario"

function openReviewQueue(...buttonNames: (string | RegExp)[]) {
	return async (page: Page): Promise<void> => {
		await pressTab(page, "Missions")
		await openFromTab("Review queue", ...buttonNames)(page)
	}
}

const SEND_MISSION = ["Missions", "Send Listen first"] as const
const OPEN_RELEASE = ["Missions", "Write a thank-you card"] as const
const OPEN_STUDENT = ["Roster", "Imani"] as const

const scenarios: Scenario[] = [
	{
		name: "teaching",
		states: ["loading", "empty", "error", "offline", "archived", "long"],
		requestPattern: /^\/classes\/.+\/missions/,
		open: openFromTab("Missions"),
	},
	{ name: "send-mission", states: ["long"], open: openFromTab(...SEND_MISSION) },
	{ name: "send-mission-date-picker", open: openFromTab(...SEND_MISSION, "Opening date") },
	{
		name: "send-mission-time-picker",
		open: openFromTab(...OPEN_RELEASE, "Change dates", "Due time"),
	},
	{
		name: "release",
		states: ["loading", "empty", "error", "archived", "long"],
		requestPattern: /^\/releases\/.+\/students/,
		open: openFromTab(...OPEN_RELEASE),
	},
	{ name: "release-dates", open: openFromTab(...OPEN_RELEASE, "Change dates") },
	{
		name: "release-cancel-dialog",
		open: openFromTab("Missions", "Share your snack", "Cancel mission"),
	},
	{
		name: "review-queue",
		states: ["loading", "empty", "error", "archived", "long"],
		requestPattern: /^\/submissions/,
		open: openReviewQueue(),
	},
	{
		name: "review",
		states: ["offline", "archived", "long"],
		open: openFromTab(...OPEN_RELEASE, /Attempt \d of/),
	},
	{
		name: "review-finished",
		async open(page) {
			await openReviewQueue()(page)
			await page.getByRole("radio", { name: /^All classes/ }).waitFor()
			await pressTab(page, /^Missions$/)
			// The review stays in the queue, which the next scenario clears.
			await page.route("**/review", (route) => route.abort())
			await pressButtons(page, /^1 to review/, "Approve")
			await page.getByRole("button", { name: "Finish" }).waitFor()
		},
	},
	{
		name: "roster",
		states: ["loading", "empty", "error", "archived", "long"],
		requestPattern: /^\/roster/,
		open: openFromTab("Roster"),
	},
	{ name: "roster-sort-sheet", open: openFromTab("Roster", "Sort") },
	{
		name: "student-profile",
		states: ["loading", "error", "archived", "long"],
		requestPattern: /^\/users\//,
		open: openFromTab(...OPEN_STUDENT),
	},
	{ name: "reset-code-sheet", states: ["long"], open: openFromTab(...OPEN_STUDENT, "Reset code") },
	{
		name: "reset-code-issued",
		changeData: ({ server }) => server.executeSql("DELETE FROM password_reset_codes"),
		open: openFromTab(...OPEN_STUDENT, "Reset code", "Create code"),
	},
	{
		name: "lessons",
		states: ["loading", "empty", "error", "archived", "long"],
		requestPattern: /^\/lessons/,
		open: openFromTab("Lessons"),
	},
	{
		name: "lesson-plan",
		states: ["archived", "long"],
		open: openFromTab("Lessons", "What makes a good"),
	},
]

export const teachingScenarios = scenarios.map((scenario): Scenario => ({
	...scenario,
	user: "helena",
}))
