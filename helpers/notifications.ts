import type { RootRoute } from "../types/navigation"
import type { Schemas } from "../types/records"
import { formatCount } from "./text"

export type InboxItem = Schemas["InboxItem"]

interface NotificationText {
	title: string
	detail: string
}

/** Whether marking `selection` as read includes `item`. */
export function isSelected(item: InboxItem, { ids, upTo }: Schemas["ReadSelection"]): boolean {
	if (ids && !ids.includes(item.id)) return false
	return !upTo || Date.parse(item.createdAt) <= Date.parse(upTo)
}

export function describeNotification(item: InboxItem): NotificationText {
	const senderName = item.sender?.name ?? "Someone"
	const missionTitle = item.missionTitle ?? ""
	const points = formatCount(item.points ?? 0, "point")
	switch (item.kind) {
		case "mission_released":
			return { title: "You have a new mission!", detail: `${missionTitle} · ${points}` }
		case "submission_received":
			return { title: `${senderName} sent a mission`, detail: missionTitle }
		case "submission_approved":
			return { title: `Well done! You earned ${points}`, detail: missionTitle }
		case "submission_redo":
			return { title: `${senderName} has a tip for you`, detail: missionTitle }
		case "comment_added":
			return { title: `${senderName} commented on your post`, detail: `“${item.commentText}”` }
		case "post_hidden":
			return { title: "Your post was hidden", detail: "Your teacher can tell you why." }
		case "content_reported":
			return { title: "Something on the mural was reported", detail: "Please take a look." }
		case "erasure_requested":
			return { title: `${senderName} asked to delete their account`, detail: "Review the request." }
	}
}

/** The screen that shows the notification's subject, or the mural if the user cannot open it. */
export function getNotificationRoute(item: InboxItem): RootRoute {
	const { kind, classId, releaseId, submissionId, postId, sender } = item
	if (kind === "content_reported") return { name: "Reports" }
	if (kind === "erasure_requested" && sender) {
		return { name: "UserDetail", params: { userId: sender.id } }
	}
	if (kind === "submission_received" && classId && submissionId) {
		return { name: "Review", params: { classId, submissionId } }
	}
	if (classId && releaseId) return { name: "MissionDetail", params: { classId, releaseId } }
	if (kind === "comment_added" && postId) return { name: "PostDetail", params: { postId } }
	return { name: "Tabs", params: { screen: "Mural" } }
}
