import { act, screen } from "@testing-library/react-native"
import { BackHandler } from "react-native"
import { pressTab, renderApp } from "../support/renderApp"
import { createTestEnvironment } from "../support/testEnvironment"

test("hardware back returns a coordinator to the tab that the app opened on", async () => {
	const addEventListener = jest.spyOn(BackHandler, "addEventListener")
	const environment = createTestEnvironment()
	await renderApp(environment, environment.coordinator)
	await pressTab("Profile")

	const handleBack = addEventListener.mock.lastCall![1] as () => boolean
	await act(async () => void handleBack())

	expect(screen.getByRole("tab", { selected: true })).toHaveAccessibleName("Admin")
})
