import { screen } from "@testing-library/react-native"
import { AccessibilityInfo } from "react-native"
import { fillField, pressButton, pressTab, renderApp, setOnline } from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility)
let environment: TestEnvironment

beforeEach(() => {
	announce.mockClear()
	environment = createTestEnvironment()
})

test("each connection change is announced once, with several tabs mounted", async () => {
	await renderApp(environment, environment.student)
	await pressTab("Profile")

	await setOnline(environment, false)
	await setOnline(environment, true)

	expect(announce.mock.calls).toEqual([["Offline"], ["Back online"]])
})

test("the answer to a reset code request is announced", async () => {
	environment.respondWith("POST /auth/password-reset/request", 200, { isMailEnabled: true })
	await renderApp(environment)
	await pressButton("Forgot your password?")
	await fillField("Your e-mail", "maya@school.example")

	await pressButton("Send me a code")
	await screen.findByText(/a code is on its way/)

	expect(announce).toHaveBeenCalledWith("If that address has an account, a code is on its way.")
})
