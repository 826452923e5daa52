import { isRefusal } from "../services/api/errors"
import type { QueueItem } from "../store/uploadQueue/slice"
import { useClass } from "./useActiveClass"
import { useApiQuery } from "./useApiQuery"
import { useStudentMissions } from "./useStudentMissions"

function useHasProofForm({ write }: QueueItem): boolean {
	const submission = write.type === "createSubmission" ? write : undefined
	const schoolClass = useClass(submission?.classId)
	const { data: missions } = useStudentMissions(submission?.classId)
	if (!submission) return true
	const mission = missions?.find(({ releaseId }) => releaseId === submission.releaseId)
	return schoolClass?.archived === false && !!mission?.acceptsAttempt
}

function useHasCommentForm({ write, status }: QueueItem): boolean {
	const isRefusedComment = write.type === "createComment" && status === "refused"
	const input = isRefusedComment ? { path: { post_id: write.postId } } : null
	const { data: post, error } = useApiQuery("/posts/{post_id}", input)
	const schoolClass = useClass(post?.classId)
	return !isRefusal(error) && !schoolClass?.archived && !schoolClass?.isMuted
}

/** False for a submission or a comment whose mission or post no longer shows its form. */
export function useHasEditForm(item: QueueItem): boolean {
	const hasProofForm = useHasProofForm(item)
	const hasCommentForm = useHasCommentForm(item)
	return hasProofForm && hasCommentForm
}
