import { fireEvent, screen, waitFor } from "@testing-library/react-native"
import dayjs from "dayjs"
import {
	addMission,
	addPatch,
	addRelease,
	addSubmission,
	addValue,
} from "../../dev/fakeServer/missionRecords"
import { addClass } from "../../dev/fakeServer/state"
import {
	fillField,
	pressButton,
	pressTab,
	renderApp,
	restartApp,
	runAndFlush,
	setOnline,
} from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"
import { approveSubmission, openMission, releaseMission } from "./missionScenarios"

const NODE_LABEL_PATTERN = /, \d+ points|Coming soon| patch, /
const CELEBRATION_TITLE = "Well done, Maya!"

let environment: TestEnvironment

beforeEach(() => {
	environment = createTestEnvironment()
})

function submitMission(title: string, status: "submitted" | "approved" = "submitted") {
	const release = releaseMission(environment, { title })
	return addSubmission(environment.state, release, environment.student, { status })
}

async function openJourney() {
	await renderApp(environment, environment.student)
	await pressTab("Journey")
}

async function findNodeLabels() {
	const nodes = await screen.findAllByLabelText(NODE_LABEL_PATTERN)
	return nodes.map(({ props }) => props.accessibilityLabel ?? props["aria-label"])
}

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

describe("the journey", () => {
	test("the path names each node's status, with patches where they are earned", async () => {
		submitMission("Greet", "approved")
		submitMission("Help")
		releaseMission(environment, { title: "Thank" })
		addMission(environment.state, { title: "Secret" })
		addPatch(environment.state, { name: "First", ruleMissionsApproved: 1 })
		addPatch(environment.state, { name: "Third", ruleMissionsApproved: 3 })

		await openJourney()

		expect(await findNodeLabels()).toEqual([
			"Greet, done, 20 points",
			`First patch, Earned ${dayjs().format("MMM D")}`,
			"Help, in review, 20 points",
			"Thank, up next, 20 points, No due date",
			"Third patch, locked, 2 more to go",
			"Coming soon",
		])
	})

	test("of several open missions, the one due first is up next", async () => {
		releaseMission(environment, { title: "Undated" })
		releaseMission(environment, { title: "Urgent" }, { dueAt: dayjs().add(1, "day").toISOString() })

		await openJourney()

		expect(await findNodeLabels()).toEqual([
			"Undated, open, 20 points, No due date",
			"Urgent, up next, 20 points, Due tomorrow",
		])
	})

	test("a mission sent offline from its node shows as in review", async () => {
		releaseMission(environment, { title: "Thank" })
		await openJourney()
		await pressButton(/^Thank, up next/)
		await fillField("Tell what you did", "Done!")
		await setOnline(environment, false)
		await pressButton("Send")
		await screen.findByText("waiting to upload")

		await pressButton("Back")

		expect(await findNodeLabels()).toEqual(["Thank, in review, 20 points"])
	})

	test("a mission finished only in another class is not a button", async () => {
		const { state, student } = environment
		const release = addRelease(state, { classId: addClass(state).id })
		addSubmission(state, release, student, { status: "approved" })

		await openJourney()

		expect(await screen.findByRole("img", { name: /thank-you card, done/ })).toBeOnTheScreen()
	})

	test("12 values of 30 missions mount only the rows near the screen", async () => {
		for (let valueIndex = 0; valueIndex < 12; valueIndex++) {
			const valueId = addValue(environment.state, { name: `Value ${valueIndex}` }).id
			for (let index = 0; index < 30; index++) addMission(environment.state, { valueId })
		}

		await openJourney()

		expect((await findNodeLabels()).length).toBeLessThan(30)
	})
})

describe("the celebration", () => {
	test("an approval shows the counted points and the teacher's words", async () => {
		const submission = submitMission("Help out")
		await renderApp(environment, environment.student)

		await approveSubmission(environment, submission, "So thoughtful")

		expect(await screen.findByText("“So thoughtful”")).toBeOnTheScreen()
		expect(await screen.findByText("+20")).toBeOnTheScreen()
	})

	test("an approval plays one haptic tap", async () => {
		const submission = submitMission("Help out")
		await renderApp(environment, environment.student)

		await approveSubmission(environment, submission)

		await screen.findByText("+20")
		expect(environment.services.haptics.notifySuccess).toHaveBeenCalledTimes(1)
	})

	test("an approval made while the app was closed shows every new patch", async () => {
		addPatch(environment.state, { name: "Kind Heart" })
		addPatch(environment.state, { name: "Good Start" })
		await approveSubmission(environment, submitMission("Help out"))

		await renderApp(environment, environment.student)

		expect(await screen.findByRole("heading", { name: "Kind Heart" })).toBeOnTheScreen()
		expect(screen.getByText("Good Start")).toBeOnTheScreen()
	})

	test("no notification banner covers it", async () => {
		const submission = submitMission("Help out")
		await renderApp(environment, environment.student)

		await approveSubmission(environment, submission)

		await screen.findByText("+20")
		expect(screen.queryByRole("button", { name: /^Notification/ })).toBeNull()
	})

	test("several approvals show one after another and end on the journey", async () => {
		await approveSubmission(environment, submitMission("Greet"))
		await approveSubmission(environment, submitMission("Help"))
		await renderApp(environment, environment.student)

		await pressButton("Next (1 more)")
		await screen.findByText("Help")
		await pressButton("See my journey")

		expect(await screen.findByText("2 of 2 · 100%")).toBeOnTheScreen()
	})

	test("closing marks the skipped approvals as seen", async () => {
		await approveSubmission(environment, submitMission("Greet"))
		await approveSubmission(environment, submitMission("Help"))
		await renderApp(environment, environment.student)
		await screen.findByText(CELEBRATION_TITLE)

		await pressButton("Close")

		await waitFor(() => expect(environment.state.unseenApprovals.size).toBe(0))
	})

	test("it waits until the student leaves a form", async () => {
		const submission = submitMission("Help out")
		releaseMission(environment)
		await renderApp(environment, environment.student)
		await openMission()

		await approveSubmission(environment, submission)
		await waitForCachedCelebration()
		expect(screen.queryByText(CELEBRATION_TITLE)).toBeNull()
		await pressButton("Back")

		expect(await screen.findByText(CELEBRATION_TITLE)).toBeOnTheScreen()
	})

	test("it waits until a dialog over a tab closes", async () => {
		const submission = submitMission("Help out")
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

	test("one seen offline does not return after a restart", async () => {
		const submission = submitMission("Help out")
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

	test("it does not return after a restart when the refetch after its mark failed", async () => {
		await approveSubmission(environment, submitMission("Help out"))
		environment.intercept("POST /me/celebrations", (config, forward) => {
			environment.respondWith("GET /me/celebrations", 503, {})
			return forward(config)
		})
		await renderApp(environment, environment.student)
		await screen.findByText("+20")

		await restartApp(environment)

		await expectNoCelebration()
	})

	test("it does not reopen when the phone is too full to queue its mark", async () => {
		const submission = submitMission("Help out")
		await renderApp(environment, environment.student)
		environment.services.storage.isFull = true
		await approveSubmission(environment, submission)
		await screen.findByText(CELEBRATION_TITLE)

		await pressButton("Close")

		await expectNoCelebration()
	})
})
