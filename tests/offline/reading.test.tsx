import { act, screen } from "@testing-library/react-native"
import { addPost } from "../../dev/fakeServer/routes/mural"
import { getStoredText } from "../mural/support"
import { renderApp } from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"

let environment: TestEnvironment

beforeEach(() => {
	environment = createTestEnvironment()
})

test("a mural that was never loaded says so offline", async () => {
	environment.services.network.setOnline(false)

	await renderApp(environment, environment.student)

	expect(await screen.findByText("Not saved on this phone yet")).toBeOnTheScreen()
})

test("a captive portal's page does not replace the saved mural", async () => {
	addPost(environment.state, environment.classmate, { text: "Saved post" })
	await renderApp(environment, environment.student)
	await screen.findByText("Saved post")
	environment.respondWith("GET", 200, "<html>Sign in to the Wi-Fi</html>")

	await act(async () => environment.sockets.reconnectAll())

	expect(screen.getByText("Saved post")).toBeOnTheScreen()
	expect(getStoredText(environment)).not.toContain("<html>")
})
