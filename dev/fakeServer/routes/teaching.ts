import type { Profile, Schemas } from "../../../types/records"
import { listMemberIds } from "../missionEffects"
import { listAttempts, listValueMissions, listValues } from "../progress"
import { createSinglePage, defineRoute, findRecord } from "../route"
import { toPerson, type FakeState } from "../state"

function listStudents(state: FakeState, classId: string): Profile[] {
	return listMemberIds(state, classId, false).map((id) => findRecord(state.users, id, "user"))
}

function listReleaseStudents(
	state: FakeState,
	classId: string,
	missionId: string,
): Schemas["ReleaseStudent"][] {
	return listStudents(state, classId).map((student) => {
		const latest = listAttempts(state, student.id, missionId).at(-1)
		return {
			student: toPerson(student),
			status: latest?.status ?? null,
			attemptCount: latest?.attempt ?? 0,
			submissionId: latest?.id ?? null,
			submittedAt: latest?.submittedAt ?? null,
			isLate: latest?.isLate ?? false,
		}
	})
}

function toClassMission(
	state: FakeState,
	classId: string,
	{ id: missionId, title, instructions, points, proofTypes, value }: Schemas["MissionRecord"],
): Schemas["ClassMission"] {
	const release =
		state.releases.find((each) => each.classId === classId && each.missionId === missionId) ?? null
	const submissions = state.submissions.filter(({ releaseId }) => releaseId === release?.id)
	const statuses = listReleaseStudents(state, classId, missionId).map(({ status }) => status)
	return {
		missionId,
		title,
		instructions,
		points,
		proofTypes,
		value,
		release,
		isCancellable: release !== null && submissions.length === 0,
		studentCount: statuses.length,
		submittedCount: statuses.filter(Boolean).length,
		approvedCount: statuses.filter((status) => status === "approved").length,
		pendingCount: submissions.filter(({ status }) => status === "submitted").length,
	}
}

export const TEACHING_ROUTES = [
	defineRoute("get", "/classes/{class_id}/missions", ({ state, path }) => {
		const { id: classId } = findRecord(state.classes, path.class_id, "class")
		const missions = listValues(state).flatMap(({ id }) => listValueMissions(state, id))
		return createSinglePage(missions.map((mission) => toClassMission(state, classId, mission)))
	}),

	defineRoute("get", "/releases/{release_id}/students", ({ state, path }) => {
		const { classId, missionId } = findRecord(state.releases, path.release_id, "mission")
		return createSinglePage(listReleaseStudents(state, classId, missionId))
	}),

	defineRoute("get", "/me/feedback-phrases", ({ state, user }) =>
		createSinglePage(
			[...state.submissions].reverse().flatMap(({ reviewedBy, feedback, status }) => {
				const outcome = status === "approved" ? ("approve" as const) : ("redo" as const)
				return reviewedBy === user.id && feedback ? [{ text: feedback, outcome }] : []
			}),
		),
	),

	defineRoute("get", "/roster", ({ state, query }) => {
		const { id: classId } = findRecord(state.classes, query.classId, "class")
		return createSinglePage(
			listStudents(state, classId).map((student) => ({
				...toPerson(student),
				muted: findRecord(student.classes, classId, "class").isMuted,
				totalPoints: student.totalPoints,
				patchCount: student.patches.filter(({ awardedAt }) => awardedAt).length,
				lastActivityAt:
					state.submissions.findLast(({ studentId }) => studentId === student.id)?.submittedAt ??
					null,
			})),
		)
	}),
]
