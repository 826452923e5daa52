import { DetailScreen } from "../../components/layout/DetailScreen"
import { InboxRow } from "../../components/notifications/InboxRow"
import { Button } from "../../components/ui/Button"
import { IconButton } from "../../components/ui/IconButton"
import { List } from "../../components/ui/List"
import { QueryContent } from "../../components/ui/QueryContent"
import { useInbox } from "../../hooks/useInbox"
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout"
import { useOpenNotification } from "../../hooks/useOpenNotification"
import { useEnqueue } from "../../hooks/useUploadQueue"

export function InboxScreen() {
	const { query, unreadCount, isUnread } = useInbox()
	const openNotification = useOpenNotification()
	const enqueue = useEnqueue()
	const isCompact = useIsCompactLayout()

	// The bound keeps a notification unread if it arrives before this write reaches the server.
	function markAllAsRead(): void {
		void enqueue({ type: "readNotifications", selection: { upTo: query.data?.[0]?.createdAt } })
	}

	const markAllButton = isCompact ? (
		<IconButton
			icon="checkmark-done"
			label="Mark all read"
			variant="disc"
			color="primary"
			onPress={markAllAsRead}
		/>
	) : (
		<Button label="Mark all read" variant="tonal" isCompact onPress={markAllAsRead} />
	)
	return (
		<DetailScreen title="Inbox" headerRight={unreadCount > 0 && markAllButton}>
			<QueryContent query={query} skeleton="rows">
				{(items) => (
					<List
						query={query}
						data={items}
						keyExtractor={({ id }) => id}
						renderItem={({ item }) => (
							<InboxRow
								item={item}
								isUnread={isUnread(item)}
								onPress={() => openNotification(item)}
							/>
						)}
						empty={{
							icon: "notifications",
							accent: "amber",
							title: "Nothing new yet",
							message: "News about missions and comments will show up here.",
						}}
					/>
				)}
			</QueryContent>
		</DetailScreen>
	)
}
