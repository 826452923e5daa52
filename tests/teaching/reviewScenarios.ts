import { act, fireEvent, screen } from "@testing-library/react-native"
import { addSubmission } from "../../dev/fakeServer/missionRecords"
import { addUser, enrollUser } from "../../dev/fakeServer/state"
import { UNDO_WINDOW_MS } from "../../hooks/useReviewForm"
import type { Schemas } from "../../types/records"
import { advanceAppTime, pressButton, pressTab, renderApp } from "../support/renderApp"
import { type TestEnvironment } from "../support/testEnvironment"

/** Enrols a new student called `name` and adds their submission for `release`. */
export function addStudentWork(
	{ state, schoolClass }: TestEnvironment,
	release: Schemas["ReleaseDetail"],
	name: string,
	overrides: Partial<Schemas["SubmissionDetail"]> = {},
) {
	const student = addUser(state, { name })
	enrollUser(student, schoolClass)
	return addSubmission(state, release, student, overrides)
}

export async function openQueue(environment: TestEnvironment) {
	await renderApp(environment, environment.teacher)
	await pressTab(/^Missions/)
	await pressTab(/Review queue/)
}

export async function openReview(environment: TestEnvironment, name: string) {
	await openQueue(environment)
	await pressButton(new RegExp(name))
}

export async function pressOutcome(name: "Approve" | "Redo") {
	const button = await screen.findByRole("button", { name, disabled: false })
	await act(async () => fireEvent.press(button))
}

export const passUndoWindow = () => advanceAppTime(UNDO_WINDOW_MS)
