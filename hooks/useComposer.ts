import { useState } from "react"
import { ValidationError } from "yup"
import { createTextSchema } from "../helpers/validation"
import type { Draft, DraftKey } from "../types/drafts"
import type { Write } from "../types/writes"
import { useDraft } from "./useDraft"
import { useSingleFlight } from "./useSingleFlight"
import { useEnqueue } from "./useUploadQueue"

const EMPTY_DRAFT: Draft = { text: "", attachment: null }

interface ComposerOptions {
	draftKey: DraftKey
	maxLength: number
	/** What the composer starts with when no draft is stored. */
	defaultDraft?: Draft
	/** The queue item that the write replaces. */
	replacedItemId?: string
}

interface Composer {
	draft: Draft
	/** `draft.text` without the surrounding whitespace, as it is sent. */
	trimmedText: string
	textError: string | undefined
	updateDraft(changes: Partial<Draft>): void
	/** Deletes the stored draft and empties the composer. */
	clearDraft(): void
	/** Queues `write` and empties the composer. Resolves with false if nothing was queued. */
	submitWrite(write: Write): Promise<boolean>
}

function getTextError(text: string, maxLength: number): string | undefined {
	try {
		createTextSchema(maxLength).validateSync(text)
		return undefined
	} catch (error) {
		if (!ValidationError.isError(error)) throw error
		return error.message
	}
}

/** The state of a post or comment being written. Key the component by `draftKey`. */
export function useComposer(options: ComposerOptions): Composer {
	const { draftKey, maxLength, defaultDraft = EMPTY_DRAFT, replacedItemId } = options
	const enqueue = useEnqueue()
	const { initialDraft, saveDraft, removeDraft } = useDraft(draftKey)
	const [draft, setDraft] = useState(initialDraft ?? defaultDraft)
	const runOnce = useSingleFlight()

	function clearDraft(): void {
		removeDraft()
		setDraft(EMPTY_DRAFT)
	}

	return {
		draft,
		trimmedText: draft.text.trim(),
		textError: getTextError(draft.text, maxLength),
		updateDraft(changes) {
			const nextDraft = { ...draft, ...changes }
			setDraft(nextDraft)
			saveDraft(nextDraft)
		},
		clearDraft,
		async submitWrite(write) {
			const queueItem = await runOnce(() => enqueue(write, { replacedItemId, draftKey }))
			if (queueItem) clearDraft()
			return !!queueItem
		},
	}
}
