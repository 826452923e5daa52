import { defineRoute } from "../route"

export const SCHOOL_ROUTES = [
	defineRoute("get", "/school/summary", ({ state }) => ({
		activeClassCount: state.classes.filter(({ archived }) => !archived).length,
		teacherCount: state.users.filter(({ role }) => role === "teacher").length,
		studentCount: state.users.filter(({ role }) => role === "student").length,
		openInviteCount: state.invites.filter(({ status }) => status === "open").length,
		valueCount: state.values.length,
		missionCount: state.missions.length,
		patchCount: state.patches.length,
		lessonCount: state.lessons.length,
		mediaItemCount: state.mediaItems.length,
		openReportCount: state.openReports.length,
		erasureRequestCount: state.users.filter((user) => user.erasureRequestedAt).length,
	})),
]
