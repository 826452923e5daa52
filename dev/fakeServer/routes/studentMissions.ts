import type { Schemas } from "../../../types/records"
import { getMissionStatus, listAttempts, listValueMissions } from "../progress"
import { createSinglePage, defineRoute, findRecord, type FakeRequest } from "../route"
import { isReleaseOpen } from "./releases"

function listOpenReleases({ state, query }: FakeRequest): Schemas["ReleaseDetail"][] {
	return state.releases.filter((each) => each.classId === query.classId && isReleaseOpen(each))
}

function toStudentMission(
	{ state, user }: FakeRequest,
	{ id: releaseId, missionId, classId, opensAt, dueAt }: Schemas["ReleaseDetail"],
): Schemas["StudentMission"] {
	const mission = findRecord(state.missions, missionId, "mission")
	const { title, instructions, points, proofTypes, value } = mission
	const attempts = listAttempts(state, user.id, missionId)
	const status = getMissionStatus(attempts)
	const isOverdue = status === "available" && dueAt !== null && new Date(dueAt) < new Date()
	const content = { title, instructions, points, proofTypes, value }
	return { ...content, releaseId, missionId, classId, opensAt, dueAt, status, isOverdue, attempts }
}

function toJourneyNode(
	request: FakeRequest,
	{ id, title, points }: Schemas["MissionRecord"],
): Schemas["JourneyNode"] {
	const release = listOpenReleases(request).find(({ missionId }) => missionId === id)
	const status = getMissionStatus(listAttempts(request.state, request.user.id, id))
	if (!release && status === "available") return { status: "coming_soon", mission: null }
	const mission = { id, title, points, releaseId: release?.id ?? null }
	return { status, mission: { ...mission, dueAt: release?.dueAt ?? null } }
}

function toCelebration(
	{ state, user }: FakeRequest,
	submission: Schemas["SubmissionDetail"],
): Schemas["Celebration"] {
	const { id, classId, missionId, mission, feedback, reviewer, reviewedAt } = submission
	return {
		submissionId: id,
		classId,
		missionId,
		missionTitle: mission.title,
		points: mission.points,
		value: user.progress.find(({ valueId }) => valueId === mission.value.id)!,
		feedback,
		reviewer,
		reviewedAt,
		newPatches: user.patches.filter((patch) => state.unseenApprovals.get(id)?.includes(patch.id)),
	}
}

export const STUDENT_MISSION_ROUTES = [
	defineRoute("get", "/me/missions", (request) =>
		createSinglePage(listOpenReleases(request).map((each) => toStudentMission(request, each))),
	),

	defineRoute("get", "/me/journey", (request) => {
		const { state, user } = request
		return createSinglePage(
			user.progress.map((value) => ({
				...value,
				nodes: listValueMissions(state, value.valueId).map((each) => toJourneyNode(request, each)),
				patches: user.patches.filter(({ valueId }) => valueId === value.valueId),
			})),
		)
	}),

	defineRoute("get", "/me/celebrations", (request) => {
		const { state, user } = request
		return createSinglePage(
			state.submissions
				.filter(({ id, studentId }) => studentId === user.id && state.unseenApprovals.has(id))
				.map((submission) => toCelebration(request, submission)),
		)
	}),

	defineRoute("post", "/me/celebrations/{submission_id}/seen", ({ state, path }) => {
		state.unseenApprovals.delete(findRecord(state.submissions, path.submission_id, "submission").id)
	}),
]
