import { View } from "react-native"
import { formatTimeAgo } from "../../helpers/dates"
import { radius, spacing } from "../../helpers/theme"
import { createThemedStyles } from "../../hooks/useTheme"
import { needsAttention, useEnqueue, useQueueItems } from "../../hooks/useUploadQueue"
import type { Schemas } from "../../types/records"
import { MediaView } from "../media/MediaView"
import { Avatar } from "../ui/Avatar"
import { Badge } from "../ui/Badge"
import { Button } from "../ui/Button"
import { Card } from "../ui/Card"
import { ListRow } from "../ui/ListRow"
import { Row } from "../ui/Stack"
import { Text } from "../ui/Text"
import { UploadCard } from "../uploads/UploadCard"
import { UploadStatusBadge } from "../uploads/UploadStatusBadge"

const REASON_LABELS: Record<Schemas["OpenReport"]["reason"], string> = {
	unkind: "Unkind",
	private_information: "Private information",
	unsafe: "Not safe",
	other: "Something else",
}

export function ReportCard({ report }: { report: Schemas["OpenReport"] }) {
	const styles = useStyles()
	const enqueue = useEnqueue()
	const [decision] = useQueueItems("resolveReport", ({ reportId }) => reportId === report.id)
	const { author, contentType } = report
	const resolveReport = (resolution: Schemas["ReportDecision"]["resolution"]) =>
		enqueue({ type: "resolveReport", reportId: report.id, resolution })

	if (decision && needsAttention(decision)) return <UploadCard item={decision} />
	return (
		<Card isPending={!!decision}>
			<Row wrap>
				<Badge label={REASON_LABELS[report.reason]} icon="flag" accent="red" />
				<Badge label={report.className} accent="sky" />
				{report.isContentDeleted && <Badge label="Deleted by its author" icon="trash" />}
			</Row>
			<ListRow
				title={author.name}
				subtitle={`Reported by ${report.reporter.name} · ${formatTimeAgo(report.createdAt)}`}
				leading={<Avatar person={author} />}
			/>
			{!!report.text && (
				<View style={styles.quotation}>
					<Text selectable>{report.text}</Text>
				</View>
			)}
			{report.media && (
				<MediaView media={report.media} label={`Reported ${report.media.mediaType}`} />
			)}
			{decision ? (
				<Row wrap>
					<Badge label={decision.write.resolution === "hidden" ? "Hidden" : "Dismissed"} />
					<UploadStatusBadge item={decision} />
				</Row>
			) : (
				<Row align="stretch">
					<Button
						label="Dismiss"
						variant="tonal"
						isCompact
						fill
						onPress={() => resolveReport("dismissed")}
					/>
					<Button
						label={`Hide ${contentType}`}
						isCompact
						fill
						onPress={() => resolveReport("hidden")}
					/>
				</Row>
			)}
		</Card>
	)
}

const useStyles = createThemedStyles(({ colors }) => ({
	quotation: {
		padding: spacing.sm,
		borderRadius: radius.input,
		backgroundColor: colors.background,
	},
}))
