import { fireEvent, screen, waitFor } from "@testing-library/react-native"
import { TextInput } from "react-native"
import { openAdminArea } from "../support/adminForms"
import { pressButtons, runAndFlush } from "../support/renderApp"
import { createTestEnvironment } from "../support/testEnvironment"

/** The label of the input whose `focus` method was called last. */
function getFocusedLabel(): string | undefined {
	const inputs = jest.mocked(TextInput.prototype.focus).mock.contexts as TextInput[]
	return inputs.at(-1)?.props["aria-label"]
}

test.each([
	["Values", ["New value"], "Name", "Description (optional)"],
	["Missions", ["New mission"], "Title", "Instructions"],
	["Patches", ["New patch"], "Name", "Approved missions needed"],
	["Media", ["New video"], "Title", "Description (optional)"],
	["Users", [/^Maya/, "Edit user"], "Name", "E-mail"],
])("in %s, the return key focuses the next field", async (area, buttonNames, label, expected) => {
	await openAdminArea(createTestEnvironment(), area)
	await pressButtons(...buttonNames)
	const field = await screen.findByLabelText(label)

	await runAndFlush(() => fireEvent(field, "submitEditing"))

	await waitFor(() => expect(getFocusedLabel()).toBe(expected))
})
