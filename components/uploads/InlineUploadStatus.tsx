import { needsAttention } from "../../hooks/useUploadQueue"
import type { QueueItem } from "../../store/uploadQueue/slice"
import { Row } from "../ui/Stack"
import { UploadCard } from "./UploadCard"
import { UploadStatusBadge } from "./UploadStatusBadge"

/** A card for each item that needs attention, and one badge for all that are waiting. */
export function InlineUploadStatus({ items }: { items: QueueItem[] }) {
	const waitingItem = items.find((item) => item.status === "waiting" && !needsAttention(item))
	return (
		<>
			{items.filter(needsAttention).map((item) => (
				<UploadCard key={item.id} item={item} />
			))}
			{waitingItem && (
				<Row justify="center">
					<UploadStatusBadge item={waitingItem} />
				</Row>
			)}
		</>
	)
}
