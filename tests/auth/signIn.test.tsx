import { screen } from "@testing-library/react-native"
import { AxiosError } from "axios"
import { fillField, pressButton, renderApp } from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"

let environment: TestEnvironment

beforeEach(() => {
	environment = createTestEnvironment()
})

async function submitPassword(password: string) {
	await renderApp(environment)
	await fillField("E-mail", environment.student.email)
	await fillField("Password", password)
	await pressButton("Sign in")
}

test("the right password opens the user's tabs", async () => {
	await submitPassword(environment.state.passwordsByUserId.get(environment.student.id)!)

	expect(await screen.findByRole("tab", { name: "Profile" })).toBeOnTheScreen()
})

test("a wrong password shows the server's message", async () => {
	await submitPassword("not the password")

	expect(await screen.findByText("Wrong e-mail or password")).toBeOnTheScreen()
})

test("an empty password is reported beside its field", async () => {
	await submitPassword("")

	expect(await screen.findByText("Enter your password")).toBeOnTheScreen()
})

test("a timeout asks the user to try again and keeps what was typed", async () => {
	environment.intercept("POST /auth/login", () =>
		Promise.reject(new AxiosError("timeout", AxiosError.ETIMEDOUT)),
	)

	await submitPassword("my password")

	expect(await screen.findByText("The server is taking too long. Try again.")).toBeOnTheScreen()
	expect(screen.getByLabelText("Password")).toHaveDisplayValue("my password")
})

test("a 401 signs the user out and says why", async () => {
	await environment.saveCredentials(environment.student)
	environment.state.userIdsByToken.clear()

	await renderApp(environment)

	expect(await screen.findByText(/Please sign in again/)).toBeOnTheScreen()
})
