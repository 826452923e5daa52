import { useNavigation } from "@react-navigation/native"
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"
import { useState, type ComponentType } from "react"
import { Dimensions } from "react-native"
import { State } from "react-native-gesture-handler"
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils"
import { getAnimatedStyle } from "react-native-reanimated"
import { AttachmentField } from "../../components/media/AttachmentField"
import { MediaView } from "../../components/media/MediaView"
import { Button } from "../../components/ui/Button"
import { addMedia } from "../../dev/fakeServer/routes/media"
import { useMediaPicker } from "../../hooks/useMediaPicker"
import { usePrefetchMedia } from "../../hooks/usePrefetchMedia"
import { TAB_SCREENS } from "../../navigation/tabScreens"
import { createRecordStore } from "../../services/storage/recordStore"
import type { PreparationControls, PreparedMedia } from "../../services/types"
import type { Draft, DraftKey } from "../../types/drafts"
import type { LocalMedia, Media } from "../../types/records"
import { attachMedia } from "../support/media"
import { getVideoPlayers } from "../support/mockExpoVideo"
import { pressAndSettle, pressButton, pressTab, renderApp } from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"

const DRAFT_KEY = "post:test"

let environment: TestEnvironment
let mediaPicker: TestEnvironment["services"]["mediaPicker"]

beforeEach(() => {
	environment = createTestEnvironment()
	mediaPicker = environment.services.mediaPicker
})

/** Shows `component` as the first tab of the whole app. */
async function renderInApp(component: ComponentType, user = environment.student) {
	TAB_SCREENS.Mural = component
	await renderApp(environment, user)
}

function PickerForm({ recoveryKey }: { recoveryKey?: DraftKey }) {
	const [value, setValue] = useState<LocalMedia | null>(null)
	const picker = useMediaPicker({
		mediaTypes: ["video", "photo"],
		maxDurationSec: 180,
		recoveryDraft: recoveryKey && { key: recoveryKey, defaultDraft: undefined },
		onPicked: setValue,
	})
	return <AttachmentField picker={picker} value={value} onRemove={() => setValue(null)} />
}

function AttachmentForm() {
	return <PickerForm recoveryKey={DRAFT_KEY} />
}

function ClosableForm({ recoveryKey }: { recoveryKey?: DraftKey }) {
	const [isOpen, setIsOpen] = useState(true)
	return (
		<>
			<Button label="Close form" onPress={() => setIsOpen(false)} />
			{isOpen && <PickerForm recoveryKey={recoveryKey} />}
		</>
	)
}

function listFileUris() {
	return [...environment.services.files.uris]
}

function openDraftStore(userId = environment.student.id) {
	return createRecordStore<Draft>(environment.services.storage, `users/${userId}/drafts`)
}

/** Starts a video's preparation, which stays pending until `finish` is called. */
async function startCompression() {
	let controls!: PreparationControls
	let resolve!: (media: PreparedMedia) => void
	mediaPicker.prepareMedia.mockImplementationOnce((_media, preparationControls) => {
		controls = preparationControls
		return new Promise((resolvePromise) => (resolve = resolvePromise))
	})
	await attachMedia(environment, "video")
	await waitFor(() => expect(mediaPicker.prepareMedia).toHaveBeenCalled())
	const finish = () =>
		act(async () => resolve({ ...mediaPicker.createTemporaryMedia("video"), byteCount: 1 }))
	return { controls, finish }
}

