import type { Schemas } from "../types/records"
import { selectRecord } from "./selectRecord"
import { useApiQuery, type Query } from "./useApiQuery"

/** Reads the lesson from its class's schedule, so that a cached schedule opens every plan offline. */
export function useLesson(classId: string, lessonId: string): Query<Schemas["LessonRecord"]> {
	return selectRecord(useApiQuery("/lessons", { query: { classId } }), lessonId, "lesson")
}
