import { normalizeInviteCode } from "../../../helpers/invites"
import { matchesSearch } from "../../../helpers/text"
import type { Schemas } from "../../../types/records"
import { addInvite, createInviteCode } from "../inviteRecords"
import { createPage, defineRoute, FakeRefusal, findRecord } from "../route"
import { addUser, enrollUser, type FakeState } from "../state"
import { isMember } from "./classes"
import { startSession } from "./session"

const GONE_MESSAGES = {
	expired: "This is an expired invite. Ask your school for a new one.",
	used: "This invite was already used. Sign in instead.",
	revoked: "This invite was cancelled. Ask your school for a new one.",
}

function findOpenInvite(state: FakeState, code: string): Schemas["InviteDetails"] {
	const invite = state.invites.find(
		(candidate) => normalizeInviteCode(candidate.code) === normalizeInviteCode(code),
	)
	if (!invite) {
		throw new FakeRefusal(
			404,
			"invite_not_found",
			"We don't know this code. Check it and try again.",
		)
	}
	if (invite.status === "open") return invite
	throw new FakeRefusal(410, `invite_${invite.status}`, GONE_MESSAGES[invite.status])
}

export const INVITE_ROUTES = [
	defineRoute("post", "/auth/invite/lookup", ({ state, body }) => {
		const { name, email, role, className } = findOpenInvite(state, body.code)
		return { name, email, role, className }
	}),

	defineRoute("post", "/auth/invite/accept", ({ state, body }) => {
		const invite = findOpenInvite(state, body.code)
		const user = addUser(state, { name: body.name, email: invite.email, role: invite.role })
		state.passwordsByUserId.set(user.id, body.password)
		if (invite.classId) enrollUser(user, findRecord(state.classes, invite.classId, "class"))
		Object.assign(invite, { status: "used", usedAt: user.createdAt })
		return startSession(state, user)
	}),

	defineRoute("get", "/invites", ({ state, query }) => {
		const statuses = query.status === "not_joined" ? ["open", "expired"] : [query.status]
		const invites = state.invites
			.filter(({ status }) => !query.status || statuses.includes(status))
			.filter(({ classId }) => !query.classId || classId === query.classId)
			.filter(({ name, email }) => matchesSearch(`${name ?? ""} ${email}`, query.search ?? ""))
		return createPage(invites, query)
	}),

	defineRoute("post", "/invites", ({ state, body }) => {
		const user = state.users.find(({ email }) => email === body.email)
		if (!user) return { ...addInvite(state, body), outcome: "invite" as const }
		if (user.role !== body.role) {
			const message = `This address belongs to a ${user.role}`
			throw new FakeRefusal(409, "role_mismatch", message, { role: message })
		}
		const schoolClass = state.classes.find(({ id }) => id === body.classId && !isMember(user, id))
		if (schoolClass) enrollUser(user, schoolClass)
		const invite = addInvite(state, { ...body, name: user.name, status: "used" })
		return { ...invite, outcome: schoolClass ? ("enroll" as const) : ("unchanged" as const) }
	}),

	defineRoute("post", "/invites/retry-mail", ({ state }) => {
		const failedInvites = state.invites.filter(({ mailStatus }) => mailStatus === "failed")
		for (const invite of failedInvites) invite.mailStatus = "sent"
		return { inviteCount: failedInvites.length }
	}),

	defineRoute("get", "/invites/cards", ({ state, query }) => {
		const cards = state.invites
			.filter(({ classId, status }) => classId === query.classId && status === "open")
			.map(({ code }) => `<p>${code}</p>`)
		return { html: cards.join(""), cardCount: cards.length }
	}),

	defineRoute("get", "/invites/{invite_id}", ({ state, path }) =>
		findRecord(state.invites, path.invite_id, "invite"),
	),

	defineRoute("patch", "/invites/{invite_id}", ({ state, path }) => ({
		...Object.assign(findRecord(state.invites, path.invite_id, "invite"), createInviteCode()),
		outcome: "invite" as const,
	})),

	defineRoute("delete", "/invites/{invite_id}", ({ state, path }) => {
		findRecord(state.invites, path.invite_id, "invite").status = "revoked"
	}),
]
