import { useCallback, useEffect, useState, type ReactNode } from "react"
import { ConfirmContext, type Confirmation } from "../../hooks/useOverlays"
import { ConfirmDialog } from "./ConfirmDialog"

interface OpenConfirmation extends Confirmation {
	resolve: (isConfirmed: boolean) => void
}

export function ConfirmProvider({ children }: { children: ReactNode }) {
	const [dialog, setDialog] = useState<OpenConfirmation>()
	const confirm = useCallback(
		(confirmation: Confirmation) =>
			new Promise<boolean>((resolve) => setDialog({ ...confirmation, resolve })),
		[],
	)

	// A dialog that another one replaces counts as cancelled. An answered one has already resolved.
	useEffect(() => () => dialog?.resolve(false), [dialog])

	function closeDialog(isConfirmed: boolean): void {
		dialog?.resolve(isConfirmed)
		setDialog(undefined)
	}

	return (
		<ConfirmContext value={confirm}>
			{children}
			{dialog && <ConfirmDialog confirmation={dialog} onClose={closeDialog} />}
		</ConfirmContext>
	)
}
