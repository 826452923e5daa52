import { notificationAsync, NotificationFeedbackType } from "expo-haptics"
import { haptics } from "../../services/device/haptics"

jest.mock("expo-haptics", () => ({
	...jest.requireActual("expo-haptics"),
	notificationAsync: jest.fn(async () => undefined),
}))

test("notifySuccess plays the system's success feedback", () => {
	haptics.notifySuccess()

	expect(notificationAsync).toHaveBeenCalledWith(NotificationFeedbackType.Success)
})
