import { useWindowDimensions } from "react-native"
import { describeWrite } from "../../helpers/writeDescriptions"
import { getAttachment } from "../../helpers/writes"
import { useAnnouncement } from "../../hooks/useAnnouncement"
import { useQueueItemActions } from "../../hooks/useQueueItemActions"
import { needsAttention, useTransferProgress } from "../../hooks/useUploadQueue"
import type { QueueItem } from "../../store/uploadQueue/slice"
import { Button } from "../ui/Button"
import { Card } from "../ui/Card"
import { Notice } from "../ui/Notice"
import { ProgressBar } from "../ui/ProgressBar"
import { Row } from "../ui/Stack"
import { Text } from "../ui/Text"
import { UnsentHeader } from "./UnsentHeader"
import { UploadStatusBadge } from "./UploadStatusBadge"

/** At the default text size. The actions share a row equally, and wrap where they do not fit. */
const MIN_ACTION_WIDTH = 96

/** A queued write with its progress or failure, and Retry, Edit, Set aside and Discard. */
export function UploadCard({ item }: { item: QueueItem }) {
	const { retry, edit, setAside, discard } = useQueueItemActions(item)
	const fraction = useTransferProgress(item.id)
	const attachment = getAttachment(item.write)
	const { noun, detail } = describeWrite(item.write, item.id)
	const isSending = fraction !== undefined
	const { failureMessage } = item
	const hasFailed = failureMessage !== null && !isSending
	const failedNoun = attachment && !item.mediaKey ? attachment.mediaType : noun
	const title = hasFailed ? `Your ${failedNoun} didn’t upload` : `Your ${noun}`
	const canSetAside = item.status === "waiting" && (!!attachment || hasFailed)
	const canRetry = needsAttention(item) && !isSending && !item.isSuperseded
	const { fontScale } = useWindowDimensions()
	const actionStyle = { flexGrow: 1, flexBasis: MIN_ACTION_WIDTH * fontScale }
	useAnnouncement(hasFailed ? title : undefined)

	return (
		<Card isPending={!hasFailed}>
			<UnsentHeader
				title={title}
				titleColor={hasFailed ? "error" : "text"}
				attachment={attachment}
				tile={{ icon: "cloud-upload", accent: hasFailed ? "red" : "sky" }}
				status={
					hasFailed ? (
						<Text variant="small" color="textMuted">
							Your {noun} is saved on this phone.
						</Text>
					) : (
						<Row>
							<UploadStatusBadge item={item} />
						</Row>
					)
				}
				discardLabel="Discard"
				onDiscard={discard}
			/>
			{hasFailed && <Notice accent="red" icon="alert-circle" message={failureMessage} />}
			{!!detail && (
				<Text selectable numberOfLines={item.status === "refused" ? undefined : 3}>
					{detail}
				</Text>
			)}
			{isSending && attachment && (
				<ProgressBar percent={fraction * 100} label="Upload progress" accent="sky" />
			)}
			{(edit || canSetAside || canRetry) && (
				<Row wrap>
					{edit && (
						<Button label="Edit" variant="tonal" isCompact onPress={edit} style={actionStyle} />
					)}
					{canSetAside && (
						<Button
							label="Set aside"
							variant="tonal"
							isCompact
							onPress={setAside}
							style={actionStyle}
						/>
					)}
					{canRetry && (
						<Button label="Retry" icon="refresh" isCompact onPress={retry} style={actionStyle} />
					)}
				</Row>
			)}
		</Card>
	)
}
