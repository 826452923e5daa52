import { screen, waitFor } from "@testing-library/react-native"
import { getStoredText, POST_FIELD, writePost } from "../mural/support"
import { fillField, pressButton, pressTab, renderApp, setOnline } from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"

let environment: TestEnvironment

beforeEach(() => {
	environment = createTestEnvironment()
})

describe("signing out with a queued post and a draft", () => {
	beforeEach(async () => {
		await renderApp(environment, environment.student)
		await setOnline(environment, false)
		await writePost("Queued")
		await pressButton("Share with your class…")
		await fillField(POST_FIELD, "Unfinished")
		await pressButton("Back")
		await pressTab("Profile")
		await pressButton("Sign out")
	})

	test("the question counts both", async () => {
		expect(await screen.findByText("You have 2 things not sent yet")).toBeOnTheScreen()
	})

	test("kept work goes out when its author returns", async () => {
		await pressButton(/^Keep and sign out/)
		await screen.findByRole("button", { name: "Sign in" })
		screen.unmount()
		environment.services.network.setOnline(true)

		await renderApp(environment, environment.student)

		await waitFor(() => expect(environment.state.posts).toMatchObject([{ text: "Queued" }]))
		expect(await screen.findByText("Finish your post…")).toBeOnTheScreen()
	})

	test("discarded work leaves nothing on the phone", async () => {
		await pressButton(/^Discard and sign out/)

		await waitFor(() => expect(getStoredText(environment)).toBe(""))
	})
})
