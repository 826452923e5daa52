import { screen, waitFor } from "@testing-library/react-native"
import { addValue } from "../../dev/fakeServer/missionRecords"
import { confirmDeletion, openAdminArea, openAdminForm } from "../support/adminForms"
import { chooseOption, fillField, pressButton } from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"

let environment: TestEnvironment

beforeEach(() => {
	environment = createTestEnvironment()
})

function listOrderedNames() {
	return [...environment.state.values].sort((a, b) => a.order - b.order).map(({ name }) => name)
}

test("a new value keeps its icon and colour", async () => {
	await openAdminForm(environment, "Values", "New value")
	await fillField("Name", " Courage ")
	await chooseOption("Flame")
	await chooseOption("Purple")

	await pressButton("Save")

	await screen.findByRole("button", { name: /^Courage/ })
	const expected = { name: "Courage", icon: "flame", accentColor: "violet" }
	expect(environment.state.values).toMatchObject([expected])
})

test("an unused value can be deleted", async () => {
	addValue(environment.state)
	await openAdminForm(environment, "Values", /^Kindness/)

	await confirmDeletion("value")

	expect(await screen.findByText("No values yet")).toBeOnTheScreen()
})

test("a search without a match says so", async () => {
	addValue(environment.state)
	await openAdminArea(environment, "Values")

	await fillField("Search values", "honesty")

	expect(await screen.findByText("Nothing matches")).toBeOnTheScreen()
})

test("values can be reordered", async () => {
	for (const name of ["Kindness", "Courage", "Teamwork"]) addValue(environment.state, { name })
	await openAdminForm(environment, "Values", "Reorder")

	await pressButton("Move Teamwork up")
	await pressButton("Move Kindness down")
	await pressButton("Save order")

	await screen.findByText("Order saved")
	expect(listOrderedNames()).toEqual(["Teamwork", "Kindness", "Courage"])
})

test("a new order survives a value that was added meanwhile", async () => {
	for (const name of ["Kindness", "Courage"]) addValue(environment.state, { name })
	await openAdminArea(environment, "Values")
	await screen.findByText("Courage")
	environment.requestLines.length = 0
	await pressButton("Reorder")
	await waitFor(() => expect(environment.requestLines).toContain("GET /values"))
	await pressButton("Move Courage up")
	addValue(environment.state, { name: "Teamwork" })
	await pressButton("Save order")
	await screen.findByText("The list has changed. Try again.")

	await pressButton("Save order")

	await screen.findByText("Order saved")
	expect(listOrderedNames()).toEqual(["Courage", "Kindness", "Teamwork"])
})
