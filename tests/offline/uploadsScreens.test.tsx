import { screen, waitFor } from "@testing-library/react-native"
import { CanceledError } from "axios"
import { addPost } from "../../dev/fakeServer/routes/mural"
import { REQUEST_TIMEOUT_MS, TIMEOUT_MESSAGE } from "../../services/api/client"
import {
	COMMENT_FIELD,
	getStoredText,
	POST_FIELD,
	waitForEmptyQueue,
	writeComment,
	writePost,
} from "../mural/support"
import { attachMedia } from "../support/media"
import {
	advanceAppTime,
	fillField,
	pressButton,
	pressButtons,
	pressTab,
	renderApp,
	setOnline,
} from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"

const BANNER = /1 upload not sent yet/
const REFUSAL = { code: "class_archived", message: "This class is archived" }

let environment: TestEnvironment

beforeEach(() => {
	environment = createTestEnvironment()
})

const startApp = () => renderApp(environment, environment.student)
const listPostTexts = () => environment.state.posts.map(({ text }) => text)
const queryButton = (name: string | RegExp) => screen.queryByRole("button", { name })

async function composePhotoPost(text: string) {
	await pressButton("Share with your class…")
	await fillField(POST_FIELD, text)
	await attachMedia(environment, "photo")
	await screen.findByRole("button", { name: "Open attached photo" })
}

async function openUploadsFromSettings() {
	await pressTab("Profile")
	await pressButtons("Settings", /^Uploads/)
}

describe("a refused post", () => {
	beforeEach(async () => {
		const stopRefusing = environment.respondWith("POST /posts", 403, REFUSAL)
		await startApp()
		await writePost("Hello")
		await screen.findByText(REFUSAL.message)
		stopRefusing()
		await pressButton(BANNER)
		await screen.findByRole("heading", { name: "Uploads" })
	})

	test("Retry sends it", async () => {
		await pressButton("Retry")

		await screen.findByText("Everything is sent")
		expect(listPostTexts()).toEqual(["Hello"])
	})

	test("Edit sends the changed text instead", async () => {
		await pressButton("Edit")
		await fillField(POST_FIELD, "Hello again")

		await pressButton("Post")

		await screen.findByText("Everything is sent")
		expect(listPostTexts()).toEqual(["Hello again"])
	})

	test("a confirmed Discard deletes it", async () => {
		await pressButtons("Discard", "Discard")

		await screen.findByText("Everything is sent")
		expect(getStoredText(environment)).not.toContain("Hello")
	})

	test("a cancelled Discard keeps it", async () => {
		await pressButtons("Discard", "Keep it")

		expect(screen.getByText("Hello")).toBeOnTheScreen()
	})
})

describe("the queue", () => {
	test("a post that is set aside waits while a later one goes out", async () => {
		await startApp()
		await setOnline(environment, false)
		await composePhotoPost("Big photo")
		await pressButton("Post")
		await writePost("Short text")
		await pressButtons(/2 uploads not sent yet/, "Set aside")

		await setOnline(environment, true)

		await waitFor(() => expect(listPostTexts()).toEqual(["Short text"]))
		expect(screen.getByText("set aside")).toBeOnTheScreen()
	})

	test("the banner goes once the offline post is sent", async () => {
		await startApp()
		await setOnline(environment, false)
		await writePost("Hello")
		await screen.findByText(BANNER)

		await setOnline(environment, true)

		await waitForEmptyQueue(environment)
		expect(queryButton(BANNER)).toBeNull()
	})

	test("a comment on a deleted post stays readable, without Edit", async () => {
		addPost(environment.state, environment.classmate)
		await startApp()
		await pressButton(/^Comment,/)
		await screen.findByText("No comments yet.")
		environment.state.posts.length = 0

		await writeComment("Lovely")

		await waitFor(() => expect(queryButton("Send comment")).not.toBeOnTheScreen())
		expect(screen.getByText("Lovely")).toBeOnTheScreen()
		expect(queryButton("Edit")).toBeNull()
	})

	test("a full phone says so and keeps the comment in its field", async () => {
		addPost(environment.state, environment.classmate)
		await startApp()
		await pressButton(/^Comment,/)
		environment.services.storage.isFull = true

		await writeComment("Lovely")

		expect(await screen.findByText(/This phone is out of space/)).toBeOnTheScreen()
		expect(screen.getByLabelText(COMMENT_FIELD)).toHaveDisplayValue("Lovely")
	})
})

describe("drafts", () => {
	test("a comment draft is readable after its post is gone", async () => {
		addPost(environment.state, environment.classmate)
		await startApp()
		await pressButton(/^Comment,/)
		await fillField(COMMENT_FIELD, "Half a comment")
		environment.state.posts.length = 0
		await pressButton("Back")

		await openUploadsFromSettings()

		expect(await screen.findByText("Half a comment")).toBeOnTheScreen()
	})

	test("a draft's photo opens in the viewer", async () => {
		await startApp()
		await composePhotoPost("My bean")
		await pressButton("Back")
		await openUploadsFromSettings()

		await pressButton("Open your unsent photo")

		expect(await screen.findByRole("heading", { name: "Your unsent photo" })).toBeOnTheScreen()
	})

	test("discarding a draft deletes its text and its file", async () => {
		await startApp()
		await composePhotoPost("My bean")
		await pressButton("Back")
		await openUploadsFromSettings()

		await pressButtons("Discard draft", "Discard")

		await waitFor(() => expect([...environment.services.files.uris]).toEqual([]))
		expect(getStoredText(environment)).not.toContain("My bean")
	})

	test("discarding a post in its form aborts the compression of its video", async () => {
		const { prepareMedia } = environment.services.mediaPicker
		prepareMedia.mockReturnValueOnce(new Promise(() => undefined))
		await startApp()
		await pressButton("Share with your class…")
		await fillField(POST_FIELD, "My bean")
		await attachMedia(environment, "video")
		await waitFor(() => expect(prepareMedia).toHaveBeenCalled())

		await pressButtons("Discard draft", "Discard")

		expect(prepareMedia.mock.calls[0]![1].signal.aborted).toBe(true)
	})
})

describe("a stalled upload", () => {
	test("Retry is offered after 15 s without progress, and sends the post", async () => {
		const stopStalling = environment.intercept(
			"POST /media",
			({ signal }) =>
				new Promise((_, reject) =>
					signal?.addEventListener?.("abort", () => reject(new CanceledError())),
				),
		)
		await startApp()
		await composePhotoPost("Hello")
		await pressButton("Post")
		await advanceAppTime(REQUEST_TIMEOUT_MS)
		expect(screen.getByText(TIMEOUT_MESSAGE)).toBeOnTheScreen()
		stopStalling()

		await pressButton("Retry")

		expect(listPostTexts()).toEqual(["Hello"])
	})
})
