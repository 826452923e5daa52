import { useEffect, useState } from "react"
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form"
import { StyleSheet } from "react-native"
import { radius, spacing } from "../../helpers/theme"
import { useAnnouncement } from "../../hooks/useAnnouncement"
import { useMediaPicker } from "../../hooks/useMediaPicker"
import { useMediaUpload } from "../../hooks/useMediaUpload"
import type { LocalMedia, Media, MediaType } from "../../types/records"
import { AttachmentField } from "../media/AttachmentField"
import { MediaThumbnail } from "../media/MediaThumbnail"
import { Button } from "../ui/Button"
import { Card } from "../ui/Card"
import { FieldMessage } from "../ui/FieldMessage"
import { ProgressBar } from "../ui/ProgressBar"
import { Column, Row } from "../ui/Stack"
import { Text } from "../ui/Text"

interface UploadProgressProps {
	media: LocalMedia
	onUploaded: (media: Media) => void
	onCancel: () => void
}

function UploadProgress({ media, onUploaded, onCancel }: UploadProgressProps) {
	const { percent, failureMessage, retry } = useMediaUpload({ media, onUploaded })
	const accent = failureMessage ? "red" : "sky"
	const title = failureMessage ? `The ${media.mediaType} didn’t upload` : "Uploading"
	useAnnouncement(title)
	return (
		<Card accent={accent} style={styles.card}>
			<Row gap="sm">
				<MediaThumbnail media={media} style={styles.thumbnail} />
				<Column fill gap="xxs">
					<Text weight="extraBold" accent={accent}>
						{failureMessage ? title : `${title} · ${percent}%`}
					</Text>
					{failureMessage ? (
						<Text variant="small">{failureMessage}</Text>
					) : (
						<ProgressBar percent={percent} label={title} accent="sky" trackColor="surface" />
					)}
				</Column>
			</Row>
			<Row>
				<Button label="Cancel" variant="surface" isCompact fill onPress={onCancel} />
				{!!failureMessage && <Button label="Retry" icon="refresh" isCompact fill onPress={retry} />}
			</Row>
		</Card>
	)
}

interface UploadFieldProps<Values extends FieldValues> {
	control: Control<Values>
	/** The boolean field that is true from the pick until the upload finishes or is cancelled. */
	name: FieldPath<Values>
	mediaType: MediaType
	/** Hides the add button. */
	isFull: boolean
	onUploaded: (media: Media) => void
	error?: string
}

/** Picks one file and uploads it at once, while the rest of the form stays editable. */
export function UploadField<Values extends FieldValues>({
	control,
	name,
	mediaType,
	isFull,
	onUploaded,
	error,
}: UploadFieldProps<Values>) {
	const { field, fieldState } = useController({ control, name })
	const [pickedMedia, setPickedMedia] = useState<LocalMedia>()
	const picker = useMediaPicker({ mediaTypes: [mediaType], onPicked: setPickedMedia })
	const clearPick = () => setPickedMedia(undefined)

	const isPending = picker.isPreparing || !!pickedMedia
	const { onChange } = field
	useEffect(() => {
		onChange(isPending)
	}, [isPending, onChange])

	function handleUploaded(media: Media): void {
		onUploaded(media)
		clearPick()
	}

	if (pickedMedia) {
		return (
			<Column>
				<UploadProgress media={pickedMedia} onUploaded={handleUploaded} onCancel={clearPick} />
				<FieldMessage error={fieldState.error?.message} />
			</Column>
		)
	}
	if (isFull) return null
	return (
		<AttachmentField
			picker={picker}
			value={null}
			onRemove={clearPick}
			allowsText={false}
			error={fieldState.error?.message ?? error}
		/>
	)
}

const styles = StyleSheet.create({
	card: { padding: spacing.sm, borderRadius: radius.button },
	thumbnail: { width: 88, height: 60 },
})
