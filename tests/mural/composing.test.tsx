import { act, screen, waitFor } from "@testing-library/react-native"
import { attachMedia } from "../support/media"
import {
	fillField,
	pressButton,
	pressTwice,
	renderApp,
	restartApp,
	setOnline,
} from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"
import { chooseAction, getStoredText, POST_FIELD, waitForEmptyQueue, writePost } from "./support"

let environment: TestEnvironment

beforeEach(() => {
	environment = createTestEnvironment()
})

const listServerTexts = () => environment.state.posts.map(({ text }) => text)

test("a post written offline waits, then publishes once", async () => {
	await renderApp(environment, environment.student)
	await setOnline(environment, false)
	await writePost("  Hello  ")
	await screen.findByText("waiting to upload")

	await setOnline(environment, true)

	await waitForEmptyQueue(environment)
	expect(listServerTexts()).toEqual(["Hello"])
	expect(screen.getByLabelText("Post by Maya Okafor")).toHaveTextContent(/Hello/)
})

test("1,000 emoji are accepted", async () => {
	await renderApp(environment, environment.student)

	await writePost("😀".repeat(1000))

	await waitFor(() => expect(listServerTexts()).toEqual(["😀".repeat(1000)]))
})

test("1,001 emoji are refused", async () => {
	await renderApp(environment, environment.student)

	await writePost("😀".repeat(1001))

	expect(screen.getByText("Use at most 1,000 characters")).toBeOnTheScreen()
	expect(screen.getByRole("button", { name: "Post" })).toBeDisabled()
})

test("whitespace alone cannot be posted", async () => {
	await renderApp(environment, environment.student)

	await writePost(" \n ")

	expect(screen.getByRole("button", { name: "Post" })).toBeDisabled()
})

test("a double tap posts once", async () => {
	await renderApp(environment, environment.student)
	await pressButton("Share with your class…")
	await fillField(POST_FIELD, "Hello")

	await pressTwice("Post")

	await screen.findByLabelText("Post by Maya Okafor")
	await waitForEmptyQueue(environment)
	expect(listServerTexts()).toEqual(["Hello"])
})

test("a photo needs no text", async () => {
	await renderApp(environment, environment.student)
	await pressButton("Share with your class…")
	await attachMedia(environment, "photo")
	await screen.findByRole("button", { name: "Remove photo" })

	await pressButton("Post")

	expect(await screen.findByLabelText("Open Maya Okafor’s photo")).toBeOnTheScreen()
})

test("the camera shortcut attaches the capture", async () => {
	environment.services.mediaPicker.setNextPick("photo")
	await renderApp(environment, environment.student)

	await pressButton("Post from your camera")

	expect(await screen.findByRole("button", { name: "Remove photo" })).toBeOnTheScreen()
})

test("a draft survives a restart", async () => {
	await renderApp(environment, environment.student)
	await pressButton("Share with your class…")
	await fillField(POST_FIELD, "Half a thought")
	await waitFor(() => expect(getStoredText(environment)).toContain("Half a thought"))
	await restartApp(environment)

	await pressButton("Finish your post…")

	expect(await screen.findByLabelText(POST_FIELD)).toHaveDisplayValue("Half a thought")
})

test("a discarded draft is deleted from the phone", async () => {
	await renderApp(environment, environment.student)
	await pressButton("Share with your class…")
	await fillField(POST_FIELD, "Half a thought")

	await pressButton("Discard draft")
	await pressButton("Discard")

	await screen.findByRole("button", { name: "Share with your class…" })
	expect(getStoredText(environment)).not.toContain("Half a thought")
})

test("a full phone keeps the text in the composer", async () => {
	await renderApp(environment, environment.student)
	environment.services.storage.isFull = true

	await writePost("Hello")

	await screen.findByText(/out of space/)
	expect(screen.getByLabelText(POST_FIELD)).toHaveDisplayValue("Hello")
})

test("an unsent post can be edited before it goes out", async () => {
	await renderApp(environment, environment.student)
	await setOnline(environment, false)
	await writePost("Helo")
	await chooseAction("post", /^Edit/)
	expect(await screen.findByLabelText(POST_FIELD)).toHaveDisplayValue("Helo")
	await fillField(POST_FIELD, "Hello")
	await pressButton("Post")
	await screen.findByText("waiting to upload")

	await setOnline(environment, true)

	await waitForEmptyQueue(environment)
	expect(listServerTexts()).toEqual(["Hello"])
})

test("a muted refusal keeps the text and replaces the compose bar", async () => {
	await renderApp(environment, environment.student)
	await screen.findByText(/No posts yet/)
	environment.student.classes[0]!.isMuted = true

	await writePost("Hello")

	expect(await screen.findByText(/paused your posts/)).toBeOnTheScreen()
	expect(screen.getByText("Your post didn’t upload")).toBeOnTheScreen()
	expect(screen.getByText("Hello")).toBeOnTheScreen()
})

test("the compose bar returns as soon as a teacher unmutes the student", async () => {
	const { student, schoolClass, sockets } = environment
	student.classes[0]!.isMuted = true
	await renderApp(environment, student)
	await screen.findByText(/paused your posts/)

	student.classes[0]!.isMuted = false
	await act(async () => sockets.emit("class:changed", { classId: schoolClass.id }, [student.id]))

	expect(await screen.findByRole("button", { name: /Share with your class/ })).toBeOnTheScreen()
})
