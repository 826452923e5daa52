import type { PostComment } from "../../helpers/posts"
import type { ActiveClass } from "../../hooks/useActiveClass"
import { useConfirm } from "../../hooks/useOverlays"
import { useProfile } from "../../hooks/useProfile"
import {
	needsAttention,
	useEnqueue,
	useQueueItems,
	type QueueItemOf,
} from "../../hooks/useUploadQueue"
import { Column } from "../ui/Stack"
import { UploadCard } from "../uploads/UploadCard"
import { UploadStatusBadge } from "../uploads/UploadStatusBadge"
import { CommentBubble } from "./CommentBubble"
import { ContentMenu } from "./ContentMenu"
import { HiddenBadge } from "./HiddenBadge"
import { UnsentMenu } from "./UnsentMenu"
import { createDeleteAction, createDeleteConfirmation, createHideAction } from "./contentActions"

interface CommentItemProps {
	comment: PostComment
	schoolClass: ActiveClass | undefined
}

export function CommentItem({ comment, schoolClass }: CommentItemProps) {
	const { id: commentId, postId, author, createdAt, text, hidden } = comment
	const enqueue = useEnqueue()
	const confirm = useConfirm()
	const isAuthor = useProfile().id === author.id
	const reports = useQueueItems("reportContent", ({ report }) => report.commentId === commentId)

	async function deleteComment(): Promise<void> {
		if (await confirm(createDeleteConfirmation("Delete this comment?"))) {
			await enqueue({ type: "deleteComment", postId, commentId })
		}
	}

	const toggleHidden = () => enqueue({ type: "hideComment", postId, commentId, isHidden: !hidden })
	const menu = schoolClass && (
		<ContentMenu
			contentType="comment"
			content={comment}
			schoolClass={schoolClass}
			actions={[
				schoolClass.isTeaching && createHideAction(hidden, toggleHidden),
				isAuthor && createDeleteAction(deleteComment),
			]}
		/>
	)
	return (
		<Column gap="sm">
			<CommentBubble
				author={author}
				createdAt={createdAt}
				text={text}
				menu={menu}
				badge={hidden && <HiddenBadge />}
			/>
			{reports.filter(needsAttention).map((item) => (
				<UploadCard key={item.id} item={item} />
			))}
		</Column>
	)
}

export function UnsentCommentItem({ item }: { item: QueueItemOf<"createComment"> }) {
	const author = useProfile()
	if (needsAttention(item)) return <UploadCard item={item} />
	return (
		<CommentBubble
			isPending
			author={author}
			createdAt={item.queuedAt}
			text={item.write.text}
			menu={<UnsentMenu item={item} contentType="comment" />}
			badge={<UploadStatusBadge item={item} />}
		/>
	)
}
