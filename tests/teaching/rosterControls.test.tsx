import { screen } from "@testing-library/react-native"
import { ScrollView } from "react-native"
import { fillField, pressButtons, pressTab, pressTwice, renderApp } from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"

let environment: TestEnvironment

beforeEach(async () => {
	environment = createTestEnvironment()
	await renderApp(environment, environment.teacher)
	await pressTab("Roster")
	await screen.findByText("Maya Okafor")
})

test("a search scrolls the roster to the top", async () => {
	const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear()

	await fillField("Search 2 students", "Theo")

	expect(scrollTo).toHaveBeenCalledWith({ x: 0, y: 0, animated: false })
})

test("a double tap exports once", async () => {
	await pressTwice("Export as CSV")

	expect(environment.services.documents.shareDownload).toHaveBeenCalledTimes(1)
})

test("a double tap issues one reset code", async () => {
	await pressButtons(/^Maya Okafor/, /^Reset code/)

	await pressTwice("Create code")
	await screen.findByText(/It works once/)

	const resetRequests = environment.requestLines.filter((line) => line.endsWith("/password-reset"))
	expect(resetRequests).toHaveLength(1)
})
