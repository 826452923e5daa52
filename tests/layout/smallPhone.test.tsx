import { screen } from "@testing-library/react-native"
import { Dimensions } from "react-native"
import { renderApp, setOnline } from "../support/renderApp"
import { createTestEnvironment } from "../support/testEnvironment"

const SMALL_PHONE = { width: 320, height: 568, scale: 2, fontScale: 1 }
const REGULAR_PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 }

test.each([
	["shows", REGULAR_PHONE, 1],
	["leaves out", SMALL_PHONE, 0],
])("sign-in %s the tagline on %j", async (_, window, expectedCount) => {
	Dimensions.set({ window })

	await renderApp(createTestEnvironment())

	expect(screen.queryAllByText("Small missions. Big values.")).toHaveLength(expectedCount)
})

test("the offline banner is shortened on a small phone", async () => {
	Dimensions.set({ window: SMALL_PHONE })
	const environment = createTestEnvironment()
	await renderApp(environment, environment.student)

	await setOnline(environment, false)

	expect(screen.getByText(/^Offline · last online at \d+:\d\d$/)).toBeOnTheScreen()
})
