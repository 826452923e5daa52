import { ActivityIndicator, StyleSheet } from "react-native"
import { formatMediaTypes } from "../../helpers/media"
import { radius, spacing } from "../../helpers/theme"
import { useAnnouncement } from "../../hooks/useAnnouncement"
import { useServices } from "../../hooks/useAppRuntime"
import type { MediaPickerHandle } from "../../hooks/useMediaPicker"
import { useRemovalConfirmation } from "../../hooks/useRemovalConfirmation"
import { useServerAction } from "../../hooks/useServerAction"
import { useTheme } from "../../hooks/useTheme"
import type { PickSource } from "../../services/types"
import type { MediaType } from "../../types/records"
import { ActionSheet } from "../ui/ActionSheet"
import { Button } from "../ui/Button"
import { Card } from "../ui/Card"
import { Icon } from "../ui/Icon"
import { ErrorNotice } from "../ui/Notice"
import { ProgressBar } from "../ui/ProgressBar"
import { Row } from "../ui/Stack"
import { Text } from "../ui/Text"

interface MediaPickerPanelProps {
	picker: MediaPickerHandle
	/** Set it to false where text cannot replace the attachment. */
	allowsText?: boolean
}

interface PreparationCardProps {
	mediaType: MediaType
	percent: number
	onCancel: () => void
}

interface PermissionCardProps {
	source: PickSource
	allowsText: boolean
	onDismiss: () => void
}

const PERMISSION_TEXTS = {
	camera: {
		title: "The camera is turned off",
		reason: "Kindpatch needs the camera to take your photo or video. You can allow it in Settings.",
	},
	gallery: {
		title: "Your photos are turned off",
		reason: "Kindpatch needs your photos so that you can choose one. You can allow it in Settings.",
	},
}

function PreparationCard({ mediaType, percent, onCancel }: PreparationCardProps) {
	const { accents } = useTheme()
	const confirmRemoval = useRemovalConfirmation()
	const label = `Getting your ${mediaType} ready`
	useAnnouncement(label)
	// Only video compression reports progress.
	const hasProgress = mediaType === "video"

	async function cancelPreparation(): Promise<void> {
		if (await confirmRemoval(mediaType)) onCancel()
	}

	return (
		<Card accent="sky" style={styles.card}>
			<Row>
				{!hasProgress && <ActivityIndicator aria-hidden color={accents.sky.text} />}
				<Text variant="small" weight="extraBold" accent="sky" style={styles.text}>
					{hasProgress ? `${label} · ${percent}%` : label}
				</Text>
				<Button label="Cancel" variant="surface" isCompact onPress={cancelPreparation} />
			</Row>
			{hasProgress && (
				<ProgressBar percent={percent} label={label} accent="sky" trackColor="surface" />
			)}
		</Card>
	)
}

function PermissionCard({ source, allowsText, onDismiss }: PermissionCardProps) {
	const { mediaPicker } = useServices()
	const { runAction } = useServerAction()
	const { title, reason } = PERMISSION_TEXTS[source]
	useAnnouncement(title)
	return (
		<Card accent="amber" style={styles.card}>
			<Row>
				<Icon name={source === "camera" ? "camera" : "images"} accent="amber" />
				<Text weight="extraBold" accent="amber" style={styles.text}>
					{title}
				</Text>
			</Row>
			<Text variant="small">{allowsText ? `${reason} You can still send text.` : reason}</Text>
			<Row wrap>
				<Button
					label="Open Settings"
					variant="surface"
					isCompact
					onPress={() => runAction(mediaPicker.openPermissionSettings)}
				/>
				<Button label="Not now" variant="text" isCompact onPress={onDismiss} />
			</Row>
		</Card>
	)
}

/** The attachment sheet, and the progress or failure of the pick. Takes no space while idle. */
export function MediaPickerPanel({ picker, allowsText = true }: MediaPickerPanelProps) {
	const { mediaTypes, status, pickMedia, cancelPick } = picker
	return (
		<>
			<ActionSheet
				title={`Add a ${formatMediaTypes(mediaTypes)}`}
				isOpen={picker.isSheetOpen}
				onClose={picker.closeSheet}
				actions={[
					mediaTypes.includes("photo") && {
						label: "Take a photo",
						icon: "camera",
						accent: "rose",
						onPress: () => pickMedia("camera", "photo"),
					},
					mediaTypes.includes("video") && {
						label: "Record a video",
						icon: "videocam",
						accent: "violet",
						onPress: () => pickMedia("camera", "video"),
					},
					{
						label: "Choose from gallery",
						icon: "images",
						accent: "mint",
						onPress: () => pickMedia("gallery"),
					},
				]}
			/>
			{status.type === "preparing" && (
				<PreparationCard
					mediaType={status.mediaType}
					percent={status.percent}
					onCancel={cancelPick}
				/>
			)}
			{status.type === "denied" && (
				<PermissionCard source={status.source} allowsText={allowsText} onDismiss={cancelPick} />
			)}
			{status.type === "failed" && <ErrorNotice message={status.message} />}
		</>
	)
}

const styles = StyleSheet.create({
	card: { gap: spacing.xs, padding: spacing.sm, borderRadius: radius.button },
	text: { flex: 1 },
})
