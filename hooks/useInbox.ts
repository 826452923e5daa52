import { isSelected, type InboxItem } from "../helpers/notifications"
import { usePagedQuery, type PagedQuery } from "./useApiQuery"
import { isPendingOrApplied, useQueueItems } from "./useUploadQueue"

interface Inbox {
	query: PagedQuery<InboxItem>
	unreadCount: number
	isUnread(item: InboxItem): boolean
}

/** The user's notifications, with the queued "mark as read" writes applied. */
export function useInbox(options?: { revalidateOnMount: boolean }): Inbox {
	const query = usePagedQuery("/notifications", {}, options)
	const selections = useQueueItems("readNotifications")
		.filter(isPendingOrApplied)
		.map(({ write }) => write.selection)

	const isUnread = (item: InboxItem) =>
		!item.readAt && !selections.some((selection) => isSelected(item, selection))

	const serverUnreadItems = (query.data ?? []).filter(({ readAt }) => !readAt)
	// A selection by time also covers the older pages that are not loaded.
	const unloadedUnreadCount = selections.some(({ upTo }) => upTo)
		? 0
		: (query.firstPage?.unreadCount ?? 0) - serverUnreadItems.length
	const unreadCount = serverUnreadItems.filter(isUnread).length + unloadedUnreadCount
	return { query, unreadCount, isUnread }
}
