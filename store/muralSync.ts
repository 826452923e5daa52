import {
	appendComment,
	removeItems,
	replaceItem,
	type Post,
	type PostComment,
} from "../helpers/posts"
import { isRefusal } from "../services/api/errors"
import type { SocketEvent } from "../services/types"
import type { Write } from "../types/writes"
import { getCommentsUrl, getPostUrl, type MuralCache } from "./muralCache"
import type { UserSession } from "./userSession"

interface MuralSync {
	/** `result` is undefined when the write's record no longer exists. */
	applyWrite(write: Write, result: unknown): Promise<unknown> | undefined
	/** A teacher of the event's class keeps a changed comment until its thread is refetched. */
	applyEvent(event: SocketEvent, isTeaching: boolean): Promise<unknown> | undefined
}

/** Puts write results and socket events into the mural's cache, one post at a time. */
export function createMuralSync(
	{ api, invalidate }: Pick<UserSession, "api" | "invalidate">,
	cache: MuralCache,
): MuralSync {
	const lastTasksByPostId = new Map<string, Promise<unknown>>()

	/** A post's tasks run in sequence, so that a slow response cannot undo a later change. */
	function scheduleTask(postId: string, task: () => Promise<unknown>): Promise<unknown> {
		const result = (lastTasksByPostId.get(postId) ?? Promise.resolve()).then(task, task)
		lastTasksByPostId.set(postId, result)
		return result
	}

	async function removePost(postId: string): Promise<void> {
		await cache.removePost(postId)
		// An open post detail gets the refusal that it shows.
		await invalidate(getPostUrl(postId))
	}

	// After any other failure, the refetch that follows a reconnection updates the post.
	function refetchPost(postId: string): Promise<unknown> {
		return scheduleTask(postId, async () => {
			try {
				const path = { post_id: postId }
				await cache.savePost(await api.request("get", "/posts/{post_id}", { path }))
			} catch (error) {
				if (isRefusal(error)) await removePost(postId)
			}
		})
	}

	function applyPostResult(
		postId: string,
		result: unknown,
		storePost: (post: Post) => Promise<unknown>,
	): Promise<unknown> {
		return scheduleTask(postId, () => (result ? storePost(result as Post) : removePost(postId)))
	}

	function removeComment(postId: string, commentId: string): Promise<unknown> {
		return cache.updateComments(postId, (pages) => removeItems(pages, ({ id }) => id === commentId))
	}

	async function applyCommentResult(
		{ postId, commentId }: { postId: string; commentId?: string },
		comment: PostComment | undefined,
	): Promise<void> {
		if (comment) {
			const storeComment = commentId ? replaceItem : appendComment
			await cache.updateComments(postId, (pages) => storeComment(pages, comment))
		} else if (commentId) {
			await removeComment(postId, commentId)
		}
		await refetchPost(postId)
	}

	return {
		applyWrite(write, result) {
			switch (write.type) {
				case "createPost":
				case "sharePost":
					return result ? applyPostResult((result as Post).id, result, cache.savePost) : undefined
				case "hidePost":
				case "pinPost":
					return applyPostResult(write.postId, result, cache.savePost)
				// These never insert, because the post may have been hidden since the server answered.
				case "editPost":
				case "likePost":
				case "deletePost":
					return applyPostResult(write.postId, result, cache.replacePost)
				case "createComment":
				case "hideComment":
				case "deleteComment":
					return applyCommentResult(write, result as PostComment | undefined)
				default:
					return undefined
			}
		},
		applyEvent({ name, ids: { postId, commentId } }, isTeaching) {
			if (!postId || !["post:new", "post:changed", "comment:new"].includes(name)) return undefined
			if (!commentId) return refetchPost(postId)
			return Promise.all([
				name === "post:changed" && !isTeaching && removeComment(postId, commentId),
				invalidate(getCommentsUrl(postId)),
				refetchPost(postId),
			])
		},
	}
}
