import type { LocalMedia, Media, MediaType } from "../types/records"

export const MAX_BYTE_COUNTS: Record<MediaType, number> = {
	photo: 10 * 2 ** 20,
	video: 100 * 2 ** 20,
}

const MIN_ASPECT_RATIO = 4 / 5
const MAX_ASPECT_RATIO = 2

export function isLocalMedia(media: Media | LocalMedia): media is LocalMedia {
	return "fileName" in media
}

export function getMediaId(media: Media | LocalMedia): string {
	return isLocalMedia(media) ? media.fileName : media.mediaKey
}

/** The ratio of an inline frame, clamped so that neither a panorama nor a screenshot breaks a card. */
export function getFrameAspectRatio({ width, height }: Media | LocalMedia): number {
	// The system picker reports 0 for dimensions that it cannot read.
	if (width === 0 || height === 0) return 16 / 9
	return Math.min(Math.max(width / height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO)
}

/** "photo", "video" or "photo or video" */
export function formatMediaTypes(mediaTypes: MediaType[]): string {
	return [...mediaTypes].sort().join(" or ")
}
