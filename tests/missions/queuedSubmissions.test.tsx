import { act, screen, waitFor } from "@testing-library/react-native"
import { attachMedia } from "../support/media"
import {
	fillField,
	pressButton,
	pressTab,
	renderApp,
	restartApp,
	setOnline,
} from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"
import {
	addAttempts,
	sendText,
	startOnMission,
	TEXT_LABEL,
	openMission,
	releaseMission,
} from "./missionScenarios"

const REFUSAL = { code: "unknown_media", message: "Add the photo again" }

let environment: TestEnvironment

beforeEach(() => {
	environment = createTestEnvironment()
})

async function cancelReleases() {
	environment.state.releases = []
	await act(async () => environment.sockets.reconnectAll())
}

test("a cold start offline opens a mission whose tab was never visited", async () => {
	addAttempts(environment)
	await renderApp(environment, environment.student)
	const { rows } = environment.services.storage
	await waitFor(() => expect([...rows.keys()].join()).toContain("/me/missions"))
	await setOnline(environment, false)

	await restartApp(environment)
	await openMission()

	expect(await screen.findByText(/Pick someone who helps/)).toBeOnTheScreen()
})

test("an offline submission moves to In review, marked as waiting", async () => {
	addAttempts(environment)
	await startOnMission(environment)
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
	addAttempts(environment, "submitted")
	await startOnMission(environment, /^In review/)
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
	addAttempts(environment)
	await startOnMission(environment)
	await screen.findByLabelText(TEXT_LABEL)
	environment.respondWith("GET /me/missions", 503, {})

	await sendText("It got through")

	expect(await screen.findByText("Mission sent!")).toBeOnTheScreen()
})

test("a refused submission is edited from the list and sent again", async () => {
	addAttempts(environment)
	const stopRefusing = environment.respondWith("POST /submissions", 422, REFUSAL)
	await startOnMission(environment)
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
	await startOnMission(environment)
	await attachMedia(environment, "photo")
	await screen.findByText("Photo added")
	environment.state.releases = []

	await pressButton("Send")

	await screen.findByRole("heading", { name: "This mission is no longer available" })
	await screen.findByText("Your mission didn’t upload")
	expect(screen.getByRole("button", { name: "Open your unsent photo" })).toBeOnTheScreen()
	expect(screen.queryByRole("button", { name: "Edit" })).toBeNull()
})

test("a draft stays readable when its release is cancelled", async () => {
	addAttempts(environment)
	await startOnMission(environment)
	await fillField(TEXT_LABEL, "My long story")

	await cancelReleases()

	expect(await screen.findByText("This mission is no longer available")).toBeOnTheScreen()
	expect(screen.getByText("My long story")).toBeOnTheScreen()
})

test("a submission for a cancelled release keeps its text", async () => {
	addAttempts(environment)
	await startOnMission(environment)
	await fillField(TEXT_LABEL, "My long story")
	environment.state.releases = []
	await pressButton("Send")
	await screen.findByText("Your mission didn’t upload")

	await cancelReleases()
	await pressButton("See my missions")

	expect(await screen.findByText("No missions right now")).toBeOnTheScreen()
	expect(screen.getByText(/My long story/)).toBeOnTheScreen()
})
