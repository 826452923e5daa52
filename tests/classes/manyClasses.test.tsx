import { screen, waitFor } from "@testing-library/react-native"
import { Keyboard } from "react-native"
import { addLesson } from "../../dev/fakeServer/contentRecords"
import { addClass, enrollUser } from "../../dev/fakeServer/state"
import { CLASS_PAGE_SIZE } from "../../hooks/useSchoolClasses"
import type { Schemas } from "../../types/records"
import { addNotification } from "../notifications/support"
import { openAdminScreen } from "../support/adminForms"
import {
	chooseOption,
	fillField,
	pressButton,
	pressButtons,
	pressTab,
	renderApp,
	setOnline,
} from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"

let environment: TestEnvironment
/** On the second page. */
let zebraClass: Schemas["ClassSummary"]

beforeEach(() => {
	environment = createTestEnvironment()
	for (let index = 0; index < CLASS_PAGE_SIZE; index++) {
		addClass(environment.state, { name: `Group ${index}` })
	}
	zebraClass = addClass(environment.state, { name: "Zebras" })
})

async function openClassPicker() {
	await renderApp(environment, environment.coordinator)
	await pressTab("Mural")
	await pressButton(/Change class/)
}

async function searchAndChooseZebras() {
	await fillField("Search classes", "zeb")
	await chooseOption(/^Zebras/)
}

test("the app starts with one page of classes", async () => {
	await openAdminScreen(environment)
	await screen.findByText("42 active")

	const classRequests = environment.requestLines.filter((line) => line.startsWith("GET /classes"))
	expect(classRequests).toEqual([`GET /classes?limit=${CLASS_PAGE_SIZE}`])
})

describe("the class picker", () => {
	test("a class from a later page is still active after an offline restart", async () => {
		await openClassPicker()
		await searchAndChooseZebras()
		await screen.findByRole("button", { name: /Zebras · Spring. Change class/ })
		screen.unmount()
		await setOnline(environment, false)

		await renderApp(environment)
		await pressTab("Mural")

		expect(screen.getByRole("button", { name: /Zebras · Spring. Change class/ })).toBeOnTheScreen()
	})

	test("keeps the active class if the chosen one does not load", async () => {
		environment.respondWith(`GET /classes/${zebraClass.id}`, 404, { code: "gone", message: "Gone" })
		await openClassPicker()

		await searchAndChooseZebras()

		await screen.findByText("Gone")
		await pressButton("Back")
		expect(
			screen.getByRole("button", { name: /Class 5A · Spring. Change class/ }),
		).toBeOnTheScreen()
	})

	test("lists the coordinator’s own class first", async () => {
		enrollUser(environment.coordinator, zebraClass)

		await openClassPicker()

		expect((await screen.findAllByRole("radio"))[0]).toHaveTextContent(/Zebras/)
	})
})

describe("a notification from a class on a later page", () => {
	async function openNotification() {
		addNotification(environment, {
			userId: environment.coordinator.id,
			kind: "post_hidden",
			classId: zebraClass.id,
		})
		await openAdminScreen(environment, "Inbox, 1 unread", /was hidden/)
	}

	test("switches to that class", async () => {
		await openNotification()

		expect(await screen.findByRole("button", { name: /Zebras.+Change class/ })).toBeOnTheScreen()
	})

	test("keeps the active class if that class does not load", async () => {
		environment.respondWith(`GET /classes/${zebraClass.id}`, 404, { code: "gone", message: "Gone" })

		await openNotification()

		expect(await screen.findByRole("button", { name: /Class 5A.+Change class/ })).toBeOnTheScreen()
	})
})

describe("the class list", () => {
	test("searches the whole school", async () => {
		await openAdminScreen(environment, /^Classes/)

		await fillField("Search classes", "zeb")

		expect(await screen.findByText("Zebras · Spring")).toBeOnTheScreen()
		expect(screen.queryByText("Class 5A · Spring")).toBeNull()
	})

	test("does not show the previous rows as the result of a failed search", async () => {
		await openAdminScreen(environment, /^Classes/)
		await screen.findByText("Class 5A · Spring")
		await setOnline(environment, false)

		await fillField("Search classes", "zeb")

		expect(await screen.findByText("Not saved on this phone yet")).toBeOnTheScreen()
	})
})

describe("a class field", () => {
	test("takes the class that was chosen in the search", async () => {
		await openAdminScreen(environment, /^Invites/, "Invite someone", "Class: Choose")
		await searchAndChooseZebras()
		await screen.findByRole("button", { name: "Class: Zebras · Spring" })

		await fillField("Name", "Noor Haddad")
		await pressButton("Create invite")

		await waitFor(() => expect(environment.state.invites[0]?.classId).toBe(zebraClass.id))
	})

	test("closes the form’s keyboard when the search opens", async () => {
		await openAdminScreen(environment, /^Invites/, "Invite someone")
		const dismissKeyboard = jest.spyOn(Keyboard, "dismiss")

		await pressButton("Class: Choose")

		expect(dismissKeyboard).toHaveBeenCalledTimes(1)
	})

	test("can be cleared where the class is optional", async () => {
		await openAdminScreen(environment, /^Invites/, "Invite someone")
		await pressTab("Teacher")
		await pressButton("Class: No class")
		await searchAndChooseZebras()

		await pressButton("Class: Zebras · Spring")
		await chooseOption("No class")

		expect(await screen.findByRole("button", { name: "Class: No class" })).toBeOnTheScreen()
	})

	test("does not offer an archived class", async () => {
		zebraClass.archived = true
		await openAdminScreen(environment, /^Invites/, "Invite someone", "Class: Choose")

		await fillField("Search classes", "zeb")

		expect(await screen.findByText("No class matches")).toBeOnTheScreen()
	})

	test("needs no search while the active classes fit on one page", async () => {
		for (const schoolClass of environment.state.classes.slice(1)) schoolClass.archived = true

		await openAdminScreen(environment, /^Invites/, "Invite someone", "Class: Choose")

		expect(await screen.findByRole("radio", { name: /^Class 5A/ })).toBeOnTheScreen()
		expect(screen.queryByLabelText("Search classes")).toBeNull()
	})
})

test("a student moves to the class that was chosen in the search", async () => {
	await openAdminScreen(environment, /^Classes/, /^Class 5A/, /^Maya/, /^Move to another class/)

	await searchAndChooseZebras()

	await screen.findByText("Maya Okafor moved to Zebras")
	expect(environment.student.classes.map(({ id }) => id)).toEqual([zebraClass.id])
})

test("the lesson list narrows to the class that was chosen in the search", async () => {
	addLesson(environment.state, { title: "Sharing" })
	addLesson(environment.state, { title: "Stripes", classId: zebraClass.id })
	await openAdminScreen(environment, /^Lessons/)
	await chooseOption("One class")

	await searchAndChooseZebras()

	await screen.findByRole("radio", { name: "Zebras · Spring" })
	expect(await screen.findByText("Stripes")).toBeOnTheScreen()
	expect(screen.queryByText("Sharing")).toBeNull()
})

test("a lesson is copied to all classes that match a search", async () => {
	const otherClass = addClass(environment.state, { name: "Zebus" })
	addLesson(environment.state, { title: "Sharing" })
	await openAdminScreen(environment, /^Lessons/, "Copy Sharing", "Choose classes")

	await fillField("Search classes", "zeb")
	await pressButtons("Select all 2", "Done · 2 classes", "Make copies")

	await waitFor(() =>
		expect(environment.state.lessons.slice(1).map(({ classId }) => classId)).toEqual([
			zebraClass.id,
			otherClass.id,
		]),
	)
})
