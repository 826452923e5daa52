import { useConfirm } from "./useOverlays"

/** Returns the function that asks before unsent work, named by `noun`, is deleted. */
export function useDiscardConfirmation(): (noun: string) => Promise<boolean> {
	const confirm = useConfirm()
	return (noun) =>
		confirm({
			title: `Discard this ${noun}?`,
			message: "It will be deleted from this phone.",
			confirmLabel: "Discard",
			cancelLabel: "Keep it",
			isDestructive: true,
		})
}
