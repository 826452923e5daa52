import { createSlice, type PayloadAction } from "@reduxjs/toolkit"
import type { Draft, DraftKey } from "../types/drafts"

export const draftsSlice = createSlice({
	name: "drafts",
	initialState: {} as Partial<Record<DraftKey, Draft>>,
	reducers: {
		draftSaved(drafts, { payload }: PayloadAction<{ key: DraftKey; draft: Draft }>) {
			drafts[payload.key] = payload.draft
		},
		draftRemoved(drafts, { payload: key }: PayloadAction<DraftKey>) {
			delete drafts[key]
		},
	},
})
