import { screen, waitFor } from "@testing-library/react-native"
import { fillField, pressButton, pressTab, renderApp } from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"

let environment: TestEnvironment

beforeEach(() => {
	environment = createTestEnvironment()
})

const getPassword = () => environment.state.passwordsByUserId.get(environment.student.id)!

async function openSettings() {
	await renderApp(environment, environment.student)
	await pressTab("Profile")
	await pressButton("Settings")
}

describe("changing the password", () => {
	async function changePassword(currentPassword: string, newPassword: string) {
		await openSettings()
		await pressButton("Change password")
		await fillField("Current password", currentPassword)
		await fillField("New password", newPassword)
		await pressButton("Save password")
	}

	test("the new password is saved with its spaces", async () => {
		await changePassword(getPassword(), " a new one ")

		await screen.findByText("Your password is changed")
		expect(getPassword()).toBe(" a new one ")
	})

	test("a wrong current password shows beside its field", async () => {
		await changePassword("a guess", "a new password")

		expect(await screen.findByText("This is not your current password")).toBeOnTheScreen()
	})

	test("the form names the account for a password manager", async () => {
		await openSettings()
		await pressButton("Change password")

		expect(screen.getByDisplayValue(environment.student.email)).toHaveProp(
			"autoComplete",
			"username",
		)
	})

	test("a short password is refused", async () => {
		await changePassword(getPassword(), "short")

		expect(await screen.findByText("Use at least 8 characters")).toBeOnTheScreen()
	})
})

describe("a forgotten password", () => {
	beforeEach(async () => {
		await renderApp(environment)
		await pressButton("Forgot your password?")
	})

	test("a reset code sets the password and signs the user in", async () => {
		environment.state.userIdsByResetCode.set("ABCD-EFGH-JKMN", environment.student.id)
		await fillField("Reset code", "ABCD-EFGH-JKMN")
		await fillField("New password", "a new password")

		await pressButton("Save and sign in")

		await screen.findByRole("tab", { name: "Profile" })
		expect(getPassword()).toBe("a new password")
	})

	test.each([
		[true, /a code is on its way/],
		[false, /does not send e-mail/],
	])("with mail enabled %p, a request says %p", async (isMailEnabled, message) => {
		environment.respondWith("POST /auth/password-reset/request", 202, { isMailEnabled })
		await fillField("Your e-mail", "anyone@school.example")

		await pressButton("Send me a code")

		expect(await screen.findByText(message)).toBeOnTheScreen()
	})
})

describe("privacy", () => {
	test("the export is downloaded with the user's token", async () => {
		await openSettings()

		await pressButton(/Get a copy of my data/)

		await waitFor(() =>
			expect(environment.services.documents.shareDownload).toHaveBeenCalledWith(
				{
					uri: expect.stringMatching(/\/me\/export$/),
					headers: { Authorization: expect.any(String) },
				},
				"kindpatch-data.zip",
				"application/zip",
			),
		)
	})

	test("a confirmed erasure request reaches the server", async () => {
		await openSettings()
		await pressButton("Erase my account")

		await pressButton("Ask my school")

		await screen.findByText("Keep my account")
		expect(environment.student.erasureRequestedAt).not.toBeNull()
	})

	test("an erasure request can be taken back", async () => {
		environment.student.erasureRequestedAt = new Date().toISOString()
		await openSettings()

		await pressButton(/Keep my account/)

		await screen.findByText("Erase my account")
		expect(environment.student.erasureRequestedAt).toBeNull()
	})
})
