import type { Page } from "@playwright/test"
import { openFromTab, pressButtons, pressTab, respondWith } from "../actions"
import { disableLongTimers } from "../pageScripts"
import type { Scenario } from "../scenario"

const SEND_MISSION = ["Missions", "Send Listen first"] as const
const OPEN_RELEASE = ["Missions", "Write a thank-you card"] as const
const OPEN_STUDENT = ["Roster", "Imani"] as const

const MAKE_LAST_ATTEMPT_LATE = `
	UPDATE submissions SET attempt = 3, queued_at = submitted_at - interval '3 hours'
	WHERE attempt = 2 AND status = 'submitted';
	UPDATE releases SET due_at = now() - interval '5 days' WHERE due_at > now() AND opens_at < now() - interval '5 days'`
const REOPEN_OTHER_CLASS_WORK = `
	UPDATE submissions SET status = 'submitted', reviewed_by = NULL, reviewed_at = NULL, celebrated_at = NULL
	FROM classes WHERE classes.id = class_id AND name = 'Class 5B' AND feedback IS NULL`
const ARCHIVED_REFUSAL = { code: "class_archived", message: "This class is archived." }

function openReviewQueue(...buttonNames: (string | RegExp)[]) {
	return async (page: Page): Promise<void> => {
		await pressTab(page, "Missions")
		await openFromTab("Review queue", ...buttonNames)(page)
	}
}

/** Approve is disabled for a moment after a submission opens. An archived class has no Approve. */
async function waitUntilReviewUnlocks(page: Page): Promise<void> {
	await page.getByRole("heading", { name: "The mission" }).waitFor()
	await page.getByRole("button", { name: "Approve", disabled: true }).waitFor({ state: "hidden" })
}

async function sendOffline(page: Page): Promise<void> {
	await openFromTab(...SEND_MISSION)(page)
	await page.context().setOffline(true)
	await pressButtons(page, "Send mission")
}

async function approveOffline(page: Page): Promise<void> {
	await openReviewQueue(/Ben Novak/)(page)
	await page.context().setOffline(true)
	await pressButtons(page, "Approve")
}

