import uuid from "react-native-uuid"
import type { Media, Schemas } from "../../types/records"
import { toValueSummary } from "./missionRecords"
import { findRecord } from "./route"
import { addMedia } from "./routes/media"
import type { FakeState } from "./state"

type Lesson = Schemas["LessonRecord"]
type MediaItem = Schemas["MediaItemRecord"]

/** A lesson or a media item without the fields that the server joins in when it is read. */
export type StoredLesson = Omit<Lesson, "className" | "isClassArchived" | "value" | "videos">
export type StoredMediaItem = Omit<MediaItem, "value" | "video" | "durationSec">

function findMedia(state: FakeState, mediaKey: string): Media {
	return state.media.find((media) => media.mediaKey === mediaKey)!
}

function findValueSummary(state: FakeState, valueId: string | null) {
	return valueId ? toValueSummary(findRecord(state.values, valueId, "value")) : null
}

export function addLesson(state: FakeState, overrides: Partial<StoredLesson> = {}): StoredLesson {
	const lesson: StoredLesson = {
		classId: state.classes[0]!.id,
		title: "What makes a good friend?",
		startsAt: new Date().toISOString(),
		durationMin: 50,
		valueId: null,
		objectives: "",
		steps: "",
		videoKeys: [],
		...overrides,
		id: uuid.v4(),
	}
	state.lessons.push(lesson)
	return lesson
}

export function toLessonRecord(state: FakeState, lesson: StoredLesson): Lesson {
	const { name, archived } = findRecord(state.classes, lesson.classId, "class")
	return {
		...lesson,
		className: name,
		isClassArchived: archived,
		value: findValueSummary(state, lesson.valueId),
		videos: lesson.videoKeys.map((mediaKey) => findMedia(state, mediaKey)),
	}
}

/** Defaults to a value video that was published just now. */
export function addMediaItem(
	state: FakeState,
	overrides: Partial<StoredMediaItem> = {},
): StoredMediaItem {
	const createdAt = new Date().toISOString()
	const item: StoredMediaItem = {
		id: uuid.v4(),
		section: "value",
		valueId: null,
		title: "The first step",
		description: "",
		videoKey: overrides.videoKey ?? addMedia(state, "video").mediaKey,
		publishedAt: createdAt,
		createdAt,
		...overrides,
	}
	state.mediaItems.unshift(item)
	return item
}

export function toMediaItemRecord(state: FakeState, item: StoredMediaItem): MediaItem {
	const video = findMedia(state, item.videoKey)
	const value = findValueSummary(state, item.valueId)
	return { ...item, value, video, durationSec: video.durationSec ?? 0 }
}
