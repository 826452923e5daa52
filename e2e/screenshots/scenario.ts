import type { Page } from "@playwright/test"
import type { School } from "../support/School"
import type { TestServer } from "../support/TestServer"

/** The local part of an e-mail in dev/testLogins.json. */
export type Login = "maya" | "theo" | "helena" | "grace"

export const STATES = [
	"content",
	"loading",
	"empty",
	"error",
	"offline",
	"archived",
	"long",
] as const
export type State = (typeof STATES)[number]

export interface Backend {
	server: TestServer
	school: School
}

/** One screen, sheet or dialog of the demo school. */
export interface Scenario {
	name: string
	/** Omitted for a signed-out screen. */
	user?: Login
	/** The states to capture besides `content`. */
	states?: Exclude<State, "content">[]
	/** The pathnames of the GET requests that `loading`, `empty` and `error` intercept. */
	requestPattern?: RegExp
	/** The pathnames of requests that `open` starts and that get no answer, such as an upload. */
	heldRequestPattern?: RegExp
	/** Runs before the app starts. The demo school is reloaded for the next scenario. */
	changeData?(backend: Backend): Promise<unknown>
	/** The taps from the user's first screen. `long` appends to names, so match their start. */
	open?(page: Page, backend: Backend): Promise<unknown>
}

export function getStates(scenario: Scenario): State[] {
	return ["content", ...(scenario.states ?? [])]
}
