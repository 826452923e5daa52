import { act, screen } from "@testing-library/react-native"
import { applyReview } from "../../dev/fakeServer/missionEffects"
import { addMission, addRelease } from "../../dev/fakeServer/missionRecords"
import type { Schemas } from "../../types/records"
import { pressButton, pressTab, renderApp } from "../support/renderApp"
import type { TestEnvironment } from "../support/testEnvironment"

export function releaseMission(
	{ state }: TestEnvironment,
	missionOverrides: Partial<Schemas["MissionRecord"]> = {},
	releaseOverrides: Partial<Schemas["ReleaseDetail"]> = {},
): Schemas["ReleaseDetail"] {
	const missionId = addMission(state, missionOverrides).id
	return addRelease(state, { missionId, ...releaseOverrides })
}

export async function approveSubmission(
	{ state, teacher, sockets }: TestEnvironment,
	submission: Schemas["SubmissionDetail"],
	feedback?: string,
): Promise<void> {
	const context = { state, user: teacher, emit: sockets.emit }
	await act(async () => applyReview(context, submission, { outcome: "approve", feedback }))
}

export async function restartApp(environment: TestEnvironment): Promise<void> {
	screen.unmount()
	await renderApp(environment)
}

/** Opens the default mission from a segment of the Missions tab. */
export async function openMission(segment = /^Available/): Promise<void> {
	await pressTab("Missions")
	await pressTab(segment)
	await pressButton(/Write a thank-you card/)
}
