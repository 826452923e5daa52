import { screen } from "@testing-library/react-native"
import { addMediaItem } from "../../dev/fakeServer/contentRecords"
import { addValue } from "../../dev/fakeServer/missionRecords"
import { getVideoPlayers } from "../support/mockExpoVideo"
import { chooseOption, pressButton, pressTab, renderApp } from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"

let environment: TestEnvironment

beforeEach(() => {
	environment = createTestEnvironment()
})

async function openLibrary() {
	await renderApp(environment, environment.student)
	await pressTab("Media")
}

test("says when nothing is published", async () => {
	await openLibrary()

	expect(await screen.findByText("No media published yet.")).toBeOnTheScreen()
})

test("shows only the selected value's videos", async () => {
	const { state } = environment
	addMediaItem(state, { title: "Thank you", valueId: addValue(state).id })
	addMediaItem(state, { title: "Be brave", valueId: addValue(state, { name: "Courage" }).id })
	await openLibrary()

	await chooseOption("Courage")

	const card = await screen.findByRole("button", { name: /^Play / })
	expect(card).toHaveAccessibleName("Play Be brave, 0:12, Courage")
})

test("clears the value filter when the section changes", async () => {
	addMediaItem(environment.state, { valueId: addValue(environment.state).id })
	addMediaItem(environment.state, { title: "Sorting paper", section: "technical" })
	await openLibrary()
	await chooseOption("Kindness")

	await pressTab("Technical content")

	expect(await screen.findByText("Sorting paper")).toBeOnTheScreen()
})

test("plays a video on tap", async () => {
	const { videoKey } = addMediaItem(environment.state, { description: "Try something new" })
	await openLibrary()

	await pressButton(/^Play The first step/)

	await screen.findByTestId("video-view")
	const source = { uri: expect.stringContaining(videoKey) }
	expect(getVideoPlayers()).toMatchObject([{ playing: true, source }])
})

test("hides drafts from a coordinator too", async () => {
	addMediaItem(environment.state, { publishedAt: null })
	await renderApp(environment, environment.coordinator)
	await pressTab("Lessons")

	await pressTab("Media")

	expect(await screen.findByText("No media published yet.")).toBeOnTheScreen()
})
