import { useEffect, useState } from "react"
import { useController, useForm } from "react-hook-form"
import { object } from "yup"
import { createResolver } from "../helpers/formResolver"
import { MAX_ATTEMPT_COUNT } from "../helpers/proof"
import { getFirstName } from "../helpers/text"
import { createTextSchema, MAX_LENGTHS } from "../helpers/validation"
import type { Schemas } from "../types/records"
import type { WriteOf } from "../types/writes"
import { useDraft } from "./useDraft"
import { useConfirm } from "./useOverlays"
import { useSingleFlight } from "./useSingleFlight"
import { useEnqueue, type QueueItemOf } from "./useUploadQueue"

type Review = WriteOf<"reviewSubmission">

export const UNDO_WINDOW_MS = 5000
/** A newly opened submission takes no review for this long, which outlasts a double tap. */
const INPUT_LOCK_MS = 500

const schema = object({ feedback: createTextSchema(MAX_LENGTHS.feedback) })

export interface ReviewFormOptions {
	submission: Schemas["SubmissionDetail"]
	/** The queued review that this form replaces. */
	editedItem: QueueItemOf<"reviewSubmission"> | undefined
	onQueued(review: Review, queueItemId: string): void
}

export interface ReviewForm {
	feedback: string
	feedbackError: string | undefined
	changeFeedback(text: string): void
	/** Receives the text input, which is focused on an error. */
	registerInput(input: unknown): void
	isLocked: boolean
	isSubmitting: boolean
	submitReview(outcome: Review["outcome"]): void
}

/** Key the calling component by the submission's id. */
export function useReviewForm({ submission, editedItem, onQueued }: ReviewFormOptions): ReviewForm {
	const { id: submissionId, student, attempt } = submission
	const firstName = getFirstName(student.name)
	const enqueue = useEnqueue()
	const confirm = useConfirm()
	const runOnce = useSingleFlight()
	const draftKey = `review:${submissionId}` as const
	const { initialDraft, saveDraft } = useDraft(draftKey)
	const { control, handleSubmit, setError, formState } = useForm({
		resolver: createResolver(schema),
		defaultValues: { feedback: initialDraft?.text ?? editedItem?.write.feedback ?? "" },
	})
	const { field, fieldState } = useController({ control, name: "feedback" })
	const [isLocked, setIsLocked] = useState(true)

	useEffect(() => {
		const timer = setTimeout(() => setIsLocked(false), INPUT_LOCK_MS)
		return () => clearTimeout(timer)
	}, [])

	async function confirmRedo(feedback: string): Promise<boolean> {
		if (!feedback) {
			setError("feedback", { message: `Tell ${firstName} what to change` }, { shouldFocus: true })
			return false
		}
		if (attempt < MAX_ATTEMPT_COUNT) return true
		return confirm({
			title: "This is the last attempt",
			message: `After a third redo, ${firstName} cannot send this mission again or earn its points.`,
			confirmLabel: "Redo anyway",
			cancelLabel: "Keep reviewing",
			isDestructive: true,
		})
	}

	async function queueReview(outcome: Review["outcome"], feedback: string): Promise<void> {
		if (outcome === "redo" && !(await confirmRedo(feedback))) return
		const studentName = student.name
		const review: Review = {
			type: "reviewSubmission",
			submissionId,
			studentName,
			outcome,
			feedback,
		}
		const item = await enqueue(review, {
			holdMs: UNDO_WINDOW_MS,
			replacedItemId: editedItem?.id,
			draftKey,
		})
		if (!item) return
		setIsLocked(true)
		onQueued(review, item.id)
	}

	return {
		feedback: field.value,
		feedbackError: fieldState.error?.message,
		changeFeedback(text) {
			field.onChange(text)
			saveDraft({ text, attachment: null })
		},
		registerInput: field.ref,
		isLocked,
		isSubmitting: formState.isSubmitting,
		submitReview: (outcome) =>
			void runOnce(handleSubmit(({ feedback }) => queueReview(outcome, feedback))),
	}
}
