import { screen } from "@testing-library/react-native"
import { addLesson } from "../../dev/fakeServer/contentRecords"
import { pressButton, pressButtons, pressTab, renderApp } from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"

let environment: TestEnvironment

beforeEach(() => {
	environment = createTestEnvironment()
})

async function openSchedule() {
	await renderApp(environment, environment.coordinator)
	await pressTab("Lessons")
}

test("Go back leaves the copy screen of an empty schedule", async () => {
	await openSchedule()
	await pressButtons("Schedule options", /^Copy schedule/)

	await pressButton("Go back")

	expect(screen.getByText("No lessons yet")).toBeOnTheScreen()
})

test("a blank plan tells a coordinator how to fill it in", async () => {
	addLesson(environment.state, { objectives: "", steps: "" })
	await openSchedule()

	await pressButton(/^What makes a good friend/)

	expect(await screen.findByText(/^Tap Edit to add/)).toBeOnTheScreen()
})
