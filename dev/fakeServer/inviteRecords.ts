import dayjs from "dayjs"
import uuid from "react-native-uuid"
import type { Schemas } from "../../types/records"
import type { FakeState } from "./state"

type Invite = Schemas["InviteDetails"]

const INVITE_LIFETIME_DAYS = 14

export function createInviteCode(): Pick<Invite, "code" | "link" | "expiresAt" | "status"> {
	const code = uuid.v4().slice(4, 18).toUpperCase()
	const expiresAt = dayjs().add(INVITE_LIFETIME_DAYS, "day").toISOString()
	return { code, link: `https://kindpatch.invalid/invite/${code}`, expiresAt, status: "open" }
}

export function addInvite(
	state: FakeState,
	{ email, ...overrides }: Partial<Omit<Invite, "email">> & { email?: string | null } = {},
): Invite {
	const invite: Invite = {
		id: uuid.v4(),
		name: null,
		email: email ?? `student${state.invites.length + 1}@kindpatch.invalid`,
		isEmailGenerated: !email,
		role: "student",
		classId: null,
		className: state.classes.find(({ id }) => id === overrides.classId)?.name ?? null,
		get isClassArchived() {
			return state.classes.some(({ id, archived }) => id === invite.classId && archived)
		},
		mailStatus: "not_sent",
		usedAt: null,
		createdAt: new Date().toISOString(),
		...createInviteCode(),
		...overrides,
	}
	state.invites.unshift(invite)
	return invite
}
