import { screen, waitFor } from "@testing-library/react-native"
import type { ProofType } from "../../helpers/proof"
import { attachMedia } from "../support/media"
import {
	fillField,
	pressButton,
	pressButtons,
	pressRole,
	pressTwice,
	restartApp,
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

let environment: TestEnvironment

beforeEach(() => {
	environment = createTestEnvironment()
})

test.each<[ProofType[], string]>([
	[["text"], "Text is required"],
	[["photo"], "A photo is required"],
	[["video", "photo"], "A photo or video is required"],
	[["text", "video", "photo"], "A photo, video or text is required"],
])("a mission for %j refuses whitespace with %s", async (proofTypes, expectedMessage) => {
	releaseMission(environment, { proofTypes })
	await startOnMission(environment)
	await fillField(proofTypes.includes("text") ? TEXT_LABEL : "Add a note", "  \n")

	await pressButton("Send")

	expect(await screen.findByRole("alert")).toHaveTextContent(expectedMessage)
	expect(environment.requestLines).not.toContain("POST /submissions")
})

test("attaching a photo clears the error of a mission that also takes text", async () => {
	releaseMission(environment, { proofTypes: ["photo", "text"] })
	await startOnMission(environment)
	await pressButton("Send")
	await screen.findByRole("alert")

	await attachMedia(environment, "photo")

	await waitFor(() => expect(screen.queryByRole("alert")).not.toBeOnTheScreen())
})

test("a video, its note and the sharing choice reach the server", async () => {
	releaseMission(environment, { proofTypes: ["video"] })
	await startOnMission(environment)
	await attachMedia(environment, "video")
	await screen.findByText("Video added")
	await fillField("Add a note", " For the cook ")
	await pressRole("switch", /Share on mural/)

	await pressButton("Send")

	await screen.findByText("Mission sent!")
	expect(environment.state.submissions).toMatchObject([
		{ mediaType: "video", text: "For the cook", shareOnMural: true },
	])
})

test("a double tap on Send queues one submission", async () => {
	addAttempts(environment)
	await startOnMission(environment)
	await fillField(TEXT_LABEL, "Only once")

	await pressTwice("Send")

	await screen.findByText("Mission sent!")
	expect(environment.requestLines.filter((line) => line === "POST /submissions")).toHaveLength(1)
})

test("text and a photo survive a restart", async () => {
	releaseMission(environment, { proofTypes: ["photo", "text"] })
	await startOnMission(environment)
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
	await startOnMission(environment)
	await attachMedia(environment, "photo")

	await pressButtons("Remove photo", "Remove")

	await waitFor(() => expect([...environment.services.files.uris]).toEqual([]))
})

test("sending deletes the draft", async () => {
	addAttempts(environment)
	await startOnMission(environment)

	await sendText("All done")

	await screen.findByText("Mission sent!")
	expect([...environment.services.storage.rows.keys()].join()).not.toContain("/drafts")
})

test("a full phone keeps the text, and Send works once there is space", async () => {
	addAttempts(environment)
	await startOnMission(environment)
	await fillField(TEXT_LABEL, "Keep me")
	environment.services.storage.isFull = true
	await pressButton("Send")
	await screen.findByText(/out of space/)

	environment.services.storage.isFull = false
	await pressButton("Send")

	await screen.findByText("Mission sent!")
	expect(environment.state.submissions).toMatchObject([{ text: "Keep me" }])
})
