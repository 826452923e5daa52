import dayjs, { type ConfigType, type Dayjs } from "dayjs"
import { formatTime } from "./dates"

const DAY_KEY_FORMAT = "YYYY-MM-DD"

export interface Week<Item> {
	/** The week's Monday in the phone's time zone, as "2027-01-11". */
	startDay: string
	/** Weeks from the current one. Negative in the past. */
	offset: number
	lessons: Item[]
}

/** The calendar day of `instant` in the phone's time zone, as "2027-01-11". */
export function getDayKey(instant?: ConfigType): string {
	return dayjs(instant).format(DAY_KEY_FORMAT)
}

function getWeekStartDay(instant: ConfigType): string {
	const date = dayjs(instant)
	return getDayKey(date.subtract((date.day() + 6) % 7, "day"))
}

/** Groups `lessons` in their order. The week of `today` is included even when it is empty. */
export function groupByWeek<Item extends { startsAt: string }>(
	lessons: Item[],
	today: ConfigType,
): Week<Item>[] {
	const currentStartDay = getWeekStartDay(today)
	const lessonsByStartDay = new Map<string, Item[]>([[currentStartDay, []]])
	for (const lesson of lessons) {
		const startDay = getWeekStartDay(lesson.startsAt)
		lessonsByStartDay.set(startDay, [...(lessonsByStartDay.get(startDay) ?? []), lesson])
	}
	return Array.from(lessonsByStartDay, ([startDay, weekLessons]) => ({
		startDay,
		offset: Math.round(dayjs(startDay).diff(currentStartDay, "week", true)),
		lessons: weekLessons,
	})).sort((a, b) => a.offset - b.offset)
}

export function formatWeekOffset(offset: number): string {
	if (offset === 0) return "This week"
	if (offset === 1) return "Next week"
	if (offset === -1) return "Last week"
	return offset > 0 ? `In ${offset} weeks` : `${-offset} weeks ago`
}

/** "Jan 11 – 17" or "Jan 25 – Feb 1", with the year unless the week ends in the year of `today`. */
export function formatWeekRange(startDay: string, today: ConfigType): string {
	const start = dayjs(startDay)
	const end = start.add(6, "day")
	const endText = end.format(end.month() === start.month() ? "D" : "MMM D")
	const yearText = end.year() === dayjs(today).year() ? "" : `, ${end.year()}`
	return `${start.format("MMM D")} – ${endText}${yearText}`
}

/** "9:00 – 9:50" */
export function formatLessonTime(lesson: { startsAt: string; durationMin: number }): string {
	const end = dayjs(lesson.startsAt).add(lesson.durationMin, "minute")
	return `${formatTime(lesson.startsAt)} – ${formatTime(end)}`
}

/** `weekCount` starts that keep the local time of `firstStart` across a daylight-saving change. */
export function getWeeklyStarts(firstStart: Date, weekCount: number): Dayjs[] {
	return Array.from({ length: weekCount }, (_, index) => dayjs(firstStart).add(index, "week"))
}

/** The start that a lesson gets when only its day has been picked. */
export function getDefaultLessonStart(day: Date): Date {
	return dayjs(day).hour(9).startOf("hour").toDate()
}

/** One item per non-empty line, without a typed bullet or number, since the plan draws its own. */
export function splitPlanItems(text: string): string[] {
	return text
		.split("\n")
		.map((line) => line.trim().replace(/^(\d{1,2}[.)]|[-*•])\s+/, ""))
		.filter(Boolean)
}
