import { formatLimitedCount } from "../../helpers/counts"

test.each([
	[1, "1 lesson"],
	[999, "999 lessons"],
	[1000, "999+ lessons"],
])("a count of %i with a limit of 1,000 reads %s", (count, expectedText) => {
	expect(formatLimitedCount(count, 1000, "lesson")).toBe(expectedText)
})
