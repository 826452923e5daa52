import type { Attempt } from "../helpers/studentMissions"
import { useDraft } from "./useDraft"
import { useConfirm } from "./useOverlays"
import { useEnqueue } from "./useUploadQueue"

/** Returns the action that confirms, keeps the text as a draft of `releaseId`, and withdraws. */
export function useWithdrawal(releaseId: string, attempt: Attempt): () => Promise<void> {
	const confirm = useConfirm()
	const enqueue = useEnqueue()
	const { initialDraft, saveDraft } = useDraft(`submission:${releaseId}`)
	const { id: submissionId, text, mediaType, shareOnMural } = attempt

	return async () => {
		const mediaWarning = mediaType ? ` You will need to add your ${mediaType} again.` : ""
		const isConfirmed = await confirm({
			title: "Take this mission back?",
			message: `You can change it and send it again.${mediaWarning}`,
			confirmLabel: "Yes, take it back",
			cancelLabel: "Keep it",
		})
		if (!isConfirmed) return
		// A draft can exist already, if the attempt was sent from another class or phone.
		if (!initialDraft) saveDraft({ text: text ?? "", attachment: null, shareOnMural })
		await enqueue({ type: "withdrawSubmission", submissionId })
	}
}
