import { screen } from "@testing-library/react-native"
import { attachMedia } from "../support/media"
import { pressButtons } from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"
import { AttachmentForm, renderInApp, startCompression } from "./support"

let environment: TestEnvironment

beforeEach(async () => {
	environment = createTestEnvironment()
	await renderInApp(environment, AttachmentForm)
})

test("an attachment stays when its removal is not confirmed", async () => {
	await attachMedia(environment, "video")

	await pressButtons("Remove video", "Keep it")

	expect(screen.getByRole("button", { name: "Play attached video" })).toBeOnTheScreen()
})

test("a compression continues when its cancellation is not confirmed", async () => {
	const { controls } = await startCompression(environment)

	await pressButtons("Cancel", "Keep it")

	expect(controls.signal.aborted).toBe(false)
})

test("a compression that finishes before its cancellation is confirmed attaches nothing", async () => {
	const { finish } = await startCompression(environment)
	await pressButtons("Cancel")
	await finish()

	await pressButtons("Remove")

	expect(screen.getByRole("button", { name: "Add a photo or video" })).toBeOnTheScreen()
})
