import { act, screen, waitFor } from "@testing-library/react-native"
import { AxiosError } from "axios"
import { addMission, addPatch, addRelease, addValue } from "../../dev/fakeServer/missionRecords"
import { listValueMissions } from "../../dev/fakeServer/progress"
import { addMedia } from "../../dev/fakeServer/routes/media"
import { missionSchema } from "../../helpers/contentSchemas"
import { confirmDeletion, openAdminArea, pressChoice, selectOption } from "../support/adminForms"
import { attachMedia } from "../support/media"
import { fillField, pressButton } from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"

let environment: TestEnvironment

beforeEach(() => {
	environment = createTestEnvironment()
})

async function openForm(areaTitle: string, buttonName: string | RegExp) {
	await openAdminArea(environment, areaTitle)
	await pressButton(buttonName)
}

function getValueNames() {
	return [...environment.state.values].sort((a, b) => a.order - b.order).map(({ name }) => name)
}

describe("an admin form", () => {
	test("keeps what was typed when saving offline fails", async () => {
		await openForm("Values", "New value")
		await fillField("Name", "Courage")
		act(() => environment.services.network.setOnline(false))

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
			await openForm("Values", "New value")
			await fillField("Name", "Courage")
			await pressButton("Save")
			await screen.findByText(/taking too long/)
			stopDropping()
		}

		test("creates one record when it is saved again", async () => {
			await saveWithoutResponse()

			await pressButton("Save")

			await screen.findByText("Value saved")
			expect(getValueNames()).toEqual(["Courage"])
		})

		test("does not drop a later edit as a replay", async () => {
			await saveWithoutResponse()
			await fillField("Name", "Honesty")

			await pressButton("Save")

			await screen.findByText("Value saved")
			expect(getValueNames()).toContain("Honesty")
		})

		test("leaves the record in the list when it is discarded", async () => {
			await saveWithoutResponse()

			await pressButton("Back")
			await pressButton("Discard")

			expect(await screen.findByRole("button", { name: /^Courage/ })).toBeOnTheScreen()
		})
	})

	test("asks before discarding an edit", async () => {
		await openForm("Values", "New value")
		await pressChoice("radio", "Purple")

		await pressButton("Back")

		expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen()
	})

	test("saves its edits without undoing a change made elsewhere", async () => {
		const value = addValue(environment.state)
		await openForm("Values", /^Kindness/)
		await fillField("Name", "Caring")
		await pressChoice("radio", "Purple")
		value.description = "Written elsewhere"
		act(() => environment.services.network.setOnline(false))
		act(() => environment.services.network.setOnline(true))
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
		await openForm("Values", /^Kindness/)

		await pressButton("Delete value")
		await pressButton("Cancel")

		await waitFor(() => expect(screen.queryByText("Delete this value?")).not.toBeOnTheScreen())
		expect(getValueNames()).toEqual(["Kindness"])
	})
})

describe("values", () => {
	test("a new value keeps its icon and colour", async () => {
		await openForm("Values", "New value")
		await fillField("Name", " Courage ")
		await pressChoice("radio", "Flame")
		await pressChoice("radio", "Purple")

		await pressButton("Save")

		await screen.findByRole("button", { name: /^Courage/ })
		const expected = { name: "Courage", icon: "flame", accentColor: "violet" }
		expect(environment.state.values).toMatchObject([expected])
	})

	test("an unused value can be deleted", async () => {
		addValue(environment.state)
		await openForm("Values", /^Kindness/)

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
		await openForm("Values", "Reorder")

		await pressButton("Move Teamwork up")
		await pressButton("Move Kindness down")
		await pressButton("Save order")

		await screen.findByText("Order saved")
		expect(getValueNames()).toEqual(["Teamwork", "Kindness", "Courage"])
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
		expect(getValueNames()).toEqual(["Courage", "Kindness", "Teamwork"])
	})
})

