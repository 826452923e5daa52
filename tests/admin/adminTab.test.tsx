import { screen } from "@testing-library/react-native"
import { addValue } from "../../dev/fakeServer/missionRecords"
import { openAdminScreen } from "../support/adminForms"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"

let environment: TestEnvironment

beforeEach(() => {
	environment = createTestEnvironment()
})

test("counts the set-up steps that are done", async () => {
	await openAdminScreen(environment)

	expect(await screen.findByText("2 of 6")).toBeOnTheScreen()
	expect(screen.getByRole("button", { name: "Create a class, done" })).toBeOnTheScreen()
})

test("leads a school without classes to the import", async () => {
	environment.state.classes = []

	await openAdminScreen(environment, "Start from a spreadsheet")

	expect(await screen.findByRole("button", { name: "Choose a file" })).toBeOnTheScreen()
})

test("a value completes its set-up step before it has a mission", async () => {
	addValue(environment.state)

	await openAdminScreen(environment)

	expect(await screen.findByRole("button", { name: /^Add a value.*, done$/ })).toBeOnTheScreen()
})

test("the patch step opens the list of patches", async () => {
	await openAdminScreen(environment, "Add a patch to earn")

	expect(await screen.findByRole("heading", { name: "Patches" })).toBeOnTheScreen()
})

test("the import offers to create a class when the school has none", async () => {
	environment.state.classes = []

	await openAdminScreen(environment, "Start from a spreadsheet", /^No class column/)

	expect(await screen.findByRole("heading", { name: "New class" })).toBeOnTheScreen()
})

test("lists only the users who asked for erasure", async () => {
	environment.student.erasureRequestedAt = new Date().toISOString()

	await openAdminScreen(environment, /1 erasure request/)

	expect(await screen.findByText(environment.student.name)).toBeOnTheScreen()
	expect(screen.queryByText(environment.teacher.name)).toBeNull()
})
