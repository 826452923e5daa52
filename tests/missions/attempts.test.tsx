import { act, screen, waitFor } from "@testing-library/react-native"
import { addRelease, addSubmission } from "../../dev/fakeServer/missionRecords"
import { addMedia } from "../../dev/fakeServer/routes/media"
import { addClass, enrollUser } from "../../dev/fakeServer/state"
import { fillField, pressButton } from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"
import { addAttempts, startOnMission, TEXT_LABEL, releaseMission } from "./missionScenarios"

let environment: TestEnvironment

beforeEach(() => {
	environment = createTestEnvironment()
})

test("a redo shows the feedback and fills in the previous text", async () => {
	addAttempts(environment, "redo")

	await startOnMission(environment)

	expect(await screen.findByText("Tell me a little more.")).toBeOnTheScreen()
	expect(screen.getByText("Attempt 2 of 3")).toBeOnTheScreen()
	expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue("I made a card for the cook.")
})

test("the history lists earlier attempts newest first", async () => {
	addAttempts(environment, "redo", "redo", "approved")
	await startOnMission(environment, /^Done/)

	await pressButton("Earlier attempts (2)")

	const headings = screen.getAllByRole("heading", { name: /^Attempt \d$/ })
	expect(headings.map(({ props }) => props.children)).toEqual(["Attempt 2", "Attempt 1"])
})

test("a third redo disables resubmission", async () => {
	addAttempts(environment, "redo", "redo", "redo")

	await startOnMission(environment)

	expect(await screen.findByRole("heading", { name: "Attempt limit reached" })).toBeOnTheScreen()
	expect(screen.getByRole("button", { name: "Send again" })).toBeDisabled()
})

test("withdrawing deletes the attempt and returns its text to the form", async () => {
	addAttempts(environment, "submitted")
	await startOnMission(environment, /^In review/)

	await pressButton("Take it back")
	await pressButton("Yes, take it back")

	expect(await screen.findByLabelText(TEXT_LABEL)).toHaveDisplayValue("I made a card for the cook.")
	await waitFor(() => expect(environment.state.submissions).toEqual([]))
})

test("a withdrawal warns that the photo must be added again", async () => {
	const { state, student } = environment
	addSubmission(state, releaseMission(environment), student, { media: addMedia(state, "photo") })
	await startOnMission(environment, /^In review/)

	await pressButton("Take it back")

	expect(await screen.findByText(/add your photo again/)).toBeOnTheScreen()
})

test("a withdrawal keeps the draft that the mission already has", async () => {
	const release = releaseMission(environment)
	await startOnMission(environment)
	await fillField(TEXT_LABEL, "Typed on this phone")
	addSubmission(environment.state, release, environment.student)
	await act(async () => environment.sockets.reconnectAll())

	await pressButton("Take it back")
	await pressButton("Yes, take it back")

	expect(await screen.findByLabelText(TEXT_LABEL)).toHaveDisplayValue("Typed on this phone")
})

test("a withdrawal that the teacher's review overtook shows the reason", async () => {
	const [submission] = addAttempts(environment, "submitted")
	await startOnMission(environment, /^In review/)
	await pressButton("Take it back")
	submission!.status = "approved"

	await pressButton("Yes, take it back")

	expect(await screen.findByText("Your teacher has already reviewed this")).toBeOnTheScreen()
})

test("work sent in a class that the student left is marked and cannot be withdrawn", async () => {
	const { state, student } = environment
	const { missionId } = releaseMission(environment)
	addSubmission(state, addRelease(state, { missionId, classId: addClass(state).id }), student)

	await startOnMission(environment, /^In review/)

	expect(await screen.findByText("Sent in another class")).toBeOnTheScreen()
	expect(screen.queryByRole("button", { name: "Take it back" })).toBeNull()
})

test("an archived class has no form", async () => {
	const archivedClass = addClass(environment.state, { archived: true })
	environment.student.classes = []
	enrollUser(environment.student, archivedClass)
	releaseMission(environment, {}, { classId: archivedClass.id })

	await startOnMission(environment)

	expect(await screen.findByText(/Pick someone who helps/)).toBeOnTheScreen()
	expect(screen.queryByRole("button", { name: "Send" })).toBeNull()
})
