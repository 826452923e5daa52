import { screen, waitFor } from "@testing-library/react-native"
import { addInvite } from "../../dev/fakeServer/inviteRecords"
import { addPost } from "../../dev/fakeServer/routes/mural"
import { addClass, addUser } from "../../dev/fakeServer/state"
import {
	chooseOption,
	fillField,
	pressButton,
	pressButtons,
	pressTab,
	renderApp,
} from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"

let environment: TestEnvironment

beforeEach(() => {
	environment = createTestEnvironment()
})

async function openAdminScreen(...buttonNames: (string | RegExp)[]) {
	await renderApp(environment, environment.coordinator)
	await pressButtons(...buttonNames)
}

describe("the Admin tab", () => {
	test("counts the set-up steps that are done", async () => {
		await openAdminScreen()

		expect(await screen.findByText("2 of 4")).toBeOnTheScreen()
		expect(screen.getByRole("button", { name: "Create a class, done" })).toBeOnTheScreen()
	})

	test("leads a school without classes to the import", async () => {
		environment.state.classes = []

		await openAdminScreen("Start from a spreadsheet")

		expect(await screen.findByRole("button", { name: "Choose a file" })).toBeOnTheScreen()
	})

	test("lists only the users who asked for erasure", async () => {
		environment.student.erasureRequestedAt = new Date().toISOString()

		await openAdminScreen(/1 erasure request/)

		expect(await screen.findByText(environment.student.name)).toBeOnTheScreen()
		expect(screen.queryByText(environment.teacher.name)).toBeNull()
	})
})

