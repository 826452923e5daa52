import { screen } from "@testing-library/react-native"
import dayjs from "dayjs"
import { addSubmission } from "../../dev/fakeServer/missionRecords"
import { addClass, enrollUser } from "../../dev/fakeServer/state"
import { pressButton, pressTab, renderApp } from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"
import { addAttempts, sendText, startOnMission, releaseMission } from "./missionScenarios"

const YESTERDAY = dayjs().subtract(1, "day").toISOString()

let environment: TestEnvironment

beforeEach(() => {
	environment = createTestEnvironment()
})

async function startOnList() {
	await renderApp(environment, environment.student)
	await pressTab("Missions")
}

test("each segment counts its missions", async () => {
	addAttempts(environment)
	addAttempts(environment, "redo")
	addAttempts(environment, "submitted")
	addAttempts(environment, "approved")
	addAttempts(environment, "redo", "approved")
	addAttempts(environment, "approved")

	await startOnList()

	expect(await screen.findByRole("tab", { name: "Available 2" })).toBeOnTheScreen()
	expect(screen.getByRole("tab", { name: "In review 1" })).toBeOnTheScreen()
	expect(screen.getByRole("tab", { name: "Done 3" })).toBeOnTheScreen()
})

test("a card shows the value, points, overdue flag and proof types", async () => {
	releaseMission(environment, { proofTypes: ["text", "video"] }, { dueAt: YESTERDAY })

	await startOnList()

	expect(await screen.findByRole("button", { name: /thank-you card/ })).toHaveTextContent(
		/Kindness.*\+20.*Overdue.*Video or text/,
	)
})

test("work sent after the due date is flagged late", async () => {
	releaseMission(environment, {}, { dueAt: YESTERDAY })
	await startOnMission(environment)

	await sendText("Sorry, here it is")

	expect(await screen.findByText("late")).toBeOnTheScreen()
})

test("Done lists the latest approval first", async () => {
	const { state, student } = environment
	const olderRelease = releaseMission(environment, { title: "Older" })
	addSubmission(state, olderRelease, student, { status: "approved", reviewedAt: YESTERDAY })
	addAttempts(environment, "approved")
	await startOnList()

	await pressTab("Done 2")

	expect(screen.getAllByRole("button", { name: /Approved/ })[1]).toHaveTextContent(/Older/)
})

test("an empty segment leads to the available missions", async () => {
	addAttempts(environment)
	await startOnList()
	await pressTab("Done")

	await pressButton("Find a mission")

	expect(screen.getByText("Write a thank-you card")).toBeOnTheScreen()
})

test("a student without missions is led to the journey", async () => {
	await startOnList()

	await pressButton("See my journey")

	expect(await screen.findByText("Your journey starts soon")).toBeOnTheScreen()
})

test("an unfinished mission of an archived class is closed instead of overdue", async () => {
	const archivedClass = addClass(environment.state, { archived: true })
	environment.student.classes = []
	enrollUser(environment.student, archivedClass)
	releaseMission(environment, {}, { classId: archivedClass.id, dueAt: YESTERDAY })

	await startOnList()

	const card = await screen.findByRole("button", { name: /thank-you card/ })
	expect(card).toHaveTextContent(/Closed/)
	expect(card).not.toHaveTextContent(/Overdue/)
})
