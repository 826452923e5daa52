import { formatMediaTypes } from "../../helpers/media"
import type { MediaPickerHandle } from "../../hooks/useMediaPicker"
import { ActionSheet } from "../ui/ActionSheet"
import { ErrorNotice } from "../ui/Notice"
import { PermissionCard } from "./PermissionCard"
import { PreparationCard } from "./PreparationCard"

interface MediaPickerPanelProps {
	picker: MediaPickerHandle
	/** Set it to false where text cannot replace the attachment. */
	allowsText?: boolean
	/** The user confirmed Cancel. The preparation may have finished while the dialog was open. */
	onCancelled?: () => void
}

/** The attachment sheet, and the progress or failure of the pick. Takes no space while idle. */
export function MediaPickerPanel({
	picker,
	allowsText = true,
	onCancelled,
}: MediaPickerPanelProps) {
	const { mediaTypes, status, pickMedia, cancelPick } = picker

	function cancelPreparation(): void {
		cancelPick()
		onCancelled?.()
	}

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
					onCancel={cancelPreparation}
				/>
			)}
			{status.type === "denied" && (
				<PermissionCard source={status.source} allowsText={allowsText} onDismiss={cancelPick} />
			)}
			{status.type === "failed" && <ErrorNotice message={status.message} />}
		</>
	)
}
