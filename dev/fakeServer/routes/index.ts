import type { FakeRoute } from "../route"
import { ACCOUNT_ROUTES } from "./account"
import { MEDIA_ROUTES } from "./media"
import { MURAL_ROUTES } from "./mural"
import { NOTIFICATION_ROUTES } from "./notifications"
import { RELEASE_ROUTES } from "./releases"
import { SESSION_ROUTES } from "./session"
import { STUDENT_MISSION_ROUTES } from "./studentMissions"
import { SUBMISSION_ROUTES } from "./submissions"

export const FAKE_ROUTES: FakeRoute[] = [
	// One entry per file in this directory.
	...SESSION_ROUTES,
	...ACCOUNT_ROUTES,
	...RELEASE_ROUTES,
	...SUBMISSION_ROUTES,
	...STUDENT_MISSION_ROUTES,
	...MURAL_ROUTES,
	...NOTIFICATION_ROUTES,
	...MEDIA_ROUTES,
]
