import { useNavigation } from "@react-navigation/native"
import { memo } from "react"
import type { Post } from "../../helpers/posts"
import { useClass } from "../../hooks/useActiveClass"
import { applyQueueItems, usePostQueueItems } from "../../hooks/usePost"
import { needsAttention } from "../../hooks/useUploadQueue"
import { MediaView } from "../media/MediaView"
import { Badge } from "../ui/Badge"
import { Card } from "../ui/Card"
import { FoldedText } from "../ui/FoldedText"
import { Icon } from "../ui/Icon"
import { Column, Row } from "../ui/Stack"
import { Text } from "../ui/Text"
import { UploadCard } from "../uploads/UploadCard"
import { UploadStatusBadge } from "../uploads/UploadStatusBadge"
import { HiddenBadge } from "./HiddenBadge"
import { MissionBanner } from "./MissionBanner"
import { PostHeader } from "./PostHeader"
import { PostMenu } from "./PostMenu"
import { PostReactions } from "./PostReactions"

interface PostCardProps {
	post: Post
	/** Set on the post's own screen, where the text is in full and the thread follows. */
	detail?: { onCommentPress(): void; onDeleted(): void }
}

/** A post with its queued changes applied, followed by any of them that failed. */
export const PostCard = memo(function PostCard({ post: serverPost, detail }: PostCardProps) {
	const navigation = useNavigation()
	const queueItems = usePostQueueItems(serverPost.id)
	const post = applyQueueItems(serverPost, queueItems)
	const schoolClass = useClass(post.classId)
	const { author, mission, sharedFrom } = post

	// The thread shows its own unsent comments.
	const ownItems = queueItems.filter(({ write }) => !detail || write.type !== "createComment")
	const waitingItem = ownItems.find(
		(item) => item.status === "waiting" && item.write.type !== "likePost" && !needsAttention(item),
	)
	const text =
		!!post.text && (detail ? <Text selectable>{post.text}</Text> : <FoldedText text={post.text} />)
	const media = post.media && (
		<MediaView
			media={post.media}
			label={`${(sharedFrom?.author ?? author).name}’s ${post.media.mediaType}`}
		/>
	)

	return (
		<Column gap="sm">
			<Card role="article" aria-label={`Post by ${author.name}`}>
				{mission && <MissionBanner mission={mission} />}
				<PostHeader
					author={author}
					createdAt={post.createdAt}
					isEdited={!!post.editedAt}
					menu={
						schoolClass && (
							<PostMenu post={post} schoolClass={schoolClass} onDeleted={detail?.onDeleted} />
						)
					}
				/>
				{(post.hidden || post.pinned || waitingItem) && (
					<Row wrap>
						{post.hidden && <HiddenBadge />}
						{post.pinned && <Badge label="Pinned" icon="pin" accent="amber" />}
						{waitingItem && <UploadStatusBadge item={waitingItem} />}
					</Row>
				)}
				{sharedFrom && (
					<Row>
						<Icon name="arrow-redo" size={16} accent="violet" isInline />
						<Column fill>
							<Text variant="small" weight="bold" accent="violet">
								Shared from {sharedFrom.author.name} in {sharedFrom.className}
							</Text>
						</Column>
					</Row>
				)}
				{!mission && text}
				{media}
				{mission && text}
				<PostReactions
					post={post}
					isReadOnly={schoolClass?.archived ?? true}
					onCommentPress={
						detail?.onCommentPress ?? (() => navigation.navigate("PostDetail", { postId: post.id }))
					}
				/>
			</Card>
			{ownItems.filter(needsAttention).map((item) => (
				<UploadCard key={item.id} item={item} />
			))}
		</Column>
	)
})
