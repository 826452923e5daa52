/** @jest-environment ./tests/support/NewYorkEnvironment.ts */
import {
	formatLessonTime,
	formatWeekOffset,
	formatWeekRange,
	getWeeklyStarts,
	groupByWeek,
	splitPlanItems,
} from "../../helpers/schedule"

// In 2027, New York's clocks go forward on March 14 and back on November 7.

/** Each week as [startDay, offset, lessonCount]. */
function summarizeWeeks(today: string, starts: string[]) {
	const lessons = starts.map((startsAt) => ({ startsAt }))
	return groupByWeek(lessons, today).map((week) => [
		week.startDay,
		week.offset,
		week.lessons.length,
	])
}

test("a week runs from Monday to Sunday in the phone's time zone", () => {
	const sundayNight = "2027-01-18T04:59:00Z"
	const mondayMidnight = "2027-01-18T05:00:00Z"

	expect(summarizeWeeks("2027-01-11", [sundayNight, mondayMidnight])).toEqual([
		["2027-01-11", 0, 1],
		["2027-01-18", 1, 1],
	])
})

test("the days around a year's end share one week", () => {
	const starts = ["2026-12-31T14:00:00Z", "2027-01-01T14:00:00Z", "2027-01-04T14:00:00Z"]

	expect(summarizeWeeks("2027-01-03", starts)).toEqual([
		["2026-12-28", 0, 2],
		["2027-01-04", 1, 1],
	])
})

test("the same week of two years is two weeks", () => {
	expect(summarizeWeeks("2027-01-11", ["2027-01-12T14:00:00Z", "2028-01-11T14:00:00Z"])).toEqual([
		["2027-01-11", 0, 1],
		["2028-01-10", 52, 1],
	])
})

test("a week that loses an hour ends at local midnight", () => {
	expect(summarizeWeeks("2027-03-08", ["2027-03-15T03:30:00Z", "2027-03-15T04:30:00Z"])).toEqual([
		["2027-03-08", 0, 1],
		["2027-03-15", 1, 1],
	])
})

test("a week that gains an hour ends at local midnight", () => {
	expect(summarizeWeeks("2027-11-08", ["2027-11-08T04:30:00Z", "2027-11-08T05:30:00Z"])).toEqual([
		["2027-11-01", -1, 1],
		["2027-11-08", 0, 1],
	])
})

test("the current week is listed without lessons", () => {
	expect(summarizeWeeks("2027-01-13", ["2027-01-05T14:00:00Z", "2027-02-02T14:00:00Z"])).toEqual([
		["2027-01-04", -1, 1],
		["2027-01-11", 0, 0],
		["2027-02-01", 3, 1],
	])
})

test("weekly copies keep their local time across a daylight-saving change", () => {
	const starts = getWeeklyStarts(new Date("2027-03-08T14:00:00Z"), 2)

	expect(starts.map((start) => start.toISOString())).toEqual([
		"2027-03-08T14:00:00.000Z",
		"2027-03-15T13:00:00.000Z",
	])
})

test("a lesson's time is shown in the phone's time zone", () => {
	expect(formatLessonTime({ startsAt: "2027-03-15T13:00:00Z", durationMin: 50 })).toBe(
		"9:00 – 9:50",
	)
})

test.each([
	["2027-01-11", "Jan 11 – 17"],
	["2027-03-29", "Mar 29 – Apr 4"],
	["2026-12-14", "Dec 14 – 20, 2026"],
	["2027-12-27", "Dec 27 – Jan 2, 2028"],
])("the week of %s reads %s", (startDay, expected) => {
	expect(formatWeekRange(startDay, "2027-01-11")).toBe(expected)
})

test.each([
	[-2, "2 weeks ago"],
	[-1, "Last week"],
	[0, "This week"],
	[1, "Next week"],
	[3, "In 3 weeks"],
])("week offset %i reads %s", (offset, expected) => {
	expect(formatWeekOffset(offset)).toBe(expected)
})

test("plan items lose their typed markers and keep their own numbers", () => {
	expect(splitPlanItems("1. Sit down\r\n\n- Talk\n1.5 litres each")).toEqual([
		"Sit down",
		"Talk",
		"1.5 litres each",
	])
})
