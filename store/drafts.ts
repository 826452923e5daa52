import { createRecordStore } from "../services/storage/recordStore"
import type { KeyValueStorage } from "../services/types"
import type { Draft, DraftKey } from "../types/drafts"
import { draftsSlice } from "./draftsSlice"
import type { UserFiles } from "./userFiles"
import type { UserStore } from "./userStore"

const { draftSaved, draftRemoved } = draftsSlice.actions

/** Saving or removing a draft releases the attachment that it had before. */
export interface Drafts {
	/** An empty draft is removed. Rejects with `StorageError`, and keeps the draft in memory. */
	save(key: DraftKey, draft: Draft): Promise<void>
	remove(key: DraftKey): Promise<void>
	clear(): Promise<void>
	loadRawRows(): Promise<string[]>
}

export async function openDrafts(
	storage: KeyValueStorage,
	userId: string,
	store: UserStore,
	files: UserFiles,
): Promise<Drafts> {
	const records = createRecordStore<Draft>(storage, `users/${userId}/drafts`)
	for (const [key, draft] of await records.loadAll()) {
		store.dispatch(draftSaved({ key: key as DraftKey, draft }))
	}

	async function replaceDraft(key: DraftKey, draft: Draft | undefined): Promise<void> {
		const previousAttachment = store.getState().drafts[key]?.attachment
		store.dispatch(draft ? draftSaved({ key, draft }) : draftRemoved(key))
		await (draft ? records.save(key, draft) : records.remove(key))
		if (previousAttachment) await files.release(previousAttachment.fileName)
	}

	return {
		save: (key, draft) => replaceDraft(key, draft.text || draft.attachment ? draft : undefined),
		remove: (key) => replaceDraft(key, undefined),
		clear: records.clear,
		loadRawRows: records.loadRawRows,
	}
}
