import { screen, waitFor } from "@testing-library/react-native"
import { addInvite } from "../../dev/fakeServer/inviteRecords"
import { addClass, addUser } from "../../dev/fakeServer/state"
import { openAdminScreen } from "../support/adminForms"
import { fillField, pressButton } from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"

let environment: TestEnvironment

beforeEach(() => {
	environment = createTestEnvironment()
})

const openClass = (...names: (string | RegExp)[]) =>
	openAdminScreen(environment, /^Classes/, /^Class 5A/, ...names)

test("a new class opens once it is saved", async () => {
	await openAdminScreen(environment, /^Classes/, "New class")
	await fillField("Name", "Class 6B")
	await pressButton("Save")

	expect(await screen.findByText("Nobody is here yet")).toBeOnTheScreen()
	expect(screen.getByRole("heading", { name: "Class 6B" })).toBeOnTheScreen()
})

test("a renamed class shows its new name", async () => {
	await openClass("Edit class")
	await fillField("Name", "Class 5Z")
	await pressButton("Save")

	expect(await screen.findByRole("heading", { name: "Class 5Z" })).toBeOnTheScreen()
})

test("a class shows its term", async () => {
	await openClass()

	expect(await screen.findByText("Spring")).toBeOnTheScreen()
})

test("deleting a class with members is blocked with the reason", async () => {
	await openClass("Edit class", "Delete class", "Delete")

	expect(await screen.findByText("Can’t delete this class. Used by 3 members")).toBeOnTheScreen()
})

test("deleting an empty class returns to the list", async () => {
	addClass(environment.state, { name: "Class 6B" })

	await openAdminScreen(
		environment,
		/^Classes/,
		/^Class 6B/,
		"Edit class",
		"Delete class",
		"Delete",
	)

	expect(await screen.findByLabelText("Search classes")).toBeOnTheScreen()
	await waitFor(() => expect(screen.queryByText(/^Class 6B/)).not.toBeOnTheScreen())
})

test("a class is archived after confirmation", async () => {
	await openClass("Edit class", "Archive class", "Archive")

	await screen.findByText("Class 5A was archived")
	expect(environment.schoolClass.archived).toBe(true)
})

test("archiving first says what happens to waiting reviews", async () => {
	await openClass("Edit class", "Archive class")

	expect(await screen.findByText(/waiting for review/)).toBeOnTheScreen()
	expect(environment.schoolClass.archived).toBe(false)
})

test("an archived class takes no people until it is unarchived", async () => {
	environment.schoolClass.archived = true
	await openClass()
	await screen.findByText("This class is archived")
	expect(screen.queryByRole("button", { name: "Add people" })).toBeNull()

	await pressButton("Unarchive class")

	expect(await screen.findByRole("button", { name: "Add people" })).toBeOnTheScreen()
})

test("a removed member leaves the list", async () => {
	await openClass(/^Maya/, "Remove from class", "Remove")

	expect(await screen.findByText("1 student · 1 teacher")).toBeOnTheScreen()
	expect(environment.student.classes).toEqual([])
})

test("a moved student is only in the new class", async () => {
	addClass(environment.state, { name: "Class 6B" })

	await openClass(/^Maya/, /^Move to another class/, /^Class 6B/)

	await screen.findByText("Maya Okafor moved to Class 6B")
	expect(environment.student.classes.map(({ name }) => name)).toEqual(["Class 6B"])
})

test("a user with an account can be added", async () => {
	const user = addUser(environment.state, { name: "Sam Rivera" })

	await openClass("Add people", "Add someone with an account", "Add Sam Rivera")

	await screen.findByText("Sam Rivera was added")
	expect(user.classes).toHaveLength(1)
})

test("a class names who has not joined", async () => {
	addInvite(environment.state, { name: "Noor Haddad", classId: environment.schoolClass.id })

	await openClass()

	expect(await screen.findByText("1 not joined yet")).toBeOnTheScreen()
	expect(screen.getByText("Noor Haddad")).toBeOnTheScreen()
})

test("printing without an open invite says so", async () => {
	addInvite(environment.state, { classId: environment.schoolClass.id, status: "expired" })

	await openClass("Print cards for Class 5A")

	expect(await screen.findByText("Class 5A has no open invites to print.")).toBeOnTheScreen()
	expect(environment.services.documents.printHtml).not.toHaveBeenCalled()
})
