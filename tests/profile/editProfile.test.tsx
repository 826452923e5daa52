import { screen, waitFor } from "@testing-library/react-native"
import { addMedia } from "../../dev/fakeServer/routes/media"
import { attachMedia } from "../support/media"
import {
	fillField,
	pressButton,
	pressTab,
	pressTwice,
	renderApp,
	setOnline,
} from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"

let environment: TestEnvironment

beforeEach(() => {
	environment = createTestEnvironment()
})

async function openForm() {
	await renderApp(environment, environment.student)
	await pressTab("Profile")
	await pressButton("Edit profile")
}

test("saving a phone number keeps the photo", async () => {
	const photoKey = (environment.student.photoKey = addMedia(environment.state, "photo").mediaKey)
	await openForm()
	await fillField("Phone", " +1 555 0142 ")

	await pressButton("Save")

	await waitFor(() => expect(environment.student).toMatchObject({ phone: "+1 555 0142", photoKey }))
})

test.each([
	["call me", /Use only numbers/],
	["5".repeat(31), /at most 30 characters/],
])("the phone number %s is refused", async (phone, expectedError) => {
	await openForm()
	await fillField("Phone", phone)

	await pressButton("Save")

	expect(await screen.findByText(expectedError)).toBeOnTheScreen()
})

test("a picked photo is uploaded and becomes the profile photo", async () => {
	await openForm()
	await attachMedia(environment, "photo")
	await screen.findByRole("button", { name: "Change photo" })

	await pressButton("Save")

	await waitFor(() => expect(environment.state.media).toHaveLength(1))
	await waitFor(() =>
		expect(environment.student.photoKey).toBe(environment.state.media[0]?.mediaKey),
	)
})

test("a double tap on Save sends one change", async () => {
	await openForm()
	await fillField("Phone", "555 0142")

	await pressTwice("Save")

	await screen.findByText("555 0142")
	expect(environment.requestLines.filter((line) => line === "PATCH /me")).toHaveLength(1)
})

test("the photo can be removed", async () => {
	environment.student.photoKey = addMedia(environment.state, "photo").mediaKey
	await openForm()
	await pressButton("Remove photo")

	await pressButton("Save")

	await waitFor(() => expect(environment.student.photoKey).toBeNull())
})

test("offline, the change shows on the profile at once", async () => {
	await openForm()
	await setOnline(environment, false)
	await fillField("Phone", "555 0142")

	await pressButton("Save")

	expect(await screen.findByText("555 0142")).toBeOnTheScreen()
	expect(screen.getByText(/when you are back online/)).toBeOnTheScreen()
})

test("leaving with a picked photo asks first", async () => {
	await openForm()
	await attachMedia(environment, "photo")
	await screen.findByRole("button", { name: "Change photo" })

	await pressButton("Back")

	expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen()
})

test("a full device keeps the form open with its text", async () => {
	await openForm()
	await fillField("Phone", "555 0142")
	environment.services.storage.isFull = true

	await pressButton("Save")

	await screen.findByText(/out of space/)
	expect(screen.getByLabelText("Phone")).toHaveDisplayValue("555 0142")
})
