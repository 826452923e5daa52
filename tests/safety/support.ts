import { toPerson } from "../../dev/fakeServer/state"
import type { Schemas } from "../../types/records"
import { pressButton, pressTab, renderApp } from "../support/renderApp"
import type { TestEnvironment } from "../support/testEnvironment"

/** Defaults to the classmate's report of a comment that the student has deleted. */
export function addReport(
	environment: TestEnvironment,
	overrides: Partial<Schemas["OpenReport"]> = {},
) {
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
		...overrides,
	})
}

export async function openReports(environment: TestEnvironment) {
	await renderApp(environment, environment.teacher)
	await pressTab("Profile")
	await pressButton("1 to look at")
}
