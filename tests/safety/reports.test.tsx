import { screen } from "@testing-library/react-native"
import { pressButton, setOnline } from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"
import { addReport, openReports } from "./support"

let environment: TestEnvironment

beforeEach(() => {
	environment = createTestEnvironment()
	addReport(environment)
})

test("a report shows content that its author deleted", async () => {
	await openReports(environment)

	expect(await screen.findByText("Nobody likes your drawing")).toBeOnTheScreen()
	expect(screen.getByText("Deleted by its author")).toBeOnTheScreen()
})

test.each(["Dismiss", "Uphold"])("%s resolves the report", async (buttonName) => {
	await openReports(environment)

	await pressButton(buttonName)

	expect(await screen.findByRole("heading", { name: "All clear" })).toBeOnTheScreen()
})

test("a decision made offline shows as waiting", async () => {
	await openReports(environment)
	await screen.findByText("Nobody likes your drawing")
	await setOnline(environment, false)

	await pressButton("Dismiss")

	expect(await screen.findByText("waiting to upload")).toBeOnTheScreen()
})
