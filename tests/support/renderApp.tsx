import { act, fireEvent, render, screen } from "@testing-library/react-native"
import { App } from "../../App"
import type { Profile } from "../../types/records"
import type { TestEnvironment } from "./testEnvironment"

type Name = string | RegExp

const FRAME_MS = 16

/** Advances the clock, and renders the updates that its timers cause. */
export function advanceAppTime(durationMs: number): Promise<void> {
	return act(() => jest.advanceTimersByTimeAsync(durationMs))
}

/** Starts the whole app, signed in as `user` if one is given. */
export async function renderApp(environment: TestEnvironment, user?: Profile): Promise<void> {
	if (user) await environment.saveCredentials(user)
	render(<App services={environment.services} />)
	await screen.findAllByRole("button")
	await advanceAppTime(FRAME_MS)
}

/** Kills the app, and starts it again from what it has stored. */
export async function restartApp(environment: TestEnvironment): Promise<void> {
	screen.unmount()
	await renderApp(environment)
}

/**
 * Runs `action` and then one frame, in which SWR refetches the reads that have mounted. The result
 * of `action` is not awaited, because a press handler's promise may be waiting for a dialog.
 */
export async function runAndFlush(action: () => unknown): Promise<void> {
	await act(async () => void action())
	await advanceAppTime(FRAME_MS)
}

export async function pressRole(role: string, name: Name): Promise<void> {
	const element = await screen.findByRole(role, { name })
	await runAndFlush(() => fireEvent.press(element))
}

export const pressButton = (name: Name) => pressRole("button", name)
export const pressTab = (name: Name) => pressRole("tab", name)
export const chooseOption = (name: Name) => pressRole("radio", name)

export async function pressButtons(...names: Name[]): Promise<void> {
	for (const name of names) await pressButton(name)
}

/** Presses twice before the app can render, as a double tap on a slow phone does. */
export async function pressTwice(name: Name): Promise<void> {
	const button = await screen.findByRole("button", { name })
	await runAndFlush(() => [button, button].forEach((element) => fireEvent.press(element)))
}

export async function fillField(label: string, text: string): Promise<void> {
	const field = await screen.findByLabelText(label)
	await runAndFlush(() => fireEvent.changeText(field, text))
}

export function setOnline({ services }: TestEnvironment, isOnline: boolean): Promise<void> {
	return runAndFlush(() => services.network.setOnline(isOnline))
}
