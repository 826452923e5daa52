import { StyleSheet } from "react-native"
import type { Profile } from "../../types/records"
import { Card } from "../ui/Card"
import { IconTile } from "../ui/IconTile"
import { ProgressBar } from "../ui/ProgressBar"
import { SectionHeader } from "../ui/SectionHeader"
import { Column, Row } from "../ui/Stack"
import { Text } from "../ui/Text"

interface ProgressCardProps {
	title: string
	progress: Profile["progress"]
}

export function ProgressCard({ title, progress }: ProgressCardProps) {
	return (
		<Card>
			<SectionHeader title={title} />
			{progress.length === 0 && <Text color="textMuted">The journey has not started yet.</Text>}
			{progress.map(
				({ valueId, name, icon, accentColor, approvedCount, missionCount, percent }) => (
					<Row key={valueId} gap="sm">
						<IconTile icon={icon} accent={accentColor} size={36} />
						<Column fill gap="xxs">
							<Row justify="space-between" wrap style={styles.heading}>
								<Text variant="small" weight="extraBold" style={styles.name}>
									{name}
								</Text>
								<Text variant="small" color="textMuted">
									{approvedCount} of {missionCount} ·{" "}
									<Text variant="small" weight="extraBold" color="textMuted">
										{percent}%
									</Text>
								</Text>
							</Row>
							<ProgressBar percent={percent} label={name} accent={accentColor} />
						</Column>
					</Row>
				),
			)}
		</Card>
	)
}

const styles = StyleSheet.create({ heading: { rowGap: 0 }, name: { flexShrink: 1 } })
