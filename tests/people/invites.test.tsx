import { screen, waitFor } from "@testing-library/react-native"
import { addInvite } from "../../dev/fakeServer/inviteRecords"
import { addUser } from "../../dev/fakeServer/state"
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

async function openInviteList(...buttonNames: (string | RegExp)[]) {
	await renderApp(environment, environment.coordinator)
	await pressButtons(/^Invites/, ...buttonNames)
}

describe("the invite form", () => {
	async function submitStudent(label: string, text: string) {
		await openInviteList("Invite someone", "Class: Choose")
		await chooseOption(/^Class 5A/)
		await fillField(label, text)
		await pressButton("Create invite")
	}

	test("shows the code of a student without an e-mail address", async () => {
		await submitStudent("Name", "Noor Haddad")

		await screen.findByText(/only for signing in/)
		expect(screen.getByText(environment.state.invites[0]!.code)).toBeOnTheScreen()
	})

	test("needs a name or an address, and a class, for a student", async () => {
		await openInviteList("Invite someone", "Create invite")

		expect(await screen.findByText("Enter a name or an e-mail address")).toBeOnTheScreen()
		expect(screen.getByText("Choose a class")).toBeOnTheScreen()
	})

	test("needs an address, but no class, for a teacher", async () => {
		await openInviteList("Invite someone")
		await pressTab("Teacher")
		await pressButton("Create invite")

		expect(await screen.findByText("Enter an e-mail address")).toBeOnTheScreen()
		expect(screen.queryByText("Choose a class")).toBeNull()
	})

	test("enrols an existing user without offering a code", async () => {
		await submitStudent("E-mail", addUser(environment.state).email)

		expect(await screen.findByText(/has an account and joined Class 5A/)).toBeOnTheScreen()
		expect(screen.queryByRole("button", { name: "Share invite" })).toBeNull()
	})

	test("shows a role mismatch", async () => {
		await submitStudent("E-mail", environment.teacher.email)

		expect(await screen.findByText("This address belongs to a teacher")).toBeOnTheScreen()
	})

	test("offers to create the first class", async () => {
		environment.state.classes = []

		await openInviteList("Invite someone")

		expect(await screen.findByText("Students need a class to join.")).toBeOnTheScreen()
	})
})

describe("an invite", () => {
	function createInvite(overrides: Parameters<typeof addInvite>[1] = {}) {
		const defaults = { name: "Noor Haddad", email: "noor@school.example" }
		return addInvite(environment.state, {
			...defaults,
			classId: environment.schoolClass.id,
			...overrides,
		})
	}

	test("is shared with its link", async () => {
		const { link } = createInvite()

		await openInviteList(/^Noor/, "Share invite")

		await waitFor(() =>
			expect(environment.services.documents.shareText).toHaveBeenCalledWith(
				expect.stringContaining(link),
			),
		)
	})

	test("retries a failed e-mail", async () => {
		createInvite({ mailStatus: "failed" })

		await openInviteList(/^Noor/)
		await screen.findByText(/The e-mail could not be sent/)
		await pressButton("Send again")

		expect(await screen.findByText("Sent by e-mail.")).toBeOnTheScreen()
	})

	test("shows the result of a pending e-mail without a refresh", async () => {
		const invite = createInvite({ mailStatus: "pending" })
		await openInviteList(/^Noor/)
		await screen.findByText("Sending the e-mail…")

		invite.mailStatus = "sent"

		expect(await screen.findByText("Sent by e-mail.")).toBeOnTheScreen()
	})

	test("shows a new code when it is renewed after expiry", async () => {
		const invite = createInvite({ status: "expired" })

		await openInviteList(/^Noor/, "Renew")

		await screen.findByText("The invite has a new code")
		expect(screen.getByText(invite.code)).toBeOnTheScreen()
	})

	test("warns before an open code is replaced", async () => {
		createInvite()

		await openInviteList(/^Noor/, "Renew")

		expect(await screen.findByText(/The old code stops working/)).toBeOnTheScreen()
	})

	test("hides its code once it is revoked", async () => {
		const { code } = createInvite()

		await openInviteList(/^Noor/, "Revoke", "Revoke invite")

		await screen.findByText("This code no longer works.")
		expect(screen.queryByText(code)).toBeNull()
	})

	test("is listed under Joined once it is used", async () => {
		createInvite({ status: "used", usedAt: new Date().toISOString() })
		await openInviteList()
		await screen.findByText("Nobody is waiting to join")

		await chooseOption("Joined")

		expect(await screen.findByText("Noor Haddad")).toBeOnTheScreen()
	})

	test("has no action in an archived class", async () => {
		createInvite()
		environment.schoolClass.archived = true

		await openInviteList(/^Noor/)

		await screen.findByText(/This class is archived/)
		expect(screen.queryByRole("button", { name: /Share|Renew|Revoke/ })).toBeNull()
	})
})

