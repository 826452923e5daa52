import { StyleSheet } from "react-native"
import { describeLastActivity } from "../../helpers/roster"
import { formatCount } from "../../helpers/text"
import { spacing } from "../../helpers/theme"
import type { Schemas } from "../../types/records"
import { Avatar } from "../ui/Avatar"
import { Badge } from "../ui/Badge"
import { PointsBadge } from "../ui/PointsBadge"
import { Row } from "../ui/Stack"
import { Text } from "../ui/Text"
import { Touchable } from "../ui/Touchable"
import { WrappingRow } from "../ui/WrappingRow"

interface RosterRowProps {
	student: Schemas["RosterStudent"]
	onPress: () => void
}

export function RosterRow({ student, onPress }: RosterRowProps) {
	const { name, totalPoints, patchCount, lastActivityAt, muted } = student
	const status = `${muted ? "Muted · " : ""}${describeLastActivity(lastActivityAt)}`
	const patches = formatCount(patchCount, "patch", "patches")
	const totals = (
		<Row>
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
			<WrappingRow fill trailing={totals}>
				<Text weight="extraBold" numberOfLines={2} style={styles.name}>
					{name}
				</Text>
				<Text variant="caption" color="textMuted">
					{status}
				</Text>
			</WrappingRow>
		</Touchable>
	)
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: spacing.sm, minHeight: 48 },
	// On a narrow screen the totals then sit below short names too.
	name: { minWidth: 110 },
})
