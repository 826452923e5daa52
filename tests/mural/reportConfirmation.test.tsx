import { screen } from "@testing-library/react-native"
import { addPost } from "../../dev/fakeServer/routes/mural"
import { pressButton, renderApp } from "../support/renderApp"
import { createTestEnvironment } from "../support/testEnvironment"
import { chooseAction } from "./support"

test("a report's confirmation points to an adult and promises no response", async () => {
	const environment = createTestEnvironment()
	addPost(environment.state, environment.classmate)
	await renderApp(environment, environment.student)

	await chooseAction("post", /Report/)
	await pressButton(/It is unkind/)

	expect(
		await screen.findByText("Thank you. Please also tell a grown-up you trust."),
	).toBeOnTheScreen()
})

test("a teacher's report is confirmed without the advice for children", async () => {
	const environment = createTestEnvironment()
	addPost(environment.state, environment.classmate)
	await renderApp(environment, environment.teacher)

	await chooseAction("post", /Report/)
	await pressButton(/It is unkind/)

	expect(await screen.findByText("Thank you for reporting it.")).toBeOnTheScreen()
})
