import { CommonActions, useNavigation } from "@react-navigation/native"
import { describeWrite } from "../helpers/writeDescriptions"
import type { QueueItem } from "../store/uploadQueue/slice"
import type { RootRoute } from "../types/navigation"
import { useDiscardConfirmation } from "./useDiscardConfirmation"
import { useHasEditForm } from "./useHasEditForm"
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
	const confirmDiscard = useDiscardConfirmation()
	const isEditable = useHasEditForm(item) && !item.mayBeApplied
	const { runAction } = useServerAction()
	const { noun, editRoute } = describeWrite(item.write, item.id)

	async function discardItem(): Promise<void> {
		if (await confirmDiscard(noun)) await queue.discard(item.id)
	}

	// The item is set aside first, so that it cannot go out while its form is open.
	async function editItem({ name, params }: RootRoute): Promise<void> {
		await queue.setAside(item.id)
		navigation.dispatch(CommonActions.navigate(name, params))
	}

	return {
		retry: () => runAction(() => queue.retry(item.id)),
		setAside: () => runAction(() => queue.setAside(item.id)),
		discard: () => runAction(discardItem),
		edit: editRoute && isEditable ? () => runAction(() => editItem(editRoute)) : undefined,
	}
}
