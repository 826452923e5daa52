import { isSelected } from "../../../helpers/notifications"
import { createPage, defineRoute } from "../route"

export const NOTIFICATION_ROUTES = [
	defineRoute("get", "/notifications", ({ state, user, query }) => {
		const notifications = state.notifications.filter(({ userId }) => userId === user.id)
		const unreadCount = notifications.filter(({ readAt }) => !readAt).length
		return { ...createPage(notifications, query), unreadCount }
	}),

	defineRoute("post", "/notifications/read", ({ state, user, body }) => {
		for (const notification of state.notifications) {
			if (notification.userId !== user.id || !isSelected(notification, body ?? {})) continue
			notification.readAt ??= new Date().toISOString()
		}
	}),
]
