import { act, fireEvent, screen, within } from "@testing-library/react-native"
import { Image } from "expo-image"
import { applyReview } from "../../dev/fakeServer/missionEffects"
import { addRelease, addSubmission } from "../../dev/fakeServer/missionRecords"
import { addMedia } from "../../dev/fakeServer/routes/media"
import { addClass, addUser, enrollUser } from "../../dev/fakeServer/state"
import { UNDO_WINDOW_MS } from "../../hooks/useReviewForm"
import { REVIEW_PAGE_SIZE } from "../../hooks/useReviewQueue"
import type { Schemas } from "../../types/records"
import { fillField, pressButton, pressTab, renderApp } from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"

let environment: TestEnvironment
let release: Schemas["ReleaseDetail"]

beforeEach(() => {
	jest.useFakeTimers()
	environment = createTestEnvironment()
	release = addRelease(environment.state)
})

afterEach(() => jest.useRealTimers())

function submitAs(name: string, overrides: Partial<Schemas["SubmissionDetail"]> = {}) {
	const student = addUser(environment.state, { name })
	enrollUser(student, environment.schoolClass)
	return addSubmission(environment.state, release, student, overrides)
}

function submitAfterRedos(redoCount: number) {
	const { state, student } = environment
	for (let count = 1; count <= redoCount; count++) {
		addSubmission(state, release, student, { status: "redo", feedback: `Hint ${count}` })
	}
	return addSubmission(state, release, student)
}

async function openQueue() {
	await renderApp(environment, environment.teacher)
	await pressTab(/^Missions/)
	await pressTab(/Review queue/)
}

async function openReview(name: string) {
	await openQueue()
	await pressButton(new RegExp(name))
}

async function pressOutcome(name: "Approve" | "Redo") {
	const button = await screen.findByRole("button", { name, disabled: false })
	await act(async () => fireEvent.press(button))
}

const passUndoWindow = () => act(() => jest.advanceTimersByTimeAsync(UNDO_WINDOW_MS))
const setOnline = (isOnline: boolean) =>
	act(async () => environment.services.network.setOnline(isOnline))

function emitMissionChange() {
	const { sockets, schoolClass, teacher } = environment
	return act(async () => sockets.emit("mission:changed", { classId: schoolClass.id }, [teacher.id]))
}

test("the tab's badge counts the pending submissions", async () => {
	submitAs("Ana Reis")
	submitAs("Ben Novak", { status: "approved" })

	await renderApp(environment, environment.teacher)

	expect(await screen.findByRole("tab", { name: "Missions, 1 waiting" })).toBeOnTheScreen()
})

test("an empty class queue offers the work of the other classes", async () => {
	const otherClass = addClass(environment.state, { name: "Class 5B" })
	enrollUser(environment.teacher, otherClass)
	release = addRelease(environment.state, { classId: otherClass.id })
	submitAs("Ana Reis")
	await openQueue()

	await pressButton("Show all classes")

	expect(await screen.findByRole("button", { name: /Ana Reis/ })).toHaveTextContent(/Class 5B/)
})

test("an approval opens the next submission", async () => {
	submitAs("Ana Reis")
	submitAs("Ben Novak")
	await openReview("Ana Reis")

	await pressOutcome("Approve")

	expect(screen.getByRole("heading", { name: "Ben Novak" })).toBeOnTheScreen()
	expect(screen.getByText("2 of 2")).toBeOnTheScreen()
})

describe("a photo that is not on screen", () => {
	const expectedSource = expect.objectContaining({ uri: expect.stringContaining("ben-photo") })

	beforeEach(() => {
		submitAs("Ana Reis")
		submitAs("Ben Novak", {
			media: { mediaKey: "ben-photo", mediaType: "photo", width: 4, height: 3, durationSec: null },
		})
	})

	test("is prefetched when the queue opens", async () => {
		await openQueue()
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
		await openReview("Ana Reis")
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
		await setOnline(false)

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

		await setOnline(false)

		expect(screen.getByText(/^This video is not on your phone/)).toBeOnTheScreen()
		expect(screen.queryByRole("button", { name: /^(Approve|Redo)$/ })).toBeNull()
	})
})

