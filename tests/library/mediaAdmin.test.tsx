import { screen } from "@testing-library/react-native"
import { addMediaItem } from "../../dev/fakeServer/contentRecords"
import { confirmDeletion, openAdminArea, selectOption } from "../support/adminForms"
import { attachMedia } from "../support/media"
import { chooseOption, fillField, pressButton, pressRole } from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"

let environment: TestEnvironment

beforeEach(() => {
	environment = createTestEnvironment()
})

test("saves a new video as a draft", async () => {
	await openAdminArea(environment, "Media")
	await pressButton("New video")
	await attachMedia(environment, "video")
	await screen.findByText("Tap to watch")
	await fillField("Title", "After the rain")
	await selectOption("Section", "Technical content")

	await pressButton("Save as draft")

	await screen.findByText("Draft")
	expect(environment.state.mediaItems).toMatchObject([{ section: "technical", publishedAt: null }])
})

test("refuses an item whose video was removed", async () => {
	addMediaItem(environment.state)
	await openAdminArea(environment, "Media")
	await pressButton(/The first step/)
	await pressButton("Remove Video")

	await pressButton("Save")

	expect(await screen.findByRole("alert", { name: "A video is required" })).toBeOnTheScreen()
})

test("publishes a draft", async () => {
	const item = addMediaItem(environment.state, { publishedAt: null })
	await openAdminArea(environment, "Media")
	await pressButton(/The first step/)

	await pressRole("switch", /Published/)
	await pressButton("Save and publish")

	await screen.findByText("Video published")
	expect(item.publishedAt).not.toBeNull()
})

test("an edit keeps the publication time", async () => {
	const publishedAt = "2026-09-01T08:00:00.000Z"
	const item = addMediaItem(environment.state, { publishedAt })
	await openAdminArea(environment, "Media")
	await pressButton(/The first step/)
	await fillField("Title", "A new title")

	await pressButton("Save")

	await screen.findByText("Video saved")
	expect(item).toMatchObject({ title: "A new title", publishedAt })
})

test("filters the drafts", async () => {
	addMediaItem(environment.state)
	await openAdminArea(environment, "Media")

	await chooseOption("Drafts")

	expect(await screen.findByText("No drafts")).toBeOnTheScreen()
})

test("deletes an item", async () => {
	addMediaItem(environment.state)
	await openAdminArea(environment, "Media")
	await pressButton(/The first step/)

	await confirmDeletion("video")

	expect(await screen.findByText("No videos yet")).toBeOnTheScreen()
})
