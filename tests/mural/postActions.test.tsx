import { act, screen, waitFor } from "@testing-library/react-native"
import { addPost } from "../../dev/fakeServer/routes/mural"
import { addClass, enrollUser } from "../../dev/fakeServer/state"
import type { PreparedMedia } from "../../services/types"
import { attachMedia } from "../support/media"
import { chooseOption, fillField, pressButton, renderApp, setOnline } from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"
import { chooseAction, getStoredText, POST_FIELD, waitForRemoval } from "./support"

const PHOTO = { mediaKey: "1", mediaType: "photo", width: 4, height: 3, durationSec: null } as const

let environment: TestEnvironment

beforeEach(() => {
	environment = createTestEnvironment()
})

describe("an author", () => {
	test("sees an edit at once, offline too", async () => {
		addPost(environment.state, environment.student, { text: "Helo" })
		await renderApp(environment, environment.student)
		await chooseAction("post", /^Edit/)
		await setOnline(environment, false)

		await fillField(POST_FIELD, "Hello")
		await pressButton("Save")

		const card = await screen.findByLabelText("Post by Maya Okafor")
		expect(card).toHaveTextContent(/Edited.*waiting to upload.*Hello/)
	})

	test("keeps the post's text when its new video is ready after the form closed", async () => {
		const { mediaPicker } = environment.services
		let finishCompression!: (media: PreparedMedia) => void
		mediaPicker.prepareMedia.mockReturnValueOnce(
			new Promise((resolve) => (finishCompression = resolve)),
		)
		addPost(environment.state, environment.student, { text: "My bean" })
		await renderApp(environment, environment.student)
		await chooseAction("post", /^Edit/)
		await attachMedia(environment, "video")
		await screen.findByText(/Getting your video ready/)
		await pressButton("Back")

		await act(async () =>
			finishCompression({ ...mediaPicker.createTemporaryMedia("video"), byteCount: 1 }),
		)

		await chooseAction("post", /^Edit/)
		await screen.findByRole("button", { name: "Remove video" })
		expect(screen.getByLabelText(POST_FIELD)).toHaveDisplayValue("My bean")
	})

	test("removes the photo of a post", async () => {
		environment.state.media.push(PHOTO)
		const post = addPost(environment.state, environment.student, { media: PHOTO, mediaKey: "1" })
		await renderApp(environment, environment.student)
		await chooseAction("post", /^Edit/)

		await pressButton("Remove photo")
		await pressButton("Save")

		await waitFor(() => expect(post.media).toBeNull())
	})

	test("deletes a post after confirming", async () => {
		addPost(environment.state, environment.student, { text: "Oops" })
		await renderApp(environment, environment.student)

		await chooseAction("post", /Delete/)
		await pressButton("Delete")

		await waitForRemoval("Oops")
		await waitFor(() => expect(getStoredText(environment)).not.toContain("Oops"))
		expect(environment.state.posts).toEqual([])
	})
})

describe("a classmate", () => {
	test("can report a post and do nothing else to it", async () => {
		addPost(environment.state, environment.classmate)
		await renderApp(environment, environment.student)

		await pressButton(/^Options for/)

		expect(screen.getByRole("button", { name: /Report/ })).toBeOnTheScreen()
		expect(screen.queryByText(/^(Edit|Delete|Hide|Pin|Mute|Share to)/)).toBeNull()
	})

	test("sends a report with its reason", async () => {
		const post = addPost(environment.state, environment.classmate)
		const bodies: unknown[] = []
		environment.intercept("POST /content-reports", (config, forward) => {
			bodies.push(JSON.parse(config.data))
			return forward(config)
		})
		await renderApp(environment, environment.student)

		await chooseAction("post", /Report/)
		await pressButton(/It is unkind/)

		await waitFor(() => expect(bodies).toEqual([{ postId: post.id, reason: "unkind" }]))
	})

	test("cannot post or like in an archived class", async () => {
		addPost(environment.state, environment.classmate)
		environment.student.classes[0]!.archived = true

		await renderApp(environment, environment.student)

		expect(await screen.findByRole("button", { name: /^Like/ })).toBeDisabled()
		expect(screen.queryByText("Share with your class…")).toBeNull()
	})
})

describe("a teacher", () => {
	test("sees a post that they hid marked as hidden", async () => {
		const post = addPost(environment.state, environment.student)
		await renderApp(environment, environment.teacher)

		await chooseAction("post", /Hide/)

		expect(await screen.findByText("Hidden from students")).toBeOnTheScreen()
		await waitFor(() => expect(post.hidden).toBe(true))
	})

	test("unhides a post", async () => {
		const post = addPost(environment.state, environment.student, { hidden: true })
		await renderApp(environment, environment.teacher)

		await chooseAction("post", /Unhide/)

		await waitForRemoval("Hidden from students")
		await waitFor(() => expect(post.hidden).toBe(false))
	})

	test("sees a pin in the strip at once, offline too", async () => {
		addPost(environment.state, environment.teacher, { text: "Bring a jar" })
		await renderApp(environment, environment.teacher)
		await screen.findByText("Bring a jar")
		await setOnline(environment, false)

		await chooseAction("post", /Pin to the top/)

		expect(await screen.findByLabelText(/^Pinned post.*Bring a jar/)).toBeOnTheScreen()
	})

	test("is told why a fourth pin was refused", async () => {
		for (let count = 0; count < 3; count++) {
			addPost(environment.state, environment.student, { pinned: true })
		}
		addPost(environment.state, environment.teacher)
		await renderApp(environment, environment.teacher)

		await pressButton("Options for Helena Rocha’s post")
		await pressButton(/Pin to the top/)

		expect(await screen.findByText("Unpin another post first")).toBeOnTheScreen()
		expect(screen.getAllByLabelText(/^Pinned post/)).toHaveLength(3)
	})

	test("shares a post to another class", async () => {
		enrollUser(environment.teacher, addClass(environment.state, { name: "Class 5B" }))
		addPost(environment.state, environment.student)
		await renderApp(environment, environment.teacher)
		await chooseAction("post", /Share to another class/)
		await pressButton(/Class 5B/)

		await pressButton(/Change class/)
		await chooseOption(/Class 5B/)

		expect(await screen.findByText("Shared from Maya Okafor in Class 5A")).toBeOnTheScreen()
	})

	test("mutes a post's author, and can then unmute them", async () => {
		addPost(environment.state, environment.student)
		await renderApp(environment, environment.teacher)
		await chooseAction("post", /Mute Maya/)
		await pressButton("Mute")
		await waitFor(() => expect(environment.student.classes[0]!.isMuted).toBe(true))

		await chooseAction("post", /Unmute Maya/)

		await waitFor(() => expect(environment.student.classes[0]!.isMuted).toBe(false))
	})
})
