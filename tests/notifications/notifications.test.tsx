import { act, screen, waitFor } from "@testing-library/react-native"
import { Keyboard } from "react-native"
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils"
import uuid from "react-native-uuid"
import { BANNER_DURATION_MS } from "../../components/notifications/NotificationBanner"
import { addClass, enrollUser, toPerson } from "../../dev/fakeServer/state"
import {
	describeNotification,
	getNotificationRoute,
	type InboxItem,
} from "../../helpers/notifications"
import {
	advanceAppTime,
	pressButton,
	renderApp,
	runAndFlush,
	setOnline,
} from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"

const BANNER_NAME = /^Notification:/

let environment: TestEnvironment

beforeEach(() => {
	environment = createTestEnvironment()
})

/** Stores an unread notification for the teacher, newer than all the earlier ones. */
function addNotification(overrides: Partial<InboxItem> = {}) {
	const { state, schoolClass, teacher, student } = environment
	const notification = {
		id: uuid.v4(),
		userId: teacher.id,
		kind: "content_reported" as const,
		sender: { ...toPerson(student), name: "Maya" },
		classId: schoolClass.id,
		className: schoolClass.name,
		releaseId: null,
		submissionId: null,
		postId: null,
		commentId: null,
		reportId: null,
		missionId: null,
		missionTitle: "Help out",
		points: 20,
		commentText: "Nice!",
		readAt: null,
		createdAt: new Date(Date.UTC(2027, 0, 1, state.notifications.length)).toISOString(),
		...overrides,
	}
	state.notifications.unshift(notification)
	return notification
}

async function deliverNotification(overrides?: Partial<InboxItem>) {
	const { id, userId } = addNotification(overrides)
	await act(async () =>
		environment.sockets.emit("notification:new", { notificationId: id }, [userId]),
	)
}

function listUnreadIds() {
	return environment.state.notifications.filter(({ readAt }) => !readAt).map(({ id }) => id)
}

test.each([
	["mission_released", "You have a new mission!", "Help out · 20 points"],
	["submission_received", "Maya sent a mission", "Help out"],
	["submission_approved", "Well done! You earned 20 points", "Help out"],
	["submission_redo", "Maya has a tip for you", "Help out"],
	["comment_added", "Maya commented on your post", "“Nice!”"],
	["post_hidden", "Your post was hidden", "Your teacher can tell you why."],
	["content_reported", "Something on the mural was reported", "Please take a look."],
	["erasure_requested", "Maya asked to delete their account", "Review the request."],
] as const)("%s reads as %s", (kind, title, detail) => {
	expect(describeNotification(addNotification({ kind }))).toEqual({ title, detail })
})

test.each([
	["mission_released", { releaseId: "r" }, "MissionDetail", { classId: "c", releaseId: "r" }],
	[
		"submission_approved",
		{ releaseId: "r", submissionId: "s" },
		"MissionDetail",
		{ classId: "c", releaseId: "r" },
	],
	[
		"submission_redo",
		{ releaseId: "r", submissionId: "s" },
		"MissionDetail",
		{ classId: "c", releaseId: "r" },
	],
	[
		"submission_received",
		{ releaseId: "r", submissionId: "s" },
		"Review",
		{ classId: "c", submissionId: "s" },
	],
	["comment_added", { postId: "p" }, "PostDetail", { postId: "p" }],
	["post_hidden", { postId: "p" }, "Tabs", { screen: "Mural" }],
	["content_reported", {}, "Reports", undefined],
	["erasure_requested", {}, "UserDetail", { userId: expect.any(String) }],
] as const)("%s with %j opens %s", (kind, ids, name, params) => {
	const notification = addNotification({ kind, classId: "c", ...ids })

	expect(getNotificationRoute(notification)).toEqual({ name, params })
})

