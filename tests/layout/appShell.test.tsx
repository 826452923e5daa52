import { screen } from "@testing-library/react-native"
import { hideAsync } from "expo-splash-screen"
import { BackHandler } from "react-native"
import { createRecordStore } from "../../services/storage/recordStore"
import { pressButton, pressTab, renderApp, runAndFlush } from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"

jest.mock("expo-splash-screen", () => ({ hideAsync: jest.fn() }))

let environment: TestEnvironment

beforeEach(() => {
	jest.clearAllMocks()
	environment = createTestEnvironment()
})

describe("crash recovery", () => {
	let consoleError: jest.SpyInstance

	// React logs every error that a boundary catches.
	beforeEach(() => {
		consoleError = jest.spyOn(console, "error").mockImplementation()
	})
	afterEach(() => consoleError.mockRestore())

	async function crashMural(): Promise<void> {
		const stopIntercepting = environment.respondWith("GET /posts", 200, { items: [null] })
		await renderApp(environment, environment.student)
		await screen.findByRole("button", { name: "Start again" })
		stopIntercepting()
	}

	test("a rendering error shows the recovery screen", async () => {
		await crashMural()

		expect(screen.getByText("Your work is still saved on this phone.")).toBeOnTheScreen()
	})

	test("starting again recovers from a cached response that cannot be rendered", async () => {
		await crashMural()

		await pressButton("Start again")

		expect(await screen.findByText("No posts yet — start the conversation.")).toBeOnTheScreen()
	})

	test("starting again keeps drafts", async () => {
		const { storage } = environment.services
		const drafts = createRecordStore(storage, `users/${environment.student.id}/drafts`)
		await drafts.save("comment:1", { text: "Well done", attachment: null })
		await crashMural()

		await pressButton("Start again")
		await screen.findByRole("tab", { name: "Mural" })

		expect((await drafts.loadAll()).get("comment:1")).toMatchObject({ text: "Well done" })
	})

	test("a failed start-up replaces the splash screen with the recovery screen", async () => {
		jest.spyOn(environment.services.storage, "getAllKeys").mockRejectedValueOnce(new Error("I/O"))

		await renderApp(environment, environment.student)

		expect(screen.getByRole("button", { name: "Start again" })).toBeOnTheScreen()
		expect(hideAsync).toHaveBeenCalled()
	})
})

describe("an open dialog", () => {
	async function openDialog(): Promise<void> {
		await renderApp(environment, environment.student)
		await pressTab("Profile")
		await pressButton("Sign out")
		await screen.findByRole("button", { name: "Cancel" })
	}

	test("hides the screen behind it from screen readers", async () => {
		await openDialog()

		expect(screen.queryByRole("tab", { name: "Profile" })).toBeNull()
	})

	test("closes on the hardware back button", async () => {
		const addEventListener = jest.spyOn(BackHandler, "addEventListener")
		await openDialog()

		const handleBack = addEventListener.mock.lastCall![1] as () => boolean
		await runAndFlush(() => handleBack())

		expect(await screen.findByRole("tab", { name: "Profile" })).toBeOnTheScreen()
	})
})
