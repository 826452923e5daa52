import type { DraftKey, DraftType } from "../types/drafts"
import type { RootRoute } from "../types/navigation"
import type { Write } from "../types/writes"

interface WriteDescription {
	/** Completes "Your … didn’t upload". */
	noun: string
	/** What the user wrote, or what the write is about. */
	detail?: string
	/** The form that edits the queued write, if it has one. */
	editRoute?: RootRoute
}

const DRAFT_NOUNS: Record<DraftType, string> = {
	post: "post",
	postEdit: "post",
	comment: "comment",
	submission: "mission",
	review: "feedback",
}

export function parseDraftKey(draftKey: DraftKey): { type: DraftType; targetId: string } {
	const [type, targetId] = draftKey.split(":") as [DraftType, string]
	return { type, targetId }
}

export function getDraftNoun(draftKey: DraftKey): string {
	return DRAFT_NOUNS[parseDraftKey(draftKey).type]
}

export function describeWrite(write: Write, queueItemId: string): WriteDescription {
	switch (write.type) {
		case "createPost":
		case "editPost": {
			const postId = "postId" in write ? write.postId : undefined
			const editRoute: RootRoute = {
				name: "Compose",
				params: { classId: write.classId, postId, queueItemId },
			}
			return { noun: postId ? "edit" : "post", detail: write.text, editRoute }
		}
		case "createComment": {
			const editRoute: RootRoute = {
				name: "PostDetail",
				params: { postId: write.postId, queueItemId },
			}
			return { noun: "comment", detail: write.text, editRoute }
		}
		case "createSubmission": {
			const { classId, releaseId, missionTitle, text } = write
			const editRoute: RootRoute = {
				name: "MissionDetail",
				params: { classId, releaseId, queueItemId },
			}
			return {
				noun: "mission",
				detail: text ? `${missionTitle}: ${text}` : missionTitle,
				editRoute,
			}
		}
		case "reviewSubmission": {
			const { submissionId, studentName, outcome, feedback } = write
			return {
				noun: outcome === "approve" ? "approval" : "redo request",
				detail: feedback ? `${studentName}: ${feedback}` : studentName,
				editRoute: { name: "Review", params: { submissionId, queueItemId } },
			}
		}
		case "sendMission":
		case "editRelease": {
			const { classId, missionId } = write
			const editRoute: RootRoute = {
				name: "SendMission",
				params: { classId, missionId, queueItemId },
			}
			return write.type === "sendMission"
				? { noun: "mission", detail: write.missionTitle, editRoute }
				: { noun: "date change", editRoute }
		}
		case "updateProfile":
			return { noun: "profile change", editRoute: { name: "EditProfile", params: { queueItemId } } }
		case "likePost":
			return { noun: write.isLiked ? "like" : "like removal" }
		case "hidePost":
		case "hideComment":
			return { noun: write.isHidden ? "request to hide" : "request to unhide" }
		case "pinPost":
			return { noun: write.isPinned ? "pin" : "request to unpin" }
		case "muteStudent":
			return { noun: write.isMuted ? "request to mute" : "request to unmute" }
		default:
			return { noun: PLAIN_NOUNS[write.type] }
	}
}

const PLAIN_NOUNS = {
	deletePost: "post deletion",
	deleteComment: "comment deletion",
	sharePost: "shared post",
	reportContent: "report",
	resolveReport: "report decision",
	removeProfilePhoto: "photo removal",
	withdrawSubmission: "request to take back a mission",
	cancelRelease: "mission cancellation",
	readNotifications: "inbox update",
	markCelebrationSeen: "inbox update",
}
