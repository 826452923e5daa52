import { screen } from "@testing-library/react-native"
import { fillField, pressButtons, pressTab, renderApp, runAndFlush } from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"

const FIELD_LABEL = "Rows from your spreadsheet"
const NEW_STUDENT_TEXT = "Name,E-mail,Class\nAna Lima,,Class 6B"

let environment: TestEnvironment

beforeEach(() => {
	environment = createTestEnvironment()
})

async function previewText(text: string): Promise<void> {
	await renderApp(environment, environment.coordinator)
	await pressButtons(/^Import a class list/)
	await pressTab("Paste")
	await fillField(FIELD_LABEL, text)
	await pressButtons("Preview")
	await screen.findByText("Nothing is saved yet")
}

test("a preview without changes leads back to the pasted rows", async () => {
	const text = `Name,E-mail,Class\nMaya Okafor,${environment.student.email},Class 5A`
	await previewText(text)

	await pressButtons("Change the list")

	expect(await screen.findByLabelText(FIELD_LABEL)).toHaveDisplayValue(text)
})

test("the result counts the skipped rows", async () => {
	await previewText(NEW_STUDENT_TEXT)
	const counts = { invite: 1, enroll: 0, unchanged: 0, skip: 2, error: 0 }
	environment.respondWith("POST /invites/import", 200, { rows: [], classes: [], counts })

	await pressButtons("Import 1 person")

	expect(await screen.findByText(/2 rows skipped/)).toBeOnTheScreen()
})

test("an import that finishes after the user went back is reported", async () => {
	await previewText(NEW_STUDENT_TEXT)
	let releaseResponse: () => void
	environment.intercept("POST /invites/import", async (config, forward) => {
		await new Promise<void>((resolve) => (releaseResponse = resolve))
		return forward(config)
	})
	await pressButtons("Import 1 person", "Back")

	await runAndFlush(() => releaseResponse())

	expect(await screen.findByText("Your list was imported")).toBeOnTheScreen()
})
