import { screen } from "@testing-library/react-native"
import { addMission, addRelease, addSubmission } from "../../dev/fakeServer/missionRecords"
import { addClass, enrollUser } from "../../dev/fakeServer/state"
import {
	pressButton,
	pressButtons,
	pressRole,
	pressTab,
	renderApp,
	setOnline,
} from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"

const SEND_BUTTON = "Send Write a thank-you card"

let environment: TestEnvironment

beforeEach(() => {
	environment = createTestEnvironment()
})

async function openMissions() {
	await renderApp(environment, environment.teacher)
	await pressTab(/^Missions/)
}

test("a mission with nothing to review states its approved count", async () => {
	const { state, student } = environment
	addSubmission(state, addRelease(state), student, { status: "approved" })

	await openMissions()

	expect(await screen.findByText("1 approved")).toBeOnTheScreen()
})

test("an archived class's mission is closed", async () => {
	addRelease(environment.state)
	environment.teacher.classes[0]!.archived = true

	await openMissions()

	expect(await screen.findByText("Closed")).toBeOnTheScreen()
})

test("a send that waits to upload is not shown as open", async () => {
	addMission(environment.state)
	await openMissions()
	await pressButton(SEND_BUTTON)
	await setOnline(environment, false)

	await pressButton("Send mission")
	await screen.findByText("waiting to upload")

	expect(screen.queryByText(/^Open$|submitted/)).toBeNull()
})

test("a send is confirmed", async () => {
	addMission(environment.state)
	await openMissions()

	await pressButtons(SEND_BUTTON, "Send mission")

	expect(await screen.findByText("Sending the mission")).toBeOnTheScreen()
})

test("a date change is confirmed", async () => {
	addRelease(environment.state)
	await openMissions()

	await pressButtons(/^Write a thank-you card/, "Change dates", "Save dates")

	expect(await screen.findByText("Saving the new dates")).toBeOnTheScreen()
})

test("a field's error is repeated beside the Send button", async () => {
	enrollUser(environment.teacher, addClass(environment.state, { name: "Class 5B" }))
	addMission(environment.state)
	await openMissions()
	await pressButton(SEND_BUTTON)
	await pressRole("checkbox", /Class 5A/)

	await pressButton("Send mission")

	expect(
		await screen.findAllByText("Choose at least one class", { includeHiddenElements: true }),
	).toHaveLength(2)
})
