import type { FakeRoute } from "../route"
import { ACCOUNT_ROUTES } from "./account"
import { CLASS_ROUTES } from "./classes"
import { INVITE_ROUTES } from "./invites"
import { JOURNEY_ADMIN_ROUTES } from "./journeyAdmin"
import { LESSON_ROUTES } from "./lessons"
import { MEDIA_ROUTES } from "./media"
import { MEDIA_ITEM_ROUTES } from "./mediaItems"
import { MURAL_ROUTES } from "./mural"
import { NOTIFICATION_ROUTES } from "./notifications"
import { RELEASE_ROUTES } from "./releases"
import { ROSTER_IMPORT_ROUTES } from "./rosterImport"
import { SCHOOL_ROUTES } from "./school"
import { SESSION_ROUTES } from "./session"
import { STUDENT_MISSION_ROUTES } from "./studentMissions"
import { SUBMISSION_ROUTES } from "./submissions"
import { TEACHING_ROUTES } from "./teaching"
import { USER_ROUTES } from "./users"

export const FAKE_ROUTES: FakeRoute[] = [
	// One entry per file in this directory.
	...SESSION_ROUTES,
	...SCHOOL_ROUTES,
	...CLASS_ROUTES,
	...USER_ROUTES,
	...INVITE_ROUTES,
	...ROSTER_IMPORT_ROUTES,
	...ACCOUNT_ROUTES,
	...RELEASE_ROUTES,
	...SUBMISSION_ROUTES,
	...TEACHING_ROUTES,
	...STUDENT_MISSION_ROUTES,
	...MURAL_ROUTES,
	...JOURNEY_ADMIN_ROUTES,
	...LESSON_ROUTES,
	...MEDIA_ITEM_ROUTES,
	...NOTIFICATION_ROUTES,
	...MEDIA_ROUTES,
]
