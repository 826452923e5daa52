import { string } from "yup"
import type { Role, Schemas } from "../types/records"
import { formatCount, ROLE_LABELS } from "./text"
import { createTextSchema } from "./validation"

const MAX_EMAIL_LENGTH = 254

/** The URL prefixes of the reads that show or embed a class, user or invite. */
export const PEOPLE_URLS = [
	"/classes",
	"/users",
	"/invites",
	"/me",
	"/roster",
	"/school/summary",
	"/posts",
	"/lessons",
	"/submissions",
	"/content-reports",
]

export const ROLE_OPTIONS = (["student", "teacher", "coordinator"] as const).map((role) => ({
	value: role,
	label: ROLE_LABELS[role],
}))

export const ROLE_FILTERS = ROLE_OPTIONS.map(({ value, label }) => ({
	id: value,
	name: `${label}s`,
}))

export const roleSchema = string<Role>()
	.oneOf(ROLE_OPTIONS.map(({ value }) => value))
	.defined()

/** Checks the basic format only: the server decides what is a valid address. */
export const emailSchema = createTextSchema(MAX_EMAIL_LENGTH).matches(/^\S+@\S+\.\S+$/, {
	message: "Enter an address like name@school.org",
	excludeEmptyString: true,
})

export function describeClassSize({ studentCount, teacherCount }: Schemas["ClassSummary"]): string {
	return `${formatCount(studentCount, "student")} · ${formatCount(teacherCount, "teacher")}`
}

export function describeMemberships(role: Role, classNames: (string | null)[]): string {
	return [ROLE_LABELS[role], ...classNames].filter(Boolean).join(" · ")
}
