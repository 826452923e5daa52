import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"
import dayjs from "dayjs"
import { addRelease, addSubmission } from "../../dev/fakeServer/missionRecords"
import { addMedia } from "../../dev/fakeServer/routes/media"
import { addClass, enrollUser } from "../../dev/fakeServer/state"
import type { ProofType } from "../../helpers/proof"
import { attachMedia } from "../support/media"
import { fillField, pressButton, pressTab, renderApp, setOnline } from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"
import { openMission, releaseMission, restartApp } from "./missionScenarios"

const TEXT_LABEL = "Tell what you did"
const YESTERDAY = dayjs().subtract(1, "day").toISOString()
const REFUSAL = { code: "unknown_media", message: "Add the photo again" }

let environment: TestEnvironment

beforeEach(() => {
	environment = createTestEnvironment()
})

function addAttempts(...statuses: ("submitted" | "approved" | "redo")[]) {
	const release = releaseMission(environment)
	return statuses.map((status) =>
		addSubmission(environment.state, release, environment.student, { status }),
	)
}

async function startOnMission(segment?: RegExp) {
	await renderApp(environment, environment.student)
	await openMission(segment)
}

async function startOnList() {
	await renderApp(environment, environment.student)
	await pressTab("Missions")
}

async function sendText(text: string) {
	await fillField(TEXT_LABEL, text)
	await pressButton(/^Send( again)?$/)
}

async function cancelReleases() {
	environment.state.releases = []
	await act(async () => environment.sockets.reconnectAll())
}

describe("the list", () => {
	test("each segment counts its missions", async () => {
		addAttempts()
		addAttempts("redo")
		addAttempts("submitted")
		addAttempts("approved")
		addAttempts("redo", "approved")
		addAttempts("approved")

		await startOnList()

		expect(await screen.findByRole("tab", { name: "Available 2" })).toBeOnTheScreen()
		expect(screen.getByRole("tab", { name: "In review 1" })).toBeOnTheScreen()
		expect(screen.getByRole("tab", { name: "Done 3" })).toBeOnTheScreen()
	})

	test("a card shows the value, points, overdue flag and proof types", async () => {
		releaseMission(environment, { proofTypes: ["text", "video"] }, { dueAt: YESTERDAY })

		await startOnList()

		expect(await screen.findByRole("button", { name: /thank-you card/ })).toHaveTextContent(
			/Kindness.*\+20.*Overdue.*Video or text/,
		)
	})

	test("work sent after the due date is flagged late", async () => {
		releaseMission(environment, {}, { dueAt: YESTERDAY })
		await startOnMission()

		await sendText("Sorry, here it is")

		expect(await screen.findByText("late")).toBeOnTheScreen()
	})

	test("Done lists the latest approval first", async () => {
		const { state, student } = environment
		const olderRelease = releaseMission(environment, { title: "Older" })
		addSubmission(state, olderRelease, student, { status: "approved", reviewedAt: YESTERDAY })
		addAttempts("approved")
		await startOnList()

		await pressTab("Done 2")

		expect(screen.getAllByRole("button", { name: /Approved/ })[1]).toHaveTextContent(/Older/)
	})

	test("an empty segment leads to the available missions", async () => {
		addAttempts()
		await startOnList()
		await pressTab("Done")

		await pressButton("Find a mission")

		expect(screen.getByText("Write a thank-you card")).toBeOnTheScreen()
	})

	test("a student without missions is led to the journey", async () => {
		await startOnList()

		await pressButton("See my journey")

		expect(await screen.findByText("Your journey starts soon")).toBeOnTheScreen()
	})
})

