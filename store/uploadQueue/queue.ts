import uuid from "react-native-uuid"
import { deriveRecordId } from "../../helpers/recordIds"
import { getAttachment, getConflictKey } from "../../helpers/writes"
import type { ApiClient } from "../../services/api/client"
import { ApiError, ignoreStorageError } from "../../services/api/errors"
import type { KeyValueStorage } from "../../services/types"
import type { DraftKey } from "../../types/drafts"
import type { Write } from "../../types/writes"
import type { Drafts } from "../drafts"
import type { SessionEvents } from "../sessionEvents"
import type { UserFiles } from "../userFiles"
import type { UserStore } from "../userStore"
import { openItemStore, tolerateFullStorage } from "./itemStore"
import type { QueueItem } from "./slice"
import { createUploadWorker } from "./worker"

const ALREADY_SENT = {
	code: "already_sent",
	message: "This is already on its way, so it can’t be changed now.",
}

interface QueueContext {
	storage: KeyValueStorage
	userId: string
	store: UserStore
	api: ApiClient
	files: UserFiles
	drafts: Drafts
	events: SessionEvents
}

export interface EnqueueOptions {
	/** How long the write is held on the phone, so that `undo` can cancel it. At most 10 s. */
	holdMs?: number
	/** The item that this write is an edit of. Without a conflict key, it keeps its position. */
	replacedItemId?: string
	/** The draft that the write was made from. It is deleted once the write is queued. */
	draftKey?: DraftKey
}

export interface UploadQueue {
	/**
	 * Resolves when the item is on disk. Queues nothing and rejects if the device is full, or if the
	 * server may have applied the item `replacedItemId`.
	 */
	enqueue(write: Write, options?: EnqueueOptions): Promise<QueueItem>
	retry(itemId: string): Promise<void>
	/** Stops sending the item until `retry`, so that later items go through. */
	setAside(itemId: string): Promise<void>
	discard(itemId: string): Promise<void>
	/** Discards the item and returns true, unless the server may have applied it. */
	undo(itemId: string): Promise<boolean>
	start(): void
	stop(): void
	clear(): Promise<void>
	loadRawRows(): Promise<string[]>
}

export async function openUploadQueue(context: QueueContext): Promise<UploadQueue> {
	const { storage, userId, store, files, drafts } = context
	const items = await openItemStore(storage, userId, store)
	const worker = createUploadWorker({ ...context, items: tolerateFullStorage(items) })
	let lastSequence = items.list().at(-1)?.sequence ?? 0

	async function removeSourceDraft({ sourceDraft }: QueueItem): Promise<void> {
		if (sourceDraft) await drafts.removeReferenced(sourceDraft).catch(ignoreStorageError)
	}

	async function releaseAttachment(item: QueueItem | undefined): Promise<void> {
		const attachment = item && getAttachment(item.write)
		if (attachment) await files.release(attachment.fileName)
	}

	async function discardItem(itemId: string): Promise<void> {
		const item = items.find(itemId)
		worker.abortTransfer(itemId)
		await items.remove(itemId)
		await releaseAttachment(item)
		worker.wake()
	}

	async function setItemAside(itemId: string): Promise<void> {
		if (items.find(itemId)?.status !== "waiting") return
		worker.abortTransfer(itemId)
		await items.update(itemId, { status: "setAside" }).finally(worker.wake)
	}

	// The app can be killed after it stores an item and before it deletes the item's draft.
	await Promise.all(items.list().map(removeSourceDraft))

	return {
		async enqueue(write, { holdMs = 0, replacedItemId, draftKey } = {}) {
			const replacedItem = replacedItemId ? items.find(replacedItemId) : undefined
			if (replacedItem?.mayBeApplied) throw new ApiError(409, ALREADY_SENT)
			// The old write must not go out while its replacement is being stored.
			if (replacedItem) await setItemAside(replacedItem.id)
			const idempotencyKey = uuid.v4()
			const item: QueueItem = {
				id: replacedItem?.id ?? idempotencyKey,
				sequence: replacedItem && !getConflictKey(write) ? replacedItem.sequence : ++lastSequence,
				write,
				idempotencyKey,
				recordId: deriveRecordId(userId, idempotencyKey),
				queuedAt: new Date().toISOString(),
				notBefore: Date.now() + holdMs,
				status: "waiting",
				mediaKey: null,
				mayBeApplied: false,
				failureMessage: null,
				sourceDraft: draftKey && drafts.getReference(draftKey),
			}
			await items.save(item)
			await removeSourceDraft(item)
			worker.wake()
			await releaseAttachment(replacedItem)
			return item
		},
		async retry(itemId) {
			const item = items.find(itemId)
			if (item?.status === "applied" || item?.isSuperseded) return
			await items.update(itemId, { status: "waiting", failureMessage: null }).finally(worker.wake)
		},
		setAside: setItemAside,
		discard: discardItem,
		async undo(itemId) {
			const item = items.find(itemId)
			if (!item || item.mayBeApplied) return false
			await discardItem(itemId)
			return true
		},
		start: worker.wake,
		stop: worker.stop,
		clear: items.clear,
		loadRawRows: items.loadRawRows,
	}
}
