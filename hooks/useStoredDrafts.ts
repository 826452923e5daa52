import { useMemo } from "react"
import type { Draft, DraftKey } from "../types/drafts"
import { useUserSelector } from "./useSession"
import { useUnsentItems } from "./useUploadQueue"

export interface StoredDraft {
	draftKey: DraftKey
	draft: Draft
}

/** Every draft of the user, including those whose post or mission no longer exists. */
export function useStoredDrafts(): StoredDraft[] {
	const drafts = useUserSelector((state) => state.drafts)
	return useMemo(
		() =>
			(Object.entries(drafts) as [DraftKey, Draft][]).map(([draftKey, draft]) => ({
				draftKey,
				draft,
			})),
		[drafts],
	)
}

/** The number of rows on the Uploads screen: unsent queue items and drafts. */
export function useUnsentCount(): number {
	return useUnsentItems().length + useStoredDrafts().length
}
