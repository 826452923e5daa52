import { StackActions, useNavigation } from "@react-navigation/native"
import { getNotificationRoute, type InboxItem } from "../helpers/notifications"
import { useSelectClass } from "./useSelectClass"
import { useEnqueue } from "./useUploadQueue"

/** Returns the function that marks an item as read and opens its subject, in its class. */
export function useOpenNotification(): (item: InboxItem) => void {
	const navigation = useNavigation()
	const selectClass = useSelectClass()
	const enqueue = useEnqueue()

	return function openNotification(item) {
		if (!item.readAt) void enqueue({ type: "readNotifications", selection: { ids: [item.id] } })
		// The subject opens even if its class does not load.
		if (item.classId) selectClass(item.classId).catch(() => undefined)
		const { name, params } = getNotificationRoute(item)
		// A push leaves an open form underneath, even one of the same route.
		const createAction = name === "Tabs" ? StackActions.popTo : StackActions.push
		navigation.dispatch(createAction(name, params))
	}
}
