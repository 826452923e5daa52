import uuid from "react-native-uuid"
import { ignoreStorageError } from "../services/api/errors"
import { createRecordStore } from "../services/storage/recordStore"
import type { KeyValueStorage, Services, TemporaryMedia } from "../services/types"
import type { Draft, DraftKey } from "../types/drafts"
import type { LocalMedia } from "../types/records"
import { importMedia } from "./mediaImport"
import type { UserSession } from "./userSession"

const TARGET_ID = "current"

/** The draft that receives a capture if its form closes or the app is killed. */
export interface RecoveryDraft {
	key: DraftKey
	/** What the form starts with while no draft is stored, such as the text of an edited post. */
	defaultDraft: Draft | undefined
}

/** Whose pick is open, and for which draft. The phone has one picker, so it stores one target. */
interface CaptureTarget {
	userId: string
	recoveryDraft: RecoveryDraft | undefined
	maxDurationSec: number | undefined
}

/** A picked file that is not in its draft yet. */
interface PendingImport extends CaptureTarget {
	source: TemporaryMedia
}

function openTargetStore(storage: KeyValueStorage) {
	return createRecordStore<CaptureTarget>(storage, "captureTarget")
}

function openImportStore(storage: KeyValueStorage, userId: string) {
	return createRecordStore<PendingImport>(storage, `users/${userId}/imports`)
}

/** Keeps `target` on disk while `runPick` runs, because Android can kill the app behind a picker. */
export async function trackCapture<Result>(
	storage: KeyValueStorage,
	target: CaptureTarget,
	runPick: () => Promise<Result>,
): Promise<Result> {
	const targets = openTargetStore(storage)
	await targets.save(TARGET_ID, target)
	// A stale record is harmless, whereas a rejection would lose the capture.
	return runPick().finally(() => targets.remove(TARGET_ID).catch(ignoreStorageError))
}

/** Keeps `pendingImport` on disk while `runImport` runs, so that the next start can repeat it. */
export async function trackImport(
	storage: KeyValueStorage,
	pendingImport: PendingImport,
	signal: AbortSignal,
	runImport: () => Promise<void>,
): Promise<void> {
	const imports = openImportStore(storage, pendingImport.userId)
	const importId = uuid.v4()
	const removeRecord = () => imports.remove(importId).catch(ignoreStorageError)
	signal.addEventListener("abort", removeRecord)
	await imports.save(importId, pendingImport).catch(ignoreStorageError)
	await runImport().finally(removeRecord)
}

export function clearPendingImports(storage: KeyValueStorage, userId: string): Promise<void> {
	return openImportStore(storage, userId).clear()
}

/** Replaces the draft's attachment and keeps the rest of it. */
export async function saveCaptureToDraft(
	{ store, drafts, events }: UserSession,
	{ key: draftKey, defaultDraft }: RecoveryDraft,
	media: LocalMedia,
): Promise<void> {
	const draft = store.getState().drafts[draftKey] ?? defaultDraft
	await drafts.save(draftKey, { text: "", ...draft, attachment: media })
	await events.emit({ type: "captureSaved", draftKey, media })
}

async function importToDraft(
	{ mediaPicker }: Services,
	session: UserSession,
	source: TemporaryMedia,
	target: CaptureTarget | undefined,
): Promise<void> {
	if (!target?.recoveryDraft || target.userId !== session.initialProfile.id) {
		return mediaPicker.deleteTemporaryFile(source.uri)
	}
	const media = await importMedia(mediaPicker, session.files, source, {
		maxDurationSec: target.maxDurationSec,
		signal: session.createImportController().signal,
		onProgress: () => undefined,
	})
	if (media) await saveCaptureToDraft(session, target.recoveryDraft, media)
}

/** Moves the result of an interrupted pick into its draft. Another user's result is deleted. */
export async function recoverCapture(services: Services, session: UserSession): Promise<void> {
	const source = await services.mediaPicker.getPendingMedia()
	if (!source) return
	const targets = openTargetStore(services.storage)
	const target = (await targets.loadAll()).get(TARGET_ID)
	await targets.remove(TARGET_ID)
	await importToDraft(services, session, source, target)
}

/** Repeats each interrupted import once, since the import itself may have crashed the app. */
export async function recoverImports(services: Services, session: UserSession): Promise<void> {
	const imports = openImportStore(services.storage, session.initialProfile.id)
	for (const [importId, { source, ...target }] of await imports.loadAll()) {
		await imports.remove(importId)
		await importToDraft(services, session, source, target)
	}
}
