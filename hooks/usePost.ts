import { useState } from "react"
import { shallowEqual } from "react-redux"
import type { Post } from "../helpers/posts"
import { isRefusal } from "../services/api/errors"
import type { QueueItem } from "../store/uploadQueue/slice"
import type { LocalMedia, Media } from "../types/records"
import type { Write } from "../types/writes"
import { useApiQuery, type Query } from "./useApiQuery"
import { useMuralCache } from "./useMuralCache"
import { useUserSelector } from "./useSession"
import { isPendingOrApplied } from "./useUploadQueue"

/** A post whose media may still be on the phone. */
export type DisplayedPost = Omit<Post, "media"> & { media: Media | LocalMedia | null }

/** Reads one post, starting from the feed's copy. Key the component by `postId`. */
export function usePost(postId: string): Query<Post> {
	const cache = useMuralCache()
	const [listedPost] = useState(() => cache.findPost(postId))
	return useApiQuery(
		"/posts/{post_id}",
		{ path: { post_id: postId } },
		{
			fallbackData: listedPost,
			onSuccess: cache.replaceInLists,
			onError: (error) => isRefusal(error) && cache.removeFromLists(postId),
		},
	)
}

function getPostId(write: Write): string | null | undefined {
	if (write.type === "reportContent") return write.report.postId
	return "postId" in write ? write.postId : undefined
}

/** The queued writes to the post and to its comments, oldest first. */
export function usePostQueueItems(postId: string): QueueItem[] {
	return useUserSelector(
		({ uploadQueue }) => uploadQueue.items.filter(({ write }) => getPostId(write) === postId),
		shallowEqual,
	)
}

/** Applying a write that the server's copy already reflects changes nothing. */
function applyQueueItem(post: DisplayedPost, { write, queuedAt }: QueueItem): DisplayedPost {
	switch (write.type) {
		case "likePost": {
			const likeCount = post.likeCount + Number(write.isLiked) - Number(post.likedByMe)
			return { ...post, likedByMe: write.isLiked, likeCount }
		}
		case "hidePost":
			return { ...post, hidden: write.isHidden, pinned: post.pinned && !write.isHidden }
		case "pinPost":
			return { ...post, pinned: write.isPinned }
		case "editPost": {
			const media = write.attachment ?? (write.removesMedia ? null : post.media)
			return { ...post, text: write.text, media, editedAt: queuedAt }
		}
		default:
			return post
	}
}

/** The post as it will be once the pending ones of `queueItems` are sent. */
export function applyQueueItems(post: Post, queueItems: QueueItem[]): DisplayedPost {
	return queueItems
		.filter((item) => isPendingOrApplied(item) && getPostId(item.write) === post.id)
		.reduce(applyQueueItem, post)
}
