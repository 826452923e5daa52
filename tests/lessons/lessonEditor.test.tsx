import { screen, waitFor } from "@testing-library/react-native"
import type { GenericAbortSignal } from "axios"
import dayjs from "dayjs"
import { addLesson } from "../../dev/fakeServer/contentRecords"
import { addMedia } from "../../dev/fakeServer/routes/media"
import { addClass } from "../../dev/fakeServer/state"
import { confirmDeletion, openAdminArea } from "../support/adminForms"
import { attachMedia } from "../support/media"
import {
	chooseOption,
	fillField,
	pressButton,
	pressRole,
	pressTab,
	renderApp,
} from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"

let environment: TestEnvironment

beforeEach(() => {
	environment = createTestEnvironment()
})

async function openSavedLesson() {
	await openAdminArea(environment, "Lessons")
	await pressButton(/^What makes a good friend/)
	await screen.findByLabelText("Title")
}

/** Picks the 15th of next month, and returns it. */
async function pickDate() {
	const day = dayjs().add(1, "month").date(15).startOf("day")
	await pressButton(/^Date:/)
	await pressButton("Next month")
	await chooseOption(day.format("dddd, MMMM D, YYYY"))
	return day
}

/** Leaves uploads at 40%, and returns the abort signal of each. */
function stallUploads() {
	const signals: (GenericAbortSignal | undefined)[] = []
	environment.intercept("POST /media", ({ signal, onUploadProgress }) => {
		signals.push(signal)
		onUploadProgress?.({ progress: 0.4, loaded: 400, bytes: 400, lengthComputable: true })
		return new Promise((_, reject) => signal?.addEventListener?.("abort", reject))
	})
	return signals
}

describe("the lesson form", () => {
	test("saves a lesson with two videos", async () => {
		await openAdminArea(environment, "Lessons")
		await pressButton("New lesson")
		await fillField("Title", "Our garden")
		const day = await pickDate()
		await attachMedia(environment, "video")
		await screen.findByText("Video 1")
		await attachMedia(environment, "video")
		await screen.findByText("Video 2")

		await pressButton("Save")

		await screen.findByRole("button", { name: /^Our garden/ })
		const videoKeys = environment.state.media.map(({ mediaKey }) => mediaKey)
		const startsAt = day.hour(9).toISOString()
		expect(environment.state.lessons).toMatchObject([{ startsAt, videoKeys }])
	})

	test("saves the picked hour and minute", async () => {
		await openAdminArea(environment, "Lessons")
		await pressButton("New lesson")
		await fillField("Title", "Our garden")
		const day = await pickDate()
		await pressButton(/^Time:/)
		await chooseOption("Hour 14")
		await chooseOption("Minute 45")
		await pressButton("One minute later")
		await pressButton("Done")

		await pressButton("Save")

		await screen.findByRole("button", { name: /^Our garden/ })
		const startsAt = day.hour(14).minute(46).toISOString()
		expect(environment.state.lessons).toMatchObject([{ startsAt }])
	})

	test("names each missing field", async () => {
		await openAdminArea(environment, "Lessons")
		await pressButton("New lesson")

		await pressButton("Save")

		expect(await screen.findByText("Enter a title")).toBeOnTheScreen()
		expect(screen.getByText("Choose a date")).toBeOnTheScreen()
	})

	test("asks for a class first when none is active", async () => {
		environment.schoolClass.archived = true
		await openAdminArea(environment, "Lessons")

		await pressButton("New lesson")

		expect(await screen.findByText("Lessons belong to a class")).toBeOnTheScreen()
	})

	test("removes one video and keeps the other", async () => {
		const videoKeys = [1, 2].map(() => addMedia(environment.state, "video").mediaKey)
		const lesson = addLesson(environment.state, { videoKeys })
		await openSavedLesson()

		await pressButton("Remove Video 1")
		await pressButton("Save")

		await screen.findByText("Lesson saved")
		expect(lesson.videoKeys).toEqual([videoKeys[1]])
	})

	test("offers no eleventh video", async () => {
		const videoKeys = Array.from(
			{ length: 10 },
			() => addMedia(environment.state, "video").mediaKey,
		)
		addLesson(environment.state, { videoKeys })

		await openSavedLesson()

		expect(screen.queryByRole("button", { name: "Add a video" })).toBeNull()
	})

	test("closes the plan of a deleted lesson", async () => {
		addLesson(environment.state)
		await renderApp(environment, environment.coordinator)
		await pressTab("Lessons")
		await pressButton(/^What makes a good friend/)
		await pressButton("Edit")

		await confirmDeletion("lesson")

		expect(await screen.findByText("No lessons yet")).toBeOnTheScreen()
	})
})

