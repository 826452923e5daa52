import { useIsFocused, useNavigation } from "@react-navigation/native"
import { useEffect, useRef } from "react"
import { useKeyboardState } from "react-native-keyboard-controller"
import { useApiQuery } from "./useApiQuery"
import { useIsInForeground } from "./useIsInForeground"
import { useHasOpenOverlay } from "./useOpenOverlays"
import { useSessionEvent } from "./useSession"
import { useQueueItems } from "./useUploadQueue"

function useIsInterruptible(): boolean {
	const isOnTab = useIsFocused()
	const isInForeground = useIsInForeground()
	const hasOpenOverlay = useHasOpenOverlay()
	const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible)
	return isOnTab && isInForeground && !hasOpenOverlay && !isKeyboardVisible
}

/** Opens the celebration of each unseen approval once. Call it in the `Tabs` route. */
export function useCelebrationLauncher(): void {
	const navigation = useNavigation()
	const { data, mutate } = useApiQuery("/me/celebrations", {})
	const queuedMarks = useQueueItems("markCelebrationSeen")
	const isInterruptible = useIsInterruptible()
	// This also prevents a loop when the phone is too full to queue `markCelebrationSeen`.
	const openedIds = useRef(new Set<string>())

	// The cache drops the celebration before its mark leaves the queue, even if the refetch fails.
	useSessionEvent((event) => {
		if (event.type !== "writeApplied" || event.write.type !== "markCelebrationSeen") return
		const seenId = event.write.submissionId
		return mutate(
			(page) =>
				page && { ...page, items: page.items.filter((each) => each.submissionId !== seenId) },
			{ revalidate: false },
		)
	})

	useEffect(() => {
		if (!isInterruptible || !data) return
		const celebrations = data.items.filter(
			({ submissionId }) =>
				!openedIds.current.has(submissionId) &&
				!queuedMarks.some(({ write }) => write.submissionId === submissionId),
		)
		if (celebrations.length === 0) return
		for (const { submissionId } of celebrations) openedIds.current.add(submissionId)
		navigation.navigate("Celebration", { celebrations })
	}, [data, isInterruptible, navigation, queuedMarks])
}
