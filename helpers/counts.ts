import { formatCount, formatNumber } from "./text"

/** Where the server stops counting. See `SchoolSummary`, `PatchRecord` and `MissionRecord`. */
export const COUNT_LIMITS = { summary: 1000, awards: 1000, releases: 100 }

/** A `count` that has reached a `limit` of 1,000 reads "999+". */
export function formatLimitedCount(
	count: number,
	limit: number,
	singular: string,
	plural = `${singular}s`,
): string {
	return count < limit
		? formatCount(count, singular, plural)
		: `${formatNumber(limit - 1)}+ ${plural}`
}
