import { AccessibilityInfo } from "react-native"
import { useIsOnline } from "./useSession"

/** Returns the function that has the screen reader say that the write named by `noun` is queued. */
export function useQueuedAnnouncement(): (noun: string) => void {
	const isOnline = useIsOnline()
	return (noun) =>
		AccessibilityInfo.announceForAccessibility(
			isOnline ? `Sending your ${noun}` : `Your ${noun} is waiting to upload`,
		)
}
