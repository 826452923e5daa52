import { CommonActions, useNavigation } from "@react-navigation/native"
import { describeWrite } from "../helpers/writeDescriptions"
import type { QueueItem } from "../store/uploadQueue/slice"
import { useConfirm } from "./useOverlays"
import { useServerAction } from "./useServerAction"
import { useSession } from "./useSession"

interface QueueItemActions {
	retry(): void
	setAside(): void
	discard(): void
	/** Undefined when the write has no form, or when the server may already have it. */
	edit: (() => void) | undefined
}

export function useQueueItemActions(item: QueueItem): QueueItemActions {
	const navigation = useNavigation()
	const { queue } = useSession()
	const confirm = useConfirm()
	const { runAction } = useServerAction()
	const { noun, editRoute } = describeWrite(item.write, item.id)

	async function discardItem(): Promise<void> {
		const isConfirmed = await confirm({
			title: `Discard this ${noun}?`,
			message: "It will be deleted from this phone.",
			confirmLabel: "Discard",
			cancelLabel: "Keep it",
			isDestructive: true,
		})
		if (isConfirmed) await queue.discard(item.id)
	}

	// The item is set aside first, so that it cannot go out while its form is open.
	async function editItem([name, params]: NonNullable<typeof editRoute>): Promise<void> {
		await queue.setAside(item.id)
		navigation.dispatch(CommonActions.navigate(name, params))
	}

	return {
		retry: () => runAction(() => queue.retry(item.id)),
		setAside: () => runAction(() => queue.setAside(item.id)),
		discard: () => runAction(discardItem),
		edit: editRoute && !item.mayBeApplied ? () => runAction(() => editItem(editRoute)) : undefined,
	}
}
