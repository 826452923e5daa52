import { screen } from "@testing-library/react-native"
import { addLesson, addMediaItem } from "../../dev/fakeServer/contentRecords"
import { addMission, addPatch, addRelease } from "../../dev/fakeServer/missionRecords"
import { addUser, enrollUser } from "../../dev/fakeServer/state"
import type { Profile } from "../../types/records"
import { pressTab, renderApp } from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"

let environment: TestEnvironment

beforeEach(() => {
	environment = createTestEnvironment()
})

async function openAndLeaveTab(user: Profile, tabName: string): Promise<void> {
	await renderApp(environment, user)
	await pressTab(tabName)
	await pressTab("Mural")
}

test("the roster shows a student who joined meanwhile", async () => {
	await openAndLeaveTab(environment.teacher, "Roster")
	enrollUser(addUser(environment.state, { name: "Ivy Chen" }), environment.schoolClass)

	await pressTab("Roster")

	expect(await screen.findByText("Ivy Chen")).toBeOnTheScreen()
})

test("the schedule shows a lesson that was planned meanwhile", async () => {
	await openAndLeaveTab(environment.teacher, "Lessons")
	addLesson(environment.state, { title: "Kind words" })

	await pressTab("Lessons")

	expect(await screen.findByText("Kind words")).toBeOnTheScreen()
})

test("a teacher's missions show a mission that was written meanwhile", async () => {
	await openAndLeaveTab(environment.teacher, "Missions")
	addMission(environment.state, { title: "Help out" })

	await pressTab("Missions")

	expect(await screen.findByText("Help out")).toBeOnTheScreen()
})

test("the journey shows a patch that was added meanwhile", async () => {
	addRelease(environment.state)
	await openAndLeaveTab(environment.student, "Journey")
	addPatch(environment.state, { name: "Kind Start" })

	await pressTab("Journey")

	expect(await screen.findByText("Kind Start patch")).toBeOnTheScreen()
})

test("the library shows a video that was published meanwhile", async () => {
	await openAndLeaveTab(environment.student, "Media")
	addMediaItem(environment.state, { title: "Sharing" })

	await pressTab("Media")

	expect(await screen.findByText("Sharing")).toBeOnTheScreen()
})
