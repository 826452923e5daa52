import { screen } from "@testing-library/react-native"
import { addMission, addRelease, addSubmission } from "../../dev/fakeServer/missionRecords"
import { enrollUser } from "../../dev/fakeServer/state"
import { pressButton, pressTab, renderApp, runAndFlush } from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"
import { openQueue, openReview, pressOutcome } from "./reviewScenarios"

let environment: TestEnvironment

beforeEach(() => {
	environment = createTestEnvironment()
})

async function openTab(name: string | RegExp) {
	await renderApp(environment, environment.teacher)
	await pressTab(name)
}

describe("Check again", () => {
	test("loads a new mission", async () => {
		await openTab(/^Missions/)
		await screen.findByText("No missions yet")
		addMission(environment.state)

		await pressButton("Check again")

		expect(await screen.findByText("Write a thank-you card")).toBeOnTheScreen()
	})

	test("loads a new submission", async () => {
		await openQueue(environment)
		await screen.findByText("Nothing to review")
		addSubmission(environment.state, addRelease(environment.state), environment.student)

		await pressButton("Check again")

		expect(await screen.findByText("Maya Okafor")).toBeOnTheScreen()
	})

	test("loads a new student", async () => {
		const { student, classmate, schoolClass } = environment
		student.classes = []
		classmate.classes = []
		await openTab("Roster")
		await screen.findByText("No students yet")
		enrollUser(student, schoolClass)

		await pressButton("Check again")

		expect(await screen.findByText("Maya Okafor")).toBeOnTheScreen()
	})
})

test("Finish returns to the review queue", async () => {
	addSubmission(environment.state, addRelease(environment.state), environment.student)
	await openReview(environment, "Maya Okafor")
	await pressOutcome("Approve")

	await pressButton("Finish")

	expect(screen.getByRole("tab", { name: /Review queue/, selected: true })).toBeOnTheScreen()
})

test("Go back leaves a mission that was deleted", async () => {
	const { state, sockets, schoolClass, teacher } = environment
	addMission(state)
	await openTab(/^Missions/)
	await pressButton("Send Write a thank-you card")
	state.missions.length = 0
	await runAndFlush(() =>
		sockets.emit("mission:changed", { classId: schoolClass.id }, [teacher.id]),
	)

	await pressButton("Go back")

	expect(screen.getByText("No missions yet")).toBeOnTheScreen()
})
