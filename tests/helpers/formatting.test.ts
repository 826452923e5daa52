import { formatDate, formatDueDate, formatDuration, formatTimeAgo } from "../../helpers/dates"
import { countCharacters, getInitials } from "../../helpers/text"

beforeEach(() => jest.setSystemTime(new Date("2027-01-11T12:00")))

test.each([
	["2027-01-11T11:59:30", "Just now"],
	["2027-01-11T11:48", "12 min ago"],
	["2027-01-11T10:00", "2 h ago"],
	["2027-01-10T08:00", "Yesterday"],
	["2027-01-08T08:00", "Jan 8"],
])("time ago of %s is %s", (instant, expected) => {
	expect(formatTimeAgo(instant)).toBe(expected)
})

test.each([
	[null, "No due date"],
	["2027-01-11T23:59", "Due today"],
	["2027-01-12T00:01", "Due tomorrow"],
	["2027-01-15T23:59", "Due Friday"],
	["2027-01-18T23:59", "Due Jan 18"],
])("due date of %s is %s", (dueAt, expected) => {
	expect(formatDueDate(dueAt)).toBe(expected)
})

test("a distant date shows its year", () => {
	expect(formatDate("2026-03-10T12:00")).toBe("Mar 10, 2026")
})

test("a duration rounds into the next minute", () => {
	expect(formatDuration(59.6)).toBe("1:00")
})

test("an emoji is one character", () => {
	expect(countCharacters("🌱🌱")).toBe(2)
})

test.each([
	["Maya Okafor", "MO"],
	[" joão da Conceição ", "JC"],
	["Mei", "M"],
])("initials of %p are %s", (name, expected) => {
	expect(getInitials(name)).toBe(expected)
})
