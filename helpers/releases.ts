import dayjs from "dayjs"
import { array, date, object, string } from "yup"
import type { Schemas } from "../types/records"
import { formatDueDate, formatWeekdayDate } from "./dates"

export type ReleaseDates = Pick<Schemas["ReleaseDetail"], "id" | "opensAt" | "dueAt">

type ReleaseStatus = "scheduled" | "open" | "pastDue"

export interface ReleaseValues {
	classIds: string[]
	/** Null opens the mission at once. */
	opensAt: Date | null
	dueAt: Date | null
}

export function getReleaseStatus({ opensAt, dueAt }: ReleaseDates): ReleaseStatus {
	if (dayjs().isBefore(opensAt)) return "scheduled"
	return dueAt && dayjs().isAfter(dueAt) ? "pastDue" : "open"
}

/** "Not sent", "Opens Mon, Jan 18" or "Due Friday". */
export function describeRelease(release: ReleaseDates | null): string {
	if (!release) return "Not sent"
	return getReleaseStatus(release) === "scheduled"
		? `Opens ${formatWeekdayDate(release.opensAt)}`
		: formatDueDate(release.dueAt)
}

/** The same date rules as the server's. A release with submissions cannot be postponed. */
export function createReleaseSchema(hasSubmissions: boolean) {
	return object({
		classIds: array(string().defined()).defined().min(1, "Choose at least one class"),
		opensAt: date()
			.defined()
			.nullable()
			.test(
				"staysOpen",
				"Students have already sent work, so this mission must stay open",
				(opensAt) => !(hasSubmissions && opensAt && dayjs().isBefore(opensAt)),
			),
		dueAt: date()
			.defined()
			.nullable()
			.test(
				"afterOpening",
				"The due date must be after the opening date",
				(dueAt, { parent }) => !dueAt || dueAt > (parent.opensAt ?? new Date()),
			),
	})
}
