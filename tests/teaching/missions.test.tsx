import { screen, waitFor } from "@testing-library/react-native"
import dayjs from "dayjs"
import { addMission, addRelease, addSubmission } from "../../dev/fakeServer/missionRecords"
import { addClass, enrollUser } from "../../dev/fakeServer/state"
import {
	chooseOption,
	pressButton,
	pressRole,
	pressTab,
	pressTwice,
	renderApp,
	setOnline,
} from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"

const TITLE = /^Write a thank-you card/
const SEND_BUTTON = "Send Write a thank-you card"

let environment: TestEnvironment

beforeEach(() => {
	environment = createTestEnvironment()
})

const getDayOffset = (dayCount: number) => dayjs().add(dayCount, "day").toISOString()

async function openMissions() {
	await renderApp(environment, environment.teacher)
	await pressTab(/^Missions/)
}

function addSecondClass() {
	const schoolClass = addClass(environment.state, { name: "Class 5B" })
	enrollUser(environment.teacher, schoolClass)
	return schoolClass
}

test("an empty journey says who builds it", async () => {
	await openMissions()

	expect(await screen.findByText(/Your coordinator builds/)).toBeOnTheScreen()
})

test.each([
	["Scheduled", 2, 3],
	["Open", -2, 3],
	["Past due", -2, -1],
])("a release shows as %s", async (expectedStatus, openingDayOffset, dueDayOffset) => {
	const dates = { opensAt: getDayOffset(openingDayOffset), dueAt: getDayOffset(dueDayOffset) }
	addRelease(environment.state, dates)

	await openMissions()

	expect(await screen.findByText(expectedStatus)).toBeOnTheScreen()
})

test("an open mission shows its submitted and pending counts", async () => {
	addSubmission(environment.state, addRelease(environment.state), environment.student)

	await openMissions()

	expect(await screen.findByText("1 of 2 submitted")).toBeOnTheScreen()
	expect(screen.getByText("1 to review")).toBeOnTheScreen()
})

test("a mission's detail lists who has not submitted yet", async () => {
	addSubmission(environment.state, addRelease(environment.state), environment.student)
	await openMissions()

	await pressButton(TITLE)
	await screen.findByText("Not submitted yet")

	const rows = screen.getAllByText(/^(Not submitted yet|Waiting for review|Maya|Theo)/)
	const expectedTexts = ["Not submitted", "Theo", "Waiting for review", "Maya"]
	expect(rows.map(({ props }) => props.children)).toEqual(
		expectedTexts.map((text) => expect.stringContaining(text)),
	)
})

test("a due day ends at midnight on the phone", async () => {
	addMission(environment.state)
	await openMissions()
	await pressButton(SEND_BUTTON)
	await chooseOption("1 week")

	await pressButton("Send mission")

	const dueAt = dayjs().add(7, "day").endOf("day").toISOString()
	await waitFor(() => expect(environment.state.releases).toMatchObject([{ dueAt }]))
})

test("a double tap on Send sends the mission once", async () => {
	addMission(environment.state)
	await openMissions()
	await pressButton(SEND_BUTTON)

	await pressTwice("Send mission")
	await screen.findByText("Open")

	expect(environment.requestLines.filter((line) => line === "POST /releases")).toHaveLength(1)
})

test("a mission goes to each chosen class", async () => {
	const expectedClassIds = [environment.schoolClass.id, addSecondClass().id]
	addMission(environment.state)
	await openMissions()
	await pressButton(SEND_BUTTON)
	await pressRole("checkbox", /Class 5B/)

	await pressButton("Send mission")

	await waitFor(() =>
		expect(environment.state.releases.map(({ classId }) => classId)).toEqual(expectedClassIds),
	)
})

test("a send needs a class", async () => {
	addSecondClass()
	addMission(environment.state)
	await openMissions()
	await pressButton(SEND_BUTTON)
	await pressRole("checkbox", /Class 5A/)

	await pressButton("Send mission")

	expect(await screen.findByRole("alert")).toHaveTextContent("Choose at least one class")
})

test("a class that has the mission cannot be chosen again", async () => {
	addRelease(environment.state, { classId: addSecondClass().id })
	await openMissions()

	await pressButton(SEND_BUTTON)

	expect(await screen.findByRole("checkbox", { name: /Already sent/ })).toBeDisabled()
})

test("an offline send shows in place and can be edited before it uploads", async () => {
	addMission(environment.state)
	await openMissions()
	await pressButton(SEND_BUTTON)
	await setOnline(environment, false)
	await pressButton("Send mission")
	await screen.findByText("waiting to upload")

	await pressButton(TITLE)
	await pressButton("Edit")
	await chooseOption("Tomorrow")
	await pressButton("Send mission")
	await screen.findByText("Scheduled")
	await setOnline(environment, true)

	const opensAt = dayjs().add(1, "day").startOf("day").toISOString()
	await waitFor(() => expect(environment.state.releases).toMatchObject([{ opensAt }]))
})

test("a refused send shows its reason in place", async () => {
	addMission(environment.state)
	environment.respondWith("POST /releases", 403, { code: "class_archived", message: "Archived" })
	await openMissions()
	await pressButton(SEND_BUTTON)

	await pressButton("Send mission")

	expect(await screen.findByText("Archived")).toBeOnTheScreen()
	expect(screen.getByText(/^Not sent/)).toBeOnTheScreen()
})

test("clearing the due date keeps the opening date", async () => {
	const opensAt = getDayOffset(-2)
	const release = addRelease(environment.state, { opensAt, dueAt: getDayOffset(3) })
	await openMissions()
	await pressButton(TITLE)
	await pressButton("Change dates")
	await chooseOption("No date")

	await pressButton("Save dates")

	await waitFor(() => expect(release).toMatchObject({ opensAt, dueAt: null }))
})

test("a due date before the opening is refused", async () => {
	addRelease(environment.state, { opensAt: getDayOffset(-2), dueAt: getDayOffset(-1) })
	await openMissions()
	await pressButton(TITLE)
	await pressButton("Change dates")
	await chooseOption("Now")

	await pressButton("Save dates")

	expect(await screen.findByRole("alert")).toHaveTextContent(/must be after the opening date/)
})

test("a mission with a submission cannot be postponed", async () => {
	addSubmission(environment.state, addRelease(environment.state), environment.student)
	await openMissions()
	await pressButton(TITLE)
	await pressButton("Change dates")
	await chooseOption("Tomorrow")

	await pressButton("Save dates")

	expect(await screen.findByRole("alert")).toHaveTextContent(/must stay open/)
})

test("a mission with a submission cannot be cancelled", async () => {
	addSubmission(environment.state, addRelease(environment.state), environment.student)
	await openMissions()

	await pressButton(TITLE)
	await screen.findByText("Waiting for review")

	expect(screen.queryByRole("button", { name: "Cancel mission" })).toBeNull()
})

test("an offline cancellation shows in place, then uploads", async () => {
	addRelease(environment.state)
	await openMissions()
	await pressButton(TITLE)
	await setOnline(environment, false)
	await pressButton("Cancel mission")
	await pressButton("Yes, cancel it")
	await screen.findByRole("button", { name: SEND_BUTTON })
	expect(screen.getByText("waiting to upload")).toBeOnTheScreen()

	await setOnline(environment, true)

	await waitFor(() => expect(environment.state.releases).toEqual([]))
})

test("an archived class offers no Send", async () => {
	addMission(environment.state)
	environment.teacher.classes[0]!.archived = true

	await openMissions()
	await screen.findByText(TITLE)

	expect(screen.queryByRole("button", { name: SEND_BUTTON })).toBeNull()
})
