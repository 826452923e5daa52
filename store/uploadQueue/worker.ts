import { getAttachment, WRITE_RULES } from "../../helpers/writes"
import { getErrorMessage, isRefusal } from "../../services/api/errors"
import type { SessionEvents } from "../sessionEvents"
import type { UserStore } from "../userStore"
import { deliverItem, type DeliveryContext } from "./delivery"
import { uploadQueueSlice, type QueueItem } from "./slice"
import { supersedeEarlierItems } from "./supersession"

const FIRST_RETRY_DELAY_MS = 1000
const MAX_RETRY_DELAY_MS = 60_000
/** A longer hold means that the phone's clock was set back. */
const MAX_HOLD_MS = 10_000

const { transferChanged } = uploadQueueSlice.actions

interface WorkerContext extends DeliveryContext {
	store: UserStore
	events: SessionEvents
}

interface UploadWorker {
	/** Sends the first waiting item now, skipping any backoff. */
	wake(): void
	abortTransfer(itemId: string): void
	stop(): void
}

/** Sends waiting items one at a time, in order. */
export function createUploadWorker(context: WorkerContext): UploadWorker {
	const { store, events, items, files } = context
	let transfer: { itemId: string; controller: AbortController } | undefined
	let wakeTimer: ReturnType<typeof setTimeout> | undefined
	let failureCount = 0
	let isStopped = false
	let lastRemoval: Promise<unknown> = Promise.resolve()

	async function finishItem({ id, write }: QueueItem, result: unknown): Promise<void> {
		await items.update(id, { status: "applied", failureMessage: null })
		const refetches = [
			events.emit({ type: "writeApplied", write, result }),
			events.emit({ type: "invalidated", urlPrefixes: WRITE_RULES[write.type].affectedUrls }),
		]
		// Items leave the screen in order, so an older write never shows over a newer one.
		lastRemoval = Promise.all([lastRemoval, ...refetches]).then(async () => {
			await items.remove(id)
			const attachment = getAttachment(write)
			if (!attachment || isStopped) return
			await files.release(attachment.fileName)
			// A full phone can refuse even a deletion, until the file has freed space.
			await items.remove(id)
		})
	}

	/** Returns the delay before the next try. */
	async function recordFailure({ id, write }: QueueItem, error: unknown): Promise<number> {
		const failureMessage = getErrorMessage(error)
		if (isRefusal(error) && WRITE_RULES[write.type].isAutomatic) {
			await items.remove(id)
			return 0
		}
		if (isRefusal(error)) {
			const changes = { status: "refused", mayBeApplied: false, failureMessage } as const
			await items.update(id, changes)
			return 0
		}
		await items.update(id, { failureMessage })
		return Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount++, MAX_RETRY_DELAY_MS)
	}

	async function processItem(item: QueueItem): Promise<void> {
		const controller = new AbortController()
		const { signal } = controller
		const onProgress = (fraction: number) => {
			if (!signal.aborted) store.dispatch(transferChanged({ itemId: item.id, fraction }))
		}
		let delayMs = 0
		transfer = { itemId: item.id, controller }
		onProgress(0)
		try {
			await supersedeEarlierItems(items, item)
			const result = await deliverItem(context, item, { signal, onProgress })
			failureCount = 0
			if (!isStopped) await finishItem(item, result)
		} catch (error) {
			if (!signal.aborted) delayMs = await recordFailure(item, error)
		}
		transfer = undefined
		store.dispatch(transferChanged(null))
		if (delayMs === 0) wake()
		else if (!isStopped) wakeTimer = setTimeout(wake, delayMs)
	}

	function wake(): void {
		clearTimeout(wakeTimer)
		if (isStopped || transfer || !store.getState().network.isOnline) return
		const item = items.list().find(({ status }) => status === "waiting")
		if (!item) return
		const holdMs = item.notBefore - Date.now()
		if (holdMs > 0 && holdMs <= MAX_HOLD_MS) wakeTimer = setTimeout(wake, holdMs)
		else void processItem(item)
	}

	return {
		wake,
		abortTransfer(itemId) {
			if (transfer?.itemId === itemId) transfer.controller.abort()
		},
		stop() {
			isStopped = true
			clearTimeout(wakeTimer)
			transfer?.controller.abort()
		},
	}
}
