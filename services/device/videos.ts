import { File, Paths } from "expo-file-system"
import { createVideoThumbnail, Video } from "react-native-compressor"
import { MAX_BYTE_COUNTS } from "../../helpers/media"
import type { PreparationControls, TemporaryMedia, Videos } from "../types"

const MAX_EDGE_PX = 1280
const MAX_BITRATE = 2_500_000
const MIN_BITRATE = 150_000
const AUDIO_BITRATE = 128_000
// An encoder overshoots its average bitrate, and the container adds to the size.
const TARGET_BIT_COUNT = MAX_BYTE_COUNTS.video * 8 * 0.85
const COMPRESSOR_OUTPUT_PATTERN = /^[0-9a-f-]{36}\.mp4$/

/** Fits the size limit, and never exceeds the source's bitrate, which would only enlarge it. */
function calculateBitrate({ uri, durationSec }: TemporaryMedia): number {
	if (!durationSec) return MAX_BITRATE
	const fittingBitrate = TARGET_BIT_COUNT / durationSec - AUDIO_BITRATE
	const sourceBitrate = (new File(uri).size * 8) / durationSec
	return Math.round(Math.max(MIN_BITRATE, Math.min(MAX_BITRATE, fittingBitrate, sourceBitrate)))
}

export async function compressVideo(
	video: TemporaryMedia,
	{ signal, onProgress }: PreparationControls,
): Promise<TemporaryMedia> {
	const uri = await Video.compress(
		video.uri,
		{
			compressionMethod: "manual",
			maxSize: MAX_EDGE_PX,
			bitrate: calculateBitrate(video),
			progressDivider: 1,
			getCancellationId: (id) =>
				signal.addEventListener("abort", () => Video.cancelCompression(id)),
		},
		onProgress,
	)
	// On iOS a failed export resolves with the source's URI.
	return uri === video.uri ? video : { ...video, uri, mimeType: "video/mp4" }
}

/**
 * On Android, a compression that was cancelled or killed leaves its output in the root of the cache
 * directory. Call this at start-up, when none is running.
 */
export function deletePartialVideos(): void {
	try {
		for (const entry of Paths.cache.list()) {
			if (COMPRESSOR_OUTPUT_PATTERN.test(entry.name)) entry.delete()
		}
	} catch {
		// The next start tries again, and a failure must not prevent this one.
	}
}

export const videos: Videos = {
	// The native players send the headers with every range request.
	resolveSource: async (source) => source,
	async createPoster(videoUri) {
		// Android returns a URI, and iOS a bare path.
		const { path } = await createVideoThumbnail(videoUri)
		return path.startsWith("file://") ? path : `file://${path}`
	},
}
