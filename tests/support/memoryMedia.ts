import type { MediaPicker, TemporaryMedia, Videos } from "../../services/types"
import type { MediaType } from "../../types/records"
import type { MemoryFileStore } from "./memoryDevice"

const DEFAULT_DETAILS = {
	photo: { mimeType: "image/jpeg", width: 1600, height: 1200, durationSec: null },
	video: { mimeType: "video/mp4", width: 1280, height: 720, durationSec: 12 },
}

export function createMemoryMediaPicker(files: MemoryFileStore) {
	let fileCount = 0

	function createTemporaryMedia(
		mediaType: MediaType,
		overrides?: Partial<TemporaryMedia>,
	): TemporaryMedia {
		const uri = `file:///cache/${mediaType}-${++fileCount}`
		files.uris.add(uri)
		return { ...DEFAULT_DETAILS[mediaType], mediaType, ...overrides, uri }
	}

	const picker: jest.Mocked<MediaPicker> = {
		pickMedia: jest.fn().mockResolvedValue("cancelled"),
		getPendingMedia: jest.fn().mockResolvedValue(null),
		prepareMedia: jest.fn(async (media, _controls) => ({
			...createTemporaryMedia(media.mediaType, media),
			byteCount: 1000,
		})),
		deleteTemporaryFile: jest.fn((uri) => void files.uris.delete(uri)),
		openPermissionSettings: jest.fn(async () => undefined),
	}

	return {
		...picker,
		createTemporaryMedia,
		/** Makes the next pick return a photo or a video. Without this, the user cancels it. */
		setNextPick(mediaType: MediaType, overrides?: Partial<TemporaryMedia>): void {
			picker.pickMedia.mockResolvedValueOnce(createTemporaryMedia(mediaType, overrides))
		},
	}
}

export function createMemoryVideos(): jest.Mocked<Videos> {
	return {
		resolveSource: jest.fn(async (source) => source),
		createPoster: jest.fn(async (videoUri) => `${videoUri}.poster`),
	}
}