describe("attaching", () => {
	test("a picked photo is durable and its temporary files are deleted", async () => {
		await renderInApp(AttachmentForm)

		await attachMedia(environment, "photo")

		await screen.findByRole("button", { name: "Open attached photo" })
		expect(listFileUris()).toEqual([expect.stringMatching(/^file:\/\/\/uploads\/.+\.jpg$/)])
	})

	test("removing the attachment restores the add button", async () => {
		await renderInApp(AttachmentForm)
		await attachMedia(environment, "video")

		await pressButton("Remove video")

		expect(screen.getByRole("button", { name: "Add a photo or video" })).toBeOnTheScreen()
	})

	test.each([
		["Take a photo", "camera", ["photo"]],
		["Record a video", "camera", ["video"]],
		["Choose from gallery", "gallery", ["video", "photo"]],
	])("%s opens the %s for %j", async (label, source, mediaTypes) => {
		await renderInApp(AttachmentForm)
		await pressButton("Add a photo or video")

		await pressButton(label)

		const expectedRequest = { source, mediaTypes, maxDurationSec: 180 }
		await waitFor(() => expect(mediaPicker.pickMedia).toHaveBeenCalledWith(expectedRequest))
	})

	test("compression shows its percentage", async () => {
		await renderInApp(AttachmentForm)
		const { controls } = await startCompression()

		act(() => controls.onProgress(0.42))

		expect(screen.getByText("Getting your video ready · 42%")).toBeOnTheScreen()
	})

	test("a cancelled compression attaches nothing and leaves no file", async () => {
		await renderInApp(AttachmentForm)
		const { controls, finish } = await startCompression()

		await pressButton("Cancel")
		await finish()

		expect(controls.signal.aborted).toBe(true)
		expect(screen.getByRole("button", { name: "Add a photo or video" })).toBeOnTheScreen()
		expect(listFileUris()).toEqual([])
	})

	test("a video that rounds to the duration limit is accepted", async () => {
		await renderInApp(AttachmentForm)

		await attachMedia(environment, "video", { durationSec: 180.4 })

		expect(await screen.findByRole("button", { name: "Play attached video" })).toBeOnTheScreen()
	})

	test("a longer video is refused before compression", async () => {
		await renderInApp(AttachmentForm)

		await attachMedia(environment, "video", { durationSec: 181 })

		await screen.findByText("This video is too long (3:01). The limit is 3:00.")
		expect(mediaPicker.prepareMedia).not.toHaveBeenCalled()
	})

	test("a video over 100 MiB after compression is refused", async () => {
		const output = { ...mediaPicker.createTemporaryMedia("video"), byteCount: 100 * 2 ** 20 + 1 }
		mediaPicker.prepareMedia.mockResolvedValueOnce(output)
		await renderInApp(AttachmentForm)

		await attachMedia(environment, "video")

		await screen.findByText("This video is too big. The limit is 100 MB.")
		expect(listFileUris()).toEqual([])
	})

	test("an undecodable file is reported", async () => {
		mediaPicker.prepareMedia.mockRejectedValueOnce(new Error("Decoding failed"))
		await renderInApp(AttachmentForm)

		await attachMedia(environment, "photo")

		expect(await screen.findByText(/could not be opened/)).toBeOnTheScreen()
	})

	test("a full device is reported", async () => {
		jest.spyOn(environment.services.files, "saveFile").mockRejectedValue(new Error("ENOSPC"))
		await renderInApp(AttachmentForm)

		await attachMedia(environment, "photo")

		expect(await screen.findByText(/out of space/)).toBeOnTheScreen()
	})

	test("a denied camera is explained, offers text and links to the system settings", async () => {
		mediaPicker.pickMedia.mockResolvedValueOnce("denied")
		await renderInApp(AttachmentForm)
		await pressButton("Add a photo or video")
		await pressButton("Take a photo")

		await screen.findByText(/needs the camera.+You can still send text/)
		await pressButton("Open Settings")

		await waitFor(() => expect(mediaPicker.openPermissionSettings).toHaveBeenCalled())
	})
})

describe("capture recovery", () => {
	/** Kills the app while the camera is open. The photo is the pending result of the next start. */
	async function interruptCapture() {
		mediaPicker.pickMedia.mockReturnValueOnce(new Promise(() => undefined))
		await renderInApp(AttachmentForm)
		await pressButton("Add a photo or video")
		await pressButton("Take a photo")
		await waitFor(() => expect(mediaPicker.pickMedia).toHaveBeenCalled())
		screen.unmount()
		mediaPicker.getPendingMedia.mockResolvedValueOnce(mediaPicker.createTemporaryMedia("photo"))
	}

	test("an interrupted capture joins its draft's text at the next start", async () => {
		await openDraftStore().save(DRAFT_KEY, { text: "My bean", attachment: null })
		await interruptCapture()

		await renderInApp(() => <Button label="Other screen" />)

		await screen.findByText("We kept your photo. It is waiting in your post.")
		const draft = (await openDraftStore().loadAll()).get(DRAFT_KEY)
		expect(draft).toMatchObject({ text: "My bean", attachment: { mediaType: "photo" } })
	})

	test("a recovered capture appears in its form if that is already open", async () => {
		await interruptCapture()

		await renderInApp(AttachmentForm)

		expect(await screen.findByRole("button", { name: "Open attached photo" })).toBeOnTheScreen()
	})

	test("another user's capture is deleted", async () => {
		await interruptCapture()

		await renderInApp(AttachmentForm, environment.classmate)

		await waitFor(() => expect(listFileUris()).toEqual([]))
		expect(await openDraftStore(environment.classmate.id).loadAll()).toEqual(new Map())
	})

	test("a compression that the app did not survive is repeated at the next start", async () => {
		await renderInApp(AttachmentForm)
		await startCompression()
		screen.unmount()

		await renderInApp(AttachmentForm)

		expect(await screen.findByRole("button", { name: "Play attached video" })).toBeOnTheScreen()
	})

	test("a cancelled compression is not kept for the next start", async () => {
		await renderInApp(AttachmentForm)
		await startCompression()

		await pressAndSettle("Cancel")

		expect([...environment.services.storage.rows.keys()].join()).not.toContain("/imports/")
	})

	test("a compression that outlives its form ends in the draft", async () => {
		await renderInApp(() => <ClosableForm recoveryKey="submission:test" />)
		const { finish } = await startCompression()

		await pressButton("Close form")
		await finish()

		await screen.findByText("We kept your video. It is waiting in your mission.")
		expect((await openDraftStore().loadAll()).get("submission:test")?.attachment).toBeTruthy()
	})

	test("closing a form without a draft aborts its compression", async () => {
		await renderInApp(ClosableForm)
		const { controls } = await startCompression()

		await pressButton("Close form")

		expect(controls.signal.aborted).toBe(true)
	})
})

