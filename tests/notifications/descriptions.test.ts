import { describeNotification, getNotificationRoute } from "../../helpers/notifications"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"
import { addNotification } from "./support"

let environment: TestEnvironment

beforeEach(() => {
	environment = createTestEnvironment()
})

test.each([
	["mission_released", "You have a new mission!", "Help out · 20 points"],
	["submission_received", "Maya sent a mission", "Help out"],
	["submission_approved", "Well done! You earned 20 points", "Help out"],
	["submission_redo", "Maya has a tip for you", "Help out"],
	["comment_added", "Maya commented on your post", "“Nice!”"],
	["post_hidden", "Your post was hidden", "Your teacher can tell you why."],
	["content_reported", "Something on the mural was reported", "Please take a look."],
	["erasure_requested", "Maya asked to delete their account", "Review the request."],
] as const)("%s reads as %s", (kind, title, detail) => {
	expect(describeNotification(addNotification(environment, { kind }))).toEqual({ title, detail })
})

test.each([
	["mission_released", { releaseId: "r" }, "MissionDetail", { classId: "c", releaseId: "r" }],
	[
		"submission_approved",
		{ releaseId: "r", submissionId: "s" },
		"MissionDetail",
		{ classId: "c", releaseId: "r" },
	],
	[
		"submission_redo",
		{ releaseId: "r", submissionId: "s" },
		"MissionDetail",
		{ classId: "c", releaseId: "r" },
	],
	[
		"submission_received",
		{ releaseId: "r", submissionId: "s" },
		"Review",
		{ classId: "c", submissionId: "s" },
	],
	["comment_added", { postId: "p" }, "PostDetail", { postId: "p" }],
	["post_hidden", { postId: "p" }, "Tabs", { screen: "Mural" }],
	["content_reported", {}, "Reports", undefined],
	["erasure_requested", {}, "UserDetail", { userId: expect.any(String) }],
] as const)("%s with %j opens %s", (kind, ids, name, params) => {
	const notification = addNotification(environment, { kind, classId: "c", ...ids })

	expect(getNotificationRoute(notification)).toEqual({ name, params })
})
