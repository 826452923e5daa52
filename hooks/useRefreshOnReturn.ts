import { useNavigation } from "@react-navigation/native"
import { useEffect, useEffectEvent } from "react"

/**
 * Calls `refresh` each time the screen regains focus. A tab stays mounted, so without this it would
 * miss the changes that have no socket event.
 */
export function useRefreshOnReturn(refresh: () => Promise<unknown>): void {
	const navigation = useNavigation()
	const refreshQuery = useEffectEvent(refresh)
	useEffect(() => {
		let hasBlurred = false
		const unsubscribeFromBlur = navigation.addListener("blur", () => (hasBlurred = true))
		const unsubscribeFromFocus = navigation.addListener("focus", () => {
			if (hasBlurred) void refreshQuery()
		})
		return () => {
			unsubscribeFromBlur()
			unsubscribeFromFocus()
		}
	}, [navigation])
}