describe("inbox", () => {
	test("an empty inbox says what will appear", async () => {
		await renderApp(environment, environment.teacher)

		await pressButton("Inbox")

		expect(await screen.findByText("Nothing new yet")).toBeOnTheScreen()
	})

	test("only unread rows are marked", async () => {
		addNotification({ kind: "post_hidden", readAt: "2027-01-02T00:00:00Z" })
		addNotification()
		await renderApp(environment, environment.teacher)

		await pressButton("Inbox, 1 unread")

		expect(await screen.findByRole("button", { name: /^Unread: Something/ })).toBeOnTheScreen()
		expect(screen.getByRole("button", { name: /^Your post was hidden/ })).toBeOnTheScreen()
	})

	test("a row opens its subject and marks only itself as read", async () => {
		const otherNotification = addNotification({ kind: "post_hidden" })
		addNotification()
		await renderApp(environment, environment.teacher)
		await pressButton("Inbox, 2 unread")

		await pressButton(/was reported/)

		await screen.findByRole("heading", { name: "Reports" })
		await waitFor(() => expect(listUnreadIds()).toEqual([otherNotification.id]))
	})

	test("a row of another class switches to that class", async () => {
		const otherClass = addClass(environment.state, { name: "Class 5B" })
		enrollUser(environment.teacher, otherClass)
		addNotification({ kind: "post_hidden", classId: otherClass.id, className: otherClass.name })
		await renderApp(environment, environment.teacher)
		await pressButton("Inbox, 1 unread")

		await pressButton(/was hidden.+Class 5B/)

		expect(await screen.findByText("Class 5B · Spring")).toBeOnTheScreen()
	})

	test("offline, marking all as read clears the badge at once, unloaded pages included", async () => {
		Array.from({ length: 65 }, () => addNotification())
		await renderApp(environment, environment.teacher)
		await screen.findByRole("button", { name: "Inbox, 65 unread" })
		await setOnline(environment, false)
		await pressButton(/^Inbox/)

		await pressButton("Mark all read")
		await pressButton("Back")

		expect(await screen.findByRole("button", { name: "Inbox" })).toBeOnTheScreen()
	})

	test("a notification that arrives after marking all as read stays unread", async () => {
		addNotification()
		await renderApp(environment, environment.teacher)
		await pressButton("Inbox, 1 unread")
		await setOnline(environment, false)
		await pressButton("Mark all read")

		const laterNotification = addNotification()
		await setOnline(environment, true)

		await waitFor(() => expect(listUnreadIds()).toEqual([laterNotification.id]))
	})
})

describe("banner", () => {
	async function showBanner() {
		await deliverNotification()
		await screen.findByRole("button", { name: BANNER_NAME })
	}

	beforeEach(() => renderApp(environment, environment.teacher))

	test("a tap opens the subject and marks it as read", async () => {
		await deliverNotification()

		await pressButton(BANNER_NAME)

		await screen.findByRole("heading", { name: "Reports" })
		await waitFor(() => expect(listUnreadIds()).toEqual([]))
	})

	test("dismissing it keeps the notification unread", async () => {
		await showBanner()

		await pressButton("Dismiss notification")

		expect(screen.queryByRole("button", { name: BANNER_NAME })).toBeNull()
		expect(screen.getByRole("button", { name: "Inbox, 1 unread" })).toBeOnTheScreen()
	})

	test("a swipe dismisses it", async () => {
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

	test("it does not show over its own subject", async () => {
		await showBanner()
		await pressButton(BANNER_NAME)
		await waitFor(() => expect(listUnreadIds()).toEqual([]))

		await deliverNotification()

		await screen.findByLabelText("Inbox, 1 unread", { includeHiddenElements: true })
		expect(screen.queryByRole("button", { name: BANNER_NAME })).toBeNull()
	})
})

describe("banner timeout", () => {
	test("an untouched banner disappears", async () => {
		await renderApp(environment, environment.teacher)
		await deliverNotification()
		await screen.findByRole("button", { name: BANNER_NAME })

		await advanceAppTime(BANNER_DURATION_MS)

		expect(screen.queryByRole("button", { name: BANNER_NAME })).toBeNull()
	})
})
