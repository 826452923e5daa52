import { filterClasses } from "../../../helpers/classes"
import type { Profile, Schemas } from "../../../types/records"
import { createPage, defineRoute, findRecord, requireUnused } from "../route"
import { addClass, enrollUser, toPerson, type FakeState } from "../state"

const MEMBER_PATH = "/classes/{class_id}/members/{user_id}"

export function isMember(user: Profile, classId: string | null | undefined): boolean {
	return user.classes.some(({ id }) => id === classId)
}

export function removeMember(state: FakeState, user: Profile, classId: string | undefined): void {
	if (!isMember(user, classId)) return
	user.classes = user.classes.filter(({ id }) => id !== classId)
	const schoolClass = findRecord(state.classes, classId, "class")
	schoolClass[user.role === "student" ? "studentCount" : "teacherCount"] -= 1
}

function getClassDetail(state: FakeState, classId: string | undefined): Schemas["ClassDetail"] {
	const members = state.users.filter((user) => isMember(user, classId) && !user.deactivatedAt)
	const staff = members.filter(({ role }) => role !== "student")
	const students = members.filter(({ role }) => role === "student")
	return {
		...findRecord(state.classes, classId, "class"),
		teacherIds: staff.map(({ id }) => id),
		studentIds: students.map(({ id }) => id),
		members: [...staff, ...students].map(toPerson),
	}
}

export const CLASS_ROUTES = [
	defineRoute("get", "/classes", ({ state, user, query }) => {
		const classes = filterClasses(state.classes, query.search ?? "")
			.filter(({ id }) => user.role === "coordinator" || isMember(user, id))
			.sort((a, b) => Number(a.archived) - Number(b.archived) || a.name.localeCompare(b.name))
		return createPage(classes, query)
	}),

	defineRoute("post", "/classes", ({ state, body }) =>
		getClassDetail(state, addClass(state, body).id),
	),

	defineRoute("get", "/classes/{class_id}", ({ state, path }) =>
		getClassDetail(state, path.class_id),
	),

	defineRoute("patch", "/classes/{class_id}", ({ state, path, body }) => {
		const copies = [...state.classes, ...state.users.flatMap((user) => user.classes)]
		for (const copy of copies) if (copy.id === path.class_id) Object.assign(copy, body)
		return getClassDetail(state, path.class_id)
	}),

	defineRoute("delete", "/classes/{class_id}", ({ state, path }) => {
		requireUnused(getClassDetail(state, path.class_id).members.length, "member")
		state.classes = state.classes.filter(({ id }) => id !== path.class_id)
	}),

	defineRoute("put", MEMBER_PATH, ({ state, path, body }) => {
		const user = findRecord(state.users, path.user_id, "user")
		const schoolClass = findRecord(state.classes, path.class_id, "class")
		removeMember(state, user, body?.movedFromClassId ?? undefined)
		if (!isMember(user, schoolClass.id)) enrollUser(user, schoolClass)
		return getClassDetail(state, schoolClass.id)
	}),

	defineRoute("delete", MEMBER_PATH, ({ state, path }) =>
		removeMember(state, findRecord(state.users, path.user_id, "user"), path.class_id),
	),
]
