import type { Schemas } from "../types/records"
import { countDaysFromToday, formatDate } from "./dates"

type Student = Schemas["RosterStudent"]

const MAX_RELATIVE_DAY_COUNT = 30

function getActivityTime({ lastActivityAt }: Student): number {
	return lastActivityAt ? Date.parse(lastActivityAt) : 0
}

const COMPARATORS = {
	name: (first: Student, second: Student) => first.name.localeCompare(second.name),
	points: (first: Student, second: Student) => second.totalPoints - first.totalPoints,
	patches: (first: Student, second: Student) => second.patchCount - first.patchCount,
	activity: (first: Student, second: Student) => getActivityTime(first) - getActivityTime(second),
}

export type RosterOrder = keyof typeof COMPARATORS

/** Ties are ordered by name. */
export function sortStudents(students: Student[], order: RosterOrder): Student[] {
	return [...students].sort(
		(first, second) => COMPARATORS[order](first, second) || COMPARATORS.name(first, second),
	)
}

export function describeLastActivity(lastActivityAt: string | null): string {
	if (!lastActivityAt) return "No activity yet"
	const dayCount = -countDaysFromToday(lastActivityAt)
	if (dayCount <= 0) return "Active today"
	if (dayCount === 1) return "Active yesterday"
	return dayCount <= MAX_RELATIVE_DAY_COUNT
		? `Active ${dayCount} days ago`
		: `Active ${formatDate(lastActivityAt)}`
}
