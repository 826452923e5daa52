import { View } from "react-native"
import { formatTimeAgo } from "../../helpers/dates"
import { radius, spacing } from "../../helpers/theme"
import { useToast } from "../../hooks/useOverlays"
import { useSingleFlight } from "../../hooks/useSingleFlight"
import { createThemedStyles } from "../../hooks/useTheme"
import { needsAttention, useEnqueue, useQueueItems } from "../../hooks/useUploadQueue"
import type { Schemas } from "../../types/records"
import { MediaView } from "../media/MediaView"
import { Avatar } from "../ui/Avatar"
import { Badge } from "../ui/Badge"
import { Button } from "../ui/Button"
import { Card } from "../ui/Card"
import { ListRow } from "../ui/ListRow"
import { Column, Row } from "../ui/Stack"
import { Text } from "../ui/Text"
import { UploadCard } from "../uploads/UploadCard"
import { UploadStatusBadge } from "../uploads/UploadStatusBadge"

type Report = Schemas["OpenReport"]
type Resolution = Schemas["ReportDecision"]["resolution"]

const CONTENT_LABELS: Record<Report["contentType"], string> = { post: "Post", comment: "Comment" }
const REASON_LABELS: Record<Report["reason"], string> = {
	unkind: "Unkind",
	private_information: "Private information",
	unsafe: "Not safe",
	other: "Something else",
}

/** Content that its author deleted cannot be hidden, so that resolution only upholds the report. */
function describeResolution({ contentType, isContentDeleted }: Report, resolution: Resolution) {
	if (resolution === "dismissed") {
		return { action: "Dismiss", progress: "Dismissing the report", result: "Dismissed" }
	}
	return isContentDeleted
		? { action: "Uphold", progress: "Upholding the report", result: "Upheld" }
		: { action: `Hide ${contentType}`, progress: `Hiding the ${contentType}`, result: "Hidden" }
}

function DecisionButtons({ report }: { report: Report }) {
	const styles = useStyles()
	const enqueue = useEnqueue()
	const showToast = useToast()
	const runOnce = useSingleFlight()

	async function resolveReport(resolution: Resolution): Promise<void> {
		if (await enqueue({ type: "resolveReport", reportId: report.id, resolution })) {
			showToast({ message: describeResolution(report, resolution).progress })
		}
	}

	return (
		<Row wrap>
			<Button
				label={describeResolution(report, "dismissed").action}
				variant="tonal"
				isCompact
				onPress={() => runOnce(() => resolveReport("dismissed"))}
				style={styles.button}
			/>
			<Button
				label={describeResolution(report, "hidden").action}
				isCompact
				onPress={() => runOnce(() => resolveReport("hidden"))}
				style={styles.button}
			/>
		</Row>
	)
}

export function ReportCard({ report }: { report: Report }) {
	const styles = useStyles()
	const [decision] = useQueueItems("resolveReport", ({ reportId }) => reportId === report.id)
	const { author, contentType } = report
	return (
		<Column gap="xs">
			<Card isPending={!!decision}>
				<Row wrap>
					<Badge label={REASON_LABELS[report.reason]} icon="flag" accent="red" />
					<Badge label={report.className} accent="sky" />
					{report.isContentDeleted && <Badge label="Deleted by its author" icon="trash" />}
				</Row>
				<ListRow
					title={author.name}
					subtitle={`${CONTENT_LABELS[contentType]} reported by ${report.reporter?.name ?? "a former member"}`}
					detail={formatTimeAgo(report.createdAt)}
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
						<Badge label={describeResolution(report, decision.write.resolution).result} />
						<UploadStatusBadge item={decision} />
					</Row>
				) : (
					<DecisionButtons report={report} />
				)}
			</Card>
			{decision && needsAttention(decision) && <UploadCard item={decision} />}
		</Column>
	)
}

const useStyles = createThemedStyles(({ colors }) => ({
	button: { flexGrow: 1 },
	quotation: {
		padding: spacing.sm,
		borderRadius: radius.input,
		backgroundColor: colors.background,
	},
}))
