import { screen } from "@testing-library/react-native"
import { addRelease } from "../../dev/fakeServer/missionRecords"
import { addPost } from "../../dev/fakeServer/routes/mural"
import { releaseMission, startOnMission, TEXT_LABEL } from "../missions/missionScenarios"
import { chooseAction, COMMENT_FIELD, POST_FIELD, writePost } from "../mural/support"
import {
	fillField,
	pressButton,
	pressButtons,
	pressTab,
	renderApp,
	restartApp,
	setOnline,
} from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"
import { addStudentWork, openReview } from "../teaching/reviewScenarios"

const DRAFT_TEXT = "Half a thought"

let environment: TestEnvironment

beforeEach(() => {
	environment = createTestEnvironment()
})

async function leaveDraft(fieldLabel: string): Promise<void> {
	await fillField(fieldLabel, DRAFT_TEXT)
	await pressButton("Back")
}

async function openUploads(): Promise<void> {
	await pressTab("Profile")
	await pressButtons("Settings", /^Uploads/)
	await screen.findByText(DRAFT_TEXT)
}

async function continueDraft(): Promise<void> {
	await openUploads()
	await pressButton("Continue")
}

test("a post draft continues in the composer", async () => {
	await renderApp(environment, environment.student)
	await pressButton("Share with your class…")
	await leaveDraft(POST_FIELD)

	await continueDraft()

	expect(await screen.findByLabelText(POST_FIELD)).toHaveDisplayValue(DRAFT_TEXT)
})

test("the draft of an edit changes its published post", async () => {
	addPost(environment.state, environment.student)
	await renderApp(environment, environment.student)
	await chooseAction("post", /^Edit/)
	await leaveDraft(POST_FIELD)

	await continueDraft()
	await pressButton("Save")

	expect(environment.state.posts.map(({ text }) => text)).toEqual([DRAFT_TEXT])
})

test("the draft of an edit continues on its unsent post", async () => {
	await renderApp(environment, environment.student)
	await setOnline(environment, false)
	await writePost("Hello")
	await pressButtons(/1 upload not sent yet/, "Edit")
	await leaveDraft(POST_FIELD)

	await pressButton("Continue")

	expect(await screen.findByLabelText(POST_FIELD)).toHaveDisplayValue(DRAFT_TEXT)
})

test("a comment draft continues under its post while offline", async () => {
	addPost(environment.state, environment.classmate)
	await renderApp(environment, environment.student)
	await setOnline(environment, false)
	await pressButton(/^Comment/)
	await leaveDraft(COMMENT_FIELD)

	await continueDraft()

	expect(await screen.findByLabelText(COMMENT_FIELD)).toHaveDisplayValue(DRAFT_TEXT)
})

test("a mission draft continues in its proof form", async () => {
	releaseMission(environment)
	await startOnMission(environment)
	await leaveDraft(TEXT_LABEL)

	await continueDraft()

	expect(await screen.findByLabelText(TEXT_LABEL)).toHaveDisplayValue(DRAFT_TEXT)
})

test("a feedback draft continues in its review", async () => {
	addStudentWork(environment, addRelease(environment.state), "Ana Reis")
	await openReview(environment, "Ana Reis")
	await leaveDraft("Feedback")

	await continueDraft()

	expect(await screen.findByLabelText("Feedback")).toHaveDisplayValue(DRAFT_TEXT)
})

test("the draft of a cancelled mission has no Continue button", async () => {
	releaseMission(environment)
	await startOnMission(environment)
	await leaveDraft(TEXT_LABEL)
	environment.state.releases = []
	await restartApp(environment)

	await openUploads()

	expect(screen.queryByRole("button", { name: "Continue" })).toBeNull()
})
