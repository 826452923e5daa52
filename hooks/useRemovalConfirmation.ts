import type { MediaType } from "../types/records"
import { useConfirm } from "./useOverlays"

/** Returns the function that asks before a pick is deleted. A capture has no copy in the gallery. */
export function useRemovalConfirmation(): (mediaType: MediaType) => Promise<boolean> {
	const confirm = useConfirm()
	return (mediaType) =>
		confirm({
			title: `Remove this ${mediaType}?`,
			message: "If you made it with the camera here, it is not saved anywhere else.",
			confirmLabel: "Remove",
			cancelLabel: "Keep it",
			isDestructive: true,
		})
}
