import { useCallback, useRef, useState } from "react"
import { getErrorMessage } from "../services/api/errors"
import type { Draft, DraftKey } from "../types/drafts"
import { useToast } from "./useOverlays"
import { useSession } from "./useSession"

interface DraftHandle {
	/** The stored draft when the component mounted. Key the component by the draft's key. */
	initialDraft: Draft | undefined
	/** Call on every change. */
	saveDraft(draft: Draft): void
	removeDraft(): void
}

export function useDraft(key: DraftKey): DraftHandle {
	const { drafts, store } = useSession()
	const showToast = useToast()
	const [initialDraft] = useState(() => store.getState().drafts[key])
	const hasReportedFailure = useRef(false)

	const reportFailure = useCallback(
		(error: unknown) => {
			if (!hasReportedFailure.current) showToast({ message: getErrorMessage(error) })
			hasReportedFailure.current = true
		},
		[showToast],
	)
	const saveDraft = useCallback(
		(draft: Draft) => void drafts.save(key, draft).catch(reportFailure),
		[drafts, key, reportFailure],
	)
	const removeDraft = useCallback(
		() => void drafts.remove(key).catch(reportFailure),
		[drafts, key, reportFailure],
	)
	return { initialDraft, saveDraft, removeDraft }
}
