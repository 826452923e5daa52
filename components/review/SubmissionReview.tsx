import type { ReactNode } from "react"
import { StyleSheet } from "react-native"
import { useProofStatus } from "../../hooks/useProofStatus"
import { useReviewForm, type ReviewFormOptions } from "../../hooks/useReviewForm"
import { useIsTeaching } from "../../hooks/useTeachingClasses"
import { useQueueItems } from "../../hooks/useUploadQueue"
import { DetailScreen } from "../layout/DetailScreen"
import { ReadOnlyNotice } from "../teaching/ReadOnlyNotice"
import { Button } from "../ui/Button"
import { Notice } from "../ui/Notice"
import { ScrollContent } from "../ui/ScrollContent"
import { Row } from "../ui/Stack"
import { FeedbackCard } from "./FeedbackCard"
import { OutcomeCard } from "./OutcomeCard"
import { SubmissionCard } from "./SubmissionCard"
import { SubmissionContext } from "./SubmissionContext"
import { UnsentFeedback } from "./UnsentFeedback"

interface SubmissionReviewProps extends Omit<ReviewFormOptions, "editedItem"> {
	queueItemId: string | undefined
	progress: ReactNode
	/** The footer of a submission that takes no review. */
	nextButton: ReactNode
}

/** Key this by the submission's id. */
export function SubmissionReview({
	submission,
	queueItemId,
	progress,
	nextButton,
	onQueued,
}: SubmissionReviewProps) {
	const isTeaching = useIsTeaching(submission.classId)
	const [queuedReview] = useQueueItems(
		"reviewSubmission",
		(write) => write.submissionId === submission.id,
	)
	const editedItem = queuedReview?.id === queueItemId ? queuedReview : undefined
	const form = useReviewForm({ submission, editedItem, onQueued })
	const isPending = submission.status === "submitted"
	const canReview = isPending && isTeaching && (queuedReview === editedItem || form.isSubmitting)
	const { proofStatus, onPhotoLoadEnd } = useProofStatus(submission.media)
	// Either outcome is final, so neither is offered for proof that the teacher cannot see.
	const isDisabled = form.isLocked || proofStatus !== "available"
	const isProofMissing = canReview && proofStatus === "unavailable"

	const reviewButtons = (
		<Row gap="sm" align="stretch">
			<Button
				label="Redo"
				icon="refresh"
				variant="tonal"
				disabled={isDisabled}
				onPress={() => form.submitReview("redo")}
				style={styles.redoButton}
			/>
			<Button
				label="Approve"
				icon="checkmark"
				disabled={isDisabled}
				onPress={() => form.submitReview("approve")}
				style={styles.approveButton}
			/>
		</Row>
	)

	return (
		<DetailScreen
			title="Review"
			headerRight={canReview && progress}
			footer={canReview && !isProofMissing ? reviewButtons : nextButton}
		>
			<ScrollContent>
				<OutcomeCard submission={submission} />
				{isPending && !isTeaching && <ReadOnlyNotice classId={submission.classId} />}
				{isProofMissing && (
					<Notice
						icon="cloud-offline"
						accent="amber"
						message={`This ${submission.media?.mediaType} needs a connection before you can review it.`}
						isAnnounced
					/>
				)}
				{!canReview && <UnsentFeedback submissionId={submission.id} />}
				<SubmissionCard submission={submission} onPhotoLoadEnd={onPhotoLoadEnd} />
				{canReview && <FeedbackCard form={form} />}
				<SubmissionContext submission={submission} />
			</ScrollContent>
		</DetailScreen>
	)
}

const styles = StyleSheet.create({ redoButton: { flex: 2 }, approveButton: { flex: 3 } })
