import { memo } from "react"
import { useProfile } from "../../hooks/useProfile"
import { needsAttention } from "../../hooks/useUploadQueue"
import type { QueueItem } from "../../store/uploadQueue/slice"
import { MediaView } from "../media/MediaView"
import { Card } from "../ui/Card"
import { FoldedText } from "../ui/FoldedText"
import { Row } from "../ui/Stack"
import { UploadCard } from "../uploads/UploadCard"
import { UploadStatusBadge } from "../uploads/UploadStatusBadge"
import { PostHeader } from "./PostHeader"
import { UnsentMenu } from "./UnsentMenu"

/** A queued post as it will look. A failed one, or any other write, shows as an `UploadCard`. */
export const UnsentPostCard = memo(function UnsentPostCard({ item }: { item: QueueItem }) {
	const author = useProfile()
	const { write } = item
	if (write.type !== "createPost" || needsAttention(item)) return <UploadCard item={item} />
	return (
		<Card isPending role="article" aria-label="Your unsent post">
			<PostHeader
				author={author}
				createdAt={item.queuedAt}
				menu={<UnsentMenu item={item} contentType="post" />}
			/>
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
