import type { LocalMedia } from "./records"

/** What a user has typed or attached, and not sent yet. */
export interface Draft {
	text: string
	attachment: LocalMedia | null
	shareOnMural?: boolean
}

export type DraftType = "post" | "postEdit" | "comment" | "submission" | "review"

/** One draft per class's composer, post edit, comment box, mission and review. */
export type DraftKey = `${DraftType}:${string}`
