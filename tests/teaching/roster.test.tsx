import { fireEvent, screen, waitFor } from "@testing-library/react-native"
import dayjs from "dayjs"
import { addRelease, addSubmission } from "../../dev/fakeServer/missionRecords"
import { enrollUser } from "../../dev/fakeServer/state"
import { describeLastActivity } from "../../helpers/roster"
import {
	chooseOption,
	fillField,
	pressButton,
	pressTab,
	renderApp,
	runAndFlush,
	setOnline,
} from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"

let environment: TestEnvironment

beforeEach(() => {
	environment = createTestEnvironment()
})

async function openRoster() {
	await renderApp(environment, environment.teacher)
	await pressTab("Roster")
	await screen.findByLabelText("Search 2 students")
}

function listFirstNames() {
	return screen.getAllByText(/^(Maya|Theo) /).map(({ props }) => props.children.split(" ")[0])
}

test("a row shows points, patches and last activity", async () => {
	const { state, student } = environment
	addSubmission(state, addRelease(state), student, { status: "approved" })

	await openRoster()

	expect(screen.getByLabelText("Maya Okafor, 20 points, 0 patches, Active today")).toBeOnTheScreen()
})

test.each([
	[1, "Active yesterday"],
	[9, "Active 9 days ago"],
	[40, `Active ${dayjs().subtract(40, "day").format("MMM D")}`],
])("activity %i days ago reads %s", (dayCount, expectedText) => {
	expect(describeLastActivity(dayjs().subtract(dayCount, "day").toISOString())).toBe(expectedText)
})

test("a search ignores case and accents", async () => {
	await openRoster()

	await fillField("Search 2 students", "THÉO")

	expect(listFirstNames()).toEqual(["Theo"])
})

test("a search without a match can be cleared", async () => {
	await openRoster()
	await fillField("Search 2 students", "nobody")

	await pressButton("Show everyone")

	expect(listFirstNames()).toEqual(["Maya", "Theo"])
})

test.each([
	["Most points", ["Theo", "Maya"]],
	["Most patches", ["Maya", "Theo"]],
	["Least recently active", ["Maya", "Theo"]],
])("sorting by %s gives %j", async (order, expectedNames) => {
	const { state, classmate } = environment
	addSubmission(state, addRelease(state), classmate, { status: "approved" })
	await openRoster()
	await pressButton("Sort: Name")

	await chooseOption(order)

	expect(listFirstNames()).toEqual(expectedNames)
})

test("the export shares the class's CSV file", async () => {
	await openRoster()

	await pressButton("Export as CSV")

	expect(environment.services.documents.shareDownload).toHaveBeenCalledWith(
		{
			uri: `${environment.services.apiUrl}/roster/export?classId=${environment.schoolClass.id}&delimiter=%2C`,
			headers: { Authorization: expect.stringMatching(/^Bearer /) },
		},
		"Class 5A roster.csv",
		"text/csv",
	)
})

test("an offline export asks for a connection", async () => {
	await openRoster()
	await setOnline(environment, false)

	await pressButton("Export as CSV")

	expect(screen.getByText("Connect to the internet to export the roster.")).toBeOnTheScreen()
})

test("a teaching coordinator finds the roster under Teaching", async () => {
	enrollUser(environment.coordinator, environment.schoolClass)
	await renderApp(environment, environment.coordinator)

	await pressTab("Teaching")
	await pressTab("Roster")

	expect(await screen.findByRole("button", { name: /^Maya Okafor/ })).toBeOnTheScreen()
})

test("an offline mute shows at once, then uploads", async () => {
	await openRoster()
	await pressButton(/^Maya Okafor/)
	const muteSwitch = await screen.findByRole("switch", { name: /Mute/ })
	await setOnline(environment, false)
	await runAndFlush(() => fireEvent.press(muteSwitch))
	await screen.findByText("waiting to upload")
	await pressButton("Back")
	expect(screen.getByText(/^Muted/)).toBeOnTheScreen()

	await setOnline(environment, true)

	await waitFor(() => expect(environment.student.classes[0]?.isMuted).toBe(true))
})

test("a teacher removes a student's photo", async () => {
	environment.student.photoKey = "maya-photo"
	await openRoster()
	await pressButton(/^Maya Okafor/)

	await pressButton("Remove photo")
	await pressButton("Remove")

	await waitFor(() => expect(environment.student.photoKey).toBeNull())
})

test("a teacher issues a reset code from the profile", async () => {
	await openRoster()
	await pressButton(/^Maya Okafor/)

	await pressButton(/^Reset code/)
	await pressButton("Create code")

	expect(await screen.findByText(/It works once/)).toBeOnTheScreen()
})

test("an archived class's profile has no teacher tools", async () => {
	environment.teacher.classes[0]!.archived = true
	await openRoster()

	await pressButton(/^Maya Okafor/)
	await screen.findByText(environment.student.email)

	expect(screen.queryByText("Teacher tools")).toBeNull()
})
