import { useCallback } from "react"
import { shallowEqual } from "react-redux"
import { WRITE_RULES } from "../helpers/writes"
import { getErrorMessage } from "../services/api/errors"
import type { EnqueueOptions } from "../store/uploadQueue/queue"
import type { QueueItem } from "../store/uploadQueue/slice"
import type { Write, WriteOf, WriteType } from "../types/writes"
import { useToast } from "./useOverlays"
import { useSession, useUserSelector } from "./useSession"

export type QueueItemOf<Type extends WriteType> = QueueItem & { write: WriteOf<Type> }

/** The returned function resolves with the stored item, or tells the user why it is undefined. */
export function useEnqueue(): (
	write: Write,
	options?: EnqueueOptions,
) => Promise<QueueItem | undefined> {
	const { queue } = useSession()
	const showToast = useToast()
	return useCallback(
		(write, options) =>
			queue.enqueue(write, options).catch((error: unknown) => {
				showToast({ message: getErrorMessage(error) })
				return undefined
			}),
		[queue, showToast],
	)
}

/** The matching items, oldest first. The component renders again only when they change. */
export function useQueueItems<Type extends WriteType>(
	type: Type,
	matches: (write: WriteOf<Type>) => boolean = () => true,
): QueueItemOf<Type>[] {
	return useUserSelector(
		({ uploadQueue }) =>
			uploadQueue.items
				.filter((item): item is QueueItemOf<Type> => item.write.type === type)
				.filter((item) => matches(item.write)),
		shallowEqual,
	)
}

/** Everything that the user has queued and the server does not have yet. */
export function useUnsentItems(): QueueItem[] {
	return useUserSelector(
		({ uploadQueue }) =>
			uploadQueue.items.filter(
				({ status, write }) => status !== "applied" && !WRITE_RULES[write.type].isAutomatic,
			),
		shallowEqual,
	)
}

/** The latest matching write that is pending or just applied, to show over the server's copy. */
export function usePendingWrite<Type extends WriteType>(
	type: Type,
	matches?: (write: WriteOf<Type>) => boolean,
): WriteOf<Type> | undefined {
	return useQueueItems(type, matches).filter(isPendingOrApplied).at(-1)?.write
}

export function isPendingOrApplied({ status }: QueueItem): boolean {
	return status === "waiting" || status === "applied"
}

/** The uploaded fraction while the item is being sent, and undefined otherwise. */
export function useTransferProgress(itemId: string): number | undefined {
	return useUserSelector(({ uploadQueue: { transfer } }) =>
		transfer?.itemId === itemId ? transfer.fraction : undefined,
	)
}

/** The item was refused, set aside, or failed its last try. Show it with `UploadCard`. */
export function needsAttention({ status, failureMessage }: QueueItem): boolean {
	return status === "refused" || status === "setAside" || failureMessage !== null
}
