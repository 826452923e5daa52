import { createRecordStore } from "../services/storage/recordStore"
import type { KeyValueStorage } from "../services/types"
import { draftsSlice, type Draft, type DraftKey } from "./draftsSlice"
import type { UserStore } from "./userStore"

const { draftSaved, draftRemoved } = draftsSlice.actions

export interface Drafts {
	/** An empty draft is removed. Rejects with `StorageError`, and keeps the draft in memory. */
	save(key: DraftKey, draft: Draft): Promise<void>
	remove(key: DraftKey): Promise<void>
	clear(): Promise<void>
}

export async function openDrafts(
	storage: KeyValueStorage,
	userId: string,
	store: UserStore,
): Promise<Drafts> {
	const records = createRecordStore<Draft>(storage, `users/${userId}/drafts`)
	for (const [key, draft] of await records.loadAll()) {
		store.dispatch(draftSaved({ key: key as DraftKey, draft }))
	}

	function removeDraft(key: DraftKey): Promise<void> {
		store.dispatch(draftRemoved(key))
		return records.remove(key)
	}

	return {
		save(key, draft) {
			if (!draft.text && !draft.attachment) return removeDraft(key)
			store.dispatch(draftSaved({ key, draft }))
			return records.save(key, draft)
		},
		remove: removeDraft,
		clear: records.clear,
	}
}
