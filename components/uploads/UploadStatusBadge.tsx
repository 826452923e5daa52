import { getAttachment } from "../../helpers/writes"
import { useTransferProgress } from "../../hooks/useUploadQueue"
import type { QueueItem } from "../../store/uploadQueue/slice"
import { Badge } from "../ui/Badge"

export function UploadStatusBadge({ item }: { item: QueueItem }) {
	const fraction = useTransferProgress(item.id)
	if (item.status === "applied") return null
	if (item.status === "refused") return <Badge label="not sent" icon="alert-circle" accent="red" />
	if (item.status === "setAside") return <Badge label="set aside" icon="pause" accent="amber" />
	const isUploading = fraction !== undefined && getAttachment(item.write) !== null
	const label = isUploading ? `uploading ${Math.round(fraction * 100)}%` : "waiting to upload"
	return <Badge label={label} icon="cloud-upload" accent="sky" />
}
