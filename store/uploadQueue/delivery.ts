import { getAttachment, WRITE_RULES } from "../../helpers/writes"
import type { ApiClient } from "../../services/api/client"
import { ApiError, isRefusal } from "../../services/api/errors"
import type { UploadControls } from "../../services/api/uploads"
import { sendWrite } from "../../services/api/writes"
import type { UserFiles } from "../userFiles"
import type { ItemStore } from "./itemStore"
import type { QueueItem } from "./slice"

export interface DeliveryContext {
	api: ApiClient
	files: UserFiles
	items: ItemStore
}

function hasCode(error: unknown, code: string): boolean {
	return error instanceof ApiError && error.code === code
}

/** The write's goal holds although the server answered with an error. */
function isAlreadyDone({ write }: QueueItem, error: unknown): boolean {
	const isMissing = isRefusal(error) && error.status === 404
	return (
		hasCode(error, "already_applied") || (isMissing && !!WRITE_RULES[write.type].isDoneIfMissing)
	)
}

/** Uploads the item's attachment if needed, sends its write, and returns the response body. */
export async function deliverItem(
	context: DeliveryContext,
	item: QueueItem,
	controls: Required<UploadControls>,
): Promise<unknown> {
	const { api, files, items } = context
	const { signal } = controls
	const attachment = getAttachment(item.write)
	const mediaKey =
		item.mediaKey ?? (attachment && (await files.upload(attachment, controls)).mediaKey)
	if (signal.aborted) throw new Error(`Delivery of queue item ${item.id} was aborted`)
	await items.update(item.id, { mediaKey, mayBeApplied: true })
	try {
		const { write, idempotencyKey, queuedAt } = item
		return await sendWrite(api, write, { mediaKey, queuedAt }, { idempotencyKey, signal })
	} catch (error) {
		if (isAlreadyDone(item, error)) return undefined
		// The server deletes an upload that nothing has referred to for 24 hours.
		if (!item.mediaKey || !hasCode(error, "unknown_media")) throw error
		await items.update(item.id, { mediaKey: null, mayBeApplied: false })
		return deliverItem(context, { ...item, mediaKey: null }, controls)
	}
}
