import { sortComments, type PostComment } from "../helpers/posts"
import { usePagedQuery, type PagedQuery } from "./useApiQuery"
import { isPendingOrApplied, useQueueItems, type QueueItemOf } from "./useUploadQueue"

export type CommentRow =
	{ id: string; comment: PostComment } | { id: string; queueItem: QueueItemOf<"createComment"> }

/** A post's thread with the queued writes applied. Unsent comments come last. */
export function useComments(postId: string): {
	query: PagedQuery<PostComment>
	rows: CommentRow[]
} {
	const query = usePagedQuery("/posts/{post_id}/comments", { path: { post_id: postId } })
	const isOnPost = (write: { postId: string }) => write.postId === postId
	const unsentItems = useQueueItems("createComment", isOnPost)
	const deleteItems = useQueueItems("deleteComment", isOnPost).filter(isPendingOrApplied)
	const hideItems = useQueueItems("hideComment", isOnPost).filter(isPendingOrApplied)
	const comments = sortComments(query.data ?? [])

	const commentRows = comments
		.filter(({ id }) => !deleteItems.some(({ write }) => write.commentId === id))
		.map((comment) => {
			const hideItem = hideItems.filter(({ write }) => write.commentId === comment.id).at(-1)
			const hidden = hideItem?.write.isHidden ?? comment.hidden
			return { id: comment.id, comment: { ...comment, hidden } }
		})
	const unsentRows = unsentItems
		.filter(({ recordId }) => !comments.some(({ id }) => id === recordId))
		.map((queueItem) => ({ id: queueItem.recordId, queueItem }))
	return { query, rows: [...commentRows, ...unsentRows] }
}
