import { screen, waitFor } from "@testing-library/react-native"
import { addMediaItem } from "../../dev/fakeServer/contentRecords"
import { addValue } from "../../dev/fakeServer/missionRecords"
import { getVideoPlayers } from "../support/mockExpoVideo"
import { pressButton, pressTab, renderApp } from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"

let environment: TestEnvironment

beforeEach(() => {
	environment = createTestEnvironment()
})

async function openVideo(title: string): Promise<void> {
	await renderApp(environment, environment.student)
	await pressTab("Media")
	await pressButton(new RegExp(`^Play ${title}`))
	await screen.findByTestId("video-view")
}

test("the player lists the section's other videos, those of the same value first", async () => {
	const { state } = environment
	const valueId = addValue(state).id
	const otherValueId = addValue(state, { name: "Courage" }).id
	addMediaItem(state, { title: "Playing", valueId })
	addMediaItem(state, { title: "Related", valueId, publishedAt: "2020-01-01T00:00:00Z" })
	addMediaItem(state, { title: "Newer", valueId: otherValueId })
	addMediaItem(state, { title: "Technical", section: "technical" })

	await openVideo("Playing")

	const [first, second, ...rest] = screen.getAllByRole("button", { name: /^Play / })
	expect(first).toHaveAccessibleName(/^Play Related/)
	expect(second).toHaveAccessibleName(/^Play Newer/)
	expect(rest).toEqual([])
})

test("choosing another video replaces the player", async () => {
	addMediaItem(environment.state, { title: "First" })
	const { videoKey } = addMediaItem(environment.state, { title: "Second" })
	await openVideo("First")

	await pressButton(/^Play Second/)

	const source = { uri: expect.stringContaining(videoKey) }
	await waitFor(() => expect(getVideoPlayers()).toMatchObject([{ playing: true, source }]))
})
