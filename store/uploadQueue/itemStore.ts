import { WRITE_RULES } from "../../helpers/writes"
import { ignoreStorageError } from "../../services/api/errors"
import { createRecordStore } from "../../services/storage/recordStore"
import type { KeyValueStorage } from "../../services/types"
import type { UserStore } from "../userStore"
import { uploadQueueSlice, type QueueItem } from "./slice"

const { itemSaved, itemRemoved } = uploadQueueSlice.actions

/** Keeps the queue's items in storage and in the Redux store. */
export interface ItemStore {
	list(): QueueItem[]
	find(itemId: string): QueueItem | undefined
	/** Stores the item before it shows, so the app never shows unsaved work as queued. */
	save(item: QueueItem): Promise<void>
	/** Shows the change at once, then stores it. Does nothing if the item is gone. */
	update(itemId: string, changes: Partial<QueueItem>): Promise<void>
	remove(itemId: string): Promise<void>
	clear(): Promise<void>
	loadRawRows(): Promise<string[]>
}

/**
 * A view of `items` whose changes stay in memory when storage is full, because sending is what
 * frees space. If the app is killed then, the next start replays each item under its key.
 */
export function tolerateFullStorage(items: ItemStore): ItemStore {
	return {
		...items,
		update: (itemId, changes) => items.update(itemId, changes).catch(ignoreStorageError),
		remove: (itemId) => items.remove(itemId).catch(ignoreStorageError),
	}
}

export async function openItemStore(
	storage: KeyValueStorage,
	userId: string,
	store: UserStore,
): Promise<ItemStore> {
	const records = createRecordStore<QueueItem>(storage, `users/${userId}/queue`)
	for (const item of (await records.loadAll()).values()) {
		// A write type that a later release added stays in storage for that release.
		if (item.write.type in WRITE_RULES) store.dispatch(itemSaved(item))
	}

	const list = () => store.getState().uploadQueue.items
	const find = (itemId: string) => list().find(({ id }) => id === itemId)

	return {
		list,
		find,
		async save(item) {
			await records.save(item.id, item)
			store.dispatch(itemSaved(item))
		},
		async update(itemId, changes) {
			const item = find(itemId)
			if (!item) return
			const changedItem = { ...item, ...changes }
			store.dispatch(itemSaved(changedItem))
			await (changedItem.status === "applied"
				? records.remove(itemId)
				: records.save(itemId, changedItem))
		},
		async remove(itemId) {
			store.dispatch(itemRemoved(itemId))
			await records.remove(itemId)
		},
		clear: records.clear,
		loadRawRows: records.loadRawRows,
	}
}
