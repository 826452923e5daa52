import { screen, waitFor } from "@testing-library/react-native"
import { AxiosError } from "axios"
import { addValue } from "../../dev/fakeServer/missionRecords"
import { openAdminArea, openAdminForm } from "../support/adminForms"
import { chooseOption, fillField, pressButton, setOnline } from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"

let environment: TestEnvironment

beforeEach(() => {
	environment = createTestEnvironment()
})

const listValueNames = () => environment.state.values.map(({ name }) => name)

describe("an admin form", () => {
	test("keeps what was typed when saving offline fails", async () => {
		await openAdminForm(environment, "Values", "New value")
		await fillField("Name", "Courage")
		await setOnline(environment, false)

		await pressButton("Save")

		expect(await screen.findByText(/^No connection/)).toBeOnTheScreen()
		expect(screen.getByLabelText("Name")).toHaveDisplayValue("Courage")
	})

	describe("whose first response was lost", () => {
		async function saveWithoutResponse() {
			const stopDropping = environment.intercept("POST /values", async (config, forward) => {
				await forward(config)
				throw new AxiosError("timeout", AxiosError.ETIMEDOUT)
			})
			await openAdminForm(environment, "Values", "New value")
			await fillField("Name", "Courage")
			await pressButton("Save")
			await screen.findByText(/taking too long/)
			stopDropping()
		}

		test("creates one record when it is saved again", async () => {
			await saveWithoutResponse()

			await pressButton("Save")

			await screen.findByText("Value saved")
			expect(listValueNames()).toEqual(["Courage"])
		})

		test("does not drop a later edit as a replay", async () => {
			await saveWithoutResponse()
			await fillField("Name", "Honesty")

			await pressButton("Save")

			await screen.findByText("Value saved")
			expect(listValueNames()).toContain("Honesty")
		})

		test("leaves the record in the list when it is discarded", async () => {
			await saveWithoutResponse()

			await pressButton("Back")
			await pressButton("Discard")

			expect(await screen.findByRole("button", { name: /^Courage/ })).toBeOnTheScreen()
		})
	})

	test("asks before discarding an edit", async () => {
		await openAdminForm(environment, "Values", "New value")
		await chooseOption("Purple")

		await pressButton("Back")

		expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen()
	})

	test("saves its edits without undoing a change made elsewhere", async () => {
		const value = addValue(environment.state)
		await openAdminForm(environment, "Values", /^Kindness/)
		await fillField("Name", "Caring")
		await chooseOption("Purple")
		value.description = "Written elsewhere"
		await setOnline(environment, false)
		await setOnline(environment, true)
		await screen.findByDisplayValue("Written elsewhere")

		await pressButton("Save")

		await screen.findByText("Value saved")
		const expected = { name: "Caring", accentColor: "violet", description: "Written elsewhere" }
		expect(value).toMatchObject(expected)
	})

	test("says when its record was deleted elsewhere", async () => {
		addValue(environment.state)
		await openAdminArea(environment, "Values")
		await screen.findByText("Kindness")
		environment.state.values = []

		await pressButton(/^Kindness/)

		expect(await screen.findByText("This value is no longer available")).toBeOnTheScreen()
	})

	test("deletes nothing without confirmation", async () => {
		addValue(environment.state)
		await openAdminForm(environment, "Values", /^Kindness/)

		await pressButton("Delete value")
		await pressButton("Cancel")

		await waitFor(() => expect(screen.queryByText("Delete this value?")).not.toBeOnTheScreen())
		expect(listValueNames()).toEqual(["Kindness"])
	})
})
