import { screen } from "@testing-library/react-native"
import dayjs from "dayjs"
import { addMission, addRelease, addSubmission } from "../../dev/fakeServer/missionRecords"
import { REVIEW_PAGE_SIZE } from "../../hooks/useReviewQueue"
import { pressButton, pressButtons, pressTab, renderApp, runAndFlush } from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"
import { addStudentWork } from "./reviewScenarios"

let environment: TestEnvironment

beforeEach(() => {
	environment = createTestEnvironment()
})

async function openRelease() {
	await renderApp(environment, environment.teacher)
	await pressTab(/^Missions/)
	await pressButton(/^Write a thank-you card/)
}

test("the main action reviews the mission's submissions", async () => {
	addSubmission(environment.state, addRelease(environment.state), environment.student)
	await openRelease()

	await pressButton("Review 1 submission")

	expect(await screen.findByRole("heading", { name: "Maya Okafor" })).toBeOnTheScreen()
})

test("the main action opens the queue when the mission's submissions are not loaded", async () => {
	const { state, student } = environment
	const release = addRelease(state)
	const otherRelease = addRelease(state, { missionId: addMission(state, { title: "Help out" }).id })
	for (let index = 0; index < REVIEW_PAGE_SIZE; index++) {
		addStudentWork(environment, otherRelease, `Student ${index}`)
	}
	addSubmission(state, release, student, { submittedAt: dayjs().add(1, "minute").toISOString() })
	await openRelease()

	await pressButton("Review 1 submission")

	expect(await screen.findByRole("tab", { name: /Review queue/, selected: true })).toBeOnTheScreen()
})

test("an archived class's mission offers no review", async () => {
	addSubmission(environment.state, addRelease(environment.state), environment.student)
	environment.teacher.classes[0]!.archived = true

	await openRelease()
	await screen.findByText("Waiting for review")

	expect(screen.queryByRole("button", { name: /^Review/ })).toBeNull()
})

test("a scheduled mission shows no submission count", async () => {
	addRelease(environment.state, { opensAt: dayjs().add(2, "day").toISOString() })

	await openRelease()
	await screen.findByText("Not open yet")

	expect(screen.queryByText(/submitted/)).toBeNull()
})

test("a cancellation is confirmed", async () => {
	addRelease(environment.state)
	await openRelease()

	await pressButtons("Cancel mission", "Yes, cancel it")

	expect(await screen.findByText("Cancelling the mission")).toBeOnTheScreen()
})

test("a mission that a colleague cancelled can be sent again", async () => {
	const { state, sockets, schoolClass, teacher } = environment
	addRelease(state)
	await openRelease()
	await screen.findByText("Not submitted yet")

	state.releases.length = 0
	await runAndFlush(() =>
		sockets.emit("mission:changed", { classId: schoolClass.id }, [teacher.id]),
	)

	expect(await screen.findByRole("button", { name: "Send mission" })).toBeOnTheScreen()
})
