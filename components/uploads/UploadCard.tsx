import { StyleSheet } from "react-native"
import { describeWrite } from "../../helpers/writeDescriptions"
import { getAttachment } from "../../helpers/writes"
import { useAnnouncement } from "../../hooks/useAnnouncement"
import { useQueueItemActions } from "../../hooks/useQueueItemActions"
import { needsAttention, useTransferProgress } from "../../hooks/useUploadQueue"
import type { QueueItem } from "../../store/uploadQueue/slice"
import { Button } from "../ui/Button"
import { Card } from "../ui/Card"
import { IconButton } from "../ui/IconButton"
import { IconTile } from "../ui/IconTile"
import { ProgressBar } from "../ui/ProgressBar"
import { Column, Row } from "../ui/Stack"
import { Text } from "../ui/Text"
import { UNSENT_THUMBNAIL_SIZE, UnsentAttachment } from "./UnsentAttachment"
import { UploadStatusBadge } from "./UploadStatusBadge"

/** A queued write with its progress or failure, and Retry, Edit, Set aside and Discard. */
export function UploadCard({ item }: { item: QueueItem }) {
	const { retry, edit, setAside, discard } = useQueueItemActions(item)
	const fraction = useTransferProgress(item.id)
	const attachment = getAttachment(item.write)
	const { noun, detail } = describeWrite(item.write, item.id)
	const isSending = fraction !== undefined
	const hasFailed = item.failureMessage !== null && !isSending
	const failedNoun = attachment && !item.mediaKey ? attachment.mediaType : noun
	const title = hasFailed ? `Your ${failedNoun} didn’t upload` : `Your ${noun}`
	useAnnouncement(hasFailed ? title : undefined)

	return (
		<Card isPending={!hasFailed}>
			<Row gap="sm">
				{attachment ? (
					<UnsentAttachment media={attachment} />
				) : (
					<IconTile
						icon="cloud-upload"
						accent={hasFailed ? "red" : "sky"}
						size={UNSENT_THUMBNAIL_SIZE}
					/>
				)}
				<Column fill gap="xxs">
					<Text weight="extraBold" color={hasFailed ? "error" : "text"}>
						{title}
					</Text>
					{!hasFailed && (
						<Row>
							<UploadStatusBadge item={item} />
						</Row>
					)}
				</Column>
				<IconButton icon="trash-outline" label="Discard" color="textMuted" onPress={discard} />
			</Row>
			{hasFailed && (
				<Column>
					<Text variant="small" color="textMuted">
						{item.failureMessage}
					</Text>
					<Text variant="small" color="textMuted">
						Your {noun} is saved on this phone.
					</Text>
				</Column>
			)}
			{!!detail && (
				<Text selectable numberOfLines={item.status === "refused" ? undefined : 3}>
					{detail}
				</Text>
			)}
			{isSending && attachment && (
				<ProgressBar percent={fraction * 100} label="Upload progress" accent="sky" />
			)}
			<Row wrap>
				{edit && (
					<Button label="Edit" variant="tonal" isCompact onPress={edit} style={styles.action} />
				)}
				{item.status === "waiting" && (attachment || hasFailed) && (
					<Button
						label="Set aside"
						variant="tonal"
						isCompact
						onPress={setAside}
						style={styles.action}
					/>
				)}
				{needsAttention(item) && !isSending && !item.isSuperseded && (
					<Button label="Retry" icon="refresh" isCompact onPress={retry} style={styles.action} />
				)}
			</Row>
		</Card>
	)
}

const styles = StyleSheet.create({
	action: { flexGrow: 1 },
})
