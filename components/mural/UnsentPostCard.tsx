import { memo } from "react"
import { useProfile } from "../../hooks/useProfile"
import { needsAttention } from "../../hooks/useUploadQueue"
import type { QueueItem } from "../../store/uploadQueue/slice"
import { MediaView } from "../media/MediaView"
import { Avatar } from "../ui/Avatar"
import { Card } from "../ui/Card"
import { FoldedText } from "../ui/FoldedText"
import { Row } from "../ui/Stack"
import { UploadCard } from "../uploads/UploadCard"
import { UploadStatusBadge } from "../uploads/UploadStatusBadge"
import { AuthorLine } from "./AuthorLine"
import { UnsentMenu } from "./UnsentMenu"

/** A queued post as it will look. A failed one, or any other write, shows as an `UploadCard`. */
export const UnsentPostCard = memo(function UnsentPostCard({ item }: { item: QueueItem }) {
	const author = useProfile()
	const { write } = item
	if (write.type !== "createPost" || needsAttention(item)) return <UploadCard item={item} />
	return (
		<Card isPending role="article" aria-label="Your unsent post">
			<Row gap="sm">
				<Avatar person={author} />
				<AuthorLine author={author} createdAt={item.queuedAt} />
				<UnsentMenu item={item} contentType="post" />
			</Row>
			{!!write.text && <FoldedText text={write.text} />}
			{write.attachment && (
				<MediaView media={write.attachment} label={`your ${write.attachment.mediaType}`} />
			)}
			<Row>
				<UploadStatusBadge item={item} />
			</Row>
		</Card>
	)
})
