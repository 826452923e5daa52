import { screen } from "@testing-library/react-native"
import { writePost } from "../mural/support"
import { pressButton, renderApp, setOnline } from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"

const BANNER = /1 upload not sent yet/
const NOTICE = /These go out in order/

let environment: TestEnvironment

beforeEach(async () => {
	environment = createTestEnvironment()
	await renderApp(environment, environment.student)
})

test("the Uploads screen says when a waiting item goes out", async () => {
	await setOnline(environment, false)
	await writePost("Hello")

	await pressButton(BANNER)

	expect(screen.getByText(NOTICE)).toBeOnTheScreen()
})

test("the Uploads screen does not promise to send a refused item", async () => {
	environment.respondWith("POST /posts", 403, { code: "class_archived", message: "Archived" })
	await writePost("Hello")

	await pressButton(BANNER)
	await screen.findByRole("heading", { name: "Uploads" })

	expect(screen.queryByText(NOTICE)).toBeNull()
})
