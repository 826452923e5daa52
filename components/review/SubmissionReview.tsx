import type { ReactNode } from "react"
import { StyleSheet } from "react-native"
import { formatDateTime } from "../../helpers/dates"
import { useClass } from "../../hooks/useActiveClass"
import { useProfile } from "../../hooks/useProfile"
import { useProofStatus } from "../../hooks/useProofStatus"
import { useReviewForm, type ReviewFormOptions } from "../../hooks/useReviewForm"
import { useQueueItems } from "../../hooks/useUploadQueue"
import type { Schemas } from "../../types/records"
import { DetailScreen } from "../layout/DetailScreen"
import { Button } from "../ui/Button"
import { Notice } from "../ui/Notice"
import { ScrollContent } from "../ui/ScrollContent"
import { Row } from "../ui/Stack"
import { FeedbackCard } from "./FeedbackCard"
import { SubmissionCard } from "./SubmissionCard"
import { SubmissionContext } from "./SubmissionContext"
import { UnsentFeedback } from "./UnsentFeedback"

interface SubmissionReviewProps extends Omit<ReviewFormOptions, "editedItem"> {
	queueItemId: string | undefined
	progress: ReactNode
	/** The footer of a submission that takes no review. */
	nextButton: ReactNode
}

function OutcomeNotice({ submission }: { submission: Schemas["SubmissionDetail"] }) {
	const { status, reviewer, reviewedAt, feedback } = submission
	const reviewerName = reviewer?.id === useProfile().id ? "You" : reviewer?.name
	const isApproved = status === "approved"
	const action = isApproved ? "approved this" : "asked for a redo"
	const summary = `${reviewerName} ${action} on ${formatDateTime(reviewedAt)}.`
	return (
		<Notice
			icon={isApproved ? "checkmark-circle" : "refresh-circle"}
			accent={isApproved ? "green" : "amber"}
			message={feedback ? `${summary} “${feedback}”` : summary}
		/>
	)
}

/** Key this by the submission's id. */
export function SubmissionReview({
	submission,
	queueItemId,
	progress,
	nextButton,
	onQueued,
}: SubmissionReviewProps) {
	const schoolClass = useClass(submission.classId)
	const [queuedReview] = useQueueItems(
		"reviewSubmission",
		(write) => write.submissionId === submission.id,
	)
	const editedItem = queuedReview?.id === queueItemId ? queuedReview : undefined
	const form = useReviewForm({ submission, editedItem, onQueued })
	const isPending = submission.status === "submitted"
	const isWritable = !!schoolClass?.isTeaching && !schoolClass.archived
	const canReview = isPending && isWritable && (queuedReview === editedItem || form.isSubmitting)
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
				{!isPending && <OutcomeNotice submission={submission} />}
				{isPending && !isWritable && (
					<Notice icon="lock-closed" accent="amber" message="This class is read-only." />
				)}
				{isProofMissing && (
					<Notice
						icon="cloud-offline"
						accent="amber"
						message={`This ${submission.media?.mediaType} is not on your phone. Open it again with a connection to review it.`}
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