describe("a video upload", () => {
	beforeEach(() => void addLesson(environment.state))

	test("blocks saving while it runs", async () => {
		stallUploads()
		await openSavedLesson()
		await attachMedia(environment, "video")
		await screen.findByText("Uploading · 40%")

		await pressButton("Save")

		expect(await screen.findByText("Finish or cancel this upload first")).toBeOnTheScreen()
	})

	test("is aborted and its file deleted by Cancel", async () => {
		const signals = stallUploads()
		await openSavedLesson()
		await attachMedia(environment, "video")
		await screen.findByText("Uploading · 40%")

		await pressButton("Cancel")

		await waitFor(() => expect(environment.services.files.uris.size).toBe(0))
		expect(signals).toMatchObject([{ aborted: true }])
	})

	test("makes Back ask before discarding it", async () => {
		stallUploads()
		await openSavedLesson()
		await attachMedia(environment, "video")
		await screen.findByText("Uploading · 40%")

		await pressButton("Back")

		expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen()
	})

	test("can be retried after a failure, with the form unchanged", async () => {
		const body = { code: "storage_full", message: "The server is full" }
		const restoreUploads = environment.respondWith("POST /media", 507, body)
		await openSavedLesson()
		await fillField("Steps", "Sit in a circle")
		await attachMedia(environment, "video")
		await screen.findByText("The server is full")
		restoreUploads()

		await pressButton("Retry")

		expect(await screen.findByText("Video 1")).toBeOnTheScreen()
		expect(screen.getByLabelText("Steps")).toHaveDisplayValue("Sit in a circle")
	})
})

describe("copying", () => {
	test("repeats a lesson weekly in every class, and skips the existing one", async () => {
		addClass(environment.state, { name: "Class 5B" })
		addLesson(environment.state)
		await openAdminArea(environment, "Lessons")
		await pressButton(/^Copy What makes/)

		await fillField("Number of weeks", "3")
		await pressButton("Select all")
		await pressButton("Make copies")

		expect(await screen.findByText("5 lessons added. 1 was already there.")).toBeOnTheScreen()
	})

	test("refuses more than 500 copies of a lesson", async () => {
		for (let index = 0; index < 9; index++) addClass(environment.state, { name: `Class ${index}` })
		addLesson(environment.state)
		await openAdminArea(environment, "Lessons")
		await pressButton(/^Copy What makes/)

		await fillField("Number of weeks", "51")
		await pressButton("Select all")
		await pressButton("Make copies")

		expect(await screen.findByText("Make at most 500 copies at a time")).toBeOnTheScreen()
	})

	test("gives another class the whole schedule", async () => {
		const targetClass = addClass(environment.state, { name: "Class 5B" })
		addLesson(environment.state, { title: "Friends" })
		addLesson(environment.state, { title: "Gardens" })
		await openAdminArea(environment, "Lessons")
		await chooseOption("Class 5A")
		await pressButton("Copy schedule")

		await pressRole("checkbox", /Class 5B/)
		await pressButton("Copy 2 lessons")

		await screen.findByText("2 lessons added")
		const copies = environment.state.lessons.filter(({ classId }) => classId === targetClass.id)
		expect(copies.map(({ title }) => title)).toEqual(["Friends", "Gardens"])
	})

	test("offers neither the source nor an archived class as a schedule's target", async () => {
		addLesson(environment.state)
		addClass(environment.state, { name: "Class 4A", archived: true })
		await renderApp(environment, environment.coordinator)
		await pressTab("Lessons")
		await pressButton("Schedule options")

		await pressButton(/^Copy schedule/)

		expect(await screen.findByText("There is no other active class yet.")).toBeOnTheScreen()
	})

	test("offers no copy of an empty schedule", async () => {
		await renderApp(environment, environment.coordinator)
		await pressTab("Lessons")
		await pressButton("Schedule options")

		await pressButton(/^Copy schedule/)

		expect(await screen.findByText("No lessons to copy")).toBeOnTheScreen()
	})
})

describe("the lesson list", () => {
	test("can be searched", async () => {
		addLesson(environment.state, { title: "Friends" })
		addLesson(environment.state, { title: "Gardens" })
		await openAdminArea(environment, "Lessons")
		await screen.findByText("Friends")

		await fillField("Search lessons", "gard")

		await waitFor(() => expect(screen.queryByText("Friends")).not.toBeOnTheScreen())
		expect(await screen.findByText("Gardens")).toBeOnTheScreen()
	})

	test("opens an archived class's lesson as a plan", async () => {
		addLesson(environment.state)
		environment.schoolClass.archived = true
		await openAdminArea(environment, "Lessons")

		await pressButton(/^What makes a good friend/)

		expect(await screen.findByText("Lesson plan")).toBeOnTheScreen()
	})
})
