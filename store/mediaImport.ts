import { formatDuration } from "../helpers/dates"
import { MAX_BYTE_COUNTS } from "../helpers/media"
import { StorageError } from "../services/api/errors"
import type { MediaPicker, PreparationControls, TemporaryMedia } from "../services/types"
import type { LocalMedia } from "../types/records"
import type { UserFiles } from "./userFiles"

interface ImportOptions extends PreparationControls {
	maxDurationSec?: number
}

/** The media exceeds a limit. `message` is written for the user. */
class MediaLimitError extends Error {}

export function getImportErrorMessage(error: unknown): string {
	return error instanceof MediaLimitError || error instanceof StorageError
		? error.message
		: "That file could not be opened. Try another one."
}

function requireDuration({ durationSec }: TemporaryMedia, maxDurationSec = Infinity): void {
	if (durationSec === null || Math.round(durationSec) <= maxDurationSec) return
	throw new MediaLimitError(
		`This video is too long (${formatDuration(durationSec)}). The limit is ${formatDuration(maxDurationSec)}.`,
	)
}

/**
 * Prepares `source`, saves it in the user's file store and deletes the temporary files. Resolves
 * with null when `signal` aborts.
 */
export async function importMedia(
	mediaPicker: MediaPicker,
	files: UserFiles,
	source: TemporaryMedia,
	{ maxDurationSec, ...controls }: ImportOptions,
): Promise<LocalMedia | null> {
	const temporaryUris = new Set([source.uri])
	try {
		if (controls.signal.aborted) return null
		requireDuration(source, maxDurationSec)
		const { uri, byteCount, ...details } = await mediaPicker.prepareMedia(source, controls)
		temporaryUris.add(uri)
		const maxByteCount = MAX_BYTE_COUNTS[details.mediaType]
		if (byteCount > maxByteCount) {
			throw new MediaLimitError(
				`This ${details.mediaType} is too big. The limit is ${maxByteCount / 2 ** 20} MB.`,
			)
		}
		const media = await files.saveMedia(uri, details)
		if (!controls.signal.aborted) return media
		await files.release(media.fileName)
		return null
	} catch (error) {
		if (controls.signal.aborted) return null
		throw error
	} finally {
		temporaryUris.forEach((uri) => mediaPicker.deleteTemporaryFile(uri))
	}
}
