import { screen, waitFor } from "@testing-library/react-native"
import { AccessibilityInfo } from "react-native"
import { openMission, releaseMission } from "../missions/missionScenarios"
import { attachMedia } from "../support/media"
import { fillField, pressButton, renderApp, setOnline } from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"
import { addPosts, writeComment, writePost } from "./support"

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility)

let environment: TestEnvironment

beforeEach(async () => {
	announce.mockClear()
	environment = createTestEnvironment()
	addPosts(environment, 1)
	releaseMission(environment)
	await renderApp(environment, environment.student)
	await screen.findByText("Post 1")
})

function expectAnnouncement(message: string): Promise<void> {
	return waitFor(() => expect(announce).toHaveBeenCalledWith(message))
}

test("a post written offline is announced as waiting", async () => {
	await setOnline(environment, false)

	await writePost("Hello")

	await expectAnnouncement("Your post is waiting to upload")
})

test("a comment written online is announced as being sent", async () => {
	await pressButton(/^Comment/)

	await writeComment("Nice!")

	await expectAnnouncement("Sending your comment")
})

test("a mission sent offline is announced as waiting", async () => {
	await openMission()
	await fillField("Tell what you did", "Done!")
	await setOnline(environment, false)

	await pressButton("Send")

	await expectAnnouncement("Your mission is waiting to upload")
})

test("comments that cannot load are announced", async () => {
	await setOnline(environment, false)

	await pressButton(/^Comment/)

	await expectAnnouncement("Connect to the internet to see the comments.")
})

test("an attached photo is announced", async () => {
	await pressButton("Share with your class…")

	await attachMedia(environment, "photo")

	await expectAnnouncement("Photo added")
})