describe("the proof form", () => {
	test.each<[ProofType[], string]>([
		[["text"], "Text is required"],
		[["photo"], "A photo is required"],
		[["video", "photo"], "A photo or video is required"],
		[["text", "video", "photo"], "A photo, video or text is required"],
	])("a mission for %j refuses whitespace with %s", async (proofTypes, expectedMessage) => {
		releaseMission(environment, { proofTypes })
		await startOnMission()
		await fillField(proofTypes.includes("text") ? TEXT_LABEL : "Add a note", "  \n")

		await pressButton("Send")

		expect(await screen.findByRole("alert")).toHaveTextContent(expectedMessage)
		expect(environment.requestLines).not.toContain("POST /submissions")
	})

	test("attaching a photo clears the error of a mission that also takes text", async () => {
		releaseMission(environment, { proofTypes: ["photo", "text"] })
		await startOnMission()
		await pressButton("Send")
		await screen.findByRole("alert")

		await attachMedia(environment, "photo")

		await waitFor(() => expect(screen.queryByRole("alert")).not.toBeOnTheScreen())
	})

	test("a video, its note and the sharing choice reach the server", async () => {
		releaseMission(environment, { proofTypes: ["video"] })
		await startOnMission()
		await attachMedia(environment, "video")
		await screen.findByText("Video added")
		await fillField("Add a note", " For the cook ")
		fireEvent.press(screen.getByRole("switch", { name: /Share on mural/ }))

		await pressButton("Send")

		await screen.findByText("Mission sent!")
		expect(environment.state.submissions).toMatchObject([
			{ mediaType: "video", text: "For the cook", shareOnMural: true },
		])
	})

	test("a double tap on Send queues one submission", async () => {
		addAttempts()
		await startOnMission()
		await fillField(TEXT_LABEL, "Only once")
		const sendButton = screen.getByRole("button", { name: "Send" })

		fireEvent.press(sendButton)
		fireEvent.press(sendButton)

		await screen.findByText("Mission sent!")
		expect(environment.requestLines.filter((line) => line === "POST /submissions")).toHaveLength(1)
	})

	test("text and a photo survive a restart", async () => {
		releaseMission(environment, { proofTypes: ["photo", "text"] })
		await startOnMission()
		await fillField(TEXT_LABEL, "Half a thought")
		await attachMedia(environment, "photo")
		await screen.findByText("Photo added")

		await restartApp(environment)
		await openMission()

		expect(await screen.findByLabelText(TEXT_LABEL)).toHaveDisplayValue("Half a thought")
		expect(screen.getByText("Photo added")).toBeOnTheScreen()
	})

	test("a removed photo is deleted from the phone", async () => {
		releaseMission(environment, { proofTypes: ["photo"] })
		await startOnMission()
		await attachMedia(environment, "photo")

		await pressButton("Remove photo")

		await waitFor(() => expect([...environment.services.files.uris]).toEqual([]))
	})

	test("sending deletes the draft", async () => {
		addAttempts()
		await startOnMission()

		await sendText("All done")

		await screen.findByText("Mission sent!")
		expect([...environment.services.storage.rows.keys()].join()).not.toContain("/drafts")
	})

	test("a full phone keeps the text, and Send works once there is space", async () => {
		addAttempts()
		await startOnMission()
		await fillField(TEXT_LABEL, "Keep me")
		environment.services.storage.isFull = true
		await pressButton("Send")
		await screen.findByText(/out of space/)

		environment.services.storage.isFull = false
		await pressButton("Send")

		await screen.findByText("Mission sent!")
		expect(environment.state.submissions).toMatchObject([{ text: "Keep me" }])
	})
})

describe("attempts", () => {
	test("a redo shows the feedback and fills in the previous text", async () => {
		addAttempts("redo")

		await startOnMission()

		expect(await screen.findByText("Tell me a little more.")).toBeOnTheScreen()
		expect(screen.getByText("Attempt 2 of 3")).toBeOnTheScreen()
		expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue("I made a card for the cook.")
	})

	test("the history lists earlier attempts newest first", async () => {
		addAttempts("redo", "redo", "approved")
		await startOnMission(/^Done/)

		await pressButton("Earlier attempts (2)")

		const headings = screen.getAllByRole("heading", { name: /^Attempt \d$/ })
		expect(headings.map(({ props }) => props.children)).toEqual(["Attempt 2", "Attempt 1"])
	})

	test("a third redo disables resubmission", async () => {
		addAttempts("redo", "redo", "redo")

		await startOnMission()

		expect(await screen.findByRole("heading", { name: "Attempt limit reached" })).toBeOnTheScreen()
		expect(screen.getByRole("button", { name: "Send again" })).toBeDisabled()
	})

	test("withdrawing deletes the attempt and returns its text to the form", async () => {
		addAttempts("submitted")
		await startOnMission(/^In review/)

		await pressButton("Take it back")
		await pressButton("Yes, take it back")

		expect(await screen.findByLabelText(TEXT_LABEL)).toHaveDisplayValue(
			"I made a card for the cook.",
		)
		await waitFor(() => expect(environment.state.submissions).toEqual([]))
	})

	test("a withdrawal warns that the photo must be added again", async () => {
		const { state, student } = environment
		addSubmission(state, releaseMission(environment), student, { media: addMedia(state, "photo") })
		await startOnMission(/^In review/)

		await pressButton("Take it back")

		expect(await screen.findByText(/add your photo again/)).toBeOnTheScreen()
	})

	test("a withdrawal keeps the draft that the mission already has", async () => {
		const release = releaseMission(environment)
		await startOnMission()
		await fillField(TEXT_LABEL, "Typed on this phone")
		addSubmission(environment.state, release, environment.student)
		await act(async () => environment.sockets.reconnectAll())

		await pressButton("Take it back")
		await pressButton("Yes, take it back")

		expect(await screen.findByLabelText(TEXT_LABEL)).toHaveDisplayValue("Typed on this phone")
	})

	test("a withdrawal that the teacher's review overtook shows the reason", async () => {
		const [submission] = addAttempts("submitted")
		await startOnMission(/^In review/)
		await pressButton("Take it back")
		submission!.status = "approved"

		await pressButton("Yes, take it back")

		expect(await screen.findByText("Your teacher has already reviewed this")).toBeOnTheScreen()
	})

	test("work sent in a class that the student left is marked and cannot be withdrawn", async () => {
		const { state, student } = environment
		const { missionId } = releaseMission(environment)
		addSubmission(state, addRelease(state, { missionId, classId: addClass(state).id }), student)

		await startOnMission(/^In review/)

		expect(await screen.findByText("Sent in another class")).toBeOnTheScreen()
		expect(screen.queryByRole("button", { name: "Take it back" })).toBeNull()
	})

	test("an archived class has no form", async () => {
		const archivedClass = addClass(environment.state, { archived: true })
		environment.student.classes = []
		enrollUser(environment.student, archivedClass)
		releaseMission(environment, {}, { classId: archivedClass.id })

		await startOnMission()

		expect(await screen.findByText(/Pick someone who helps/)).toBeOnTheScreen()
		expect(screen.queryByRole("button", { name: "Send" })).toBeNull()
	})
})

