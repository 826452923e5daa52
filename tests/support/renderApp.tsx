import { act, fireEvent, render, screen } from "@testing-library/react-native"
import { App } from "../../App"
import type { Profile } from "../../types/records"
import type { TestEnvironment } from "./testEnvironment"

/** Starts the whole app, signed in as `user` if one is given. Call it again for a cold start. */
export async function renderApp(environment: TestEnvironment, user?: Profile): Promise<void> {
	if (user) await environment.saveCredentials(user)
	render(<App services={environment.services} />)
	await screen.findAllByRole("button")
}

export async function pressButton(name: string | RegExp): Promise<void> {
	fireEvent.press(await screen.findByRole("button", { name }))
}

/** Also flushes the state updates of promises that the press resolves at once. */
export async function pressAndSettle(name: string | RegExp): Promise<void> {
	const button = await screen.findByRole("button", { name })
	// The result of the handler is dropped: its promise may be waiting for a dialog.
	await act(async () => void fireEvent.press(button))
}

export async function pressButtons(...names: (string | RegExp)[]): Promise<void> {
	for (const name of names) await pressAndSettle(name)
}

export async function chooseOption(name: string | RegExp): Promise<void> {
	fireEvent.press(await screen.findByRole("radio", { name }))
}

export async function pressTab(name: string | RegExp): Promise<void> {
	fireEvent.press(await screen.findByRole("tab", { name }))
}

export async function fillField(label: string, text: string): Promise<void> {
	fireEvent.changeText(await screen.findByLabelText(label), text)
}

export async function setOnline({ services }: TestEnvironment, isOnline: boolean): Promise<void> {
	await act(async () => services.network.setOnline(isOnline))
}
