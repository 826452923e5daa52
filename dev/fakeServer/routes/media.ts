import uuid from "react-native-uuid"
import type { Media, MediaType } from "../../../types/records"
import { defineRoute, FakeRefusal } from "../route"
import type { FakeState } from "../state"

export function addMedia(state: FakeState, mediaType: MediaType): Media {
	const durationSec = mediaType === "video" ? 12 : null
	const media = { mediaKey: uuid.v4(), mediaType, width: 1280, height: 720, durationSec }
	state.media.push(media)
	return media
}

export function findAttachedMedia(state: FakeState, mediaKey?: string | null): Media | null {
	if (!mediaKey) return null
	const media = state.media.find((candidate) => candidate.mediaKey === mediaKey)
	if (media) return media
	throw new FakeRefusal(422, "unknown_media", `mediaKey ${mediaKey} is not one of your uploads`)
}

export const MEDIA_ROUTES = [
	// The bytes are not kept, and the type comes from the file name.
	defineRoute("post", "/media", ({ state, body }) => {
		const file = (body as FormData).get("file")
		const fileName = typeof file === "string" ? file : String(file?.name)
		return addMedia(state, /\.(mp4|mov)$/.test(fileName) ? "video" : "photo")
	}),
]
