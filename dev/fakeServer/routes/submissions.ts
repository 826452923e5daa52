import { describeRequiredProof, hasRequiredProof } from "../../../helpers/proof"
import { applyReview, getMissionIds, listMemberIds, notifyAboutMission } from "../missionEffects"
import { addSubmission } from "../missionRecords"
import { getMissionStatus, listAttempts } from "../progress"
import { createPage, defineRoute, FakeRefusal, findRecord } from "../route"
import { findAttachedMedia } from "./media"
import { isReleaseOpen } from "./releases"

const REFUSALS_BY_STATUS = {
	attempt_limit_reached: new FakeRefusal(403, "attempt_limit_reached", "Attempt limit reached"),
	in_review: new FakeRefusal(
		409,
		"already_submitted",
		"You already sent this mission. It is in review.",
	),
	done: new FakeRefusal(409, "already_approved", "You have already finished this mission"),
}

export const SUBMISSION_ROUTES = [
	defineRoute("get", "/submissions", ({ state, user, query }) => {
		const classIds = query.classId ? [query.classId] : user.classes.map(({ id }) => id)
		const submissions = state.submissions.filter(
			({ classId, releaseId, status }) =>
				classIds.includes(classId) &&
				releaseId === (query.releaseId ?? releaseId) &&
				status === (query.status ?? status),
		)
		return { ...createPage(submissions, query), totalCount: submissions.length }
	}),

	defineRoute("get", "/submissions/{submission_id}", ({ state, path }) =>
		findRecord(state.submissions, path.submission_id, "submission"),
	),

	defineRoute("post", "/submissions", (request) => {
		const { state, user, body, recordId, emit } = request
		const release = findRecord(state.releases.filter(isReleaseOpen), body.releaseId, "mission")
		const status = getMissionStatus(listAttempts(state, user.id, release.missionId))
		if (status !== "available") throw REFUSALS_BY_STATUS[status]
		const { proofTypes } = findRecord(state.missions, release.missionId, "mission")
		const media = findAttachedMedia(state, body.mediaKey)
		if (!hasRequiredProof(proofTypes, body.text ?? "", media?.mediaType)) {
			throw new FakeRefusal(422, "proof_required", describeRequiredProof(proofTypes))
		}

		const submission = addSubmission(state, release, user, {
			id: recordId,
			text: body.text || null,
			media,
			shareOnMural: body.shareOnMural ?? false,
			queuedAt: body.queuedAt ?? new Date().toISOString(),
			submittedAt: new Date().toISOString(),
		})
		const teacherIds = listMemberIds(state, release.classId, true)
		notifyAboutMission(request, "submission_received", getMissionIds(submission), teacherIds)
		emit("submission:new", getMissionIds(submission), teacherIds)
		return submission
	}),

	defineRoute("delete", "/submissions/{submission_id}", ({ state, path, emit }) => {
		const { id, classId, status } = findRecord(state.submissions, path.submission_id, "submission")
		if (status !== "submitted") {
			throw new FakeRefusal(403, "already_reviewed", "Your teacher has already reviewed this")
		}
		state.submissions = state.submissions.filter((each) => each.id !== id)
		state.notifications = state.notifications.filter(({ submissionId }) => submissionId !== id)
		emit("mission:changed", { classId }, listMemberIds(state, classId, true))
	}),

	defineRoute("post", "/submissions/{submission_id}/review", (request) => {
		const { state, path, body } = request
		const submission = findRecord(state.submissions, path.submission_id, "submission")
		if (submission.status !== "submitted") {
			throw new FakeRefusal(409, "already_reviewed", "This work has already been reviewed")
		}
		if (body.outcome === "redo" && !body.feedback) {
			const message = "Tell the student what to change"
			throw new FakeRefusal(422, "feedback_required", message, { feedback: message })
		}
		applyReview(request, submission, body)
		return submission
	}),
]
