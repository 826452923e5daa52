import { fireEvent, screen, waitFor } from "@testing-library/react-native"
import { addPatch } from "../../dev/fakeServer/missionRecords"
import {
	pressButton,
	pressTab,
	renderApp,
	restartApp,
	runAndFlush,
	setOnline,
} from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"
import { approveSubmission, openMission, releaseMission, submitMission } from "./missionScenarios"

const CELEBRATION_TITLE = "Well done, Maya!"

let environment: TestEnvironment

beforeEach(() => {
	environment = createTestEnvironment()
})

async function waitForCachedCelebration() {
	const { rows } = environment.services.storage
	const findEntry = () => [...rows].find(([key]) => key.endsWith("/me/celebrations"))?.[1]
	await waitFor(() => expect(findEntry()).toContain("submissionId"))
}

/** The Profile tab can be pressed only while no celebration covers the tabs. */
async function expectNoCelebration() {
	await pressTab("Profile")
	await screen.findByText(environment.student.email)
	expect(screen.queryByText(CELEBRATION_TITLE)).toBeNull()
}

test("an approval shows the counted points and the teacher's words", async () => {
	const submission = submitMission(environment, "Help out")
	await renderApp(environment, environment.student)

	await approveSubmission(environment, submission, "So thoughtful")

	expect(await screen.findByText("“So thoughtful”")).toBeOnTheScreen()
	expect(await screen.findByText("+20")).toBeOnTheScreen()
})

test("an approval plays one haptic tap", async () => {
	const submission = submitMission(environment, "Help out")
	await renderApp(environment, environment.student)

	await approveSubmission(environment, submission)

	await screen.findByText("+20")
	expect(environment.services.haptics.notifySuccess).toHaveBeenCalledTimes(1)
})

test("an approval made while the app was closed shows every new patch", async () => {
	addPatch(environment.state, { name: "Kind Heart" })
	addPatch(environment.state, { name: "Good Start" })
	await approveSubmission(environment, submitMission(environment, "Help out"))

	await renderApp(environment, environment.student)

	expect(await screen.findByRole("heading", { name: "Kind Heart" })).toBeOnTheScreen()
	expect(screen.getByText("Good Start")).toBeOnTheScreen()
})

test("no notification banner covers a celebration", async () => {
	const submission = submitMission(environment, "Help out")
	await renderApp(environment, environment.student)

	await approveSubmission(environment, submission)

	await screen.findByText("+20")
	expect(screen.queryByRole("button", { name: /^Notification/ })).toBeNull()
})

test("several approvals show one after another and end on the journey", async () => {
	await approveSubmission(environment, submitMission(environment, "Greet"))
	await approveSubmission(environment, submitMission(environment, "Help"))
	await renderApp(environment, environment.student)

	await pressButton("Next (1 more)")
	await screen.findByText("Help")
	await pressButton("See my journey")

	expect(await screen.findByText("2 of 2 · 100%")).toBeOnTheScreen()
})

test("closing marks the skipped approvals as seen", async () => {
	await approveSubmission(environment, submitMission(environment, "Greet"))
	await approveSubmission(environment, submitMission(environment, "Help"))
	await renderApp(environment, environment.student)
	await screen.findByText(CELEBRATION_TITLE)

	await pressButton("Close")

	await waitFor(() => expect(environment.state.unseenApprovals.size).toBe(0))
})

test("a celebration waits until the student leaves a form", async () => {
	const submission = submitMission(environment, "Help out")
	releaseMission(environment)
	await renderApp(environment, environment.student)
	await openMission()

	await approveSubmission(environment, submission)
	await waitForCachedCelebration()
	expect(screen.queryByText(CELEBRATION_TITLE)).toBeNull()
	await pressButton("Back")

	expect(await screen.findByText(CELEBRATION_TITLE)).toBeOnTheScreen()
})

test("a celebration waits until a dialog over a tab closes", async () => {
	const submission = submitMission(environment, "Help out")
	await renderApp(environment, environment.student)
	await pressTab("Profile")
	await pressButton("Sign out")
	const cancelButton = await screen.findByRole("button", { name: /Cancel|Stay/ })

	await approveSubmission(environment, submission)
	await waitForCachedCelebration()
	expect(environment.services.haptics.notifySuccess).not.toHaveBeenCalled()
	await runAndFlush(() => fireEvent.press(cancelButton))

	expect(await screen.findByText(CELEBRATION_TITLE)).toBeOnTheScreen()
})

test("a celebration seen offline does not return after a restart", async () => {
	const submission = submitMission(environment, "Help out")
	releaseMission(environment)
	await renderApp(environment, environment.student)
	await openMission()
	await approveSubmission(environment, submission)
	await waitForCachedCelebration()
	await setOnline(environment, false)
	await pressButton("Back")
	await screen.findByText(CELEBRATION_TITLE)

	await restartApp(environment)

	await expectNoCelebration()
})

test("a celebration does not return after a restart when the refetch after its mark failed", async () => {
	await approveSubmission(environment, submitMission(environment, "Help out"))
	environment.intercept("POST /me/celebrations", (config, forward) => {
		environment.respondWith("GET /me/celebrations", 503, {})
		return forward(config)
	})
	await renderApp(environment, environment.student)
	await screen.findByText("+20")

	await restartApp(environment)

	await expectNoCelebration()
})

test("a celebration does not reopen when the phone is too full to queue its mark", async () => {
	const submission = submitMission(environment, "Help out")
	await renderApp(environment, environment.student)
	environment.services.storage.isFull = true
	await approveSubmission(environment, submission)
	await screen.findByText(CELEBRATION_TITLE)

	await pressButton("Close")

	await expectNoCelebration()
})
