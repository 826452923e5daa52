import { screen } from "@testing-library/react-native"
import { addMission, addPatch, addValue } from "../../dev/fakeServer/missionRecords"
import { addMedia } from "../../dev/fakeServer/routes/media"
import { openAdminArea, openAdminForm, selectOption } from "../support/adminForms"
import { attachMedia } from "../support/media"
import { chooseOption, fillField, pressButton } from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"

let environment: TestEnvironment

beforeEach(() => {
	environment = createTestEnvironment()
})

test("a new patch keeps its uploaded picture", async () => {
	addValue(environment.state)
	await openAdminForm(environment, "Patches", "New patch")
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
	await openAdminForm(environment, "Patches", /^Kind Heart/)

	await pressButton("Remove picture")
	await chooseOption("Trophy")
	await pressButton("Save")

	await screen.findByText("Patch saved")
	expect(patch).toMatchObject({ imageKey: null, icon: "trophy" })
})

test("a rule above the value's mission count gets a warning", async () => {
	addMission(environment.state)
	addPatch(environment.state)
	await openAdminForm(environment, "Patches", /^Kind Heart/)

	await fillField("Approved missions needed", "2")

	expect(await screen.findByText(/^Kindness has 1 mission, so nobody/)).toBeOnTheScreen()
})

test("the list shows only the selected value's patches", async () => {
	addPatch(environment.state)
	addValue(environment.state, { name: "Courage" })
	await openAdminArea(environment, "Patches")

	await chooseOption("Courage")

	expect(await screen.findByText("No patches yet")).toBeOnTheScreen()
})
