import { useState } from "react"
import { DetailScreen } from "../../components/layout/DetailScreen"
import { ReviewRunEnd } from "../../components/review/ReviewRunEnd"
import { SubmissionReview } from "../../components/review/SubmissionReview"
import { UnsentFeedback } from "../../components/review/UnsentFeedback"
import { Button } from "../../components/ui/Button"
import { EmptyState } from "../../components/ui/EmptyState"
import { QueryContent } from "../../components/ui/QueryContent"
import { ScrollContent } from "../../components/ui/ScrollContent"
import { Row } from "../../components/ui/Stack"
import { Text } from "../../components/ui/Text"
import { getFirstName } from "../../helpers/text"
import { useMarkSubjectRead } from "../../hooks/useMarkSubjectRead"
import { useToast } from "../../hooks/useOverlays"
import { UNDO_WINDOW_MS } from "../../hooks/useReviewForm"
import { useReviewSequence } from "../../hooks/useReviewSequence"
import { useServerAction } from "../../hooks/useServerAction"
import { useSession } from "../../hooks/useSession"
import { isRefusal } from "../../services/api/errors"
import type { ScreenProps } from "../../types/navigation"
import type { WriteOf } from "../../types/writes"

type Review = WriteOf<"reviewSubmission">

/** Editing a queued review changes the params of the open screen, which starts a new run. */
export function ReviewScreen(props: ScreenProps<"Review">) {
	const { submissionId, queueItemId } = props.route.params
	return <ReviewRun key={`${submissionId}:${queueItemId}`} {...props} />
}

function ReviewRun({ navigation, route: { params } }: ScreenProps<"Review">) {
	const { queue: uploadQueue, drafts } = useSession()
	const showToast = useToast()
	const { runAction } = useServerAction()
	const sequence = useReviewSequence(params)
	const { queue, submissionId, submission, pendingCount } = sequence
	const [reviewedCount, setReviewedCount] = useState(0)
	useMarkSubjectRead("submissionId", submission.data?.id)

	async function undoReview(review: Review, queueItemId: string): Promise<void> {
		if (!(await uploadQueue.undo(queueItemId))) {
			return showToast({ message: "Too late to undo. This review was already sent." })
		}
		// The draft is in memory at once, so the form that opens below starts from it.
		const draft = { text: review.feedback, attachment: null }
		const draftSave = drafts.save(`review:${review.submissionId}`, draft)
		setReviewedCount((count) => count - 1)
		if (navigation.isFocused()) sequence.openSubmission(review.submissionId)
		else navigation.navigate("Review", { ...params, submissionId: review.submissionId })
		await draftSave
	}

	function handleQueued(review: Review, queueItemId: string): void {
		const firstName = getFirstName(review.studentName)
		setReviewedCount((count) => count + 1)
		sequence.openNext()
		showToast({
			message:
				review.outcome === "approve"
					? `Approved ${firstName}’s work`
					: `Asked ${firstName} to redo`,
			action: { label: "Undo", onPress: () => runAction(() => undoReview(review, queueItemId)) },
			durationMs: UNDO_WINDOW_MS,
		})
	}

	function continueRun(): void {
		if (!sequence.hasNext) navigation.setParams({ releaseId: undefined })
		sequence.resumeRun()
	}

	const nextButton = sequence.hasNext && (
		<Button label="Next submission" icon="arrow-forward" onPress={sequence.openNext} />
	)
	const finishButton = <Button label="Finish" onPress={navigation.goBack} />

	if (submission.data) {
		const progressText = `${reviewedCount + 1} of ${reviewedCount + Math.max(pendingCount, 1)}`
		return (
			<SubmissionReview
				key={submission.data.id}
				submission={submission.data}
				queueItemId={params.queueItemId}
				progress={
					<Text
						aria-label={`Submission ${progressText}`}
						variant="small"
						weight="bold"
						color="textMuted"
						maxFontSizeMultiplier={1.5}
					>
						{progressText}
					</Text>
				}
				nextButton={nextButton}
				onQueued={handleQueued}
			/>
		)
	}

	if (submissionId && isRefusal(submission.error)) {
		return (
			<DetailScreen title="Review" footer={nextButton || finishButton}>
				<ScrollContent>
					<EmptyState
						icon="arrow-undo"
						accent="amber"
						isFailure
						title="This work is no longer here"
						message="The student may have taken it back to change it."
					/>
					<UnsentFeedback submissionId={submissionId} />
				</ScrollContent>
			</DetailScreen>
		)
	}

	// A run through one mission leaves the other missions' submissions in the queue.
	const remainingCount = queue.data?.length ? queue.pendingCount : 0
	const endButtons =
		remainingCount > 0 ? (
			<Row gap="sm" align="stretch">
				<Button label="Finish" variant="tonal" fill onPress={navigation.goBack} />
				<Button label="Continue" fill onPress={continueRun} />
			</Row>
		) : (
			finishButton
		)

	return (
		<DetailScreen title="Review" footer={!submissionId && endButtons}>
			<QueryContent<unknown> query={submissionId ? submission : queue} skeleton="media">
				{() => (
					<ReviewRunEnd
						queue={queue}
						reviewedCount={reviewedCount}
						remainingCount={remainingCount}
						hasNewWork={sequence.hasNext}
					/>
				)}
			</QueryContent>
		</DetailScreen>
	)
}
