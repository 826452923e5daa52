import { useNavigation } from "@react-navigation/native"
import { useWindowDimensions } from "react-native"
import type { DisplayedMission } from "../../hooks/useStudentMissions"
import { Card } from "../ui/Card"
import { IconTile } from "../ui/IconTile"
import { PointsBadge } from "../ui/PointsBadge"
import { Column, Row } from "../ui/Stack"
import { Text } from "../ui/Text"
import { MissionBadges } from "./MissionBadges"

const NARROW_WINDOW_WIDTH = 360

export function MissionCard({ mission }: { mission: DisplayedMission }) {
	const navigation = useNavigation()
	const { classId, releaseId, title, value, points, status, queuedSubmission } = mission
	const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH
	const accent = status === "attempt_limit_reached" ? "neutral" : value.accentColor
	return (
		<Card
			isPending={!!queuedSubmission}
			onPress={() => navigation.navigate("MissionDetail", { classId, releaseId })}
		>
			<Row gap="sm">
				<IconTile icon={value.icon} accent={accent} size={isNarrow ? 40 : 52} />
				<Column fill>
					<Text variant="caption" weight="extraBold" accent={accent} numberOfLines={1}>
						{value.name}
					</Text>
					<Text variant="subtitle" numberOfLines={3}>
						{title}
					</Text>
				</Column>
				<PointsBadge points={points} isReward />
			</Row>
			<MissionBadges mission={mission} />
		</Card>
	)
}
