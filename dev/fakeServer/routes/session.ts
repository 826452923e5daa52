import uuid from "react-native-uuid"
import type { Profile, Schemas } from "../../../types/records"
import { defineRoute, FakeRefusal } from "../route"
import type { FakeState } from "../state"

export function startSession(state: FakeState, user: Profile): Schemas["SignInResult"] {
	const accessToken = uuid.v4()
	state.userIdsByToken.set(accessToken, user.id)
	return { accessToken, user }
}

export const SESSION_ROUTES = [
	defineRoute("post", "/auth/login", ({ state, body }) => {
		const user = state.users.find(({ email }) => email === body.email.trim().toLowerCase())
		if (!user || state.passwordsByUserId.get(user.id) !== body.password) {
			throw new FakeRefusal(401, "wrong_credentials", "Wrong e-mail or password")
		}
		return startSession(state, user)
	}),

	defineRoute("post", "/auth/logout", ({ state, accessToken }) => {
		state.userIdsByToken.delete(accessToken)
	}),

	defineRoute("get", "/me", ({ user }) => user),

	defineRoute("patch", "/me", ({ user, body }) => Object.assign(user, body)),
]
