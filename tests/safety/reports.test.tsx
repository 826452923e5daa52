import { screen } from "@testing-library/react-native"
import { toPerson } from "../../dev/fakeServer/state"
import { pressButton, pressTab, renderApp, setOnline } from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"

let environment: TestEnvironment

beforeEach(() => {
	environment = createTestEnvironment()
	environment.state.openReports.push({
		id: "report",
		classId: environment.schoolClass.id,
		className: "Class 5A",
		contentType: "comment",
		postId: null,
		commentId: null,
		reason: "unkind",
		author: toPerson(environment.student),
		reporter: toPerson(environment.classmate),
		text: "Nobody likes your drawing",
		media: null,
		isContentDeleted: true,
		createdAt: new Date().toISOString(),
	})
})

async function openReports() {
	await renderApp(environment, environment.teacher)
	await pressTab("Profile")
	await pressButton("1 to look at")
}

test("a report shows content that its author deleted", async () => {
	await openReports()

	expect(await screen.findByText("Nobody likes your drawing")).toBeOnTheScreen()
	expect(screen.getByText("Deleted by its author")).toBeOnTheScreen()
})

test.each(["Dismiss", "Uphold"])("%s resolves the report", async (buttonName) => {
	await openReports()

	await pressButton(buttonName)

	expect(await screen.findByRole("heading", { name: "All clear" })).toBeOnTheScreen()
})

test("a decision made offline shows as waiting", async () => {
	await openReports()
	await screen.findByText("Nobody likes your drawing")
	await setOnline(environment, false)

	await pressButton("Dismiss")

	expect(await screen.findByText("waiting to upload")).toBeOnTheScreen()
})

test("the audit log names who did what to whom", async () => {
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
