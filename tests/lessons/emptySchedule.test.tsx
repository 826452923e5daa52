import { screen } from "@testing-library/react-native"
import { addLesson } from "../../dev/fakeServer/contentRecords"
import { pressButton, pressTab, renderApp } from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"

let environment: TestEnvironment

beforeEach(() => {
	environment = createTestEnvironment()
})

test("a teacher's empty schedule can be checked again", async () => {
	await renderApp(environment, environment.teacher)
	await pressTab("Lessons")
	await screen.findByText("No lessons yet")
	addLesson(environment.state)

	await pressButton("Check again")

	expect(await screen.findByText("What makes a good friend?")).toBeOnTheScreen()
})
