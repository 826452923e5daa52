import { screen } from "@testing-library/react-native"
import { Dimensions } from "react-native"
import { createTestEnvironment } from "../support/testEnvironment"
import { releaseMission, startOnMission } from "./missionScenarios"

test.each([
	[390, /^Kindness · Due /],
	[320, /^Due /],
])("at a width of %i the due date's line matches %s", async (width, expectedText) => {
	Dimensions.set({ window: { width, height: 844, scale: 2, fontScale: 1 } })
	const environment = createTestEnvironment()
	const dueAt = new Date(Date.now() + 3 * 24 * 60 * 60 * 1000).toISOString()
	releaseMission(environment, {}, { dueAt })

	await startOnMission(environment)

	expect(screen.getByText(expectedText)).toBeOnTheScreen()
})
