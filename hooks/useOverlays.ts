import { createRequiredContext } from "./createRequiredContext"

export interface Confirmation {
	title: string
	message?: string
	confirmLabel: string
	cancelLabel?: string
	isDestructive?: boolean
}

export interface Toast {
	message: string
	action?: { label: string; onPress: () => void }
	durationMs?: number
}

/** `await confirm(...)` is true when the user confirms. */
export const [ConfirmContext, useConfirm] =
	createRequiredContext<(confirmation: Confirmation) => Promise<boolean>>("ConfirmContext")

export const [ToastContext, useToast] =
	createRequiredContext<(toast: Toast) => void>("ToastContext")
