import dayjs, { type ConfigType } from "dayjs"

/** Calendar days from today to `instant` in the phone's time zone. Negative in the past. */
export function countDaysFromToday(instant: ConfigType): number {
	return Math.round(dayjs(instant).startOf("day").diff(dayjs().startOf("day"), "day", true))
}

/** "Jan 8", with the year when it is more than half a year away. */
export function formatDate(instant: ConfigType): string {
	const isDistant = Math.abs(countDaysFromToday(instant)) > 182
	return dayjs(instant).format(isDistant ? "MMM D, YYYY" : "MMM D")
}

/** "Mon, Jan 18" */
export function formatWeekdayDate(instant: ConfigType): string {
	return `${dayjs(instant).format("ddd")}, ${formatDate(instant)}`
}

export function formatTime(instant: ConfigType): string {
	return dayjs(instant).format("H:mm")
}

export function formatDateTime(instant: ConfigType): string {
	return `${formatDate(instant)} at ${formatTime(instant)}`
}

/** "Just now", "12 min ago", "2 h ago", "Yesterday", then the date. */
export function formatTimeAgo(instant: ConfigType): string {
	const minuteCount = dayjs().diff(instant, "minute")
	if (minuteCount < 1) return "Just now"
	if (minuteCount < 60) return `${minuteCount} min ago`
	if (minuteCount < 24 * 60) return `${Math.floor(minuteCount / 60)} h ago`
	return countDaysFromToday(instant) === -1 ? "Yesterday" : formatDate(instant)
}

/** "Due today", "Due Friday", "Due Jan 22" or "No due date". */
export function formatDueDate(dueAt: string | null): string {
	if (!dueAt) return "No due date"
	const dayCount = countDaysFromToday(dueAt)
	if (dayCount === 0) return "Due today"
	if (dayCount === 1) return "Due tomorrow"
	return `Due ${dayCount > 1 && dayCount < 7 ? dayjs(dueAt).format("dddd") : formatDate(dueAt)}`
}

/** "4:12" */
export function formatDuration(durationSec: number): string {
	const wholeSeconds = Math.round(durationSec)
	return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, "0")}`
}
