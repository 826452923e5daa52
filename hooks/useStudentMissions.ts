import { useMemo } from "react"
import { hasAttempt, removePendingAttempt, type StudentMission } from "../helpers/studentMissions"
import { useApiQuery, type Query } from "./useApiQuery"
import { isPendingOrApplied, useQueueItems, type QueueItemOf } from "./useUploadQueue"

type QueuedSubmission = QueueItemOf<"createSubmission">
type QueuedWithdrawal = QueueItemOf<"withdrawSubmission">

/** A mission as it will be once the upload queue is empty. */
export interface DisplayedMission extends StudentMission {
	/** The server would accept a new attempt, not counting `queuedSubmission`. */
	acceptsAttempt: boolean
	/** An attempt that the server does not have yet, in any queue status. */
	queuedSubmission: QueuedSubmission | undefined
	/** A withdrawal of one of the server's attempts, in any queue status. */
	queuedWithdrawal: QueuedWithdrawal | undefined
}

function applyQueue(
	serverMission: StudentMission,
	submissions: QueuedSubmission[],
	withdrawals: QueuedWithdrawal[],
): DisplayedMission {
	const queuedSubmission = submissions.findLast(
		({ write, recordId }) =>
			write.releaseId === serverMission.releaseId && !hasAttempt(serverMission, recordId),
	)
	const queuedWithdrawal = withdrawals.findLast(({ write }) =>
		hasAttempt(serverMission, write.submissionId),
	)
	const mission =
		queuedWithdrawal && isPendingOrApplied(queuedWithdrawal)
			? removePendingAttempt(serverMission, queuedWithdrawal.write.submissionId)
			: serverMission
	const acceptsAttempt = mission.status === "available"
	const isQueuedForReview =
		acceptsAttempt && !!queuedSubmission && isPendingOrApplied(queuedSubmission)
	const status = isQueuedForReview ? "in_review" : mission.status
	return { ...mission, status, acceptsAttempt, queuedSubmission, queuedWithdrawal }
}

/** An undefined `classId` postpones the request. */
export function useStudentMissions(classId: string | undefined): Query<DisplayedMission[]> {
	const {
		data: page,
		error,
		refresh,
	} = useApiQuery("/me/missions", classId ? { query: { classId } } : null)
	const submissions = useQueueItems("createSubmission")
	const withdrawals = useQueueItems("withdrawSubmission")
	const data = useMemo(
		() => page?.items.map((mission) => applyQueue(mission, submissions, withdrawals)),
		[page, submissions, withdrawals],
	)
	return { data, error, refresh }
}
