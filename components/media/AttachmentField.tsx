import { View } from "react-native"
import { formatMediaTypes, getFrameAspectRatio, isLocalMedia } from "../../helpers/media"
import { radius, spacing } from "../../helpers/theme"
import { useAnnouncement } from "../../hooks/useAnnouncement"
import type { MediaPickerHandle } from "../../hooks/useMediaPicker"
import { useRemovalConfirmation } from "../../hooks/useRemovalConfirmation"
import { createThemedStyles } from "../../hooks/useTheme"
import type { LocalMedia, Media } from "../../types/records"
import { Button } from "../ui/Button"
import { FieldMessage } from "../ui/FieldMessage"
import { IconTile } from "../ui/IconTile"
import { Column, Row } from "../ui/Stack"
import { Text } from "../ui/Text"
import { Touchable } from "../ui/Touchable"
import { MediaPickerPanel } from "./MediaPickerPanel"
import { MediaView } from "./MediaView"

interface AttachmentFieldProps {
	picker: MediaPickerHandle
	value: LocalMedia | Media | null
	onRemove: () => void
	error?: string
	/** Set it to false where text cannot replace the attachment. */
	allowsText?: boolean
}

export const ATTACHED_LABELS = { photo: "Photo added", video: "Video added" }

// A taller preview would push the rest of the form off a small screen.
const MIN_PREVIEW_ASPECT_RATIO = 4 / 3

export function AttachmentField({
	picker,
	value,
	onRemove,
	error,
	allowsText,
}: AttachmentFieldProps) {
	const styles = useStyles()
	const confirmRemoval = useRemovalConfirmation()
	const { mediaTypes } = picker
	const addLabel = `Add a ${formatMediaTypes(mediaTypes)}`
	useAnnouncement(value && isLocalMedia(value) ? ATTACHED_LABELS[value.mediaType] : undefined)

	// Media on the server stays there until the form is saved.
	async function removeMedia(media: LocalMedia | Media): Promise<void> {
		if (!isLocalMedia(media) || (await confirmRemoval(media.mediaType))) onRemove()
	}

	return (
		<Column gap="xs">
			<MediaPickerPanel
				picker={picker}
				allowsText={allowsText}
				onCancelled={value ? undefined : onRemove}
			/>
			{value && (
				<View>
					<MediaView
						media={value}
						label={`attached ${value.mediaType}`}
						style={{ aspectRatio: Math.max(getFrameAspectRatio(value), MIN_PREVIEW_ASPECT_RATIO) }}
					/>
					<Button
						label={`Remove ${value.mediaType}`}
						icon="trash-outline"
						variant="text"
						isCompact
						onPress={() => removeMedia(value)}
						style={styles.removeButton}
					/>
				</View>
			)}
			{!value && !picker.isPreparing && (
				<Touchable
					aria-label={addLabel}
					onPress={picker.openSheet}
					style={[styles.addButton, !!error && styles.invalid]}
				>
					<Row>
						{mediaTypes.includes("photo") && <IconTile icon="camera" accent="rose" size={48} />}
						{mediaTypes.includes("video") && <IconTile icon="videocam" accent="violet" size={48} />}
					</Row>
					<Text weight="extraBold" color="primary" align="center">
						{addLabel}
					</Text>
				</Touchable>
			)}
			<FieldMessage error={error} />
		</Column>
	)
}

const useStyles = createThemedStyles(({ colors }) => ({
	addButton: {
		alignItems: "center",
		gap: spacing.xs,
		padding: spacing.md,
		borderRadius: radius.button,
		borderWidth: 2,
		borderStyle: "dashed",
		borderColor: colors.inputOutline,
		backgroundColor: colors.surface,
	},
	invalid: { borderColor: colors.error },
	// Below the preview, since a native player has controls in every corner.
	removeButton: { alignSelf: "flex-end" },
}))
