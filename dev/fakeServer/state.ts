import uuid from "react-native-uuid"
import type { Person, Profile, Schemas } from "../../types/records"
import testLogins from "../testLogins.json"
import type { StoredLesson, StoredMediaItem } from "./contentRecords"

/** Records in the API's own shapes. */
export interface FakeState {
	/** Each user's `classes` is their membership. */
	users: Profile[]
	passwordsByUserId: Map<string, string>
	userIdsByToken: Map<string, string>
	userIdsByResetCode: Map<string, string>
	auditEntries: Schemas["AuditEntryDetail"][]
	openReports: Schemas["OpenReport"][]
	classes: Schemas["ClassSummary"][]
	invites: Schemas["InviteDetails"][]
	notifications: (Schemas["InboxItem"] & { userId: string })[]
	values: Schemas["ValueRecord"][]
	missions: Schemas["MissionRecord"][]
	patches: Schemas["PatchRecord"][]
	releases: Schemas["ReleaseDetail"][]
	submissions: Schemas["SubmissionDetail"][]
	/** The ids of the patches that each approval awarded, by submission id, until it is seen. */
	unseenApprovals: Map<string, string[]>
	posts: Schemas["MuralPost"][]
	comments: Schemas["PostComment"][]
	media: Schemas["Media"][]
	lessons: StoredLesson[]
	mediaItems: StoredMediaItem[]
}

export function addClass(
	state: FakeState,
	overrides: Partial<Schemas["ClassSummary"]> = {},
): Schemas["ClassSummary"] {
	const defaults = { name: "Class 5A", term: "Spring", archived: false }
	const schoolClass = { id: uuid.v4(), studentCount: 0, teacherCount: 0, ...defaults, ...overrides }
	state.classes.push(schoolClass)
	return schoolClass
}

export function enrollUser(user: Profile, schoolClass: Schemas["ClassSummary"]): void {
	const { id, name, term, archived } = schoolClass
	const isTeaching = user.role !== "student"
	user.classes.push({ id, name, term, archived, isTeaching, isMuted: false })
	schoolClass[isTeaching ? "teacherCount" : "studentCount"] += 1
}

export function addUser(state: FakeState, overrides: Partial<Profile> = {}): Profile {
	const id = uuid.v4()
	const user: Profile = {
		id,
		name: "Sam Rivera",
		role: "student",
		email: `${id}@school.example`,
		phone: null,
		photoKey: null,
		photoUrl: null,
		createdAt: new Date().toISOString(),
		deactivatedAt: null,
		erasureRequestedAt: null,
		classes: [],
		totalPoints: 0,
		progress: [],
		patches: [],
		...overrides,
	}
	state.users.push(user)
	return user
}

export function toPerson({ id, name, role, photoKey }: Profile): Person {
	return { id, name, role, photoKey }
}

/** One class, and the test logins. Everyone but the coordinator is in the class. */
export function createFakeState(): FakeState {
	const state: FakeState = {
		users: [],
		passwordsByUserId: new Map(),
		userIdsByToken: new Map(),
		invites: [],
		userIdsByResetCode: new Map(),
		auditEntries: [],
		openReports: [],
		classes: [],
		notifications: [],
		values: [],
		missions: [],
		patches: [],
		releases: [],
		submissions: [],
		unseenApprovals: new Map(),
		posts: [],
		comments: [],
		media: [],
		lessons: [],
		mediaItems: [],
	}
	const schoolClass = addClass(state)
	for (const { name, email, role, password } of testLogins) {
		const user = addUser(state, { name, email, role: role as Profile["role"] })
		state.passwordsByUserId.set(user.id, password)
		if (role !== "coordinator") enrollUser(user, schoolClass)
	}
	return state
}
