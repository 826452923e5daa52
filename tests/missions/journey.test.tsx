import { screen } from "@testing-library/react-native"
import dayjs from "dayjs"
import {
	addMission,
	addPatch,
	addRelease,
	addSubmission,
	addValue,
} from "../../dev/fakeServer/missionRecords"
import { addClass } from "../../dev/fakeServer/state"
import { fillField, pressButton, pressTab, renderApp, setOnline } from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"
import { releaseMission, submitMission } from "./missionScenarios"

const NODE_LABEL_PATTERN = /, \d+ points|Coming soon| patch, /

let environment: TestEnvironment

beforeEach(() => {
	environment = createTestEnvironment()
})

async function openJourney() {
	await renderApp(environment, environment.student)
	await pressTab("Journey")
}

async function findNodeLabels() {
	const nodes = await screen.findAllByLabelText(NODE_LABEL_PATTERN)
	return nodes.map(({ props }) => props.accessibilityLabel ?? props["aria-label"])
}

test("the path names each node's status, with patches where they are earned", async () => {
	submitMission(environment, "Greet", "approved")
	submitMission(environment, "Help")
	releaseMission(environment, { title: "Thank" })
	addMission(environment.state, { title: "Secret" })
	addPatch(environment.state, { name: "First", ruleMissionsApproved: 1 })
	addPatch(environment.state, { name: "Third", ruleMissionsApproved: 3 })

	await openJourney()

	expect(await findNodeLabels()).toEqual([
		"Greet, done, 20 points",
		`First patch, Earned ${dayjs().format("MMM D")}`,
		"Help, in review, 20 points",
		"Thank, up next, 20 points, No due date",
		"Third patch, locked, 2 more to go",
		"Coming soon",
	])
})

test("of several open missions, the one due first is up next", async () => {
	releaseMission(environment, { title: "Undated" })
	releaseMission(environment, { title: "Urgent" }, { dueAt: dayjs().add(1, "day").toISOString() })

	await openJourney()

	expect(await findNodeLabels()).toEqual([
		"Undated, open, 20 points, No due date",
		"Urgent, up next, 20 points, Due tomorrow",
	])
})

test("a mission sent offline from its node shows as in review", async () => {
	releaseMission(environment, { title: "Thank" })
	await openJourney()
	await pressButton(/^Thank, up next/)
	await fillField("Tell what you did", "Done!")
	await setOnline(environment, false)
	await pressButton("Send")
	await screen.findByText("waiting to upload")

	await pressButton("Back")

	expect(await findNodeLabels()).toEqual(["Thank, in review, 20 points"])
})

test("a mission finished only in another class is not a button", async () => {
	const { state, student } = environment
	const release = addRelease(state, { classId: addClass(state).id })
	addSubmission(state, release, student, { status: "approved" })

	await openJourney()

	expect(await screen.findByRole("img", { name: /thank-you card, done/ })).toBeOnTheScreen()
})

test("12 values of 30 missions mount only the rows near the screen", async () => {
	for (let valueIndex = 0; valueIndex < 12; valueIndex++) {
		const valueId = addValue(environment.state, { name: `Value ${valueIndex}` }).id
		for (let index = 0; index < 30; index++) addMission(environment.state, { valueId })
	}

	await openJourney()

	expect((await findNodeLabels()).length).toBeLessThan(30)
})
