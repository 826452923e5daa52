import { StyleSheet } from "react-native"
import { formatDueStatus } from "../../helpers/studentMissions"
import { useClass } from "../../hooks/useActiveClass"
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout"
import type { DisplayedMission } from "../../hooks/useStudentMissions"
import { Card } from "../ui/Card"
import { Icon } from "../ui/Icon"
import { PointsBadge } from "../ui/PointsBadge"
import { Column, Row } from "../ui/Stack"
import { Text } from "../ui/Text"

export function MissionBrief({ mission }: { mission: DisplayedMission }) {
	const { classId, title, instructions, points, value, status, dueAt } = mission
	const { accentColor } = value
	const isOpen = !useClass(classId)?.archived && status === "available"
	const dueStatus = dueAt && isOpen ? formatDueStatus(status, dueAt) : undefined
	const isCompact = useIsCompactLayout()
	return (
		<Card accent={accentColor}>
			<Column gap="xs">
				<Row>
					<Icon name={value.icon} size={16} accent={accentColor} isInline />
					<Text variant="small" weight="extraBold" accent={accentColor} style={styles.overline}>
						{dueStatus && !isCompact ? `${value.name} · ${dueStatus}` : value.name}
					</Text>
					<PointsBadge points={points} isReward />
				</Row>
				<Text role="heading" variant="title">
					{title}
				</Text>
				{!!dueStatus && isCompact && (
					<Text variant="small" weight="extraBold" accent={accentColor}>
						{dueStatus}
					</Text>
				)}
				<Text selectable>{instructions}</Text>
			</Column>
		</Card>
	)
}

const styles = StyleSheet.create({ overline: { flex: 1 } })
