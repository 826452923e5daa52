import { notificationAsync, NotificationFeedbackType } from "expo-haptics"
import type { Haptics } from "../types"

export const haptics: Haptics = {
	notifySuccess() {
		// The feedback is optional, so a device that cannot vibrate is not an error.
		notificationAsync(NotificationFeedbackType.Success).catch(() => undefined)
	},
}
