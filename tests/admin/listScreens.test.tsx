import { screen } from "@testing-library/react-native"
import { AccessibilityInfo } from "react-native"
import { useKeyboardState } from "react-native-keyboard-controller"
import { addInvite } from "../../dev/fakeServer/inviteRecords"
import { addMission, addValue } from "../../dev/fakeServer/missionRecords"
import { addUser } from "../../dev/fakeServer/state"
import { openAdminArea } from "../support/adminForms"
import { chooseOption, fillField, pressButtons, renderApp } from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"

const SERVER_ERROR = { code: "internal_error", message: "Failed" }

let environment: TestEnvironment

beforeEach(() => {
	environment = createTestEnvironment()
})

test("the areas open although the summary failed to load", async () => {
	environment.respondWith("GET /school/summary", 500, SERVER_ERROR)
	await renderApp(environment, environment.coordinator)
	await screen.findByText("The counts didn’t load")

	await pressButtons("Users")

	expect(await screen.findByText("Maya Okafor")).toBeOnTheScreen()
})

test("a search without results is announced", async () => {
	await openAdminArea(environment, "Users")

	await fillField("Search by name or e-mail", "quentin")

	await screen.findByText("Nothing matches")
	expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Nothing matches")
})

test("an empty role filter names the role", async () => {
	environment.state.users = environment.state.users.filter(({ role }) => role !== "teacher")
	await openAdminArea(environment, "Users")

	await chooseOption("Teachers")

	expect(await screen.findByText("No teachers yet")).toBeOnTheScreen()
})

test("a filter that fails to load does not show the rows of the previous one", async () => {
	addInvite(environment.state, { name: "Noor Haddad" })
	await renderApp(environment, environment.coordinator)
	await pressButtons(/^Invites/)
	await screen.findByText("Noor Haddad")
	environment.respondWith("GET /invites", 500, SERVER_ERROR)

	await chooseOption("Revoked")

	expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen()
	expect(screen.queryByText("Noor Haddad")).toBeNull()
})

test("the member picker does not offer to add a deactivated user", async () => {
	addUser(environment.state, { name: "Sam Rivera", deactivatedAt: new Date().toISOString() })
	await openAdminArea(environment, "Classes")

	await pressButtons(/^Class 5A/, "Add people", "Add someone with an account")

	expect(await screen.findByText("Deactivated")).toBeOnTheScreen()
	expect(screen.queryByRole("button", { name: "Add Sam Rivera" })).toBeNull()
})

describe("with the keyboard open", () => {
	const mockedHook = jest.mocked(useKeyboardState)
	const defaultImplementation = mockedHook.getMockImplementation()

	beforeEach(() => {
		const state = { isVisible: true, height: 300 }
		mockedHook.mockImplementation((selector) => selector?.(state as never))
	})

	afterEach(() => mockedHook.mockImplementation(defaultImplementation))

	test("the create button makes room for the results", async () => {
		await openAdminArea(environment, "Users")

		await screen.findByText("Maya Okafor")
		expect(screen.queryByRole("button", { name: "Invite someone" })).toBeNull()
	})
})

describe("the mission list", () => {
	beforeEach(() => {
		const kindness = addValue(environment.state, { name: "Kindness" })
		const courage = addValue(environment.state, { name: "Courage" })
		addMission(environment.state, { title: "Greet", valueId: kindness.id })
		addMission(environment.state, { title: "Listen", valueId: kindness.id })
		addMission(environment.state, { title: "Speak up", valueId: courage.id })
	})

	test("has one heading for each value", async () => {
		await openAdminArea(environment, "Missions")

		expect(await screen.findAllByRole("heading", { name: /^(Kindness|Courage)$/ })).toHaveLength(2)
	})

	test("offers to reorder only a value with several missions", async () => {
		await openAdminArea(environment, "Missions")

		await screen.findByRole("button", { name: "Reorder Kindness missions" })
		expect(screen.queryByRole("button", { name: "Reorder Courage missions" })).toBeNull()
	})
})
