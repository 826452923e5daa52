import type { Schemas } from "../types/records"
import { useApiQuery, type Query } from "./useApiQuery"

/** Reads the lesson from its class's schedule, so that a cached schedule opens every plan offline. */
export function useLesson(classId: string, lessonId: string): Query<Schemas["LessonRecord"]> {
	const scheduleQuery = useApiQuery("/lessons", { query: { classId } })
	const lesson = scheduleQuery.data?.items.find(({ id }) => id === lessonId)
	// The lesson was deleted, or the cached schedule is older than it. The server knows which.
	const isMissing = !!scheduleQuery.data && !lesson
	const lessonQuery = useApiQuery(
		"/lessons/{lesson_id}",
		isMissing ? { path: { lesson_id: lessonId } } : null,
	)
	return isMissing ? lessonQuery : { ...scheduleQuery, data: lesson }
}
