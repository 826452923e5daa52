import { screen } from "@testing-library/react-native"
import { addMission, addRelease } from "../../dev/fakeServer/missionRecords"
import { addClass, enrollUser } from "../../dev/fakeServer/state"
import type { Schemas } from "../../types/records"
import { pressButton, pressTab, renderApp } from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"
import {
	addStudentWork,
	openQueue,
	openReview,
	passUndoWindow,
	pressOutcome,
} from "./reviewScenarios"

let environment: TestEnvironment
let release: Schemas["ReleaseDetail"]

beforeEach(() => {
	environment = createTestEnvironment()
	release = addRelease(environment.state)
	addStudentWork(environment, release, "Ana Reis")
})

async function approveFromMission() {
	await renderApp(environment, environment.teacher)
	await pressTab(/^Missions/)
	await pressButton("1 to review for Write a thank-you card")
	await pressOutcome("Approve")
}

test("a run through one mission continues with the other missions", async () => {
	const { state } = environment
	const otherRelease = addRelease(state, { missionId: addMission(state, { title: "Help out" }).id })
	addStudentWork(environment, otherRelease, "Ben Novak")
	await approveFromMission()

	await pressButton("Continue")

	expect(await screen.findByRole("heading", { name: "Ben Novak" })).toBeOnTheScreen()
})

test("a run that empties the queue offers no continuation", async () => {
	await approveFromMission()

	await screen.findByText("All done!")

	expect(screen.queryByRole("button", { name: "Continue" })).toBeNull()
})

describe("work that arrives after the end of a run", () => {
	beforeEach(async () => {
		await approveFromMission()
		await screen.findByText("All done!")
		addStudentWork(environment, release, "Ben Novak")
		await passUndoWindow()
		await screen.findByText("New work just arrived")
	})

	test("does not replace Finish with Approve", () => {
		expect(screen.getByRole("button", { name: "Finish" })).toBeOnTheScreen()
		expect(screen.queryByRole("button", { name: "Approve" })).toBeNull()
	})

	test("opens with Continue", async () => {
		await pressButton("Continue")

		expect(await screen.findByRole("heading", { name: "Ben Novak" })).toBeOnTheScreen()
	})
})

test("a redo without feedback says what is missing inside the field", async () => {
	await openReview(environment, "Ana Reis")

	await pressOutcome("Redo")

	expect(await screen.findByPlaceholderText("Tell Ana what to change")).toBeOnTheScreen()
})

test("the queue offers no other classes while they have nothing to review", async () => {
	enrollUser(environment.teacher, addClass(environment.state, { name: "Class 5B" }))

	await openQueue(environment)
	await screen.findByText("Ana Reis")

	expect(screen.queryByRole("radio", { name: /^All classes/ })).toBeNull()
})

test("the queue offers the other classes when they have work", async () => {
	const otherClass = addClass(environment.state, { name: "Class 5B" })
	enrollUser(environment.teacher, otherClass)
	addStudentWork(environment, addRelease(environment.state, { classId: otherClass.id }), "Ivy Chen")

	await openQueue(environment)

	expect(await screen.findByRole("radio", { name: "All classes (2)" })).toBeOnTheScreen()
})
