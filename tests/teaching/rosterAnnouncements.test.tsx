import { screen, waitFor } from "@testing-library/react-native"
import { AccessibilityInfo } from "react-native"
import {
	chooseOption,
	fillField,
	pressButton,
	pressButtons,
	pressTab,
	renderApp,
} from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility)

let environment: TestEnvironment

beforeEach(() => {
	environment = createTestEnvironment()
	announce.mockClear()
})

async function openRoster() {
	await renderApp(environment, environment.teacher)
	await pressTab("Roster")
}

test("an order other than by name is stated above the list", async () => {
	await openRoster()
	await pressButton("Sort: Name")

	await chooseOption("Most points")

	expect(await screen.findByText("Most points first")).toBeOnTheScreen()
})

test("a search announces its result count", async () => {
	await openRoster()

	await fillField("Search 2 students", "maya")

	await waitFor(() => expect(announce).toHaveBeenCalledWith("1 student found"))
})

test("a reset code is announced character by character", async () => {
	await openRoster()

	await pressButtons(/^Maya Okafor/, /^Reset code/, "Create code")

	await waitFor(() =>
		expect(announce).toHaveBeenCalledWith(expect.stringMatching(/^The code is( \S){14}$/)),
	)
})

test("a photo's removal is announced", async () => {
	environment.student.photoKey = "maya-photo"
	await openRoster()

	await pressButtons(/^Maya Okafor/, "Remove photo", "Remove")

	await waitFor(() => expect(announce).toHaveBeenCalledWith("Removing Maya’s photo"))
})
