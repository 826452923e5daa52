import { StyleSheet } from "react-native"
import { ROLE_LABELS } from "../../helpers/text"
import { spacing } from "../../helpers/theme"
import type { Schemas } from "../../types/records"
import { Badge } from "../ui/Badge"
import { Card } from "../ui/Card"
import { Row } from "../ui/Stack"
import { Text } from "../ui/Text"
import { OUTCOME_BADGES } from "./importOutcomes"

export function ImportRowCard({ row }: { row: Schemas["ImportedRow"] }) {
	const badge = OUTCOME_BADGES[row.outcome]
	const details = [`Line ${row.lineNumber}`, row.role && ROLE_LABELS[row.role], row.className]
	return (
		<Card accessible style={styles.card}>
			<Row wrap justify="space-between">
				<Text weight="extraBold" numberOfLines={2} style={styles.name}>
					{row.name ?? row.email ?? "No name"}
				</Text>
				<Badge {...badge} />
			</Row>
			{!!row.name && !!row.email && (
				<Text variant="small" color="textMuted" numberOfLines={1}>
					{row.email}
				</Text>
			)}
			<Text variant="small" color="textMuted">
				{details.filter(Boolean).join(" · ")}
			</Text>
			{!!row.message && (
				<Text variant="small" weight="bold" accent={badge.accent}>
					{row.message}
				</Text>
			)}
		</Card>
	)
}

const styles = StyleSheet.create({
	card: { gap: 0, paddingVertical: spacing.sm },
	name: { flexShrink: 1 },
})
