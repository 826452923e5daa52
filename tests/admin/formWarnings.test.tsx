import { screen } from "@testing-library/react-native"
import { AccessibilityInfo } from "react-native"
import { addInvite } from "../../dev/fakeServer/inviteRecords"
import { addMission, addRelease } from "../../dev/fakeServer/missionRecords"
import { openAdminForm, selectOption } from "../support/adminForms"
import { pressButtons, renderApp } from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"

let environment: TestEnvironment

beforeEach(() => {
	environment = createTestEnvironment()
})

function expectAnnouncement(pattern: RegExp): void {
	expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
		expect.stringMatching(pattern),
	)
}

test("the points of a mission that was sent say whom a change affects", async () => {
	addRelease(environment.state, { missionId: addMission(environment.state, { title: "Greet" }).id })

	await openAdminForm(environment, "Missions", /^Greet/)

	expect(await screen.findByText(/applies to students who already finished/)).toBeOnTheScreen()
})

describe("the refusal to delete a class that is in use", () => {
	beforeEach(async () => {
		await openAdminForm(environment, "Classes", /^Class 5A/)
		await pressButtons("Edit class", "Delete class", "Delete")
	})

	test("suggests archiving", async () => {
		expect(await screen.findByText("You can archive it instead.")).toBeOnTheScreen()
	})

	test("can be dismissed", async () => {
		await pressButtons("OK")

		expect(screen.queryByText(/^Can’t delete/)).toBeNull()
	})
})

test("the warning about a role change is announced", async () => {
	await openAdminForm(environment, "Users", /^Maya/)
	await pressButtons("Edit user")

	await selectOption("Role", "Teacher")

	expectAnnouncement(/from all their classes/)
})

test("a failed e-mail is announced", async () => {
	addInvite(environment.state, { mailStatus: "failed" })
	await renderApp(environment, environment.coordinator)

	await pressButtons(/^Invites/)

	await screen.findByRole("button", { name: "Send again" })
	expectAnnouncement(/could not be sent/)
})

test("the refusal to delete an archived class does not suggest archiving", async () => {
	environment.schoolClass.archived = true
	await openAdminForm(environment, "Classes", /^Class 5A/)

	await pressButtons("Edit class", "Delete class", "Delete")

	await screen.findByText(/^Can’t delete this class/)
	expect(screen.queryByText("You can archive it instead.")).toBeNull()
})