describe("the upload queue", () => {
	test("a cold start offline opens a mission whose tab was never visited", async () => {
		addAttempts()
		await renderApp(environment, environment.student)
		const { rows } = environment.services.storage
		await waitFor(() => expect([...rows.keys()].join()).toContain("/me/missions"))
		await setOnline(environment, false)

		await restartApp(environment)
		await openMission()

		expect(await screen.findByText(/Pick someone who helps/)).toBeOnTheScreen()
	})

	test("an offline submission moves to In review, marked as waiting", async () => {
		addAttempts()
		await startOnMission()
		await setOnline(environment, false)
		await sendText("From the bus")
		await screen.findByText("waiting to upload")

		await pressButton("Back")
		await pressTab("In review 1")

		expect(screen.getByRole("button", { name: /thank-you card/ })).toHaveTextContent(
			/waiting to upload/,
		)
	})

	test("a withdrawal and a new attempt made offline go out in order", async () => {
		addAttempts("submitted")
		await startOnMission(/^In review/)
		await setOnline(environment, false)
		await pressButton("Take it back")
		await pressButton("Yes, take it back")
		await sendText("A better answer")
		await screen.findByText("waiting to upload")

		await setOnline(environment, true)

		await screen.findByText("Mission sent!")
		expect(environment.state.submissions).toMatchObject([{ attempt: 1, text: "A better answer" }])
	})

	test("a sent mission stays in review when the refetch fails", async () => {
		addAttempts()
		await startOnMission()
		await screen.findByLabelText(TEXT_LABEL)
		environment.respondWith("GET /me/missions", 503, {})

		await sendText("It got through")

		expect(await screen.findByText("Mission sent!")).toBeOnTheScreen()
	})

	test("a refused submission is edited from the list and sent again", async () => {
		addAttempts()
		const stopRefusing = environment.respondWith("POST /submissions", 422, REFUSAL)
		await startOnMission()
		await sendText("First try")
		await screen.findByText(REFUSAL.message)
		stopRefusing()
		await pressButton("Back")

		await pressButton("Edit")
		expect(await screen.findByLabelText(TEXT_LABEL)).toHaveDisplayValue("First try")
		await sendText("Second try")

		await screen.findByText("Mission sent!")
		expect(environment.state.submissions).toMatchObject([{ text: "Second try" }])
	})

	test("a submission for a cancelled release offers its photo, and no Edit", async () => {
		releaseMission(environment, { proofTypes: ["photo"] })
		await startOnMission()
		await attachMedia(environment, "photo")
		await screen.findByText("Photo added")
		environment.state.releases = []

		await pressButton("Send")

		await screen.findByText("This mission is no longer available")
		await screen.findByText("Your mission didn’t upload")
		expect(screen.getByRole("button", { name: "Open your unsent photo" })).toBeOnTheScreen()
		expect(screen.queryByRole("button", { name: "Edit" })).toBeNull()
	})

	test("a draft stays readable when its release is cancelled", async () => {
		addAttempts()
		await startOnMission()
		await fillField(TEXT_LABEL, "My long story")

		await cancelReleases()

		expect(await screen.findByText("This mission is no longer available")).toBeOnTheScreen()
		expect(screen.getByText("My long story")).toBeOnTheScreen()
	})

	test("a submission for a cancelled release keeps its text", async () => {
		addAttempts()
		await startOnMission()
		await fillField(TEXT_LABEL, "My long story")
		environment.state.releases = []
		await pressButton("Send")
		await screen.findByText("Your mission didn’t upload")

		await cancelReleases()
		await pressButton("See my missions")

		expect(await screen.findByText("No missions right now")).toBeOnTheScreen()
		expect(screen.getByText(/My long story/)).toBeOnTheScreen()
	})
})
