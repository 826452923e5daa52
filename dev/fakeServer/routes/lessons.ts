import { matchesSearch } from "../../../helpers/text"
import type { Schemas } from "../../../types/records"
import { addLesson, toLessonRecord, type StoredLesson } from "../contentRecords"
import { createPage, createSinglePage, defineRoute, findRecord } from "../route"
import type { FakeState } from "../state"

function addMissingLessons(state: FakeState, copies: StoredLesson[]): Schemas["CopyResult"] {
	const missingCopies = copies.filter(
		(copy) =>
			!state.lessons.some(
				({ classId, title, startsAt }) =>
					classId === copy.classId && title === copy.title && startsAt === copy.startsAt,
			),
	)
	for (const copy of missingCopies) addLesson(state, copy)
	return { createdCount: missingCopies.length, skippedCount: copies.length - missingCopies.length }
}

export const LESSON_ROUTES = [
	defineRoute("get", "/lessons", ({ state, query }) => {
		const lessons = state.lessons
			.filter(({ classId }) => !query.classId || classId === query.classId)
			.filter(({ title }) => matchesSearch(title, query.search ?? ""))
			.sort((first, second) => first.startsAt.localeCompare(second.startsAt))
			.map((lesson) => toLessonRecord(state, lesson))
		return query.classId ? createSinglePage(lessons) : createPage(lessons, query)
	}),

	defineRoute("post", "/lessons", ({ state, body }) =>
		toLessonRecord(state, addLesson(state, body)),
	),

	defineRoute("get", "/lessons/{lesson_id}", ({ state, path }) =>
		toLessonRecord(state, findRecord(state.lessons, path.lesson_id, "lesson")),
	),

	defineRoute("patch", "/lessons/{lesson_id}", ({ state, path, body }) =>
		toLessonRecord(state, Object.assign(findRecord(state.lessons, path.lesson_id, "lesson"), body)),
	),

	defineRoute("delete", "/lessons/{lesson_id}", ({ state, path }) => {
		state.lessons = state.lessons.filter(({ id }) => id !== path.lesson_id)
	}),

	defineRoute("post", "/lessons/{lesson_id}/copy", ({ state, path, body }) => {
		const source = findRecord(state.lessons, path.lesson_id, "lesson")
		const copies = body.targets.map((target) => ({ ...source, ...target }))
		return addMissingLessons(state, copies)
	}),

	defineRoute("post", "/classes/{class_id}/lessons/copy", ({ state, path, body }) => {
		const copies = state.lessons
			.filter(({ classId }) => classId === path.class_id)
			.flatMap((source) => body.classIds.map((classId) => ({ ...source, classId })))
		return addMissingLessons(state, copies)
	}),
]