describe("missions", () => {
	test("a new mission starts in the filtered value", async () => {
		const value = addValue(environment.state)
		await openAdminArea(environment, "Missions")
		await pressChoice("radio", "Kindness")
		await pressButton("New mission")
		await fillField("Title", "Help out")
		await fillField("Instructions", "Help at home.")
		await fillField("Points", "35")
		await pressChoice("checkbox", "Text")

		await pressButton("Save")

		await screen.findByText("Mission saved")
		const expected = { valueId: value.id, points: 35, proofTypes: ["photo"] }
		expect(environment.state.missions).toMatchObject([expected])
	})

	test.each(["", "0", "2.5", "ten"])("points of %j are invalid", (points) => {
		const validatePoints = () => missionSchema.validateSyncAt("points", { points })

		expect(validatePoints).toThrow("Enter a whole number from 1 to 100")
	})

	test("more than 100 points are refused", async () => {
		addMission(environment.state)
		await openForm("Missions", /^Write a thank-you card/)

		await fillField("Points", "101")
		await pressButton("Save")

		expect(await screen.findByText("Enter a whole number from 1 to 100")).toBeOnTheScreen()
	})

	test("a mission needs a kind of proof", async () => {
		addMission(environment.state, { proofTypes: ["text"] })
		await openForm("Missions", /^Write a thank-you card/)

		await pressChoice("checkbox", "Text")
		await pressButton("Save")

		expect(await screen.findByText("Choose at least one kind of proof")).toBeOnTheScreen()
	})

	test("a school without values is led to the value form", async () => {
		await openForm("Missions", "New mission")

		await pressButton("Add a value first")

		expect(await screen.findByText("New value")).toBeOnTheScreen()
	})

	test("a school's first value is selected for the mission that it was created from", async () => {
		await openForm("Missions", "New mission")
		await pressButton("Add a value first")
		await fillField("Name", "Courage")

		await pressButton("Save")

		expect(await screen.findByRole("button", { name: "Value: Courage" })).toBeOnTheScreen()
	})

	test("deleting a sent mission is refused with the reason", async () => {
		addRelease(environment.state)
		await openForm("Missions", /^Write a thank-you card/)

		await confirmDeletion("mission")

		expect(await screen.findByText("Can’t delete this mission. Used by 1 class")).toBeOnTheScreen()
	})

	test("a value's missions can be reordered", async () => {
		const { valueId } = addMission(environment.state, { title: "Greet" })
		addMission(environment.state, { title: "Listen" })
		await openForm("Missions", "Reorder")
		await pressButton(/2 missions$/)

		await pressButton("Move Listen up")
		await pressButton("Save order")

		await screen.findByText("Order saved")
		const titles = listValueMissions(environment.state, valueId).map(({ title }) => title)
		expect(titles).toEqual(["Listen", "Greet"])
	})

	test("a list of 360 missions mounts only the rows near the viewport", async () => {
		for (let index = 0; index < 360; index++)
			addMission(environment.state, { title: `Task ${index}` })

		await openAdminArea(environment, "Missions")

		expect((await screen.findAllByText(/^Task \d/)).length).toBeLessThan(30)
	})
})

describe("patches", () => {
	test("a new patch keeps its uploaded picture", async () => {
		addValue(environment.state)
		await openForm("Patches", "New patch")
		await selectOption("Value", "Kindness")
		await fillField("Name", "Kind Heart")
		await attachMedia(environment, "photo")
		await screen.findByRole("button", { name: "Remove picture" })

		await pressButton("Save")

		await screen.findByText("Patch saved")
		expect(environment.state.patches[0]!.imageKey).toBe(environment.state.media[0]!.mediaKey)
	})

	test("an icon can replace the picture", async () => {
		const imageKey = addMedia(environment.state, "photo").mediaKey
		const patch = addPatch(environment.state, { imageKey })
		await openForm("Patches", /^Kind Heart/)

		await pressButton("Remove picture")
		await pressChoice("radio", "Trophy")
		await pressButton("Save")

		await screen.findByText("Patch saved")
		expect(patch).toMatchObject({ imageKey: null, icon: "trophy" })
	})

	test("a rule above the value's mission count gets a warning", async () => {
		addMission(environment.state)
		addPatch(environment.state)
		await openForm("Patches", /^Kind Heart/)

		await fillField("Approved missions needed", "2")

		expect(await screen.findByText(/^Kindness has 1 mission, so nobody/)).toBeOnTheScreen()
	})

	test("the list shows only the selected value's patches", async () => {
		addPatch(environment.state)
		addValue(environment.state, { name: "Courage" })
		await openAdminArea(environment, "Patches")

		await pressChoice("radio", "Courage")

		expect(await screen.findByText("No patches yet")).toBeOnTheScreen()
	})
})
