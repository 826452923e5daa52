import { useNavigation } from "@react-navigation/native"
import { useRecyclingState } from "@shopify/flash-list"
import { formatClassName } from "../../helpers/text"
import { useClassSelection, type ActiveClass } from "../../hooks/useActiveClass"
import { useConfirm, useToast } from "../../hooks/useOverlays"
import type { DisplayedPost } from "../../hooks/usePost"
import { useProfile } from "../../hooks/useProfile"
import { useEnqueue } from "../../hooks/useUploadQueue"
import { ActionSheet } from "../ui/ActionSheet"
import { ContentMenu } from "./ContentMenu"
import { createDeleteAction, createDeleteConfirmation, createHideAction } from "./contentActions"

interface PostMenuProps {
	post: DisplayedPost
	schoolClass: ActiveClass
	onDeleted?(): void
}

export function PostMenu({ post, schoolClass, onDeleted }: PostMenuProps) {
	const { id: postId, classId, hidden, pinned } = post
	const { isTeaching, isMuted } = schoolClass
	const navigation = useNavigation()
	const enqueue = useEnqueue()
	const confirm = useConfirm()
	const showToast = useToast()
	const isAuthor = useProfile().id === post.authorId
	const [isSharing, setIsSharing] = useRecyclingState(false, [postId])
	const shareTargets = useClassSelection().classes.filter(
		(each) => each.isTeaching && !each.archived && each.id !== classId,
	)
	const canEdit = isAuthor && !isMuted && post.kind === "post" && !post.sharedFrom
	const canPin = isTeaching && !hidden
	const canShare = canPin && post.kind === "post" && shareTargets.length > 0

	async function deletePost(): Promise<void> {
		const message = post.mission ? "You keep your points." : "Its comments and likes will go too."
		if (!(await confirm(createDeleteConfirmation("Delete this post?", message)))) return
		if (await enqueue({ type: "deletePost", postId })) onDeleted?.()
	}

	async function sharePost(target: ActiveClass): Promise<void> {
		const queueItem = await enqueue({ type: "sharePost", postId, classId: target.id })
		if (queueItem) showToast({ message: `Sharing with ${target.name}` })
	}

	return (
		<>
			<ContentMenu
				contentType="post"
				content={post}
				schoolClass={schoolClass}
				actions={[
					canEdit && {
						label: "Edit",
						icon: "create",
						onPress: () => navigation.navigate("Compose", { classId, postId }),
					},
					canPin && {
						label: pinned ? "Unpin" : "Pin to the top",
						icon: "pin",
						accent: "amber",
						onPress: () => enqueue({ type: "pinPost", postId, isPinned: !pinned }),
					},
					canShare && {
						label: "Share to another class",
						icon: "arrow-redo",
						accent: "violet",
						onPress: () => setIsSharing(true),
					},
					isTeaching &&
						createHideAction(hidden, () =>
							enqueue({ type: "hidePost", postId, isHidden: !hidden }),
						),
					isAuthor && createDeleteAction(deletePost),
				]}
			/>
			{isSharing && (
				<ActionSheet
					isOpen
					title="Share to which class?"
					onClose={() => setIsSharing(false)}
					actions={shareTargets.map((target) => ({
						label: formatClassName(target),
						icon: "school",
						accent: "violet",
						onPress: () => sharePost(target),
					}))}
				/>
			)}
		</>
	)
}
