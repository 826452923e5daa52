import { screen } from "@testing-library/react-native"
import { addComment, addPost } from "../../dev/fakeServer/routes/mural"
import type { Post } from "../../helpers/posts"
import { fillField, pressButton, pressButtons, renderApp, setOnline } from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"
import { COMMENT_FIELD, emitPostEvent, waitForEmptyQueue, writeComment } from "./support"

let environment: TestEnvironment
let post: Post

beforeEach(async () => {
	environment = createTestEnvironment()
	const { state, student, classmate, teacher, coordinator } = environment
	post = addPost(state, coordinator, { classId: environment.schoolClass.id })
	addComment(state, classmate, post, { text: "From a classmate" })
	addComment(state, teacher, post, { text: "From a teacher" })
	await renderApp(environment, student)
	await pressButton(/^Comment/)
	await screen.findByText("From a teacher")
})

async function removePost(): Promise<void> {
	environment.state.posts = []
	await emitPostEvent(environment, "post:changed", post)
	await screen.findByText("This post is no longer available")
}

test("only a staff member's comment has a role badge", () => {
	expect(screen.getByText("Teacher")).toBeOnTheScreen()
	expect(screen.queryByText("Student")).toBeNull()
})

test("cancelling the edit of an unsent comment keeps the comment as it was", async () => {
	await setOnline(environment, false)
	await writeComment("Nice!")
	await screen.findByText("waiting to upload")
	await pressButtons("Options for your unsent comment", "Edit")
	await screen.findByText("Editing your comment")
	await fillField(COMMENT_FIELD, "Changed")

	await pressButton("Cancel editing")

	expect(screen.getByLabelText(COMMENT_FIELD)).toHaveDisplayValue("")
	expect(screen.getByText("Nice!")).toBeOnTheScreen()
})

test("an unsent comment still goes out after its edit is cancelled", async () => {
	await setOnline(environment, false)
	await writeComment("Nice!")
	await screen.findByText("waiting to upload")
	await pressButtons("Options for your unsent comment", "Edit", "Cancel editing")

	await setOnline(environment, true)
	await waitForEmptyQueue(environment)

	expect(environment.state.comments.map(({ text }) => text)).toContain("Nice!")
})

test("a half-written comment stays readable when the post is removed", async () => {
	await fillField(COMMENT_FIELD, "I was about to say")

	await removePost()

	expect(screen.getByText("I was about to say")).toBeOnTheScreen()
})

test("a removed post leads to the mural", async () => {
	await removePost()

	await pressButton("See the mural")

	expect(await screen.findByRole("heading", { name: "Mural" })).toBeOnTheScreen()
})
