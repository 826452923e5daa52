import uuid from "react-native-uuid"
import { toPerson } from "../../dev/fakeServer/state"
import { type InboxItem } from "../../helpers/notifications"
import { type TestEnvironment } from "../support/testEnvironment"

/** Stores an unread notification (by default the teacher's), newer than all the earlier ones. */
export function addNotification(
	environment: TestEnvironment,
	overrides: Partial<InboxItem & { userId: string }> = {},
) {
	const { state, schoolClass, teacher, student } = environment
	const notification = {
		id: uuid.v4(),
		userId: teacher.id,
		kind: "content_reported" as const,
		sender: { ...toPerson(student), name: "Maya" },
		classId: schoolClass.id,
		className: schoolClass.name,
		releaseId: null,
		submissionId: null,
		postId: null,
		commentId: null,
		reportId: null,
		missionId: null,
		missionTitle: "Help out",
		points: 20,
		commentText: "Nice!",
		readAt: null,
		createdAt: new Date(Date.UTC(2027, 0, 1, state.notifications.length)).toISOString(),
		...overrides,
	}
	state.notifications.unshift(notification)
	return notification
}

export function listUnreadIds(environment: TestEnvironment) {
	return environment.state.notifications.filter(({ readAt }) => !readAt).map(({ id }) => id)
}
