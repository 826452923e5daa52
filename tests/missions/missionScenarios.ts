import { act } from "@testing-library/react-native"
import { applyReview } from "../../dev/fakeServer/missionEffects"
import { addMission, addRelease, addSubmission } from "../../dev/fakeServer/missionRecords"
import type { Schemas } from "../../types/records"
import { fillField, pressButton, pressTab, renderApp } from "../support/renderApp"
import type { TestEnvironment } from "../support/testEnvironment"

export const TEXT_LABEL = "Tell what you did"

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

/** Opens the default mission from a segment of the Missions tab. */
export async function openMission(segment = /^Available/): Promise<void> {
	await pressTab("Missions")
	await pressTab(segment)
	await pressButton(/Write a thank-you card/)
}

/** Releases the default mission and adds one attempt of the student for each status. */
export function addAttempts(
	environment: TestEnvironment,
	...statuses: ("submitted" | "approved" | "redo")[]
) {
	const release = releaseMission(environment)
	return statuses.map((status) =>
		addSubmission(environment.state, release, environment.student, { status }),
	)
}

export async function startOnMission(environment: TestEnvironment, segment?: RegExp) {
	await renderApp(environment, environment.student)
	await openMission(segment)
}

export async function sendText(text: string) {
	await fillField(TEXT_LABEL, text)
	await pressButton(/^Send( again)?$/)
}

export function submitMission(
	environment: TestEnvironment,
	title: string,
	status: "submitted" | "approved" = "submitted",
) {
	const release = releaseMission(environment, { title })
	return addSubmission(environment.state, release, environment.student, { status })
}
