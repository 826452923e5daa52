import { screen, waitFor } from "@testing-library/react-native"
import { addClass, enrollUser } from "../../dev/fakeServer/state"
import { pressButton, renderApp, setOnline } from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"
import { addNotification, listUnreadIds } from "./support"

let environment: TestEnvironment

beforeEach(() => {
	environment = createTestEnvironment()
})

test("an empty inbox says what will appear", async () => {
	await renderApp(environment, environment.teacher)

	await pressButton("Inbox")

	expect(await screen.findByText("Nothing new yet")).toBeOnTheScreen()
})

test("only unread rows are marked", async () => {
	addNotification(environment, { kind: "post_hidden", readAt: "2027-01-02T00:00:00Z" })
	addNotification(environment)
	await renderApp(environment, environment.teacher)

	await pressButton("Inbox, 1 unread")

	expect(await screen.findByRole("button", { name: /^Unread: Something/ })).toBeOnTheScreen()
	expect(screen.getByRole("button", { name: /^Your post was hidden/ })).toBeOnTheScreen()
})

test("a row opens its subject and marks only itself as read", async () => {
	const otherNotification = addNotification(environment, { kind: "post_hidden" })
	addNotification(environment)
	await renderApp(environment, environment.teacher)
	await pressButton("Inbox, 2 unread")

	await pressButton(/was reported/)

	await screen.findByRole("heading", { name: "Reports" })
	await waitFor(() => expect(listUnreadIds(environment)).toEqual([otherNotification.id]))
})

test("a row of another class switches to that class", async () => {
	const otherClass = addClass(environment.state, { name: "Class 5B" })
	enrollUser(environment.teacher, otherClass)
	addNotification(environment, {
		kind: "post_hidden",
		classId: otherClass.id,
		className: otherClass.name,
	})
	await renderApp(environment, environment.teacher)
	await pressButton("Inbox, 1 unread")

	await pressButton(/was hidden.+Class 5B/)

	expect(await screen.findByText("Class 5B · Spring")).toBeOnTheScreen()
})

test("offline, marking all as read clears the badge at once, unloaded pages included", async () => {
	Array.from({ length: 65 }, () => addNotification(environment))
	await renderApp(environment, environment.teacher)
	await screen.findByRole("button", { name: "Inbox, 65 unread" })
	await setOnline(environment, false)
	await pressButton(/^Inbox/)

	await pressButton("Mark all read")
	await pressButton("Back")

	expect(await screen.findByRole("button", { name: "Inbox" })).toBeOnTheScreen()
})

test("a notification that arrives after marking all as read stays unread", async () => {
	addNotification(environment)
	await renderApp(environment, environment.teacher)
	await pressButton("Inbox, 1 unread")
	await setOnline(environment, false)
	await pressButton("Mark all read")

	const laterNotification = addNotification(environment)
	await setOnline(environment, true)

	await waitFor(() => expect(listUnreadIds(environment)).toEqual([laterNotification.id]))
})
