import { screen } from "@testing-library/react-native"
import { fillField, pressButtons, renderApp, setOnline } from "../support/renderApp"
import { createTestEnvironment } from "../support/testEnvironment"
import { POST_FIELD, writePost } from "./support"

test("discarding the edit of an unsent post asks about the changes only", async () => {
	const environment = createTestEnvironment()
	await renderApp(environment, environment.student)
	await setOnline(environment, false)
	await writePost("Hello")
	await pressButtons("Options for your unsent post", "Edit")
	await fillField(POST_FIELD, "Hello again")

	await pressButtons("Discard draft")

	expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen()
})
