import { useNavigation, usePreventRemove } from "@react-navigation/native"
import { useRef } from "react"
import { useConfirm } from "./useOverlays"

/**
 * Asks before any way of leaving the screen while `hasEdits`. After a save, call the returned
 * function before navigating.
 */
export function useDiscardGuard(hasEdits: boolean): () => void {
	const navigation = useNavigation()
	const confirm = useConfirm()
	const isLeavingAllowed = useRef(false)

	usePreventRemove(hasEdits, async ({ data }) => {
		const shouldLeave =
			isLeavingAllowed.current ||
			(await confirm({
				title: "Discard your changes?",
				confirmLabel: "Discard",
				cancelLabel: "Keep editing",
				isDestructive: true,
			}))
		if (shouldLeave) navigation.dispatch(data.action)
	})

	return function allowLeaving() {
		isLeavingAllowed.current = true
	}
}
