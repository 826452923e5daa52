import { screen, waitFor } from "@testing-library/react-native"
import { attachMedia } from "../support/media"
import { pressButton, pressButtons, runAndFlush } from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"
import { AttachmentForm, listFileUris, renderInApp, startCompression } from "./support"

let environment: TestEnvironment
let mediaPicker: TestEnvironment["services"]["mediaPicker"]

beforeEach(() => {
	environment = createTestEnvironment()
	mediaPicker = environment.services.mediaPicker
})

test("a picked photo is durable and its temporary files are deleted", async () => {
	await renderInApp(environment, AttachmentForm)

	await attachMedia(environment, "photo")

	await screen.findByRole("button", { name: "Open attached photo" })
	expect(listFileUris(environment)).toEqual([
		expect.stringMatching(/^file:\/\/\/uploads\/.+\.jpg$/),
	])
})

test("removing the attachment restores the add button", async () => {
	await renderInApp(environment, AttachmentForm)
	await attachMedia(environment, "video")

	await pressButtons("Remove video", "Remove")

	expect(screen.getByRole("button", { name: "Add a photo or video" })).toBeOnTheScreen()
})

test.each([
	["Take a photo", "camera", ["photo"]],
	["Record a video", "camera", ["video"]],
	["Choose from gallery", "gallery", ["video", "photo"]],
])("%s opens the %s for %j", async (label, source, mediaTypes) => {
	await renderInApp(environment, AttachmentForm)
	await pressButton("Add a photo or video")

	await pressButton(label)

	const expectedRequest = { source, mediaTypes, maxDurationSec: 180 }
	await waitFor(() => expect(mediaPicker.pickMedia).toHaveBeenCalledWith(expectedRequest))
})

test("compression shows its percentage", async () => {
	await renderInApp(environment, AttachmentForm)
	const { controls } = await startCompression(environment)

	await runAndFlush(() => controls.onProgress(0.42))

	expect(screen.getByText("Getting your video ready · 42%")).toBeOnTheScreen()
})

test("a cancelled compression attaches nothing and leaves no file", async () => {
	await renderInApp(environment, AttachmentForm)
	const { controls, finish } = await startCompression(environment)

	await pressButtons("Cancel", "Remove")
	await finish()

	expect(controls.signal.aborted).toBe(true)
	expect(screen.getByRole("button", { name: "Add a photo or video" })).toBeOnTheScreen()
	expect(listFileUris(environment)).toEqual([])
})

test("a video that rounds to the duration limit is accepted", async () => {
	await renderInApp(environment, AttachmentForm)

	await attachMedia(environment, "video", { durationSec: 180.4 })

	expect(await screen.findByRole("button", { name: "Play attached video" })).toBeOnTheScreen()
})

test("a longer video is refused before compression", async () => {
	await renderInApp(environment, AttachmentForm)

	await attachMedia(environment, "video", { durationSec: 181 })

	await screen.findByText("This video is too long (3:01). The limit is 3:00.")
	expect(mediaPicker.prepareMedia).not.toHaveBeenCalled()
})

test("a video over 100 MiB after compression is refused", async () => {
	const output = { ...mediaPicker.createTemporaryMedia("video"), byteCount: 100 * 2 ** 20 + 1 }
	mediaPicker.prepareMedia.mockResolvedValueOnce(output)
	await renderInApp(environment, AttachmentForm)

	await attachMedia(environment, "video")

	await screen.findByText("This video is too big. The limit is 100 MB.")
	expect(listFileUris(environment)).toEqual([])
})

test("an undecodable file is reported", async () => {
	mediaPicker.prepareMedia.mockRejectedValueOnce(new Error("Decoding failed"))
	await renderInApp(environment, AttachmentForm)

	await attachMedia(environment, "photo")

	expect(await screen.findByText(/could not be opened/)).toBeOnTheScreen()
})

test("a full device is reported", async () => {
	jest.spyOn(environment.services.files, "saveFile").mockRejectedValue(new Error("ENOSPC"))
	await renderInApp(environment, AttachmentForm)

	await attachMedia(environment, "photo")

	expect(await screen.findByText(/out of space/)).toBeOnTheScreen()
})

test("a denied camera is explained, offers text and links to the system settings", async () => {
	mediaPicker.pickMedia.mockResolvedValueOnce("denied")
	await renderInApp(environment, AttachmentForm)
	await pressButton("Add a photo or video")
	await pressButton("Take a photo")

	await screen.findByText(/needs the camera.+You can still send text/)
	await pressButton("Open Settings")

	await waitFor(() => expect(mediaPicker.openPermissionSettings).toHaveBeenCalled())
})