test("a double tap does not approve the next submission", async () => {
	const submissions = [submitAs("Ana Reis"), submitAs("Ben Novak")]
	await openReview("Ana Reis")

	await pressOutcome("Approve")
	await act(async () => fireEvent.press(screen.getByRole("button", { name: "Approve" })))
	await passUndoWindow()

	expect(submissions.map(({ status }) => status)).toEqual(["approved", "submitted"])
})

test("Undo returns to the submission with its feedback, and sends nothing", async () => {
	const submission = submitAs("Ana Reis")
	submitAs("Ben Novak")
	await openReview("Ana Reis")
	await pressButton("Well done!")
	await pressOutcome("Approve")

	await pressButton("Undo")
	await passUndoWindow()

	expect(screen.getByRole("heading", { name: "Ana Reis" })).toBeOnTheScreen()
	expect(screen.getByLabelText("Feedback")).toHaveDisplayValue("Well done!")
	expect(submission.status).toBe("submitted")
})

test("Undo reopens the submission after the review screen has closed", async () => {
	submitAs("Ana Reis")
	await openReview("Ana Reis")
	await pressOutcome("Approve")
	await pressButton("Finish")

	await pressButton("Undo")

	expect(await screen.findByRole("button", { name: "Approve" })).toBeOnTheScreen()
})

test("a redo needs feedback", async () => {
	submitAs("Ana Reis")
	await openReview("Ana Reis")
	await fillField("Feedback", "  ")

	await pressOutcome("Redo")

	expect(screen.getByRole("alert")).toHaveTextContent("Tell Ana what to change")
})

test("feedback of 501 characters is refused", async () => {
	submitAs("Ana Reis")
	await openReview("Ana Reis")
	await fillField("Feedback", "a".repeat(501))

	await pressOutcome("Approve")

	expect(screen.getByRole("alert")).toHaveTextContent("Use at most 500 characters")
})

test.each([
	["Redo anyway", "redo"],
	["Keep reviewing", "submitted"],
])("after the third-redo warning, %s leaves the status %s", async (answer, expectedStatus) => {
	const submission = submitAfterRedos(2)
	await openReview(environment.student.name)
	await pressButton("Tell me more.")
	await pressOutcome("Redo")

	await pressButton(answer)
	await passUndoWindow()

	expect(submission.status).toBe(expectedStatus)
})

test("an earlier attempt shows with its feedback", async () => {
	submitAfterRedos(1)

	await openReview(environment.student.name)

	expect(await screen.findByText("Redo: Hint 1")).toBeOnTheScreen()
})

test("both times show when the upload was delayed", async () => {
	const [queuedAt, submittedAt] = [8, 15].map((hour) => new Date(2020, 2, 9, hour).toISOString())
	submitAs("Ana Reis", { queuedAt, submittedAt })

	await openReview("Ana Reis")

	expect(screen.getByText(/^Sent .* at 8:00 · Received .* at 15:00$/)).toBeOnTheScreen()
})

test("a recent phrase is appended to the typed feedback", async () => {
	submitAs("Ben Novak", { status: "approved", feedback: "Lovely colours." })
	submitAs("Ana Reis")
	await openReview("Ana Reis")
	await fillField("Feedback", "Wow!")

	await pressButton("Lovely colours.")

	expect(screen.getByLabelText("Feedback")).toHaveDisplayValue("Wow! Lovely colours.")
})

test("typed feedback survives a restart", async () => {
	submitAs("Ana Reis")
	await openReview("Ana Reis")
	await fillField("Feedback", "Half a thought")
	screen.unmount()

	await openReview("Ana Reis")

	expect(screen.getByLabelText("Feedback")).toHaveDisplayValue("Half a thought")
})

