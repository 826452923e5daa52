import { screen } from "@testing-library/react-native"
import { addInvite } from "../../dev/fakeServer/inviteRecords"
import { chooseOption, pressButton, pressButtons, renderApp } from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"

let environment: TestEnvironment

beforeEach(() => {
	environment = createTestEnvironment()
})

function createInvite(overrides: Parameters<typeof addInvite>[1] = {}) {
	const defaults = { name: "Noor Haddad", classId: environment.schoolClass.id }
	return addInvite(environment.state, { ...defaults, ...overrides })
}

async function openInviteList(...buttonNames: (string | RegExp)[]) {
	await renderApp(environment, environment.coordinator)
	await pressButtons(/^Invites/, ...buttonNames)
}

describe("an invite of an archived class", () => {
	beforeEach(() => {
		environment.schoolClass.archived = true
	})

	test("is not listed as open", async () => {
		createInvite()

		await openInviteList()

		expect(await screen.findByText("Class archived")).toBeOnTheScreen()
		expect(screen.queryByText("Open")).toBeNull()
	})

	test("offers no retry of its failed e-mail", async () => {
		createInvite({ mailStatus: "failed" })

		await openInviteList()

		await screen.findByText("Noor Haddad")
		expect(screen.queryByRole("button", { name: "Send again" })).toBeNull()
	})

	test("leaves the class to be chosen when its person is invited again", async () => {
		createInvite()

		await openInviteList(/^Noor/, "Invite to another class", "Create invite")

		expect(await screen.findByText("Choose a class")).toBeOnTheScreen()
	})
})

describe("a revoked invite", () => {
	async function openPrefilledForm() {
		await openInviteList()
		await chooseOption("Revoked")
		await pressButtons(/^Noor/, "Invite again")
	}

	test("prefills a new invite for the same person", async () => {
		const { name, email, classId } = createInvite({ status: "revoked", email: "n@school.example" })
		await openPrefilledForm()

		await pressButton("Create invite")

		await screen.findByText("The invite is ready")
		expect(environment.state.invites[0]).toMatchObject({ status: "open", name, email, classId })
	})

	test("does not prefill a generated address", async () => {
		createInvite({ status: "revoked" })

		await openPrefilledForm()

		expect(await screen.findByLabelText("E-mail")).toHaveDisplayValue("")
	})
})

test("a used invite leads to its class", async () => {
	createInvite({ status: "used", usedAt: new Date().toISOString() })
	await openInviteList()
	await chooseOption("Joined")

	await pressButtons(/^Noor/, "See the class")

	expect(await screen.findByRole("button", { name: "Add people" })).toBeOnTheScreen()
})
