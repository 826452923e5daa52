import { StyleSheet } from "react-native"
import { describeLastActivity } from "../../helpers/roster"
import { formatCount } from "../../helpers/text"
import { spacing } from "../../helpers/theme"
import type { Schemas } from "../../types/records"
import { Avatar } from "../ui/Avatar"
import { Badge } from "../ui/Badge"
import { PointsBadge } from "../ui/PointsBadge"
import { Column, Row } from "../ui/Stack"
import { Text } from "../ui/Text"
import { Touchable } from "../ui/Touchable"

interface RosterRowProps {
	student: Schemas["RosterStudent"]
	onPress: () => void
}

export function RosterRow({ student, onPress }: RosterRowProps) {
	const { name, totalPoints, patchCount, lastActivityAt, muted } = student
	const status = `${muted ? "Muted · " : ""}${describeLastActivity(lastActivityAt)}`
	const patches = formatCount(patchCount, "patch", "patches")
	return (
		<Touchable
			aria-label={`${name}, ${formatCount(totalPoints, "point")}, ${patches}, ${status}`}
			onPress={onPress}
			style={styles.row}
		>
			<Avatar person={student} />
			<Row fill wrap gap="xxs">
				<Column style={styles.name}>
					<Text weight="extraBold" numberOfLines={2}>
						{name}
					</Text>
					<Text variant="caption" color="textMuted">
						{status}
					</Text>
				</Column>
				<Row>
					<PointsBadge points={totalPoints} />
					<Badge label={String(patchCount)} icon="ribbon" accent="rose" />
				</Row>
			</Row>
		</Touchable>
	)
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: spacing.sm, minHeight: 48 },
	// The badges move under the name when it would be narrower than this basis.
	name: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
})
