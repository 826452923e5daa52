import { act, fireEvent, screen } from "@testing-library/react-native"
import { pressButton, renderApp } from "./renderApp"
import type { TestEnvironment } from "./testEnvironment"

/** Signs the coordinator in and opens one of the Admin tab's areas. */
export async function openAdminArea(environment: TestEnvironment, title: string): Promise<void> {
	await renderApp(environment, environment.coordinator)
	await pressButton(new RegExp(`^${title},`))
}

export async function openAdminForm(
	environment: TestEnvironment,
	areaTitle: string,
	buttonName: string | RegExp,
): Promise<void> {
	await openAdminArea(environment, areaTitle)
	await pressButton(buttonName)
}

export async function pressChoice(role: "radio" | "checkbox" | "switch", name: string | RegExp) {
	fireEvent.press(await screen.findByRole(role, { name }))
}

/** Waits until the select field labelled `label` is enabled, then picks `option`. */
export async function selectOption(label: string, option: string | RegExp): Promise<void> {
	const name = new RegExp(`^${label}:`)
	fireEvent.press(await screen.findByRole("button", { name, disabled: false }))
	await pressChoice("radio", option)
}

export async function confirmDeletion(noun: string): Promise<void> {
	await pressButton(`Delete ${noun}`)
	const confirmButton = await screen.findByRole("button", { name: "Delete" })
	await act(async () => fireEvent.press(confirmButton))
}
