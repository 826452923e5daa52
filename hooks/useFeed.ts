import { useState } from "react"
import { shallowEqual } from "react-redux"
import { getCreationTime, type Post } from "../helpers/posts"
import type { QueueItem } from "../store/uploadQueue/slice"
import type { Write, WriteType } from "../types/writes"
import { usePagedQuery, type PagedQuery } from "./useApiQuery"
import { applyQueueItems, type DisplayedPost } from "./usePost"
import { useProfile } from "./useProfile"
import { useSession, useUserSelector } from "./useSession"
import { isPendingOrApplied, needsAttention } from "./useUploadQueue"

/** The writes that change which posts the feed or the pinned strip lists, or what a pin says. */
const LIST_WRITE_TYPES: WriteType[] = ["deletePost", "editPost", "hidePost", "pinPost"]

/** The writes that have no card to show on, so they get a row at the top of their class's feed. */
const FEED_WRITE_TYPES: WriteType[] = ["createPost", "sharePost", "muteStudent"]

export type FeedRow = { id: string; post: Post } | { id: string; queueItem: QueueItem }

interface Feed {
	query: PagedQuery<Post>
	/** The unsent posts, then the class's posts, both newest first. */
	rows: FeedRow[]
	pinnedPosts: DisplayedPost[]
	/** How many of other people's posts arrived while `isScrolled`. They are not in `rows`. */
	withheldCount: number
	isScrolled: boolean
	setIsScrolled(isScrolled: boolean): void
}

function isFeedWrite(write: Write, classId: string): boolean {
	return "classId" in write && write.classId === classId && FEED_WRITE_TYPES.includes(write.type)
}

export function useFeed(classId: string): Feed {
	const { invalidate } = useSession()
	const userId = useProfile().id
	// The creation time of the newest post when the reader scrolled away from the top.
	const [cutoffTime, setCutoffTime] = useState<number>()
	const isAfterCutoff = (post: Post) =>
		cutoffTime !== undefined && getCreationTime(post) > cutoffTime

	const query = usePagedQuery("/posts", { query: { classId } }, { isExtraItem: isAfterCutoff })
	const pinnedQuery = usePagedQuery("/posts", { query: { classId, pinned: true } })
	const queueItems = useUserSelector(
		({ uploadQueue }) =>
			uploadQueue.items.filter(
				({ write }) => isFeedWrite(write, classId) || LIST_WRITE_TYPES.includes(write.type),
			),
		shallowEqual,
	)

	const pendingWrites = queueItems.filter(isPendingOrApplied).map(({ write }) => write)
	const hasPendingWrite = (type: WriteType, post: Post) =>
		pendingWrites.some(
			(write) => write.type === type && "postId" in write && write.postId === post.id,
		)
	const isKept = (post: Post) => !hasPendingWrite("deletePost", post)
	const posts = (query.data ?? []).filter(isKept)
	// Once every post up to the cutoff is gone, there is no reading position left to keep.
	const isWithholding = !posts.every(isAfterCutoff)
	const isWithheld = (post: Post) =>
		isWithholding && isAfterCutoff(post) && post.authorId !== userId

	const unsentRows = queueItems
		.filter(({ write }) => isFeedWrite(write, classId))
		.filter((item) => item.write.type !== "muteStudent" || needsAttention(item))
		.filter(({ recordId }) => !query.data?.some(({ id }) => id === recordId))
		.map((queueItem) => ({ id: queueItem.recordId, queueItem }))
		.reverse()
	const postRows = posts.filter((post) => !isWithheld(post)).map((post) => ({ id: post.id, post }))

	const pinCandidates = [
		...posts.filter((post) => hasPendingWrite("pinPost", post)),
		...(pinnedQuery.data ?? []).filter(isKept),
	]
	const pinnedPosts = [...new Map(pinCandidates.map((post) => [post.id, post])).values()]
		.map((post) => applyQueueItems(post, queueItems))
		.filter(({ pinned }) => pinned)
		.sort((a, b) => getCreationTime(b) - getCreationTime(a))

	// The profile says whether the user is muted, and unmuting emits no event.
	const refresh = () => Promise.all([query.refresh(), pinnedQuery.refresh(), invalidate("/me")])

	return {
		query: { ...query, refresh },
		rows: [...unsentRows, ...postRows],
		pinnedPosts,
		withheldCount: posts.length - postRows.length,
		isScrolled: cutoffTime !== undefined,
		setIsScrolled(isScrolled) {
			const newestTime = posts[0] && getCreationTime(posts[0])
			setCutoffTime((current) => (isScrolled ? (current ?? newestTime) : undefined))
		},
	}
}
