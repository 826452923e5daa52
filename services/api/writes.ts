import type { Write } from "../../types/writes"
import type { ApiClient } from "./client"

interface WriteDetails {
	/** The key of the uploaded attachment. */
	mediaKey: string | null
	queuedAt: string
}

/** In a PATCH body, null clears the media and undefined keeps it. */
function getMediaChange(mediaKey: string | null, removesMedia: boolean): string | null | undefined {
	return mediaKey ?? (removesMedia ? null : undefined)
}

function getToggleMethod(isSet: boolean): "post" | "delete" {
	return isSet ? "post" : "delete"
}

/** Maps a queued write to its request. */
export function sendWrite(
	{ request }: ApiClient,
	write: Write,
	{ mediaKey, queuedAt }: WriteDetails,
	options: { idempotencyKey: string; signal: AbortSignal },
): Promise<unknown> {
	const getPostInput = (postId: string) => ({ ...options, path: { post_id: postId } })
	const getCommentInput = (commentId: string) => ({ ...options, path: { comment_id: commentId } })
	const getReleaseInput = (releaseId: string) => ({ ...options, path: { release_id: releaseId } })
	const getSubmissionInput = (id: string) => ({ ...options, path: { submission_id: id } })

	switch (write.type) {
		case "createPost": {
			const body = { classId: write.classId, text: write.text, mediaKey }
			return request("post", "/posts", { ...options, body })
		}
		case "editPost": {
			const body = { text: write.text, mediaKey: getMediaChange(mediaKey, write.removesMedia) }
			return request("patch", "/posts/{post_id}", { ...getPostInput(write.postId), body })
		}
		case "deletePost":
			return request("delete", "/posts/{post_id}", getPostInput(write.postId))
		case "likePost":
			return request(
				getToggleMethod(write.isLiked),
				"/posts/{post_id}/like",
				getPostInput(write.postId),
			)
		case "hidePost":
			return request(
				getToggleMethod(write.isHidden),
				"/posts/{post_id}/hide",
				getPostInput(write.postId),
			)
		case "pinPost":
			return request(
				getToggleMethod(write.isPinned),
				"/posts/{post_id}/pin",
				getPostInput(write.postId),
			)
		case "sharePost": {
			const body = { classId: write.classId }
			return request("post", "/posts/{post_id}/share", { ...getPostInput(write.postId), body })
		}
		case "createComment": {
			const body = { text: write.text }
			return request("post", "/posts/{post_id}/comments", { ...getPostInput(write.postId), body })
		}
		case "deleteComment":
			return request("delete", "/comments/{comment_id}", getCommentInput(write.commentId))
		case "hideComment": {
			const method = getToggleMethod(write.isHidden)
			return request(method, "/comments/{comment_id}/hide", getCommentInput(write.commentId))
		}
		case "reportContent":
			return request("post", "/content-reports", { ...options, body: write.report })
		case "resolveReport": {
			const input = { path: { report_id: write.reportId }, body: { resolution: write.resolution } }
			return request("post", "/content-reports/{report_id}/resolve", { ...options, ...input })
		}
		case "muteStudent": {
			const input = { ...options, path: { class_id: write.classId, user_id: write.userId } }
			const method = getToggleMethod(write.isMuted)
			return request(method, "/classes/{class_id}/members/{user_id}/mute", input)
		}
		case "removeProfilePhoto": {
			const path = { user_id: write.userId }
			return request("delete", "/users/{user_id}/photo", { ...options, path })
		}
		case "createSubmission": {
			const { releaseId, text, shareOnMural } = write
			const body = { releaseId, text, shareOnMural, mediaKey, queuedAt }
			return request("post", "/submissions", { ...options, body })
		}
		case "withdrawSubmission":
			return request(
				"delete",
				"/submissions/{submission_id}",
				getSubmissionInput(write.submissionId),
			)
		case "reviewSubmission": {
			const body = { outcome: write.outcome, feedback: write.feedback }
			const input = { ...getSubmissionInput(write.submissionId), body }
			return request("post", "/submissions/{submission_id}/review", input)
		}
		case "sendMission": {
			const { classId, missionId, opensAt, dueAt } = write
			const body = { classId, missionId, opensAt, dueAt }
			return request("post", "/releases", { ...options, body })
		}
		case "editRelease": {
			const body = { opensAt: write.opensAt, dueAt: write.dueAt }
			return request("patch", "/releases/{release_id}", {
				...getReleaseInput(write.releaseId),
				body,
			})
		}
		case "cancelRelease":
			return request("delete", "/releases/{release_id}", getReleaseInput(write.releaseId))
		case "updateProfile": {
			const body = { phone: write.phone, photoKey: getMediaChange(mediaKey, write.removesMedia) }
			return request("patch", "/me", { ...options, body })
		}
		case "readNotifications":
			return request("post", "/notifications/read", { ...options, body: write.selection })
		case "markCelebrationSeen": {
			const input = getSubmissionInput(write.submissionId)
			return request("post", "/me/celebrations/{submission_id}/seen", input)
		}
	}
}
