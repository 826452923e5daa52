import type { FakeRoute } from "../route"
import { NOTIFICATION_ROUTES } from "./notifications"
import { SESSION_ROUTES } from "./session"

export const FAKE_ROUTES: FakeRoute[] = [
	// One entry per file in this directory.
	...SESSION_ROUTES,
	...NOTIFICATION_ROUTES,
]
