import { screen } from "@testing-library/react-native"
import dayjs from "dayjs"
import { addLesson } from "../../dev/fakeServer/contentRecords"
import { addValue } from "../../dev/fakeServer/missionRecords"
import { addMedia } from "../../dev/fakeServer/routes/media"
import type { Profile } from "../../types/records"
import { getVideoPlayers } from "../support/mockExpoVideo"
import { pressButton, pressTab, renderApp, setOnline } from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"

let environment: TestEnvironment

beforeEach(() => {
	environment = createTestEnvironment()
})

async function openSchedule(user: Profile) {
	await renderApp(environment, user)
	await pressTab("Lessons")
}

async function openPlan(user: Profile) {
	await openSchedule(user)
	await pressButton(/^What makes a good friend/)
	await screen.findByText("Lesson plan")
}

test("a lesson shows its day, time and value", async () => {
	const startsAt = dayjs().hour(9).minute(0).toISOString()
	addLesson(environment.state, { startsAt, valueId: addValue(environment.state).id })

	await openSchedule(environment.teacher)

	const name = "What makes a good friend?, Today, 9:00 – 9:50, Kindness"
	expect(await screen.findByRole("button", { name })).toBeOnTheScreen()
})

test("a long schedule opens on the current week", async () => {
	for (let offset = -30; offset <= 10; offset++) {
		addLesson(environment.state, { startsAt: dayjs().add(offset, "week").toISOString() })
	}

	await openSchedule(environment.teacher)

	expect(await screen.findByText("This week")).toBeOnTheScreen()
	expect(screen.queryByText("30 weeks ago")).toBeNull()
})

test("a current week without lessons says so", async () => {
	addLesson(environment.state, { startsAt: dayjs().add(1, "week").toISOString() })

	await openSchedule(environment.teacher)

	expect(await screen.findByText("No lessons this week.")).toBeOnTheScreen()
})

test("a teacher's empty schedule offers no editing", async () => {
	await openSchedule(environment.teacher)

	await screen.findByText("No lessons yet")
	expect(screen.queryByRole("button", { name: /Plan a lesson|Schedule options/ })).toBeNull()
})

test("a coordinator's empty schedule leads to the lesson form", async () => {
	await openSchedule(environment.coordinator)

	await pressButton("Plan a lesson")

	expect(await screen.findByRole("button", { name: "Class: Class 5A · Spring" })).toBeOnTheScreen()
})

test("a teacher's plan has no edit button", async () => {
	addLesson(environment.state)

	await openPlan(environment.teacher)

	expect(screen.getByText("No plan yet")).toBeOnTheScreen()
	expect(screen.queryByRole("button", { name: /^(Edit|Copy)$/ })).toBeNull()
})

test("a plan that was never opened is readable offline", async () => {
	addLesson(environment.state, { objectives: "Name three things", steps: "Sit down\nTalk" })
	await openSchedule(environment.teacher)
	await screen.findByText("This week")
	await setOnline(environment, false)

	await pressButton(/^What makes a good friend/)

	expect(await screen.findByText("Name three things")).toBeOnTheScreen()
	expect(screen.getByText("Talk")).toBeOnTheScreen()
})

test("a plan whose lesson was deleted says so", async () => {
	addLesson(environment.state)
	await openSchedule(environment.teacher)
	await screen.findByText("This week")
	environment.state.lessons = []

	await pressButton(/^What makes a good friend/)

	expect(await screen.findByText("This lesson is no longer available")).toBeOnTheScreen()
})

test("one activity video plays at a time", async () => {
	const videoKeys = [1, 2].map(() => addMedia(environment.state, "video").mediaKey)
	addLesson(environment.state, { videoKeys })
	await openPlan(environment.teacher)
	await pressButton("Play Activity video 1")
	await screen.findByLabelText("Activity video 1")

	await pressButton("Play Activity video 2")

	await screen.findByLabelText("Activity video 2")
	expect(getVideoPlayers().map(({ source }) => source.uri)).toEqual([
		expect.stringContaining(videoKeys[1]!),
	])
})

test("an archived class's plan can be copied but not edited", async () => {
	addLesson(environment.state)
	environment.schoolClass.archived = true

	await openPlan(environment.coordinator)

	expect(screen.getByRole("button", { name: "Copy" })).toBeOnTheScreen()
	expect(screen.queryByRole("button", { name: "Edit" })).toBeNull()
})

test("an archived class's schedule takes no new lesson", async () => {
	environment.schoolClass.archived = true
	await openSchedule(environment.coordinator)

	await pressButton("Schedule options")

	await screen.findByRole("button", { name: /^Copy schedule/ })
	expect(screen.queryByRole("button", { name: /New lesson|Plan a lesson/ })).toBeNull()
})

test("a teacher without a class still reaches the library", async () => {
	environment.teacher.classes = []
	await openSchedule(environment.teacher)

	await pressTab("Media")

	expect(await screen.findByText("No media published yet.")).toBeOnTheScreen()
})
