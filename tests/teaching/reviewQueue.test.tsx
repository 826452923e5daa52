import { act, screen } from "@testing-library/react-native"
import { applyReview } from "../../dev/fakeServer/missionEffects"
import { addRelease } from "../../dev/fakeServer/missionRecords"
import { addClass, enrollUser } from "../../dev/fakeServer/state"
import { REVIEW_PAGE_SIZE } from "../../hooks/useReviewQueue"
import type { Schemas } from "../../types/records"
import { fillField, pressButton, pressTab, renderApp } from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"
import { addStudentWork, openQueue, openReview, pressOutcome } from "./reviewScenarios"

let environment: TestEnvironment
let release: Schemas["ReleaseDetail"]

beforeEach(() => {
	environment = createTestEnvironment()
	release = addRelease(environment.state)
})

const submitAs = (name: string, overrides?: Partial<Schemas["SubmissionDetail"]>) =>
	addStudentWork(environment, release, name, overrides)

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
	await openQueue(environment)

	await pressButton("Show all classes")

	expect(await screen.findByRole("button", { name: /Ana Reis/ })).toHaveTextContent(/Class 5B/)
})

test("an approval opens the next submission", async () => {
	submitAs("Ana Reis")
	submitAs("Ben Novak")
	await openReview(environment, "Ana Reis")

	await pressOutcome("Approve")

	expect(screen.getByRole("heading", { name: "Ben Novak" })).toBeOnTheScreen()
	expect(screen.getByText("2 of 2")).toBeOnTheScreen()
})

test("a withdrawn submission says so and keeps the typed feedback", async () => {
	submitAs("Ana Reis")
	await openReview(environment, "Ana Reis")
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
	await openReview(environment, "Ana Reis")

	await act(async () =>
		applyReview({ state, user: coordinator, emit: sockets.emit }, submission, {
			outcome: "approve",
		}),
	)
	await screen.findByText(new RegExp(`^${coordinator.name} approved this`))
	await pressButton("Next submission")

	expect(screen.getByRole("heading", { name: "Ben Novak" })).toBeOnTheScreen()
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

	await openReview(environment, "Ana Reis")

	expect(screen.getByText(/^This class is archived/)).toBeOnTheScreen()
	expect(screen.queryByRole("button", { name: "Approve" })).toBeNull()
})
