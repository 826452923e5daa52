import { useState } from "react"
import { useConfirm, useToast } from "../../hooks/useOverlays"
import { useServerAction } from "../../hooks/useServerAction"
import { ApiError } from "../../services/api/errors"
import { Button } from "../ui/Button"
import { ErrorNotice } from "../ui/Notice"
import { Sheet } from "../ui/Sheet"
import { Text } from "../ui/Text"

export interface Deletion {
	/** Lower case, as in "Delete this value?". */
	noun: string
	/** What to do when the server refuses because other records refer to this one. */
	inUseAdvice?: string
	onDelete: () => Promise<unknown>
}

interface DeleteButtonProps extends Deletion {
	onDeleted: () => void
}

export function DeleteButton({ noun, inUseAdvice, onDelete, onDeleted }: DeleteButtonProps) {
	const confirm = useConfirm()
	const showToast = useToast()
	const { isRunning, runAction } = useServerAction()
	const [inUseMessage, setInUseMessage] = useState<string>()
	const closeSheet = () => setInUseMessage(undefined)

	async function deleteRecord(): Promise<void> {
		try {
			await onDelete()
		} catch (error) {
			if (error instanceof ApiError && error.code === "in_use")
				return setInUseMessage(error.message)
			throw error
		}
		showToast({ message: `The ${noun} was deleted` })
		onDeleted()
	}

	async function handlePress(): Promise<void> {
		const isConfirmed = await confirm({
			title: `Delete this ${noun}?`,
			message: "This can’t be undone.",
			confirmLabel: "Delete",
			isDestructive: true,
		})
		if (isConfirmed) await runAction(deleteRecord)
	}

	return (
		<>
			<Button
				label={`Delete ${noun}`}
				icon="trash-outline"
				variant="danger"
				isLoading={isRunning}
				onPress={handlePress}
			/>
			<Sheet
				title="Still in use"
				isOpen={!!inUseMessage}
				onClose={closeSheet}
				footer={<Button label="OK" onPress={closeSheet} />}
			>
				<ErrorNotice message={`Can’t delete this ${noun}. ${inUseMessage}`} />
				{!!inUseAdvice && <Text color="textMuted">{inUseAdvice}</Text>}
			</Sheet>
		</>
	)
}
