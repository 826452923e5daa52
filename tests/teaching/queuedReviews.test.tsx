import { act, fireEvent, screen } from "@testing-library/react-native"
import { addRelease } from "../../dev/fakeServer/missionRecords"
import type { Schemas } from "../../types/records"
import { pressButton, setOnline } from "../support/renderApp"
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

test("a double tap does not approve the next submission", async () => {
	const submissions = [submitAs("Ana Reis"), submitAs("Ben Novak")]
	await openReview(environment, "Ana Reis")

	await pressOutcome("Approve")
	await act(async () => fireEvent.press(screen.getByRole("button", { name: "Approve" })))
	await passUndoWindow()

	expect(submissions.map(({ status }) => status)).toEqual(["approved", "submitted"])
})

test("Undo returns to the submission with its feedback, and sends nothing", async () => {
	const submission = submitAs("Ana Reis")
	submitAs("Ben Novak")
	await openReview(environment, "Ana Reis")
	await pressButton("Well done!")
	await pressOutcome("Approve")

	await pressButton("Undo")
	await passUndoWindow()

	expect(screen.getByRole("heading", { name: "Ana Reis" })).toBeOnTheScreen()
	expect(screen.getByLabelText("Feedback")).toHaveDisplayValue("Well done!")
	expect(submission.status).toBe("submitted")
})

test("Undo reopens the submission after the review screen has closed", async () => {
	submitAs("Ana Reis")
	await openReview(environment, "Ana Reis")
	await pressOutcome("Approve")
	await pressButton("Finish")

	await pressButton("Undo")

	expect(await screen.findByRole("button", { name: "Approve" })).toBeOnTheScreen()
})

test("an offline review waits in the queue, then uploads", async () => {
	const submission = submitAs("Ana Reis")
	await openReview(environment, "Ana Reis")
	await setOnline(environment, false)
	await pressOutcome("Approve")
	await pressButton("Finish")
	await passUndoWindow()
	expect(screen.getByText("waiting to upload")).toBeOnTheScreen()

	await setOnline(environment, true)

	expect(await screen.findByText("Nothing to review")).toBeOnTheScreen()
	expect(submission.status).toBe("approved")
})

test("a reviewed submission stays out of the queue when the refetch fails", async () => {
	submitAs("Ana Reis")
	await openReview(environment, "Ana Reis")
	await pressOutcome("Approve")
	environment.respondWith("GET /submissions", 503, { code: "unavailable", message: "Try later" })

	await passUndoWindow()

	expect(screen.getByText("All done!")).toBeOnTheScreen()
})

test("a refused review can be edited and sent again", async () => {
	const submission = submitAs("Ana Reis")
	const refusal = { code: "conflict", message: "Try again" }
	const stopRefusing = environment.respondWith("POST /submissions", 409, refusal)
	await openReview(environment, "Ana Reis")
	await pressButton("Well done!")
	await pressOutcome("Approve")
	await passUndoWindow()
	stopRefusing()

	await pressButton("Finish")
	await pressButton("Edit")
	await pressOutcome("Approve")
	await passUndoWindow()

	expect(submission).toMatchObject({ status: "approved", feedback: "Well done!" })
})
