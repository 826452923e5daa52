import { screen } from "@testing-library/react-native"
import { toPerson } from "../../dev/fakeServer/state"
import { pressButton, pressTwice, renderApp } from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"
import { addReport, openReports } from "./support"

const RESOLVE_REQUEST = "POST /content-reports/report/resolve"

let environment: TestEnvironment

beforeEach(() => {
	environment = createTestEnvironment()
	addReport(environment, {
		contentType: "post",
		reason: "private_information",
		text: "I live at 12 Maple Lane",
		isContentDeleted: false,
	})
})

test.each([
	["Dismiss", "Dismissing the report"],
	["Hide post", "Hiding the post"],
])("%s is confirmed", async (buttonName, expectedMessage) => {
	await openReports(environment)

	await pressButton(buttonName)

	expect(await screen.findByText(expectedMessage)).toBeOnTheScreen()
})

test("a double tap sends one decision", async () => {
	await openReports(environment)

	await pressTwice("Dismiss")
	await screen.findByRole("heading", { name: "All clear" })

	expect(environment.requestLines.filter((line) => line === RESOLVE_REQUEST)).toHaveLength(1)
})

test("a refused decision keeps the reported content in view", async () => {
	environment.respondWith(RESOLVE_REQUEST, 403, { code: "forbidden", message: "Not allowed" })
	await openReports(environment)

	await pressButton("Dismiss")
	await screen.findByText("Not allowed")

	expect(screen.getByText("I live at 12 Maple Lane")).toBeOnTheScreen()
})

test.each([
	["report_dismissed", "Helena Rocha dismissed a report"],
	["report_upheld", "Helena Rocha upheld a report"],
] as const)("the audit log names no affected person for %s", async (action, expectedText) => {
	environment.state.auditEntries.push({
		id: "entry",
		action,
		staff: toPerson(environment.teacher),
		subject: null,
		classId: null,
		className: null,
		createdAt: new Date().toISOString(),
	})
	await renderApp(environment, environment.coordinator)

	await pressButton(/Audit log/)

	expect(await screen.findByText(expectedText)).toBeOnTheScreen()
})
