import { screen } from "@testing-library/react-native"
import { openAdminScreen } from "../support/adminForms"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"

let environment: TestEnvironment

beforeEach(() => {
	environment = createTestEnvironment()
})

test("counts the set-up steps that are done", async () => {
	await openAdminScreen(environment)

	expect(await screen.findByText("2 of 4")).toBeOnTheScreen()
	expect(screen.getByRole("button", { name: "Create a class, done" })).toBeOnTheScreen()
})

test("leads a school without classes to the import", async () => {
	environment.state.classes = []

	await openAdminScreen(environment, "Start from a spreadsheet")

	expect(await screen.findByRole("button", { name: "Choose a file" })).toBeOnTheScreen()
})

test("lists only the users who asked for erasure", async () => {
	environment.student.erasureRequestedAt = new Date().toISOString()

	await openAdminScreen(environment, /1 erasure request/)

	expect(await screen.findByText(environment.student.name)).toBeOnTheScreen()
	expect(screen.queryByText(environment.teacher.name)).toBeNull()
})