describe("video playback", () => {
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
		await pressAndSettle(`Play ${label}`)
		await screen.findByLabelText(label)
	}

	beforeEach(async () => {
		videos = Array.from({ length: 3 }, () => addMedia(environment.state, "video"))
		await renderInApp(VideoList)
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
		act(() => getVideoPlayers()[0]?.emitStatus("error"))

		await pressAndSettle("Retry")

		await waitFor(() => expect(getVideoPlayers()).toMatchObject([{ playing: true }]))
	})

	test("offline, a video asks for a connection and starts when it returns", async () => {
		act(() => environment.services.network.setOnline(false))
		await pressAndSettle("Play first video")
		await screen.findByText("This video needs a connection")
		expect(getVideoPlayers()).toEqual([])

		await act(async () => environment.services.network.setOnline(true))

		await waitFor(() => expect(getVideoPlayers()).toHaveLength(1))
	})
})

test("an attached video plays offline from its file", async () => {
	await renderInApp(AttachmentForm)
	await attachMedia(environment, "video")
	act(() => environment.services.network.setOnline(false))

	await pressAndSettle("Play attached video")

	expect(getVideoPlayers()).toMatchObject([{ source: { uri: listFileUris()[0] }, playing: true }])
})

test("the viewer plays a video at once", async () => {
	const media = addMedia(environment.state, "video")
	await renderInApp(function ViewerLink() {
		const navigation = useNavigation()
		return <Button label="Watch" onPress={() => navigation.navigate("MediaViewer", { media })} />
	})

	await pressAndSettle("Watch")

	expect(screen.getByRole("heading", { name: "Video" })).toBeOnTheScreen()
	expect(getVideoPlayers()).toMatchObject([{ playing: true }])
})

test("prefetching requests the thumbnail with the user's token", async () => {
	const photo = addMedia(environment.state, "photo")

	await renderInApp(function Prefetcher() {
		usePrefetchMedia(photo)
		return <Button label="Next" />
	})

	expect(environment.services.prefetchImage).toHaveBeenCalledWith({
		uri: `${environment.services.apiUrl}/media/${photo.mediaKey}/thumbnail`,
		headers: { Authorization: expect.stringMatching(/^Bearer /) },
	})
})

describe("photo viewer", () => {
	const { width, height } = Dimensions.get("window")
	const center = { x: width / 2, y: height / 2 }

	function tapTwice() {
		fireGestureHandler(getByGestureTestId("photo-double-tap"), [{ ...center, state: State.ACTIVE }])
	}

	function waitForTransform(translateX: number, scale: number) {
		const transform = [{ translateX }, { translateY: expect.closeTo(0) }, { scale }]
		return waitFor(() =>
			expect(getAnimatedStyle(screen.getByTestId("zoomed-content"))).toMatchObject({ transform }),
		)
	}

	beforeEach(async () => {
		const photo = addMedia(environment.state, "photo")
		await renderInApp(() => <MediaView media={photo} label="class photo" />)
		await pressButton("Open class photo")
		await screen.findByRole("img", { name: "Class photo" })
	})

	test("Close returns to the previous screen", async () => {
		await pressButton("Close")

		expect(screen.queryByRole("img", { name: "Class photo" })).toBeNull()
	})

	test("a double tap zooms in, and another zooms out", async () => {
		tapTwice()
		await waitForTransform(0, 2.5)

		tapTwice()
		await waitForTransform(0, 1)
	})

	test("a pinch stops at five times the size", async () => {
		const focus = { focalX: center.x, focalY: center.y }

		fireGestureHandler(getByGestureTestId("photo-pinch"), [
			{ ...focus, scale: 1 },
			{ ...focus, scale: 1 },
			{ ...focus, scale: 9 },
		])

		await waitForTransform(0, 5)
	})

	test("a drag stops at the photo's edge", async () => {
		tapTwice()
		await waitForTransform(0, 2.5)

		fireGestureHandler(getByGestureTestId("photo-pan"), [
			{ translationX: 0 },
			{ translationX: 0 },
			{ translationX: 9000 },
		])

		await waitForTransform(width * 0.75, 2.5)
	})

	test("a photo that fails to load offers Retry", async () => {
		fireEvent(screen.getByTestId("photo-preview"), "error", { nativeEvent: { error: "404" } })

		await pressButton("Retry")

		expect(screen.getByLabelText("Loading photo")).toBeOnTheScreen()
	})
})
