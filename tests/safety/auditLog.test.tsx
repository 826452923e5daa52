import { screen } from "@testing-library/react-native"
import { toPerson } from "../../dev/fakeServer/state"
import { pressButton, renderApp } from "../support/renderApp"
import { createTestEnvironment } from "../support/testEnvironment"

test("the audit log names who did what to whom", async () => {
	const environment = createTestEnvironment()
	environment.state.auditEntries.push({
		id: "entry",
		action: "password_reset_issued",
		staff: toPerson(environment.teacher),
		subject: toPerson(environment.student),
		classId: null,
		className: null,
		createdAt: new Date().toISOString(),
	})
	await renderApp(environment, environment.coordinator)

	await pressButton(/Audit log/)

	expect(
		await screen.findByText("Helena Rocha made a reset code for Maya Okafor"),
	).toBeOnTheScreen()
})
