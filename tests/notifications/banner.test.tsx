import { act, screen, waitFor } from "@testing-library/react-native"
import { Keyboard } from "react-native"
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils"
import { BANNER_DURATION_MS } from "../../components/notifications/NotificationBanner"
import { type InboxItem } from "../../helpers/notifications"
import { advanceAppTime, pressButton, renderApp, runAndFlush } from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"
import { addNotification, listUnreadIds } from "./support"

const BANNER_NAME = /^Notification:/

let environment: TestEnvironment

beforeEach(async () => {
	environment = createTestEnvironment()
	await renderApp(environment, environment.teacher)
})

async function deliverNotification(overrides?: Partial<InboxItem>) {
	const { id, userId } = addNotification(environment, overrides)
	await act(async () =>
		environment.sockets.emit("notification:new", { notificationId: id }, [userId]),
	)
}

async function showBanner() {
	await deliverNotification()
	await screen.findByRole("button", { name: BANNER_NAME })
}

test("a tap opens the subject and marks it as read", async () => {
	await deliverNotification()

	await pressButton(BANNER_NAME)

	await screen.findByRole("heading", { name: "Reports" })
	await waitFor(() => expect(listUnreadIds(environment)).toEqual([]))
})

test("dismissing the banner keeps the notification unread", async () => {
	await showBanner()

	await pressButton("Dismiss notification")

	expect(screen.queryByRole("button", { name: BANNER_NAME })).toBeNull()
	expect(screen.getByRole("button", { name: "Inbox, 1 unread" })).toBeOnTheScreen()
})

test("a swipe dismisses the banner", async () => {
	await showBanner()

	await runAndFlush(() =>
		fireGestureHandler(getByGestureTestId("banner-swipe"), [{ translationY: -40 }]),
	)

	expect(screen.queryByRole("button", { name: BANNER_NAME })).toBeNull()
})

test("while the user types, only the badge changes", async () => {
	const keyboardSpy = jest.spyOn(Keyboard, "isVisible").mockReturnValue(true)

	await deliverNotification()
	keyboardSpy.mockRestore()

	await screen.findByRole("button", { name: "Inbox, 1 unread" })
	expect(screen.queryByRole("button", { name: BANNER_NAME })).toBeNull()
})

test("the open inbox gets a row instead", async () => {
	await pressButton("Inbox")

	await deliverNotification()

	await screen.findByRole("button", { name: /^Unread:/ })
	expect(screen.queryByRole("button", { name: BANNER_NAME })).toBeNull()
})

test("a banner does not show over its own subject", async () => {
	await showBanner()
	await pressButton(BANNER_NAME)
	await waitFor(() => expect(listUnreadIds(environment)).toEqual([]))

	await deliverNotification()

	await screen.findByLabelText("Inbox, 1 unread", { includeHiddenElements: true })
	expect(screen.queryByRole("button", { name: BANNER_NAME })).toBeNull()
})

test("an untouched banner disappears", async () => {
	await showBanner()

	await advanceAppTime(BANNER_DURATION_MS)

	expect(screen.queryByRole("button", { name: BANNER_NAME })).toBeNull()
})
