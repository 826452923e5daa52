import { screen } from "@testing-library/react-native"
import { addClass, enrollUser } from "../../dev/fakeServer/state"
import { chooseOption, fillField, pressButton, renderApp, restartApp } from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"

let environment: TestEnvironment

beforeEach(() => {
	environment = createTestEnvironment()
})

function enrollTeacher(...classNames: string[]) {
	for (const name of classNames) {
		enrollUser(environment.teacher, addClass(environment.state, { name }))
	}
}

test("a user in one class gets no class picker", async () => {
	await renderApp(environment, environment.student)

	expect(screen.queryByRole("button", { name: /Change class/ })).toBeNull()
})

test("the picked class is still active after a restart", async () => {
	enrollTeacher("Class 5B")
	await renderApp(environment, environment.teacher)
	await pressButton(/Change class/)
	await chooseOption(/Class 5B/)
	await screen.findByText("Class 5B · Spring")

	await restartApp(environment)

	expect(screen.getByText("Class 5B · Spring")).toBeOnTheScreen()
})

test("a long list of classes can be searched", async () => {
	enrollTeacher("1A", "1B", "2A", "2B", "3A", "3B", "Música")
	await renderApp(environment, environment.teacher)
	await pressButton(/Change class/)

	await fillField("Search classes", "musica")

	expect(screen.getByRole("radio")).toHaveTextContent(/Música/)
})
