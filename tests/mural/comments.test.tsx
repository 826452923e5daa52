import { screen, waitFor } from "@testing-library/react-native"
import { addComment, addPost } from "../../dev/fakeServer/routes/mural"
import type { Post } from "../../helpers/posts"
import type { Profile } from "../../types/records"
import { fillField, pressButton, renderApp, setOnline } from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"
import {
	chooseAction,
	COMMENT_FIELD,
	emitPostEvent,
	getStoredText,
	waitForEmptyQueue,
	waitForRemoval,
	writeComment,
} from "./support"

let environment: TestEnvironment
let post: Post

beforeEach(() => {
	environment = createTestEnvironment()
	post = addPost(environment.state, environment.classmate, { text: "My bean sprouted" })
})

async function openPost(user: Profile, expectedText = "No comments yet."): Promise<void> {
	await renderApp(environment, user)
	await pressButton(/^Comment/)
	await screen.findByText(expectedText)
}

const listServerTexts = () => environment.state.comments.map(({ text }) => text)

test("a sent comment shows once", async () => {
	await openPost(environment.student)

	await writeComment("Nice!")

	await waitForEmptyQueue(environment)
	expect(screen.getAllByText("Nice!")).toHaveLength(1)
})

test("a comment raises the count on its post and in the feed", async () => {
	await openPost(environment.student)
	await writeComment("Nice!")
	await screen.findByRole("button", { name: "Comment, 1 comment" })

	await pressButton("Back")

	expect(await screen.findByRole("button", { name: "Comment, 1 comment" })).toBeOnTheScreen()
})

test("an unsent comment shows in the thread and can be edited", async () => {
	await openPost(environment.student)
	await setOnline(environment, false)
	await writeComment("Nise!")
	await screen.findByText("waiting to upload")
	await chooseAction("comment", /^Edit/)
	await screen.findByDisplayValue("Nise!")
	await writeComment("Nice!")
	await screen.findByText("waiting to upload")

	await setOnline(environment, true)

	await waitForEmptyQueue(environment)
	expect(listServerTexts()).toEqual(["Nice!"])
})

test("a comment of 501 characters is refused", async () => {
	await openPost(environment.student)

	await fillField(COMMENT_FIELD, "😀".repeat(501))

	expect(screen.getByText("Use at most 500 characters")).toBeOnTheScreen()
	expect(screen.getByRole("button", { name: "Send comment" })).toBeDisabled()
})

test("another user's comment appears by itself", async () => {
	await openPost(environment.student)
	const comment = addComment(environment.state, environment.teacher, post)

	await emitPostEvent(environment, "comment:new", post, comment.id)

	expect(await screen.findByText("Well done!")).toBeOnTheScreen()
})

test("an author deletes their comment", async () => {
	addComment(environment.state, environment.student, post)
	await openPost(environment.student, "Well done!")

	await chooseAction("comment", /Delete/)
	await pressButton("Delete")

	await waitForRemoval("Well done!")
	await waitFor(() => expect(listServerTexts()).toEqual([]))
})

test("a teacher hides a comment and still sees it", async () => {
	const comment = addComment(environment.state, environment.student, post)
	await openPost(environment.teacher, "Well done!")

	await chooseAction("comment", /Hide/)

	await waitFor(() => expect(comment.hidden).toBe(true))
	await waitForEmptyQueue(environment)
	expect(screen.getByText("Hidden from students")).toBeOnTheScreen()
})

test("a hidden comment leaves a student's saved cache after the thread was closed", async () => {
	const comment = addComment(environment.state, environment.classmate, post, { text: "Rude" })
	await openPost(environment.student, "Rude")
	await pressButton("Back")
	expect(getStoredText(environment)).toContain("Rude")
	comment.hidden = true

	await emitPostEvent(environment, "post:changed", post, comment.id)

	await waitFor(() => expect(getStoredText(environment)).not.toContain("Rude"))
})

test("a comment can be reported", async () => {
	addComment(environment.state, environment.classmate, post)
	await openPost(environment.student, "Well done!")

	await chooseAction("comment", /Report/)
	await pressButton(/It is not safe/)

	await waitFor(() => expect(environment.requestLines).toContain("POST /content-reports"))
})

test("an open post that is hidden leaves the screen and the saved cache with its thread", async () => {
	addComment(environment.state, environment.classmate, post)
	await openPost(environment.student, "Well done!")
	post.hidden = true

	await emitPostEvent(environment, "post:changed", post)

	await screen.findByText("This post is no longer available")
	await waitFor(() => expect(getStoredText(environment)).not.toMatch(/My bean|Well done/))
})

test("a comment on a deleted post keeps its text", async () => {
	await openPost(environment.student)
	await setOnline(environment, false)
	await writeComment("Nice!")
	await screen.findByText("waiting to upload")
	environment.state.posts = []

	await setOnline(environment, true)

	await screen.findByText("Your comment didn’t upload")
	expect(screen.getByText("Nice!")).toBeOnTheScreen()
})

test("deleting the open post returns to the feed", async () => {
	await openPost(environment.classmate)

	await chooseAction("post", /Delete/)
	await pressButton("Delete")

	expect(await screen.findByText("No posts yet — start the conversation.")).toBeOnTheScreen()
})

test.each([
	["isMuted", /paused your posts/],
	["archived", /This class is archived/],
] as const)("there is no comment bar when the class has %s set", async (flag, expectedText) => {
	environment.student.classes[0]![flag] = true

	await openPost(environment.student)

	expect(screen.getByText(expectedText)).toBeOnTheScreen()
	expect(screen.queryByLabelText(COMMENT_FIELD)).toBeNull()
})
