import { StyleSheet, useWindowDimensions } from "react-native"
import { describeLastActivity } from "../../helpers/roster"
import { formatCount } from "../../helpers/text"
import { spacing } from "../../helpers/theme"
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout"
import type { Schemas } from "../../types/records"
import { Avatar } from "../ui/Avatar"
import { Badge } from "../ui/Badge"
import { PointsBadge } from "../ui/PointsBadge"
import { Column, Row } from "../ui/Stack"
import { Text } from "../ui/Text"
import { Touchable } from "../ui/Touchable"

/** Above this text size, the totals sit below the name. */
const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.3

interface RosterRowProps {
	student: Schemas["RosterStudent"]
	onPress: () => void
}

export function RosterRow({ student, onPress }: RosterRowProps) {
	const { name, totalPoints, patchCount, lastActivityAt, muted } = student
	const isCompact = useIsCompactLayout()
	const hasLargeText = useWindowDimensions().fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE
	const status = `${muted ? "Muted · " : ""}${describeLastActivity(lastActivityAt)}`
	const patches = formatCount(patchCount, "patch", "patches")
	const totals = (
		<Row style={hasLargeText ? styles.totalsBelowName : isCompact && styles.stackedTotals}>
			<PointsBadge points={totalPoints} />
			<Badge label={String(patchCount)} icon="ribbon" accent="rose" />
		</Row>
	)
	return (
		<Touchable
			aria-label={`${name}, ${formatCount(totalPoints, "point")}, ${patches}, ${status}`}
			onPress={onPress}
			style={styles.row}
		>
			<Avatar person={student} />
			<Column fill>
				<Text weight="extraBold" numberOfLines={2}>
					{name}
				</Text>
				<Text variant="caption" color="textMuted">
					{status}
				</Text>
				{hasLargeText && totals}
			</Column>
			{!hasLargeText && totals}
		</Touchable>
	)
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: spacing.sm, minHeight: 48 },
	totalsBelowName: { marginVertical: spacing.xxs },
	stackedTotals: { flexDirection: "column", alignItems: "flex-end", rowGap: spacing.xxs },
})
