import type { LocalMedia, Schemas } from "./records"

interface WithAttachment {
	attachment: LocalMedia | null
}

/** With no attachment, the record keeps its media unless `removesMedia` is set. */
interface WithMediaChange extends WithAttachment {
	removesMedia: boolean
}

/**
 * What the upload queue can send. These shapes are stored on phones, so changing one needs a
 * migration in `store/uploadQueue/itemStore.ts`.
 */
interface WritePayloads {
	createPost: { classId: string; text: string } & WithAttachment
	editPost: { classId: string; postId: string; text: string } & WithMediaChange
	deletePost: { postId: string }
	likePost: { postId: string; isLiked: boolean }
	hidePost: { postId: string; isHidden: boolean }
	pinPost: { postId: string; isPinned: boolean }
	sharePost: { postId: string; classId: string }
	createComment: { postId: string; text: string }
	deleteComment: { postId: string; commentId: string }
	hideComment: { postId: string; commentId: string; isHidden: boolean }
	reportContent: { report: Schemas["ReportCreate"] }
	resolveReport: { reportId: string } & Schemas["ReportDecision"]
	muteStudent: { classId: string; userId: string; isMuted: boolean }
	removeProfilePhoto: { userId: string }
	createSubmission: {
		classId: string
		releaseId: string
		missionTitle: string
		text: string
		shareOnMural: boolean
	} & WithAttachment
	withdrawSubmission: { submissionId: string }
	reviewSubmission: {
		submissionId: string
		studentName: string
		outcome: Schemas["ReviewCreate"]["outcome"]
		feedback: string
	}
	sendMission: {
		classId: string
		missionId: string
		missionTitle: string
		/** Null opens the mission when the server receives it. */
		opensAt: string | null
		dueAt: string | null
	}
	editRelease: {
		classId: string
		missionId: string
		releaseId: string
		opensAt: string
		dueAt: string | null
	}
	cancelRelease: { releaseId: string }
	updateProfile: { phone: string | null } & WithMediaChange
	readNotifications: { selection: Schemas["ReadSelection"] }
	markCelebrationSeen: { submissionId: string }
}

export type WriteType = keyof WritePayloads
export type Write = { [Type in WriteType]: { type: Type } & WritePayloads[Type] }[WriteType]
export type WriteOf<Type extends WriteType> = Extract<Write, { type: Type }>
