import { getConflictKey, WRITE_RULES } from "../../helpers/writes"
import type { ItemStore } from "./itemStore"
import type { QueueItem } from "./slice"

const SUPERSEDED_STATE = {
	status: "refused",
	isSuperseded: true,
	mayBeApplied: false,
	failureMessage: "You made a newer change after this one.",
} as const

/**
 * Call before `item` is sent. Earlier set-aside and refused items with its conflict key can no
 * longer be retried, because they would be applied after `item` and revert it.
 */
export async function supersedeEarlierItems(items: ItemStore, item: QueueItem): Promise<void> {
	const conflictKey = getConflictKey(item.write)
	if (!conflictKey) return
	const earlierItems = items
		.list()
		.filter(({ sequence, status }) => sequence < item.sequence && status !== "applied")
		.filter(({ write }) => getConflictKey(write) === conflictKey)
	await Promise.all(
		earlierItems.map(({ id, write }) =>
			WRITE_RULES[write.type].isKeptIfSuperseded
				? items.update(id, SUPERSEDED_STATE)
				: items.remove(id),
		),
	)
}
