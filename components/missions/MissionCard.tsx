import { useNavigation } from "@react-navigation/native"
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout"
import type { DisplayedMission } from "../../hooks/useStudentMissions"
import { Card } from "../ui/Card"
import { IconTile } from "../ui/IconTile"
import { PointsBadge } from "../ui/PointsBadge"
import { Column, Row } from "../ui/Stack"
import { Text } from "../ui/Text"
import { MissionBadges } from "./MissionBadges"

export function MissionCard({ mission }: { mission: DisplayedMission }) {
	const navigation = useNavigation()
	const { classId, releaseId, title, value, points, status, queuedSubmission } = mission
	const isCompact = useIsCompactLayout()
	const pointsBadge = <PointsBadge points={points} isReward />
	const accent = status === "attempt_limit_reached" ? "neutral" : value.accentColor
	return (
		<Card
			isPending={!!queuedSubmission}
			onPress={() => navigation.navigate("MissionDetail", { classId, releaseId })}
		>
			<Row gap="sm">
				<IconTile icon={value.icon} accent={accent} size={isCompact ? 40 : 52} />
				<Column fill>
					<Text variant="caption" weight="extraBold" accent={accent} numberOfLines={1}>
						{value.name}
					</Text>
					<Text variant="subtitle" numberOfLines={3}>
						{title}
					</Text>
				</Column>
				{!isCompact && pointsBadge}
			</Row>
			<Row wrap>
				{isCompact && pointsBadge}
				<MissionBadges mission={mission} />
			</Row>
		</Card>
	)
}
