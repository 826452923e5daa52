import { formatCount, formatNumber } from "../../helpers/text"
import { Badge } from "./Badge"

interface PointsBadgeProps {
	points: number
	/** Shows "+20", for points that a mission gives. */
	isReward?: boolean
	isLarge?: boolean
}

export function PointsBadge({ points, isReward, isLarge }: PointsBadgeProps) {
	return (
		<Badge
			accent="amber"
			icon="star"
			label={`${isReward ? "+" : ""}${formatNumber(points)}`}
			spokenLabel={formatCount(points, "point")}
			isLarge={isLarge}
		/>
	)
}
