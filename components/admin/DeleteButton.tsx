import { useState } from "react"
import { useConfirm, useToast } from "../../hooks/useOverlays"
import { ApiError, getErrorMessage } from "../../services/api/errors"
import { Button } from "../ui/Button"

export interface Deletion {
	/** Lower case, as in "Delete this value?". */
	noun: string
	onDelete: () => Promise<unknown>
}

interface DeleteButtonProps extends Deletion {
	onDeleted: () => void
	/** Receives the message to show, and undefined when a new attempt starts. */
	onErrorChange: (message: string | undefined) => void
}

export function DeleteButton({ noun, onDelete, onDeleted, onErrorChange }: DeleteButtonProps) {
	const confirm = useConfirm()
	const showToast = useToast()
	const [isDeleting, setIsDeleting] = useState(false)

	async function deleteRecord(): Promise<void> {
		const isConfirmed = await confirm({
			title: `Delete this ${noun}?`,
			message: "This can’t be undone.",
			confirmLabel: "Delete",
			isDestructive: true,
		})
		if (!isConfirmed) return
		onErrorChange(undefined)
		setIsDeleting(true)
		try {
			await onDelete()
			showToast({ message: `The ${noun} was deleted` })
			onDeleted()
		} catch (error) {
			const isInUse = error instanceof ApiError && error.code === "in_use"
			onErrorChange(
				isInUse ? `Can’t delete this ${noun}. ${error.message}` : getErrorMessage(error),
			)
		} finally {
			setIsDeleting(false)
		}
	}

	return (
		<Button
			label={`Delete ${noun}`}
			icon="trash-outline"
			variant="danger"
			isLoading={isDeleting}
			onPress={deleteRecord}
		/>
	)
}
