import dayjs from "dayjs"
import { createPage, defineRoute, FakeRefusal, findRecord } from "../route"
import { startSession } from "./session"

export const ACCOUNT_ROUTES = [
	defineRoute("post", "/me/password", ({ state, user, body }) => {
		if (state.passwordsByUserId.get(user.id) !== body.currentPassword) {
			const message = "This is not your current password"
			throw new FakeRefusal(422, "wrong_password", message, { currentPassword: message })
		}
		state.passwordsByUserId.set(user.id, body.newPassword)
	}),

	defineRoute("post", "/auth/password-reset/request", () => ({ isMailEnabled: false })),

	defineRoute("post", "/users/{user_id}/password-reset", ({ state, path, recordId }) => {
		const code = recordId.slice(9, 23).toUpperCase()
		state.userIdsByResetCode.set(code, findRecord(state.users, path.user_id, "user").id)
		return { code, expiresAt: dayjs().add(1, "day").toISOString() }
	}),

	defineRoute("post", "/auth/password-reset/accept", ({ state, body }) => {
		const user = findRecord(state.users, state.userIdsByResetCode.get(body.code), "code")
		state.userIdsByResetCode.delete(body.code)
		state.passwordsByUserId.set(user.id, body.password)
		return startSession(state, user)
	}),

	defineRoute("post", "/me/erasure-request", ({ user }) =>
		Object.assign(user, { erasureRequestedAt: new Date().toISOString() }),
	),

	defineRoute("delete", "/me/erasure-request", ({ user }) => {
		user.erasureRequestedAt = null
	}),

	defineRoute("get", "/audit-entries", ({ state, query }) => createPage(state.auditEntries, query)),

	defineRoute("get", "/content-reports", ({ state, query }) =>
		createPage(state.openReports, query),
	),

	defineRoute("post", "/content-reports/{report_id}/resolve", ({ state, path, body }) => {
		const report = findRecord(state.openReports, path.report_id, "report")
		const content = [...state.comments, ...state.posts].find(
			({ id }) => id === (report.commentId ?? report.postId),
		)
		if (content && body.resolution === "hidden") content.hidden = true
		state.openReports = state.openReports.filter((other) => other !== report)
	}),
]
