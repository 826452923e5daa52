import { screen } from "@testing-library/react-native"
import { chooseOption, pressButton, pressButtons, renderApp } from "./renderApp"
import type { TestEnvironment } from "./testEnvironment"

/** Signs the coordinator in, and presses `buttonNames` in order, starting on the Admin tab. */
export async function openAdminScreen(
	environment: TestEnvironment,
	...buttonNames: (string | RegExp)[]
): Promise<void> {
	await renderApp(environment, environment.coordinator)
	await pressButtons(...buttonNames)
}

export function openAdminArea(environment: TestEnvironment, title: string): Promise<void> {
	return openAdminScreen(environment, new RegExp(`^${title},`))
}

export async function openAdminForm(
	environment: TestEnvironment,
	areaTitle: string,
	buttonName: string | RegExp,
): Promise<void> {
	await openAdminArea(environment, areaTitle)
	await pressButton(buttonName)
}

/** Waits until the select field labelled `label` is enabled, then picks `option`. */
export async function selectOption(label: string, option: string | RegExp): Promise<void> {
	const name = new RegExp(`^${label}:`)
	await screen.findByRole("button", { name, disabled: false })
	await pressButton(name)
	await chooseOption(option)
}

export async function confirmDeletion(noun: string): Promise<void> {
	await pressButtons(`Delete ${noun}`, "Delete")
}
