import { createSlice, type PayloadAction } from "@reduxjs/toolkit"
import type { LocalMedia } from "../types/records"

/** What a user has typed or attached, and not sent yet. */
export interface Draft {
	text: string
	attachment: LocalMedia | null
	shareOnMural?: boolean
}

export type DraftType = "post" | "postEdit" | "comment" | "submission" | "review"

/** One draft per class's composer, post edit, comment box, mission and review. */
export type DraftKey = `${DraftType}:${string}`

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
