import { screen, waitFor } from "@testing-library/react-native"
import { addPost } from "../../dev/fakeServer/routes/mural"
import { addUser } from "../../dev/fakeServer/state"
import { openAdminScreen } from "../support/adminForms"
import { chooseOption, fillField, pressButton, pressButtons, pressTab } from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"

let environment: TestEnvironment

beforeEach(() => {
	environment = createTestEnvironment()
})

const openStudent = (...names: (string | RegExp)[]) =>
	openAdminScreen(environment, /^Users/, /^Maya/, ...names)

test("a search narrows the list", async () => {
	await openAdminScreen(environment, /^Users/)
	await screen.findByText("Maya Okafor")

	await fillField("Search by name or e-mail", "helena")

	await waitFor(() => expect(screen.queryByText("Maya Okafor")).not.toBeOnTheScreen())
	expect(screen.getByText("Helena Rocha")).toBeOnTheScreen()
})

test("a role filter narrows the list", async () => {
	await openAdminScreen(environment, /^Users/)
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
	await openAdminScreen(environment, /^Users/, /^Grace/, "Edit user", "Role: Coordinator")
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
	await openAdminScreen(environment)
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

	await openAdminScreen(environment, /^Users/, /^Sam/, "Delete user", "Delete")

	await screen.findByText("The user was deleted")
	await waitFor(() => expect(screen.queryByText("Sam Rivera")).not.toBeOnTheScreen())
})
