import { render, screen } from "@testing-library/react-native"
import { PatchGrid } from "../../components/profile/PatchGrid"
import { addPatch } from "../../dev/fakeServer/missionRecords"
import type { Schemas } from "../../types/records"
import { releaseMission } from "../missions/missionScenarios"
import { pressButton, pressTab, renderApp } from "../support/renderApp"
import { createTestEnvironment } from "../support/testEnvironment"

function createPatch(
	name: string,
	ruleMissionsApproved: number,
	awardedAt: string | null = null,
): Schemas["PatchProgress"] {
	const artwork = { icon: "heart", accentColor: "rose", imageKey: null } as const
	return { id: name, valueId: "kindness", name, ruleMissionsApproved, awardedAt, ...artwork }
}

test("earned patches come first, then the locked patch that is closest", () => {
	const patches = [
		createPatch("Distant", 5),
		createPatch("Close", 1),
		createPatch("Earned", 9, new Date().toISOString()),
	]

	render(<PatchGrid patches={patches} progress={[]} />)

	const names = screen.getAllByText(/Distant|Close|Earned/).map(({ props }) => props.children)
	expect(names).toEqual(["Earned", "Close", "Distant"])
})

test("a teacher's profile lists their classes with the term", async () => {
	const environment = createTestEnvironment()
	await renderApp(environment, environment.teacher)

	await pressTab("Profile")

	expect(await screen.findByText(environment.schoolClass.term)).toBeOnTheScreen()
})

test("the sign-out question reminds the user of their sign-in address", async () => {
	const environment = createTestEnvironment()
	await renderApp(environment, environment.student)
	await pressTab("Profile")

	await pressButton("Sign out")

	expect(
		await screen.findByText(
			`Next time, sign in with ${environment.student.email} and your password.`,
		),
	).toBeOnTheScreen()
})

test("a locked patch on a student's profile explains how to earn it", async () => {
	const environment = createTestEnvironment()
	releaseMission(environment)
	addPatch(environment.state, { name: "Kind Heart", ruleMissionsApproved: 2 })
	await renderApp(environment, environment.student)
	await pressTab("Profile")

	await pressButton("Kind Heart, locked, 2 more to go")

	expect(await screen.findByText("Finish 2 Kindness missions to earn it.")).toBeOnTheScreen()
})
