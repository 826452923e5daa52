import { screen } from "@testing-library/react-native"
import { addMission, addRelease, addValue } from "../../dev/fakeServer/missionRecords"
import { listValueMissions } from "../../dev/fakeServer/progress"
import { missionSchema } from "../../helpers/contentSchemas"
import { confirmDeletion, openAdminArea, openAdminForm } from "../support/adminForms"
import { chooseOption, fillField, pressButton, pressRole } from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"

let environment: TestEnvironment

beforeEach(() => {
	environment = createTestEnvironment()
})

test("a new mission starts in the filtered value", async () => {
	const value = addValue(environment.state)
	await openAdminArea(environment, "Missions")
	await chooseOption("Kindness")
	await pressButton("New mission")
	await fillField("Title", "Help out")
	await fillField("Instructions", "Help at home.")
	await fillField("Points", "35")
	await pressRole("checkbox", "Text")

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
	await openAdminForm(environment, "Missions", /^Write a thank-you card/)

	await fillField("Points", "101")
	await pressButton("Save")

	expect(await screen.findByText("Enter a whole number from 1 to 100")).toBeOnTheScreen()
})

test("a mission needs a kind of proof", async () => {
	addMission(environment.state, { proofTypes: ["text"] })
	await openAdminForm(environment, "Missions", /^Write a thank-you card/)

	await pressRole("checkbox", "Text")
	await pressButton("Save")

	expect(await screen.findByText("Choose at least one kind of proof")).toBeOnTheScreen()
})

test("a school without values is led to the value form", async () => {
	await openAdminForm(environment, "Missions", "New mission")

	await pressButton("Add a value first")

	expect(await screen.findByText("New value")).toBeOnTheScreen()
})

test("a school's first value is selected for the mission that it was created from", async () => {
	await openAdminForm(environment, "Missions", "New mission")
	await pressButton("Add a value first")
	await fillField("Name", "Courage")

	await pressButton("Save")

	expect(await screen.findByRole("button", { name: "Value: Courage" })).toBeOnTheScreen()
})

test("deleting a sent mission is refused with the reason", async () => {
	addRelease(environment.state)
	await openAdminForm(environment, "Missions", /^Write a thank-you card/)

	await confirmDeletion("mission")

	expect(await screen.findByText("Can’t delete this mission. Used by 1 class")).toBeOnTheScreen()
})

test("a value's missions can be reordered", async () => {
	const { valueId } = addMission(environment.state, { title: "Greet" })
	addMission(environment.state, { title: "Listen" })
	await openAdminForm(environment, "Missions", "Reorder Kindness missions")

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
