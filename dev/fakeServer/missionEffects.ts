import uuid from "react-native-uuid"
import type { Profile, Schemas } from "../../types/records"
import { refreshProgress } from "./progress"
import { findRecord, type FakeRequest } from "./route"
import { addPost } from "./routes/mural"
import { toPerson, type FakeState } from "./state"

type Submission = Schemas["SubmissionDetail"]
/** `user` is the actor. A test passes `{ state, user: teacher, emit: sockets.emit }`. */
type Context = Pick<FakeRequest, "state" | "user" | "emit">

interface MissionIds {
	classId: string
	missionId: string
	releaseId: string
	submissionId?: string
}

export function listMemberIds(state: FakeState, classId: string, isTeaching: boolean): string[] {
	return state.users
		.filter(({ classes }) =>
			classes.some((each) => each.id === classId && each.isTeaching === isTeaching),
		)
		.map(({ id }) => id)
}

export function getMissionIds({ id, classId, missionId, releaseId }: Submission) {
	return { classId, missionId, releaseId, submissionId: id }
}

export function notifyAboutMission(
	{ state, user, emit }: Context,
	kind: Schemas["InboxItem"]["kind"],
	ids: MissionIds,
	userIds: string[],
): void {
	const mission = findRecord(state.missions, ids.missionId, "mission")
	for (const userId of userIds) {
		const notificationId = uuid.v4()
		state.notifications.unshift({
			id: notificationId,
			userId,
			kind,
			sender: toPerson(user),
			submissionId: null,
			...ids,
			className: findRecord(state.classes, ids.classId, "class").name,
			missionTitle: mission.title,
			points: mission.points,
			postId: null,
			commentId: null,
			commentText: null,
			reportId: null,
			readAt: null,
			createdAt: new Date().toISOString(),
		})
		emit("notification:new", { classId: ids.classId, notificationId }, [userId])
	}
}

function shareOnMural({ state, emit }: Context, submission: Submission): void {
	const {
		id: submissionId,
		classId,
		studentId,
		text,
		media,
		mediaKey,
		mediaType,
		mission,
	} = submission
	const { id: postId } = addPost(state, findRecord(state.users, studentId, "user"), {
		classId,
		kind: "submission",
		text: text ?? "",
		media,
		mediaKey,
		mediaType,
		submissionId,
		mission: { title: mission.title, value: mission.value },
	})
	submission.sharedPostId = postId
	emit("post:new", { classId, postId, authorId: studentId })
}

function awardApproval(context: Context, submission: Submission): void {
	const { state } = context
	const student = findRecord(state.users, submission.studentId, "user")
	const listEarnedIds = ({ patches }: Profile) =>
		patches.filter(({ awardedAt }) => awardedAt).map(({ id }) => id)
	const previousIds = listEarnedIds(student)
	refreshProgress(state)
	const newPatchIds = listEarnedIds(student).filter((id) => !previousIds.includes(id))
	state.unseenApprovals.set(submission.id, newPatchIds)
	if (submission.shareOnMural) shareOnMural(context, submission)
}

/** Records the outcome, with its points, patches, mural card, notification and events. */
export function applyReview(
	context: Context,
	submission: Submission,
	{ outcome, feedback }: Schemas["ReviewCreate"],
): void {
	const { state, user, emit } = context
	const { classId, studentId } = submission
	submission.status = outcome === "approve" ? "approved" : "redo"
	submission.feedback = feedback || null
	submission.reviewedBy = user.id
	submission.reviewer = toPerson(user)
	submission.reviewedAt = new Date().toISOString()
	if (outcome === "approve") awardApproval(context, submission)

	const ids = getMissionIds(submission)
	notifyAboutMission(context, `submission_${submission.status}`, ids, [studentId])
	emit("review:done", ids, [studentId])
	emit("mission:changed", { classId }, listMemberIds(state, classId, true))
}
