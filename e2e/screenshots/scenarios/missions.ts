import type { Page } from "@playwright/test"
import { attachFile, PHOTO_PATH } from "../../support/media"
import { openFromTab, pressButtons, pressTab } from "../actions"
import { ROUTE_HANDLERS } from "../requestStates"
import type { Backend, Scenario } from "../scenario"

const REPEAT_REDO_ATTEMPTS = `
	INSERT INTO submissions
	SELECT copy.* FROM submissions, generate_series(2, 3) AS number, jsonb_populate_record(
		submissions, jsonb_build_object('id', gen_random_uuid(), 'attempt', number, 'media_key', NULL)
	) AS copy
	WHERE submissions.text = 'For the cook who always smiles.'`

function openSegment(segmentName: string, ...buttonNames: RegExp[]) {
	return async (page: Page): Promise<void> => {
		await pressTab(page, "Missions")
		await openFromTab(segmentName, ...buttonNames)(page)
	}
}

async function attachProofPhoto(page: Page): Promise<void> {
	await openFromTab("Missions", /Write a thank-you card/)(page)
	await attachFile(page, PHOTO_PATH)
	await page.getByText("Photo added").waitFor()
}

/** Makes the student's approvals unseen, for the missions whose titles start with `titles`. */
function reopenCelebrations(...titles: string[]) {
	return ({ server }: Backend) =>
		server.executeSql(
			`UPDATE submissions SET celebrated_at = NULL FROM missions
			WHERE missions.id = mission_id AND title ~ :'pattern'`,
			{ pattern: `^(${titles.join("|")})` },
		)
}

async function waitForCelebration(page: Page): Promise<void> {
	await page.getByRole("button", { name: "Close" }).waitFor()
}

export const missionScenarios: Scenario[] = [
	{
		name: "missions",
		user: "maya",
		states: ["loading", "empty", "error", "offline", "archived", "long"],
		requestPattern: /^\/me\/missions/,
		open: openFromTab("Missions"),
	},
	{ name: "missions-in-review", user: "maya", open: openSegment("In review") },
	{ name: "missions-done", user: "maya", open: openSegment("Done") },
	{
		name: "mission-new",
		user: "maya",
		states: ["archived", "long"],
		open: openFromTab("Missions", /Speak up for a friend/),
	},
	{
		name: "mission-missing-proof",
		user: "maya",
		open: openFromTab("Missions", /Speak up for a friend/, "Send"),
	},
	{
		name: "mission-redo",
		user: "maya",
		states: ["long"],
		open: openFromTab("Missions", /Write a thank-you card/),
	},
	{ name: "mission-photo", user: "maya", open: attachProofPhoto },
	{
		name: "mission-queued",
		user: "maya",
		async open(page) {
			await attachProofPhoto(page)
			await page.context().setOffline(true)
			await pressButtons(page, "Send again")
		},
	},
	{
		name: "mission-cancelled",
		user: "maya",
		async open(page) {
			await attachProofPhoto(page)
			await page.route("**/me/missions?*", (route) => ROUTE_HANDLERS.empty?.(route))
			// A reconnection refetches the missions.
			await page.context().setOffline(true)
			await page
				.getByText(/^Offline/)
				.filter({ visible: true })
				.waitFor()
			await page.context().setOffline(false)
			await page.getByText("This mission is no longer available").waitFor()
		},
	},
	{ name: "mission-sent", user: "maya", open: openSegment("In review", /Sent /) },
	{
		name: "mission-withdraw-dialog",
		user: "maya",
		async open(page) {
			await openSegment("In review", /Sent /)(page)
			await pressButtons(page, "Take it back")
		},
	},
	{ name: "mission-done", user: "maya", states: ["long"], open: openSegment("Done", /Approved /) },
	{
		name: "mission-attempt-limit",
		user: "maya",
		changeData: ({ server }) => server.executeSql(REPEAT_REDO_ATTEMPTS),
		open: openFromTab("Missions", /Write a thank-you card/, "Earlier attempts"),
	},
	{
		name: "journey",
		user: "maya",
		states: ["loading", "empty", "error", "long"],
		requestPattern: /^\/me\/journey/,
		open: openFromTab("Journey"),
	},
	{
		name: "journey-locked-patch",
		user: "maya",
		states: ["long"],
		open: openFromTab("Journey", "Brave Voice"),
	},
	{
		name: "journey-earned-patch",
		user: "maya",
		async open(page) {
			await openSegment("Done", /Help out/, /See my journey/)(page)
			await pressButtons(page, "Kind Heart")
		},
	},
	{
		name: "celebration-points",
		user: "maya",
		changeData: reopenCelebrations("Care for a plant", "Ask a big question"),
		open: waitForCelebration,
	},
	{
		name: "celebration-patch",
		user: "maya",
		states: ["long"],
		changeData: reopenCelebrations("Help out"),
		open: waitForCelebration,
	},
]
