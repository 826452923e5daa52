import { screen } from "@testing-library/react-native"
import dayjs from "dayjs"
import { addPatch, addSubmission } from "../../dev/fakeServer/missionRecords"
import { pressButton, pressTab, renderApp } from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"
import { openMission, releaseMission } from "./missionScenarios"

let environment: TestEnvironment

beforeEach(() => {
	environment = createTestEnvironment()
})

async function startWithSubmission(status: "submitted" | "approved"): Promise<void> {
	const { state, student } = environment
	addSubmission(state, releaseMission(environment), student, { status })
	releaseMission(environment, { title: "Hold a door" })
	addPatch(state, { name: "First", ruleMissionsApproved: 1 })
	addPatch(state, { name: "Second", ruleMissionsApproved: 2 })
	await renderApp(environment, student)
}

describe("a mission without a form", () => {
	test("leads to the available missions while it is in review", async () => {
		await startWithSubmission("submitted")
		await openMission(/^In review/)

		await pressButton("Find a mission")

		expect(await screen.findByRole("button", { name: /Hold a door/ })).toBeOnTheScreen()
	})

	test("no longer shows its due date", async () => {
		const dueAt = dayjs().add(1, "day").toISOString()
		addSubmission(
			environment.state,
			releaseMission(environment, {}, { dueAt }),
			environment.student,
		)
		await renderApp(environment, environment.student)

		await openMission(/^In review/)

		await screen.findByText("Mission sent!")
		expect(screen.queryByText(/Due tomorrow/)).toBeNull()
	})

	test("leads to the journey once it is done", async () => {
		await startWithSubmission("approved")
		await openMission(/^Done/)

		await pressButton("See my journey")

		expect(await screen.findByRole("heading", { name: "Journey" })).toBeOnTheScreen()
	})
})

describe("a patch on the journey", () => {
	beforeEach(async () => {
		await startWithSubmission("approved")
		await pressTab("Journey")
	})

	test("says what is left while it is locked", async () => {
		await pressButton(/^Second patch, locked/)

		expect(await screen.findByText("Finish 2 Kindness missions to earn it.")).toBeOnTheScreen()
		expect(screen.getByText("Locked · 1 of 2 done")).toBeOnTheScreen()
	})

	test("leads to the available missions while it is locked", async () => {
		await pressButton(/^Second patch, locked/)

		await pressButton("Find a mission")

		expect(await screen.findByRole("tab", { name: /^Available/, selected: true })).toBeOnTheScreen()
	})

	test("offers no mission once it is earned", async () => {
		await pressButton(/^First patch, Earned/)

		await screen.findByText("It is yours to keep. Well done!")
		expect(screen.queryByRole("button", { name: "Find a mission" })).toBeNull()
	})
})
