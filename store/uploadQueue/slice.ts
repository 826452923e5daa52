import { createSlice, type PayloadAction } from "@reduxjs/toolkit"
import type { Write } from "../../types/writes"
import type { DraftReference } from "../drafts"

export interface QueueItem {
	id: string
	/** The item's position in the queue. */
	sequence: number
	write: Write
	/** Changes when the write is edited. */
	idempotencyKey: string
	/** The id that the server gives to the record that this write creates. */
	recordId: string
	queuedAt: string
	/** Epoch milliseconds before which the item is held, so that it can be undone. */
	notBefore: number
	/**
	 * `applied` is never stored. It keeps the item on screen until the affected reads hold the
	 * server's copy.
	 */
	status: "waiting" | "setAside" | "refused" | "applied"
	/** The key of the uploaded attachment. */
	mediaKey: string | null
	/** A request went out and no answer came, so an edit under a new key could duplicate it. */
	mayBeApplied: boolean
	/** Why the server refused the item, or why the last try failed. */
	failureMessage: string | null
	/** A later write to the same fields went out. The item can be edited, but not retried. */
	isSuperseded?: boolean
	/** The draft that the write was made from. It is deleted after the item is stored. */
	sourceDraft?: DraftReference
}

interface UploadQueueState {
	items: QueueItem[]
	/** The item being sent, and the fraction of its attachment that has gone out. */
	transfer: { itemId: string; fraction: number } | null
}

const initialState: UploadQueueState = { items: [], transfer: null }

export const uploadQueueSlice = createSlice({
	name: "uploadQueue",
	initialState,
	reducers: {
		itemSaved(state, { payload: item }: PayloadAction<QueueItem>) {
			const otherItems = state.items.filter(({ id }) => id !== item.id)
			state.items = [...otherItems, item].sort((a, b) => a.sequence - b.sequence)
		},
		itemRemoved(state, { payload: itemId }: PayloadAction<string>) {
			state.items = state.items.filter(({ id }) => id !== itemId)
		},
		transferChanged(state, { payload }: PayloadAction<UploadQueueState["transfer"]>) {
			state.transfer = payload
		},
	},
})