test("a withdrawn submission says so and keeps the typed feedback", async () => {
	submitAs("Ana Reis")
	await openReview("Ana Reis")
	await fillField("Feedback", "Half a thought")

	environment.state.submissions = []
	await emitMissionChange()

	expect(await screen.findByText("This work is no longer here")).toBeOnTheScreen()
	expect(screen.getByText("Half a thought")).toBeOnTheScreen()
})

test("a submission that a colleague reviewed names them and offers the next one", async () => {
	const { state, coordinator, sockets } = environment
	const submission = submitAs("Ana Reis")
	submitAs("Ben Novak")
	await openReview("Ana Reis")

	await act(async () =>
		applyReview({ state, user: coordinator, emit: sockets.emit }, submission, {
			outcome: "approve",
		}),
	)
	await screen.findByText(new RegExp(`^${coordinator.name} approved this`))
	await pressButton("Next submission")

	expect(screen.getByRole("heading", { name: "Ben Novak" })).toBeOnTheScreen()
})

test("an offline review waits in the queue, then uploads", async () => {
	const submission = submitAs("Ana Reis")
	await openReview("Ana Reis")
	await setOnline(false)
	await pressOutcome("Approve")
	await pressButton("Finish")
	await passUndoWindow()
	expect(screen.getByText("waiting to upload")).toBeOnTheScreen()

	await setOnline(true)

	expect(await screen.findByText("Nothing to review")).toBeOnTheScreen()
	expect(submission.status).toBe("approved")
})

test("a reviewed submission stays out of the queue when the refetch fails", async () => {
	submitAs("Ana Reis")
	await openReview("Ana Reis")
	await pressOutcome("Approve")
	environment.respondWith("GET /submissions", 503, { code: "unavailable", message: "Try later" })

	await passUndoWindow()

	expect(screen.getByText("All done!")).toBeOnTheScreen()
})

test("a refused review can be edited and sent again", async () => {
	const submission = submitAs("Ana Reis")
	const refusal = { code: "conflict", message: "Try again" }
	const stopRefusing = environment.respondWith("POST /submissions", 409, refusal)
	await openReview("Ana Reis")
	await pressButton("Well done!")
	await pressOutcome("Approve")
	await passUndoWindow()
	stopRefusing()

	await pressButton("Finish")
	await pressButton("Edit")
	await pressOutcome("Approve")
	await passUndoWindow()

	expect(submission).toMatchObject({ status: "approved", feedback: "Well done!" })
})

describe("when a mission's second submission is on the next page", () => {
	beforeEach(() => {
		const firstRelease = release
		submitAs("Ana Reis")
		release = addRelease(environment.state)
		for (let count = 1; count < REVIEW_PAGE_SIZE; count++) submitAs(`Student ${count}`)
		release = firstRelease
		submitAs("Zoe Park")
	})

	async function approveFirstOfMission() {
		await renderApp(environment, environment.teacher)
		await screen.findByRole("tab", { name: /^Missions, \d+ waiting/ })
		await pressTab(/^Missions/)
		await pressButton(/^2 to review/)
		await pressOutcome("Approve")
	}

	test("the review continues on that page", async () => {
		await approveFirstOfMission()

		expect(screen.getByRole("heading", { name: "Zoe Park" })).toBeOnTheScreen()
	})

	test("a failure of that page offers Retry instead of All done", async () => {
		const stopFailing = environment.intercept("GET /submissions", (config, forward) =>
			config.url?.includes("cursor") ? Promise.reject(new Error("Network Error")) : forward(config),
		)
		await approveFirstOfMission()
		await screen.findByText("The rest is not on this phone yet")
		stopFailing()

		await pressButton("Retry")

		expect(await screen.findByRole("heading", { name: "Zoe Park" })).toBeOnTheScreen()
	})
})

test("an archived class's submission takes no review", async () => {
	submitAs("Ana Reis")
	environment.teacher.classes[0]!.archived = true

	await openReview("Ana Reis")

	expect(screen.getByText("This class is read-only.")).toBeOnTheScreen()
	expect(screen.queryByRole("button", { name: "Approve" })).toBeNull()
})
