import { matchesSearch } from "../../../helpers/text"
import { createPage, defineRoute, FakeRefusal, findRecord, requireUnused } from "../route"
import { removeMember } from "./classes"

export const USER_ROUTES = [
	defineRoute("get", "/users", ({ state, query }) => {
		const users = state.users
			.filter(({ name, email }) => matchesSearch(`${name} ${email}`, query.search ?? ""))
			.filter(({ role }) => !query.role || role === query.role)
			.filter(({ erasureRequestedAt }) => !query.erasureRequested || erasureRequestedAt)
			.map((user) => ({ ...user, classNames: user.classes.map(({ name }) => name) }))
		return createPage(users, query)
	}),

	defineRoute("get", "/users/{user_id}", ({ state, path }) =>
		findRecord(state.users, path.user_id, "user"),
	),

	defineRoute("patch", "/users/{user_id}", ({ state, path, body: { deactivated, ...changes } }) => {
		const user = findRecord(state.users, path.user_id, "user")
		if (state.users.some((other) => other !== user && other.email === changes.email)) {
			const message = "Another account has this e-mail"
			throw new FakeRefusal(409, "email_taken", message, { email: message })
		}
		if (changes.role && (changes.role === "student") !== (user.role === "student")) {
			for (const { id } of user.classes) removeMember(state, user, id)
		}
		if (deactivated !== undefined)
			user.deactivatedAt = deactivated ? new Date().toISOString() : null
		return Object.assign(user, changes)
	}),

	defineRoute("delete", "/users/{user_id}", ({ state, path }) => {
		const classCount = findRecord(state.users, path.user_id, "user").classes.length
		requireUnused(classCount, "class", "classes")
		state.users = state.users.filter(({ id }) => id !== path.user_id)
	}),

	defineRoute("delete", "/users/{user_id}/photo", ({ state, path }) => {
		findRecord(state.users, path.user_id, "user").photoKey = null
	}),

	defineRoute("post", "/users/{user_id}/erase", ({ state, path }) => {
		const user = findRecord(state.users, path.user_id, "user")
		for (const { id } of user.classes) removeMember(state, user, id)
		state.posts = state.posts.filter(({ authorId }) => authorId !== user.id)
		state.users = state.users.filter((other) => other !== user)
	}),
]
