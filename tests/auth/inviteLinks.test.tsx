import { screen } from "@testing-library/react-native"
import { addInvite } from "../../dev/fakeServer/inviteRecords"
import { pressButton, renderApp, runAndFlush } from "../support/renderApp"
import { createTestEnvironment } from "../support/testEnvironment"

test("a second link replaces the one that a signed-in user has not answered", async () => {
	const environment = createTestEnvironment()
	const { state, schoolClass, student, services } = environment
	addInvite(state, { code: "AAAA-AAAA-AAAA", name: "Noor Haddad", classId: schoolClass.id })
	addInvite(state, { code: "BBBB-BBBB-BBBB", name: "Sami Haddad", classId: schoolClass.id })
	await renderApp(environment, student)
	await runAndFlush(() => services.links.openUrl("kindpatch://invite/AAAA-AAAA-AAAA"))
	await runAndFlush(() => services.links.openUrl("kindpatch://invite/BBBB-BBBB-BBBB"))

	await pressButton("Sign out and use invite")

	expect(await screen.findByLabelText("Your name")).toHaveDisplayValue("Sami Haddad")
})
