import { useMemo } from "react"
import { PostForm } from "../../components/mural/PostForm"
import { useMuralCache } from "../../hooks/useMuralCache"
import { applyQueueItems } from "../../hooks/usePost"
import { useSession } from "../../hooks/useSession"
import type { DraftKey } from "../../types/drafts"
import type { ScreenProps } from "../../types/navigation"

/** Starts the form empty, from a published post, or from a queued post or edit. */
export function ComposeScreen({ route: { params } }: ScreenProps<"Compose">) {
	const { classId, postId, queueItemId } = params
	const { store } = useSession()
	const cache = useMuralCache()
	const editedId = queueItemId ?? postId
	const draftKey: DraftKey = editedId ? `postEdit:${editedId}` : `post:${classId}`

	const initialContent = useMemo(() => {
		const queueItems = store.getState().uploadQueue.items
		const serverPost = postId ? cache.findPost(postId) : undefined
		const post = serverPost && applyQueueItems(serverPost, queueItems)
		const write = queueItems.find(({ id }) => id === queueItemId)?.write
		const postWrite = write?.type === "createPost" || write?.type === "editPost" ? write : undefined
		return {
			defaultDraft: {
				text: postWrite?.text ?? post?.text ?? "",
				attachment: postWrite?.attachment ?? null,
			},
			currentMedia: post?.media ?? null,
			initiallyRemovesMedia: postWrite?.type === "editPost" && postWrite.removesMedia,
		}
	}, [store, cache, postId, queueItemId])

	return <PostForm key={draftKey} draftKey={draftKey} {...params} {...initialContent} />
}