describe("classes", () => {
	const openClass = (...names: (string | RegExp)[]) =>
		openAdminScreen(/^Classes/, /^Class 5A/, ...names)

	test("a new class opens once it is saved", async () => {
		await openAdminScreen(/^Classes/, "New class")
		await fillField("Name", "Class 6B")
		await pressButton("Save")

		expect(await screen.findByText("Nobody is here yet")).toBeOnTheScreen()
		expect(screen.getByRole("heading", { name: "Class 6B" })).toBeOnTheScreen()
	})

	test("a renamed class shows its new name", async () => {
		await openClass("Edit class")
		await fillField("Name", "Class 5Z")
		await pressButton("Save")

		expect(await screen.findByRole("heading", { name: "Class 5Z · Spring" })).toBeOnTheScreen()
	})

	test("deleting a class with members is blocked with the reason", async () => {
		await openClass("Edit class", "Delete class", "Delete")

		expect(await screen.findByText("Can’t delete this class. Used by 3 members")).toBeOnTheScreen()
	})

	test("deleting an empty class returns to the list", async () => {
		addClass(environment.state, { name: "Class 6B" })

		await openAdminScreen(/^Classes/, /^Class 6B/, "Edit class", "Delete class", "Delete")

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
})

describe("users", () => {
	const openStudent = (...names: (string | RegExp)[]) =>
		openAdminScreen(/^Users/, /^Maya/, ...names)

	test("a search narrows the list", async () => {
		await openAdminScreen(/^Users/)
		await screen.findByText("Maya Okafor")

		await fillField("Search by name or e-mail", "helena")

		await waitFor(() => expect(screen.queryByText("Maya Okafor")).not.toBeOnTheScreen())
		expect(screen.getByText("Helena Rocha")).toBeOnTheScreen()
	})

	test("a role filter narrows the list", async () => {
		await openAdminScreen(/^Users/)
		await screen.findByText("Helena Rocha")

		await chooseOption("Students")

		await waitFor(() => expect(screen.queryByText("Helena Rocha")).not.toBeOnTheScreen())
		expect(screen.getByText("Maya Okafor")).toBeOnTheScreen()
	})

	test("an edited name shows on the user's screen", async () => {
		await openStudent("Edit user")
		await fillField("Name", "Maya Bell")
		await pressButton("Save")

		expect(await screen.findByText("Maya Bell")).toBeOnTheScreen()
	})

	test("a taken address is reported beside its field", async () => {
		await openStudent("Edit user")
		await fillField("E-mail", environment.teacher.email)
		await pressButton("Save")

		expect(await screen.findByText("Another account has this e-mail")).toBeOnTheScreen()
	})

	test("a role change warns about the classes before it is saved", async () => {
		await openStudent("Edit user", "Role: Student")
		await chooseOption("Teacher")

		expect(await screen.findByText(/removes Maya Okafor from all their classes/)).toBeOnTheScreen()
	})

	test("a coordinator who gives up the role returns to the tabs", async () => {
		await openAdminScreen(/^Users/, /^Grace/, "Edit user", "Role: Coordinator")
		await chooseOption("Teacher")
		await pressButton("Save")

		expect(await screen.findByRole("tab", { name: "Profile" })).toBeOnTheScreen()
		expect(screen.queryByRole("tab", { name: "Admin" })).toBeNull()
	})

	test("a deactivated user can be reactivated", async () => {
		await openStudent(/^Deactivate account/, "Deactivate")
		await screen.findByText("Maya Okafor was deactivated")

		await pressButton(/^Reactivate account/)

		await screen.findByText("Maya Okafor can sign in again")
		expect(environment.student.deactivatedAt).toBeNull()
	})

	test("a reset code is issued for the user", async () => {
		await openStudent(/^Issue a reset code/, "Create code")

		await screen.findByRole("button", { name: "Done" })
		expect([...environment.state.userIdsByResetCode.values()]).toEqual([environment.student.id])
	})

	test("a photo is removed after confirmation", async () => {
		environment.student.photoKey = "photo-key"

		await openStudent("Remove photo", "Remove")

		await screen.findByText("The photo was removed")
		expect(environment.student.photoKey).toBeNull()
	})

	test("an export shares the user's ZIP file", async () => {
		await openStudent(/^Export their data/, "Export")

		await waitFor(() =>
			expect(environment.services.documents.shareDownload).toHaveBeenCalledWith(
				expect.objectContaining({
					uri: expect.stringContaining(`/users/${environment.student.id}/export`),
				}),
				"Kindpatch Maya Okafor.zip",
				"application/zip",
			),
		)
	})

	test("a confirmed erasure removes the user from the list", async () => {
		environment.student.erasureRequestedAt = new Date().toISOString()

		await openStudent(/^Confirm erasure/, "Erase for good")

		await screen.findByText("The account was erased")
		expect(screen.getByText("Helena Rocha")).toBeOnTheScreen()
		expect(screen.queryByText("Maya Okafor")).toBeNull()
	})

	test("an erased user's post leaves the open mural", async () => {
		addPost(environment.state, environment.student, { text: "My bean sprouted" })
		await openAdminScreen()
		await pressTab("Mural")
		await screen.findByText("My bean sprouted")
		await pressTab("Admin")

		await pressButtons(/^Users/, /^Maya/, /^Erase their data/, "Erase for good")
		await screen.findByText("The account was erased")
		await pressButton("Back")
		await pressTab("Mural")

		expect(await screen.findByText(/^No posts yet/)).toBeOnTheScreen()
	})

	test("a cancelled erasure sends nothing", async () => {
		await openStudent(/^Erase their data/, "Cancel")

		await screen.findByRole("button", { name: /^Erase their data/ })
		expect(environment.state.users).toContain(environment.student)
	})

	test("deleting a class member is blocked with the reason", async () => {
		await openStudent("Delete user", "Delete")

		expect(await screen.findByText("Can’t delete this user. Used by 1 class")).toBeOnTheScreen()
	})

	test("a deleted user leaves the list", async () => {
		addUser(environment.state, { name: "Sam Rivera" })

		await openAdminScreen(/^Users/, /^Sam/, "Delete user", "Delete")

		await screen.findByText("The user was deleted")
		await waitFor(() => expect(screen.queryByText("Sam Rivera")).not.toBeOnTheScreen())
	})
})