const scenarios: Scenario[] = [
	{
		name: "teaching",
		states: ["loading", "empty", "error", "offline", "archived", "long"],
		requestPattern: /^\/classes\/.+\/missions/,
		open: openFromTab("Missions"),
	},
	{ name: "send-mission", states: ["long"], open: openFromTab(...SEND_MISSION) },
	{
		name: "send-mission-errors",
		async open(page) {
			await openFromTab(...SEND_MISSION)(page)
			await page.getByRole("checkbox", { name: /^Class 5A/ }).click()
			await pressButtons(page, "Send mission")
		},
	},
	{
		name: "send-mission-waiting",
		async open(page) {
			await page.evaluate(disableLongTimers, 4000)
			await sendOffline(page)
			await page.getByText("waiting to upload", { exact: true }).scrollIntoViewIfNeeded()
		},
	},
	{
		name: "send-mission-failed",
		async open(page) {
			await respondWith(page, "**/releases", 403, ARCHIVED_REFUSAL)
			await openFromTab(...SEND_MISSION, "Send mission")(page)
			await page.getByRole("button", { name: "Retry" }).scrollIntoViewIfNeeded()
		},
	},
	{ name: "send-mission-date-picker", open: openFromTab(...SEND_MISSION, "Opening date") },
	{
		name: "send-mission-month-picker",
		open: openFromTab(...SEND_MISSION, "Opening date", /Choose month and year$/),
	},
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
		name: "release-waiting",
		async open(page) {
			await sendOffline(page)
			await pressButtons(page, "Listen first")
		},
	},
	{ name: "release-scheduled", open: openFromTab("Missions", "Share your snack") },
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
		name: "review-queue-classes",
		changeData: ({ server }) => server.executeSql(REOPEN_OTHER_CLASS_WORK),
		async open(page) {
			await openReviewQueue()(page)
			await page.getByRole("radio", { name: /^All classes/ }).click()
		},
	},
	{
		name: "review",
		states: ["offline", "archived", "long"],
		async open(page) {
			await openFromTab(...OPEN_RELEASE, /Attempt \d of/)(page)
			await waitUntilReviewUnlocks(page)
		},
	},
	{
		name: "review-video",
		states: ["offline"],
		async open(page) {
			await openReviewQueue(/Ravi Menon/)(page)
			await waitUntilReviewUnlocks(page)
		},
	},
	{ name: "review-redo-error", open: openReviewQueue(/Ben Novak/, "Redo") },
	{ name: "review-outcome", open: openFromTab(...OPEN_RELEASE, /Maya Okafor/) },
	{
		name: "review-last-attempt-dialog",
		changeData: ({ server }) => server.executeSql(MAKE_LAST_ATTEMPT_LATE),
		open: openReviewQueue(/Chloe Sato/, "Tell me more.", "Redo"),
	},
	{
		name: "review-withdrawn",
		async open(page) {
			await respondWith(page, "**/submissions/*", 404, {
				code: "not_found",
				message: "This was not found.",
			})
			await openFromTab(...OPEN_RELEASE, /Maya Okafor/)(page)
		},
	},
	{
		name: "review-undo",
		async open(page) {
			await page.evaluate(disableLongTimers, 4000)
			await approveOffline(page)
		},
	},
	{
		name: "review-queue-waiting",
		async open(page) {
			await approveOffline(page)
			await pressButtons(page, "Back")
			await page.getByText("waiting to upload", { exact: true }).scrollIntoViewIfNeeded()
		},
	},
	{
		name: "review-queue-failed",
		async open(page) {
			await respondWith(page, "**/review", 403, ARCHIVED_REFUSAL)
			await openReviewQueue(/Ben Novak/, "Well done!", "Approve")(page)
			await page.getByRole("button", { name: "Undo" }).waitFor()
			await pressButtons(page, "Back")
			await page.getByText("Your approval didn’t upload").first().waitFor()
		},
	},
	{
		name: "review-finished",
		async open(page) {
			await openReviewQueue()(page)
			await page.getByRole("button", { name: /Ben Novak/ }).waitFor()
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
		name: "roster-sorted",
		async open(page) {
			await openFromTab("Roster", "Sort")(page)
			await page.getByRole("radio", { name: "Most points" }).click()
		},
	},
	{
		name: "roster-no-match",
		async open(page) {
			await pressTab(page, "Roster")
			await page.getByRole("searchbox").fill("Quentin")
		},
	},
	{
		name: "student-profile",
		states: ["loading", "error", "archived", "long"],
		requestPattern: /^\/users\//,
		open: openFromTab(...OPEN_STUDENT),
	},
	{
		name: "student-profile-waiting",
		async open(page) {
			await openFromTab(...OPEN_STUDENT)(page)
			const muteSwitch = page.getByRole("switch", { name: /^Mute/ })
			await muteSwitch.waitFor()
			await page.context().setOffline(true)
			await muteSwitch.click()
			await page.getByText("waiting to upload", { exact: true }).scrollIntoViewIfNeeded()
		},
	},
	{ name: "student-photo-dialog", open: openFromTab(...OPEN_STUDENT, "Remove photo") },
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
	{
		name: "reports-waiting",
		async open(page) {
			await openFromTab("Profile", "Reports")(page)
			await page.getByRole("button", { name: "Dismiss" }).waitFor()
			await page.context().setOffline(true)
			await pressButtons(page, "Hide post")
		},
	},
	{
		name: "reports-failed",
		async open(page) {
			await respondWith(page, "**/resolve", 409, {
				code: "already_resolved",
				message: "This report has already been handled",
			})
			await openFromTab("Profile", "Reports", "Dismiss")(page)
			await page.getByRole("button", { name: "Retry" }).waitFor()
		},
	},
]

export const teachingScenarios = scenarios.map((scenario): Scenario => ({
	...scenario,
	user: "helena",
}))
