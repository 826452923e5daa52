import type { Confirmation } from "../../hooks/useOverlays"
import type { SheetAction } from "../ui/ActionSheet"

export function createHideAction(isHidden: boolean, onPress: () => void): SheetAction {
	return {
		label: isHidden ? "Unhide" : "Hide",
		description: isHidden ? "The class will see it again" : "Only teachers will see it",
		icon: isHidden ? "eye" : "eye-off",
		accent: "amber",
		onPress,
	}
}

export function createDeleteAction(onPress: () => void): SheetAction {
	return { label: "Delete", icon: "trash", accent: "red", onPress }
}

export function createDeleteConfirmation(title: string, message?: string): Confirmation {
	return { title, message, confirmLabel: "Delete", cancelLabel: "Keep it", isDestructive: true }
}
