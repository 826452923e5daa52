import { MAX_ATTEMPT_COUNT } from "../../helpers/proof"
import type { Profile, Schemas } from "../../types/records"
import type { FakeState } from "./state"

type Submission = Schemas["SubmissionDetail"]

/** The student's attempts at the mission in any class, oldest first. */
export function listAttempts(state: FakeState, studentId: string, missionId: string): Submission[] {
	return state.submissions.filter(
		(each) => each.studentId === studentId && each.missionId === missionId,
	)
}

export function getMissionStatus(attempts: Submission[]): Schemas["StudentMission"]["status"] {
	const latestStatus = attempts.at(-1)?.status
	if (latestStatus === "approved") return "done"
	if (latestStatus === "submitted") return "in_review"
	return attempts.length >= MAX_ATTEMPT_COUNT ? "attempt_limit_reached" : "available"
}

export function listValues(state: FakeState): Schemas["ValueRecord"][] {
	return [...state.values].sort((first, second) => first.order - second.order)
}

export function listValueMissions(state: FakeState, valueId: string): Schemas["MissionRecord"][] {
	return state.missions
		.filter((mission) => mission.valueId === valueId)
		.sort((first, second) => first.stageOrder - second.stageOrder)
}

function computeValueProgress(
	state: FakeState,
	student: Profile,
	{ id: valueId, name, icon, accentColor }: Schemas["ValueSummary"],
): Schemas["ValueProgress"] {
	const missions = listValueMissions(state, valueId)
	const approvedMissions = missions.filter(
		({ id }) => getMissionStatus(listAttempts(state, student.id, id)) === "done",
	)
	return {
		valueId,
		name,
		icon,
		accentColor,
		approvedCount: approvedMissions.length,
		missionCount: missions.length,
		points: approvedMissions.reduce((sum, { points }) => sum + points, 0),
		percent: missions.length && Math.round((100 * approvedMissions.length) / missions.length),
	}
}

function computePatchProgress(
	state: FakeState,
	student: Profile,
	{ id, valueId, value, name, icon, imageKey, ruleMissionsApproved }: Schemas["PatchRecord"],
): Schemas["PatchProgress"] {
	const isEarned = computeValueProgress(state, student, value).approvedCount >= ruleMissionsApproved
	const awardedAt =
		student.patches.find((patch) => patch.id === id)?.awardedAt ??
		(isEarned ? new Date().toISOString() : null)
	const { accentColor } = value
	return { id, valueId, name, icon, accentColor, imageKey, ruleMissionsApproved, awardedAt }
}

/** Recomputes each student's points, progress and patches. An award is never revoked. */
export function refreshProgress(state: FakeState): void {
	const values = listValues(state)
	for (const student of state.users.filter(({ role }) => role === "student")) {
		student.progress = values.map((value) => computeValueProgress(state, student, value))
		student.patches = state.patches.map((patch) => computePatchProgress(state, student, patch))
		student.totalPoints = student.progress.reduce((sum, { points }) => sum + points, 0)
	}
}
