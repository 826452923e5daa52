import { screen } from "@testing-library/react-native"
import { fillField, pressButtons, pressTab, renderApp, runAndFlush } from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"

const FIELD_LABEL = "Rows from your spreadsheet"
const NEW_STUDENT_TEXT = "Name,E-mail,Class\nAna Lima,,Class 6B"

let environment: TestEnvironment

beforeEach(() => {
	environment = createTestEnvironment()
})

async function submitText(text: string): Promise<void> {
	await renderApp(environment, environment.coordinator)
	await pressButtons(/^Import a class list/)
	await pressTab("Paste")
	await fillField(FIELD_LABEL, text)
	await pressButtons("Preview")
}

async function previewText(text: string): Promise<void> {
	await submitText(text)
	await screen.findByText("Nothing is saved yet")
}

/** Returns the function that lets the held request through. */
function holdImportRequest(): () => void {
	let releaseRequest: () => void
	environment.intercept("POST /invites/import", async (config, forward) => {
		await new Promise<void>((resolve) => (releaseRequest = resolve))
		return forward(config)
	})
	return () => releaseRequest()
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
	const releaseRequest = holdImportRequest()
	await pressButtons("Import 1 person", "Back")

	await runAndFlush(releaseRequest)

	expect(await screen.findByText("Your list was imported")).toBeOnTheScreen()
})

test("a preview that arrives after the user left does not open", async () => {
	const releaseRequest = holdImportRequest()
	await submitText(NEW_STUDENT_TEXT)
	await pressButtons("Back", "Discard")

	await runAndFlush(releaseRequest)

	expect(screen.queryByText("Nothing is saved yet")).toBeNull()
})
