import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"
import { AppState } from "react-native"
import { addMedia } from "../../dev/fakeServer/routes/media"
import { addPost } from "../../dev/fakeServer/routes/mural"
import { addPosts, scrollFeed } from "../mural/support"
import { getVideoPlayers } from "../support/mockExpoVideo"
import { advanceAppTime, pressButton, renderApp } from "../support/renderApp"
import { createTestEnvironment } from "../support/testEnvironment"

function moveToBackground(): Promise<void> {
	AppState.currentState = "background"
	const subscriptions = jest.mocked(AppState.addEventListener).mock.calls
	return act(async () => subscriptions.forEach(([, listener]) => listener("background")))
}

beforeEach(async () => {
	AppState.currentState = "active"
	jest.mocked(AppState.addEventListener).mockClear()
	const environment = createTestEnvironment()
	const { state, student, classmate } = environment
	addPosts(environment, 19)
	addPost(state, classmate, { mediaType: "video", media: addMedia(state, "video") })
	await renderApp(environment, student)
	await pressButton(/^Play /)
	await screen.findByTestId("video-view")
})

test("a video pauses when the app goes to the background", async () => {
	await moveToBackground()

	expect(getVideoPlayers()).toMatchObject([{ playing: false }])
})

test("a full-screen video keeps playing, although Android reports the background", async () => {
	fireEvent(screen.getByTestId("video-view"), "fullscreenEnter")

	await moveToBackground()

	expect(getVideoPlayers()).toMatchObject([{ playing: true }])
})

test("a video that is scrolled out of the feed releases its player", async () => {
	// FlashList reports a row as viewable after 250 ms.
	await advanceAppTime(300)

	await scrollFeed(600)

	await waitFor(() => expect(getVideoPlayers()).toEqual([]))
})
