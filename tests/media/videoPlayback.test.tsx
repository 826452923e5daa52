import { useNavigation } from "@react-navigation/native"
import { fireEvent, screen, waitFor } from "@testing-library/react-native"
import { useState } from "react"
import { MediaView } from "../../components/media/MediaView"
import { Button } from "../../components/ui/Button"
import { addMedia } from "../../dev/fakeServer/routes/media"
import type { Media } from "../../types/records"
import { attachMedia } from "../support/media"
import { getVideoPlayers } from "../support/mockExpoVideo"
import { pressButton, pressTab, runAndFlush, setOnline } from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"
import { AttachmentForm, listFileUris, renderInApp } from "./support"

let environment: TestEnvironment

beforeEach(() => {
	environment = createTestEnvironment()
})

describe("a list of videos", () => {
	let videos: Media[]

	function VideoList() {
		const [offset, setOffset] = useState(0)
		return (
			<>
				<MediaView media={videos[offset]!} label="first video" />
				<MediaView media={videos[1]!} label="second video" />
				<Button label="Recycle" onPress={() => setOffset(2)} />
			</>
		)
	}

	async function playVideo(label = "first video") {
		await pressButton(`Play ${label}`)
		await screen.findByLabelText(label)
	}

	beforeEach(async () => {
		videos = Array.from({ length: 3 }, () => addMedia(environment.state, "video"))
		await renderInApp(environment, VideoList)
	})

	test("no player exists before a tap", () => {
		expect(screen.getAllByText("0:12", { includeHiddenElements: true })).toHaveLength(2)
		expect(getVideoPlayers()).toEqual([])
	})

	test("a tap streams the video with the user's token", async () => {
		await playVideo()

		const source = {
			uri: `${environment.services.apiUrl}/media/${videos[0]?.mediaKey}`,
			headers: { Authorization: expect.stringMatching(/^Bearer /) },
		}
		expect(getVideoPlayers()).toMatchObject([{ source, playing: true }])
	})

	test("the spinner shows until the first frame", async () => {
		await playVideo()
		expect(screen.getByLabelText("Loading video")).toBeOnTheScreen()

		fireEvent(screen.getByTestId("video-view"), "firstFrameRender")

		expect(screen.queryByLabelText("Loading video")).toBeNull()
	})

	test("starting a second video releases the first", async () => {
		await playVideo()

		await playVideo("second video")

		expect(getVideoPlayers().map(({ source }) => source.uri)).toEqual([
			expect.stringContaining(videos[1]!.mediaKey),
		])
	})

	test("leaving the screen pauses the video", async () => {
		await playVideo()

		await pressTab("Profile")

		await waitFor(() => expect(getVideoPlayers()).toMatchObject([{ playing: false }]))
	})

	test("recycling the view releases the player", async () => {
		await playVideo()

		await pressButton("Recycle")

		expect(getVideoPlayers()).toEqual([])
	})

	test("Retry after a playback error creates a new player", async () => {
		await playVideo()
		await runAndFlush(() => getVideoPlayers()[0]?.emitStatus("error"))

		await pressButton("Retry")

		await waitFor(() => expect(getVideoPlayers()).toMatchObject([{ playing: true }]))
	})

	test("offline, a video asks for a connection and starts when it returns", async () => {
		await setOnline(environment, false)
		await pressButton("Play first video")
		await screen.findByText("This video needs a connection")
		expect(getVideoPlayers()).toEqual([])

		await setOnline(environment, true)

		await waitFor(() => expect(getVideoPlayers()).toHaveLength(1))
	})
})

test("an attached video plays offline from its file", async () => {
	await renderInApp(environment, AttachmentForm)
	await attachMedia(environment, "video")
	await setOnline(environment, false)

	await pressButton("Play attached video")

	expect(getVideoPlayers()).toMatchObject([
		{ source: { uri: listFileUris(environment)[0] }, playing: true },
	])
})

test("the viewer plays a video at once", async () => {
	const media = addMedia(environment.state, "video")
	await renderInApp(environment, function ViewerLink() {
		const navigation = useNavigation()
		return <Button label="Watch" onPress={() => navigation.navigate("MediaViewer", { media })} />
	})

	await pressButton("Watch")

	expect(screen.getByRole("heading", { name: "Video" })).toBeOnTheScreen()
	expect(getVideoPlayers()).toMatchObject([{ playing: true }])
})
