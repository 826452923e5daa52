import { DetailScreen } from "../../components/layout/DetailScreen"
import { InboxRow } from "../../components/notifications/InboxRow"
import { Button } from "../../components/ui/Button"
import { List } from "../../components/ui/List"
import { QueryContent } from "../../components/ui/QueryContent"
import { useInbox } from "../../hooks/useInbox"
import { useOpenNotification } from "../../hooks/useOpenNotification"
import { useEnqueue } from "../../hooks/useUploadQueue"

export function InboxScreen() {
	const { query, unreadCount, isUnread } = useInbox()
	const openNotification = useOpenNotification()
	const enqueue = useEnqueue()

	// The bound keeps a notification unread if it arrives before this write reaches the server.
	function markAllAsRead(): void {
		void enqueue({ type: "readNotifications", selection: { upTo: query.data?.[0]?.createdAt } })
	}

	return (
		<DetailScreen
			title="Inbox"
			headerRight={
				unreadCount > 0 && (
					<Button label="Mark all read" variant="tonal" isCompact onPress={markAllAsRead} />
				)
			}
		>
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
