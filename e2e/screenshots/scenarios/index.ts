import type { Scenario } from "../scenario"
import { contentAdminScenarios } from "./contentAdmin"
import { districtScenarios } from "./district"
import { inviteAdminScenarios } from "./inviteAdmin"
import { lessonAdminScenarios } from "./lessonAdmin"
import { libraryScenarios } from "./library"
import { missionScenarios } from "./missions"
import { muralScenarios } from "./mural"
import { peopleAdminScenarios } from "./peopleAdmin"
import { profileScenarios } from "./profile"
import { signedOutScenarios } from "./signedOut"
import { teachingScenarios } from "./teaching"
import { uploadScenarios } from "./uploads"

function getSortKey({ user, changeData }: Scenario): string {
	return `${user ?? ""} ${changeData ? 1 : 0}`
}

/** Sorted so that consecutive scenarios share a session, and those that change data come last. */
export const SCENARIOS: Scenario[] = [
	...signedOutScenarios,
	...muralScenarios,
	...missionScenarios,
	...libraryScenarios,
	...profileScenarios,
	...uploadScenarios,
	...teachingScenarios,
	...contentAdminScenarios,
	...lessonAdminScenarios,
	...peopleAdminScenarios,
	...districtScenarios,
	...inviteAdminScenarios,
].sort((first, second) => getSortKey(first).localeCompare(getSortKey(second)))
