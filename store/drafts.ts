import uuid from "react-native-uuid"
import { createRecordStore } from "../services/storage/recordStore"
import type { KeyValueStorage } from "../services/types"
import type { Draft, DraftKey } from "../types/drafts"
import { draftsSlice } from "./draftsSlice"
import type { UserFiles } from "./userFiles"
import type { UserStore } from "./userStore"

const { draftSaved, draftRemoved } = draftsSlice.actions

/** Tells a draft from a later one under the same key. */
export interface DraftReference {
	key: DraftKey
	id: string
}

/** A record without `id` uses its key as the id. */
type DraftRecord = Draft & { id?: string }

/** Saving or removing a draft releases the attachment that it had before. */
export interface Drafts {
	/** An empty draft is removed. Rejects with `StorageError`, and keeps the draft in memory. */
	save(key: DraftKey, draft: Draft): Promise<void>
	remove(key: DraftKey): Promise<void>
	getReference(key: DraftKey): DraftReference | undefined
	/** Does nothing if a later draft has replaced the one that `reference` identifies. */
	removeReferenced(reference: DraftReference): Promise<void>
	clear(): Promise<void>
	loadRawRows(): Promise<string[]>
}

export async function openDrafts(
	storage: KeyValueStorage,
	userId: string,
	store: UserStore,
	files: UserFiles,
): Promise<Drafts> {
	const records = createRecordStore<DraftRecord>(storage, `users/${userId}/drafts`)
	const idsByKey = new Map<string, string>()
	for (const [key, { id = key, ...draft }] of await records.loadAll()) {
		idsByKey.set(key, id)
		store.dispatch(draftSaved({ key: key as DraftKey, draft }))
	}

	function storeDraft(key: DraftKey, draft: Draft): Promise<void> {
		const id = idsByKey.get(key) ?? uuid.v4()
		idsByKey.set(key, id)
		store.dispatch(draftSaved({ key, draft }))
		return records.save(key, { ...draft, id })
	}

	function deleteDraft(key: DraftKey): Promise<void> {
		idsByKey.delete(key)
		store.dispatch(draftRemoved(key))
		return records.remove(key)
	}

	async function replaceDraft(key: DraftKey, draft: Draft | undefined): Promise<void> {
		const previousAttachment = store.getState().drafts[key]?.attachment
		await (draft ? storeDraft(key, draft) : deleteDraft(key))
		if (previousAttachment) await files.release(previousAttachment.fileName)
	}

	return {
		save: (key, draft) => replaceDraft(key, draft.text || draft.attachment ? draft : undefined),
		remove: (key) => replaceDraft(key, undefined),
		getReference(key) {
			const id = idsByKey.get(key)
			return id ? { key, id } : undefined
		},
		async removeReferenced({ key, id }) {
			if (idsByKey.get(key) === id) await replaceDraft(key, undefined)
		},
		clear: records.clear,
		loadRawRows: records.loadRawRows,
	}
}
