import type { LocalMedia } from "../types/records"
import type { Write, WriteType } from "../types/writes"

interface WriteRule {
	/** The prefixes of the reads to refetch once the server has applied the write. */
	affectedUrls: string[]
	/** A 404 means that nothing is left to do. */
	isDoneIfMissing?: boolean
	/** The app made this write by itself, so it is not shown as the user's unsent work. */
	isAutomatic?: boolean
	/** The write holds the user's text or media, so it is kept when a later write supersedes it. */
	isKeptIfSuperseded?: boolean
}

const STUDENT_MISSION_URLS = ["/me/missions", "/me/journey"]
const TEACHER_MISSION_URLS = ["/classes/", "/releases"]

// Mural writes refetch no feed: the mural puts each response into its loaded pages instead.
export const WRITE_RULES: Record<WriteType, WriteRule> = {
	createPost: { affectedUrls: [] },
	editPost: { affectedUrls: [], isKeptIfSuperseded: true },
	deletePost: { affectedUrls: [], isDoneIfMissing: true },
	likePost: { affectedUrls: [], isDoneIfMissing: true },
	hidePost: { affectedUrls: [], isDoneIfMissing: true },
	pinPost: { affectedUrls: [] },
	sharePost: { affectedUrls: [] },
	createComment: { affectedUrls: [] },
	deleteComment: { affectedUrls: [], isDoneIfMissing: true },
	hideComment: { affectedUrls: [], isDoneIfMissing: true },
	reportContent: { affectedUrls: [] },
	resolveReport: { affectedUrls: ["/content-reports", "/school/summary"], isDoneIfMissing: true },
	muteStudent: { affectedUrls: ["/roster", "/users/"] },
	removeProfilePhoto: { affectedUrls: ["/roster", "/users"] },
	createSubmission: { affectedUrls: STUDENT_MISSION_URLS },
	withdrawSubmission: { affectedUrls: STUDENT_MISSION_URLS, isDoneIfMissing: true },
	reviewSubmission: {
		affectedUrls: ["/submissions", "/roster", "/users/", "/me/feedback", ...TEACHER_MISSION_URLS],
	},
	sendMission: { affectedUrls: TEACHER_MISSION_URLS },
	editRelease: { affectedUrls: TEACHER_MISSION_URLS },
	cancelRelease: { affectedUrls: TEACHER_MISSION_URLS, isDoneIfMissing: true },
	updateProfile: { affectedUrls: ["/me", "/posts"], isKeptIfSuperseded: true },
	readNotifications: { affectedUrls: ["/notifications"], isAutomatic: true },
	markCelebrationSeen: {
		affectedUrls: ["/me/celebrations"],
		isDoneIfMissing: true,
		isAutomatic: true,
	},
}

/** Writes with equal keys set the same fields of one record, so the last one applied wins. */
export function getConflictKey(write: Write): string | undefined {
	switch (write.type) {
		case "editPost":
		case "likePost":
		case "hidePost":
		case "pinPost":
			return `${write.type}:${write.postId}`
		case "hideComment":
			return `${write.type}:${write.commentId}`
		case "muteStudent":
			return `${write.type}:${write.classId}:${write.userId}`
		case "editRelease":
			return `${write.type}:${write.releaseId}`
		case "updateProfile":
			return write.type
		default:
			return undefined
	}
}

export function getAttachment(write: Write): LocalMedia | null {
	return "attachment" in write ? write.attachment : null
}
