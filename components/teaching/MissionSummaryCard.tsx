import { formatProofTypes } from "../../helpers/proof"
import type { Schemas } from "../../types/records"
import { Badge } from "../ui/Badge"
import { Card } from "../ui/Card"
import { FoldedText } from "../ui/FoldedText"
import { IconTile } from "../ui/IconTile"
import { PointsBadge } from "../ui/PointsBadge"
import { Column, Row } from "../ui/Stack"
import { Text } from "../ui/Text"

interface MissionSummaryCardProps {
	mission: Omit<Schemas["SubmissionMission"], "id">
}

export function MissionHeading({ mission: { title, value } }: MissionSummaryCardProps) {
	return (
		<Row gap="sm" align="flex-start">
			<IconTile icon={value.icon} accent={value.accentColor} />
			<Column fill>
				<Text variant="caption" weight="extraBold" accent={value.accentColor}>
					{value.name}
				</Text>
				<Text role="heading" variant="subtitle">
					{title}
				</Text>
			</Column>
		</Row>
	)
}

export function MissionSummaryCard({ mission }: MissionSummaryCardProps) {
	const { instructions, points, proofTypes } = mission
	return (
		<Card>
			<MissionHeading mission={mission} />
			<FoldedText text={instructions} color="textMuted" />
			<Row wrap>
				<PointsBadge points={points} isReward />
				<Badge label={formatProofTypes(proofTypes)} icon="attach" />
			</Row>
		</Card>
	)
}
