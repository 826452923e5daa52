import { screen } from "@testing-library/react-native"
import { addRelease, addSubmission } from "../../dev/fakeServer/missionRecords"
import type { Schemas } from "../../types/records"
import { fillField, pressButton } from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"
import { addStudentWork, openReview, passUndoWindow, pressOutcome } from "./reviewScenarios"

let environment: TestEnvironment
let release: Schemas["ReleaseDetail"]

beforeEach(() => {
	environment = createTestEnvironment()
	release = addRelease(environment.state)
})

const submitAs = (name: string, overrides?: Partial<Schemas["SubmissionDetail"]>) =>
	addStudentWork(environment, release, name, overrides)

function submitAfterRedos(redoCount: number) {
	const { state, student } = environment
	for (let count = 1; count <= redoCount; count++) {
		addSubmission(state, release, student, { status: "redo", feedback: `Hint ${count}` })
	}
	return addSubmission(state, release, student)
}

test("a redo needs feedback", async () => {
	submitAs("Ana Reis")
	await openReview(environment, "Ana Reis")
	await fillField("Feedback", "  ")

	await pressOutcome("Redo")

	expect(screen.getByRole("alert")).toHaveTextContent("Tell Ana what to change")
})

test("feedback of 501 characters is refused", async () => {
	submitAs("Ana Reis")
	await openReview(environment, "Ana Reis")
	await fillField("Feedback", "a".repeat(501))

	await pressOutcome("Approve")

	expect(screen.getByRole("alert")).toHaveTextContent("Use at most 500 characters")
})

test.each([
	["Redo anyway", "redo"],
	["Keep reviewing", "submitted"],
])("after the third-redo warning, %s leaves the status %s", async (answer, expectedStatus) => {
	const submission = submitAfterRedos(2)
	await openReview(environment, environment.student.name)
	await pressButton("Tell me more.")
	await pressOutcome("Redo")

	await pressButton(answer)
	await passUndoWindow()

	expect(submission.status).toBe(expectedStatus)
})

test("an earlier attempt shows with its feedback", async () => {
	submitAfterRedos(1)

	await openReview(environment, environment.student.name)

	expect(await screen.findByText("Redo: Hint 1")).toBeOnTheScreen()
})

test("both times show when the upload was delayed", async () => {
	const [queuedAt, submittedAt] = [8, 15].map((hour) => new Date(2020, 2, 9, hour).toISOString())
	submitAs("Ana Reis", { queuedAt, submittedAt })

	await openReview(environment, "Ana Reis")

	expect(screen.getByText(/^Sent .* at 8:00 · Received .* at 15:00$/)).toBeOnTheScreen()
})

test("a recent phrase is appended to the typed feedback", async () => {
	submitAs("Ben Novak", { status: "approved", feedback: "Lovely colours." })
	submitAs("Ana Reis")
	await openReview(environment, "Ana Reis")
	await fillField("Feedback", "Wow!")

	await pressButton("Lovely colours.")

	expect(screen.getByLabelText("Feedback")).toHaveDisplayValue("Wow! Lovely colours.")
})

test("typed feedback survives a restart", async () => {
	submitAs("Ana Reis")
	await openReview(environment, "Ana Reis")
	await fillField("Feedback", "Half a thought")
	screen.unmount()

	await openReview(environment, "Ana Reis")

	expect(screen.getByLabelText("Feedback")).toHaveDisplayValue("Half a thought")
})