describe("the roster import", () => {
	async function previewRows(...lines: string[]) {
		await openInviteList("Import")
		await pressTab("Paste")
		await fillField("Rows from your spreadsheet", ["Name,E-mail,Class", ...lines].join("\n"))
		await pressButton("Preview")
		await screen.findByText("Nothing is saved yet")
	}

	test("lists the rows with errors first", async () => {
		await previewRows("Ana Lima,,Class 6B", "Ben Oduya")

		const lines = await screen.findAllByText(/^Line \d/)
		expect(lines[0]).toHaveTextContent(/^Line 3/)
	})

	test("filters the rows by outcome", async () => {
		await previewRows("Ana Lima,,Class 6B", "Ben Oduya")

		await chooseOption("Invite (1)")

		expect(await screen.findByText("Ana Lima")).toBeOnTheScreen()
		expect(screen.queryByText("Ben Oduya")).toBeNull()
	})

	test("names the new classes, and creates none before confirmation", async () => {
		await previewRows("Ana Lima,,Class 6B")

		expect(screen.getByText("1 class will be created")).toBeOnTheScreen()
		expect(environment.state.classes).toHaveLength(1)
	})

	test("renders only the visible rows of 5,000", async () => {
		await previewRows(...Array.from({ length: 5000 }, (_, index) => `Student ${index},,Class 6B`))

		expect((await screen.findAllByText(/^Line \d/)).length).toBeLessThan(40)
	})

	test("cannot be confirmed when it changes nothing", async () => {
		await previewRows(`Maya Okafor,${environment.student.email},Class 5A`)

		expect(screen.getByText("This list adds nobody new.")).toBeOnTheScreen()
		expect(screen.queryByRole("button", { name: /^Import \d/ })).toBeNull()
	})

	test("prints the cards of an imported class", async () => {
		await previewRows("Ana Lima,,Class 6B")

		await pressButtons("Import 1 person", "Print cards for Class 6B")

		await waitFor(() =>
			expect(environment.services.documents.printHtml).toHaveBeenCalledWith(
				expect.stringContaining(environment.state.invites[0]!.code),
			),
		)
	})

	test("returns to the invites when it is done", async () => {
		await previewRows("Ana Lima,,Class 6B")

		await pressButtons("Import 1 person", "Done")

		expect(await screen.findByRole("button", { name: /^Ana Lima/ })).toBeOnTheScreen()
	})

	test("shows why a file is refused", async () => {
		const file = { uri: "file:///cache/school.csv", name: "school.csv", mimeType: "text/csv" }
		environment.services.files.uris.add(file.uri)
		environment.services.documents.pickDocument.mockResolvedValue(file)
		const refusal = { code: "too_many_rows", message: "This list has too many rows" }
		environment.respondWith("POST /invites/import", 413, refusal)

		await openInviteList("Import", "Choose a file")

		expect(await screen.findByText(refusal.message)).toBeOnTheScreen()
	})

	test("asks before pasted rows are discarded", async () => {
		await previewRows("Ana Lima,,Class 6B")

		await pressButtons("Back", "Back")

		expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen()
	})
})
