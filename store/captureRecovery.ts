import { createRecordStore } from "../services/storage/recordStore"
import type { KeyValueStorage, Services } from "../services/types"
import type { LocalMedia } from "../types/records"
import type { DraftKey } from "./draftsSlice"
import { importMedia } from "./mediaImport"
import type { UserSession } from "./userSession"

const TARGET_ID = "current"

/** Whose pick is open, and for which draft. The phone has one picker, so it stores one target. */
interface CaptureTarget {
	userId: string
	draftKey: DraftKey | undefined
	maxDurationSec: number | undefined
}

function openTargetStore(storage: KeyValueStorage) {
	return createRecordStore<CaptureTarget>(storage, "captureTarget")
}

/** Keeps `target` on disk while `runPick` runs, because Android can kill the app behind a picker. */
export async function trackCapture<Result>(
	storage: KeyValueStorage,
	target: CaptureTarget,
	runPick: () => Promise<Result>,
): Promise<Result> {
	const targets = openTargetStore(storage)
	await targets.save(TARGET_ID, target)
	try {
		return await runPick()
	} finally {
		// A stale target is harmless, whereas a rejection here would lose the capture.
		await targets.remove(TARGET_ID).catch(() => undefined)
	}
}

/** Replaces the draft's attachment and keeps the rest of it. */
export async function saveCaptureToDraft(
	{ store, drafts, events }: UserSession,
	draftKey: DraftKey,
	media: LocalMedia,
): Promise<void> {
	await drafts.save(draftKey, { text: "", ...store.getState().drafts[draftKey], attachment: media })
	await events.emit({ type: "captureSaved", draftKey, media })
}

/** Moves the result of an interrupted pick into its draft. Another user's result is deleted. */
export async function recoverCapture(
	{ storage, mediaPicker }: Services,
	session: UserSession,
): Promise<void> {
	const source = await mediaPicker.getPendingMedia()
	if (!source) return
	const targets = openTargetStore(storage)
	const target = (await targets.loadAll()).get(TARGET_ID)
	await targets.remove(TARGET_ID)
	if (!target?.draftKey || target.userId !== session.initialProfile.id) {
		mediaPicker.deleteTemporaryFile(source.uri)
		return
	}
	const media = await importMedia(mediaPicker, session.files, source, {
		maxDurationSec: target.maxDurationSec,
		signal: new AbortController().signal,
		onProgress: () => undefined,
	})
	if (media) await saveCaptureToDraft(session, target.draftKey, media)
}
