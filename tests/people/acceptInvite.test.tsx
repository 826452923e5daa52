import { act, screen, waitFor } from "@testing-library/react-native"
import { addInvite } from "../../dev/fakeServer/inviteRecords"
import type { Schemas } from "../../types/records"
import { fillField, pressButton, renderApp } from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"

const INVITE_LINK = "kindpatch://invite/ABCD-EFGH-JKMN"

let environment: TestEnvironment
let invite: Schemas["InviteDetails"]

beforeEach(() => {
	environment = createTestEnvironment()
	invite = addInvite(environment.state, {
		code: "ABCD-EFGH-JKMN",
		name: "Noor Haddad",
		classId: environment.schoolClass.id,
	})
})

async function submitCode(code: string) {
	await renderApp(environment)
	await pressButton("I have an invite code")
	await fillField("Invite code", code)
	await pressButton("Continue")
}

async function openLink(url = INVITE_LINK) {
	await act(async () => environment.services.links.openUrl(url))
}

describe("the invite form", () => {
	test.each([" abcd efgh jkmn ", "abcdefghjkmn", "https://school.example/invite/ABCD-EFGH-JKMN"])(
		"accepts the code as %j",
		async (code) => {
			await submitCode(code)

			expect(await screen.findByText("Welcome to Class 5A!")).toBeOnTheScreen()
		},
	)

	test("reports a short code without a request", async () => {
		await submitCode("ABCD")

		expect(await screen.findByText("A code has 12 letters and numbers")).toBeOnTheScreen()
		expect(environment.requestLines).toEqual([])
	})

	test("says that an invite has expired", async () => {
		invite.status = "expired"

		await submitCode(invite.code)

		expect(await screen.findByText(/expired invite/)).toBeOnTheScreen()
	})

	test("prefills the name, and shows the sign-in address and the class rules", async () => {
		await submitCode(invite.code)

		expect(await screen.findByLabelText("Your name")).toHaveDisplayValue("Noor Haddad")
		expect(screen.getByText(`Next time, sign in with ${invite.email}`)).toBeOnTheScreen()
		expect(screen.getByText("Class rules")).toBeOnTheScreen()
	})

	test("gives a password manager the sign-in address as the username", async () => {
		await submitCode(invite.code)

		expect(await screen.findByDisplayValue(invite.email)).toHaveProp("autoComplete", "username")
	})

	test("keeps the sign-in address when it is typed over", async () => {
		await submitCode(invite.code)

		await fillField("Your e-mail", "other@school.example")

		expect(screen.getByLabelText("Your e-mail")).toHaveDisplayValue(invite.email)
	})

	test("reports a short password beside its field", async () => {
		await submitCode(invite.code)
		await fillField("Choose a password", "short")
		await pressButton("Join")

		expect(await screen.findByText("Use at least 8 characters")).toBeOnTheScreen()
	})

	test("opens the new student's mural", async () => {
		await submitCode(invite.code)
		await fillField("Choose a password", "a long password")
		await pressButton("Join")

		expect(await screen.findByRole("tab", { name: "Mural", selected: true })).toBeOnTheScreen()
	})
})

describe("an invite link", () => {
	test("opens the form on a cold start", async () => {
		await openLink()
		await renderApp(environment)

		expect(await screen.findByText("Welcome to Class 5A!")).toBeOnTheScreen()
	})

	test("opens the form while the app runs", async () => {
		await renderApp(environment)
		await openLink()

		expect(await screen.findByText("Welcome to Class 5A!")).toBeOnTheScreen()
	})

	test("keeps its code in the field while offline", async () => {
		environment.services.network.setOnline(false)
		await renderApp(environment)
		await openLink()

		expect(await screen.findByText(/No connection/)).toBeOnTheScreen()
		expect(screen.getByLabelText("Invite code")).toHaveDisplayValue(invite.code)
	})

	test("is not handled again after it is accepted", async () => {
		await openLink()
		await renderApp(environment)
		await fillField("Choose a password", "a long password")
		await pressButton("Join")
		await screen.findByRole("tab", { name: "Mural" })

		expect(environment.requestLines.filter((line) => line.endsWith("/lookup"))).toHaveLength(1)
	})

	test("opens the form after a signed-in user agrees to sign out", async () => {
		await renderApp(environment, environment.student)
		await openLink()
		await pressButton("Sign out and use invite")

		expect(await screen.findByText("Welcome to Class 5A!")).toBeOnTheScreen()
	})

	test("leaves a user signed in who declines", async () => {
		await renderApp(environment, environment.student)
		await openLink()
		await pressButton("Stay signed in")

		await waitFor(() => expect(screen.queryByText(/You are signed in as/)).not.toBeOnTheScreen())
		expect(screen.getByRole("tab", { name: "Mural" })).toBeOnTheScreen()
	})

	test("tells a signed-in user that it has expired, instead of asking to sign out", async () => {
		invite.status = "expired"
		await renderApp(environment, environment.student)
		await openLink()

		expect(await screen.findByText(/expired invite/)).toBeOnTheScreen()
		expect(screen.queryByText(/You are signed in as/)).toBeNull()
	})
})
