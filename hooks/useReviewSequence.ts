import { useEffect, useEffectEvent, useState } from "react"
import type { RootParams } from "../types/navigation"
import type { Schemas } from "../types/records"
import { useApiQuery, type Query } from "./useApiQuery"
import { usePrefetchMedia } from "./usePrefetchMedia"
import { useReviewQueue, type ReviewQueue } from "./useReviewQueue"

/** The next page is requested when fewer submissions than this follow the open one. */
const LOOKAHEAD_COUNT = 5

interface ReviewSequence {
	queue: ReviewQueue
	/** Null when no loaded submission is left. */
	submissionId: string | null
	submission: Query<Schemas["SubmissionDetail"]>
	/** Includes the open submission while it has no review. */
	pendingCount: number
	hasNext: boolean
	openNext(): void
	openSubmission(submissionId: string): void
	/** After the end of the run, opens the next submission as soon as there is one. */
	resumeRun(): void
}

/** Steps through the review queue. A refetch never replaces the submission that is open. */
export function useReviewSequence(params: RootParams["Review"]): ReviewSequence {
	const { classId, releaseId } = params
	const queue = useReviewQueue(classId)
	const [submissionId, setSubmissionId] = useState<string | null>(params.submissionId)
	// Work that arrives after the end does not open by itself: Approve would replace Finish.
	const [hasEnded, setHasEnded] = useState(false)
	const pendingSubmissions =
		queue.data?.filter((each) => !releaseId || each.releaseId === releaseId) ?? []
	const index = pendingSubmissions.findIndex(({ id }) => id === submissionId)
	const nextSubmission =
		pendingSubmissions[index + 1] ?? pendingSubmissions.find(({ id }) => id !== submissionId)
	if (submissionId === null && !hasEnded && nextSubmission) setSubmissionId(nextSubmission.id)

	const listedSubmission =
		pendingSubmissions[index] ?? queue.reviewedSubmissions.find(({ id }) => id === submissionId)
	const detailQuery = useApiQuery(
		"/submissions/{submission_id}",
		submissionId && !listedSubmission ? { path: { submission_id: submissionId } } : null,
	)
	usePrefetchMedia(nextSubmission?.media)

	const needsPage = queue.hasMore && pendingSubmissions.length - index <= LOOKAHEAD_COUNT
	const lastLoadedId = queue.data?.at(-1)?.id
	const loadPage = useEffectEvent(() => queue.loadMore())
	// A failed page is requested again with the next submission.
	useEffect(() => {
		if (needsPage) loadPage()
	}, [needsPage, submissionId, lastLoadedId])

	return {
		queue,
		submissionId,
		submission: { ...detailQuery, data: listedSubmission ?? detailQuery.data },
		pendingCount: releaseId ? pendingSubmissions.length : queue.pendingCount,
		hasNext: nextSubmission !== undefined,
		openNext() {
			setSubmissionId(nextSubmission?.id ?? null)
			setHasEnded(!nextSubmission && !queue.hasMore)
		},
		openSubmission: setSubmissionId,
		resumeRun: () => setHasEnded(false),
	}
}
