import type { Schemas } from "../types/records"
import { usePagedQuery, type PagedQuery } from "./useApiQuery"
import { useSessionEvent } from "./useSession"
import { useTeachingClasses } from "./useTeachingClasses"
import { useQueueItems } from "./useUploadQueue"

type Submission = Schemas["SubmissionDetail"]
type Page = Schemas["SubmissionPage"]

/** Only the first page is cached on disk, so it is large enough for a whole class. */
export const REVIEW_PAGE_SIZE = 50

/** `data` holds the loaded submissions that have no review in the upload queue, oldest first. */
export interface ReviewQueue extends PagedQuery<Submission> {
	/** Includes the pages that are not loaded yet. */
	pendingCount: number
	/** The loaded submissions whose review is still in the upload queue. */
	reviewedSubmissions: Submission[]
}

function removeSubmission(pages: Page[] | undefined, submissionId: string): Page[] | undefined {
	if (!pages?.some(({ items }) => items.some(({ id }) => id === submissionId))) return pages
	return pages.map((page) => ({
		...page,
		items: page.items.filter(({ id }) => id !== submissionId),
		totalCount: page.totalCount - 1,
	}))
}

/** Without `classId`, covers all of the classes that the user teaches. */
export function useReviewQueue(classId?: string): ReviewQueue {
	const teachingClasses = useTeachingClasses()
	// With one class, both scopes share one request and one cache entry.
	const scopeId = classId ?? (teachingClasses.length === 1 ? teachingClasses[0]?.id : undefined)
	const { data, firstPage, mutate, ...query } = usePagedQuery(
		"/submissions",
		scopeId || teachingClasses.length > 0
			? { query: { classId: scopeId, status: "submitted", limit: REVIEW_PAGE_SIZE } }
			: null,
	)
	const reviewedIds = useQueueItems("reviewSubmission").map(({ write }) => write.submissionId)
	const reviewedSubmissions = data?.filter(({ id }) => reviewedIds.includes(id)) ?? []

	// The refetch after a review can fail, and the submission must not return to the queue then.
	useSessionEvent((event) => {
		if (event.type !== "writeApplied" || event.write.type !== "reviewSubmission") return
		const { submissionId } = event.write
		return mutate((pages) => removeSubmission(pages, submissionId), { revalidate: false })
	})

	return {
		...query,
		data: data?.filter(({ id }) => !reviewedIds.includes(id)),
		pendingCount: (firstPage?.totalCount ?? 0) - reviewedSubmissions.length,
		reviewedSubmissions,
	}
}
