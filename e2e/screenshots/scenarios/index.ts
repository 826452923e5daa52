import type { Scenario } from "../scenario"
import { missionScenarios } from "./missions"
import { muralScenarios } from "./mural"
import { profileScenarios } from "./profile"
import { signedOutScenarios } from "./signedOut"

function getSortKey({ user, changeData }: Scenario): string {
	return `${user ?? ""} ${changeData ? 1 : 0}`
}

/** Sorted so that consecutive scenarios share a session, and those that change data come last. */
export const SCENARIOS: Scenario[] = [
	...signedOutScenarios,
	...muralScenarios,
	...missionScenarios,
	...profileScenarios,
].sort((first, second) => getSortKey(first).localeCompare(getSortKey(second)))
