import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"
import { addPost } from "../../dev/fakeServer/routes/mural"
import type { Post } from "../../helpers/posts"
import type { SocketEventName } from "../../services/types"
import { fillField, pressButton } from "../support/renderApp"
import type { TestEnvironment } from "../support/testEnvironment"

export const POST_FIELD = "What would you like to share?"
export const COMMENT_FIELD = "Write a kind comment"

/** Adds "Post 1" to "Post <count>", the last of which is the newest. */
export function addPosts({ state, classmate }: TestEnvironment, count: number): Post[] {
	return Array.from({ length: count }, (_, index) =>
		addPost(state, classmate, { text: `Post ${index + 1}` }),
	)
}

export function emitPostEvent(
	{ sockets }: TestEnvironment,
	name: SocketEventName,
	{ id: postId, classId }: Post,
	commentId?: string,
): Promise<void> {
	return act(async () => sockets.emit(name, { classId, postId, ...(commentId && { commentId }) }))
}

export function getStoredText({ services }: TestEnvironment): string {
	return [...services.storage.rows.values()].join()
}

export function waitForEmptyQueue(environment: TestEnvironment): Promise<void> {
	return waitFor(() => expect(getStoredText(environment)).not.toContain("idempotencyKey"))
}

export function waitForRemoval(text: string): Promise<void> {
	return waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen())
}

export function scrollFeed(offset: number): Promise<void> {
	const nativeEvent = {
		contentOffset: { x: 0, y: offset },
		contentSize: { width: 390, height: 100_000 },
		layoutMeasurement: { width: 390, height: 844 },
	}
	return act(async () => fireEvent.scroll(screen.getByTestId("feed"), { nativeEvent }))
}

export async function chooseAction(contentType: "post" | "comment", name: string | RegExp) {
	await pressButton(new RegExp(`^Options for .* ${contentType}$`))
	await pressButton(name)
}

export async function writePost(text: string): Promise<void> {
	await pressButton("Share with your class…")
	await fillField(POST_FIELD, text)
	await pressButton("Post")
}

export async function writeComment(text: string): Promise<void> {
	await fillField(COMMENT_FIELD, text)
	await pressButton("Send comment")
}
