import { fireEvent, screen, within } from "@testing-library/react-native"
import { Image } from "expo-image"
import { addRelease } from "../../dev/fakeServer/missionRecords"
import { addMedia } from "../../dev/fakeServer/routes/media"
import type { Schemas } from "../../types/records"
import { pressButton, pressTab, renderApp, setOnline } from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"
import { addStudentWork, openQueue, openReview, passUndoWindow } from "./reviewScenarios"

let environment: TestEnvironment
let release: Schemas["ReleaseDetail"]

beforeEach(() => {
	environment = createTestEnvironment()
	release = addRelease(environment.state)
})

const submitAs = (name: string, overrides?: Partial<Schemas["SubmissionDetail"]>) =>
	addStudentWork(environment, release, name, overrides)

describe("a photo that is not on screen", () => {
	const expectedSource = expect.objectContaining({ uri: expect.stringContaining("ben-photo") })

	beforeEach(() => {
		submitAs("Ana Reis")
		submitAs("Ben Novak", {
			media: { mediaKey: "ben-photo", mediaType: "photo", width: 4, height: 3, durationSec: null },
		})
	})

	test("is prefetched when the queue opens", async () => {
		await openQueue(environment)
		await screen.findByText("Ana Reis")

		expect(environment.services.prefetchImage).toHaveBeenCalledWith(expectedSource)
	})

	test("is prefetched when its submission is the next to review", async () => {
		await renderApp(environment, environment.teacher)
		await pressTab(/^Missions/)

		await pressButton(/^2 to review/)

		expect(environment.services.prefetchImage).toHaveBeenCalledWith(expectedSource)
	})
})

describe("proof that the teacher cannot see", () => {
	async function openProof(mediaType: "photo" | "video") {
		submitAs("Ana Reis", { media: addMedia(environment.state, mediaType) })
		submitAs("Ben Novak")
		await openReview(environment, "Ana Reis")
		await passUndoWindow()
	}

	function emitPhotoEvent(name: "load" | "error") {
		const photo = screen.getByRole("button", { name: "Open Ana’s photo" })
		fireEvent(within(photo).UNSAFE_getByType(Image), name)
	}

	test("a photo takes no review while it loads", async () => {
		await openProof("photo")

		expect(screen.getByRole("button", { name: "Approve" })).toBeDisabled()
	})

	test("a loaded photo can be reviewed offline", async () => {
		await openProof("photo")
		await setOnline(environment, false)

		emitPhotoEvent("load")

		expect(screen.getByRole("button", { name: "Approve" })).toBeEnabled()
	})

	test("a photo that failed to load can be skipped", async () => {
		await openProof("photo")
		emitPhotoEvent("error")

		await pressButton("Next submission")

		expect(screen.getByRole("heading", { name: "Ben Novak" })).toBeOnTheScreen()
	})

	test("a video takes no review offline", async () => {
		await openProof("video")

		await setOnline(environment, false)

		expect(screen.getByText(/^This video needs a connection/)).toBeOnTheScreen()
		expect(screen.queryByRole("button", { name: /^(Approve|Redo)$/ })).toBeNull()
	})
})
