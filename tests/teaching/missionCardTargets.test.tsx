import { fireEvent, screen } from "@testing-library/react-native"
import { addRelease, addSubmission } from "../../dev/fakeServer/missionRecords"
import { pressTab, renderApp, runAndFlush } from "../support/renderApp"
import { createTestEnvironment } from "../support/testEnvironment"

async function pressCardText(text: string) {
	const environment = createTestEnvironment()
	addSubmission(environment.state, addRelease(environment.state), environment.student)
	await renderApp(environment, environment.teacher)
	await pressTab(/^Missions/)
	const element = await screen.findByText(text)
	await runAndFlush(() => fireEvent.press(element))
}

test.each(["Write a thank-you card", "1 of 2 submitted"])(
	"pressing “%s” opens the mission",
	async (text) => {
		await pressCardText(text)

		expect(await screen.findByText("Not submitted yet")).toBeOnTheScreen()
	},
)

test("pressing the review link opens the submission", async () => {
	await pressCardText("1 to review")

	expect(await screen.findByRole("button", { name: "Approve" })).toBeOnTheScreen()
})
