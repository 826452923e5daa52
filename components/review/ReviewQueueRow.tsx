import { StyleSheet } from "react-native"
import { formatTimeAgo } from "../../helpers/dates"
import { spacing } from "../../helpers/theme"
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout"
import type { QueueItemOf } from "../../hooks/useUploadQueue"
import type { Schemas } from "../../types/records"
import { Avatar } from "../ui/Avatar"
import { Badge } from "../ui/Badge"
import { Card } from "../ui/Card"
import { Column, Row } from "../ui/Stack"
import { Text } from "../ui/Text"
import { UploadStatusBadge } from "../uploads/UploadStatusBadge"
import { OutcomeBadge } from "./OutcomeBadge"
import { ProofPreview } from "./ProofPreview"

interface ReviewQueueRowProps {
	submission: Schemas["SubmissionDetail"]
	showsClass: boolean
	onPress: () => void
}

export function ReviewQueueRow({ submission, showsClass, onPress }: ReviewQueueRowProps) {
	const { student, mission, media, attempt, isLate, className, submittedAt } = submission
	const isCompact = useIsCompactLayout()
	return (
		<Card onPress={onPress} style={styles.card}>
			<Row gap="sm">
				{!isCompact && <Avatar person={student} />}
				<Column fill>
					<Text weight="extraBold" numberOfLines={2}>
						{student.name}
					</Text>
					<Text variant="small" color="textMuted" numberOfLines={2}>
						{mission.title}
					</Text>
					<Row wrap gap="xxs" style={styles.facts}>
						<Text variant="caption" color="textMuted" style={styles.time}>
							{formatTimeAgo(submittedAt)}
						</Text>
						{showsClass && <Badge label={className} accent="sky" />}
						{attempt > 1 && <Badge label={`Attempt ${attempt}`} accent="amber" />}
						{isLate && <Badge label="Late" accent="red" />}
					</Row>
				</Column>
				<ProofPreview media={media} />
			</Row>
		</Card>
	)
}

export function QueuedReviewRow({ item }: { item: QueueItemOf<"reviewSubmission"> }) {
	const { studentName, outcome } = item.write
	const isCompact = useIsCompactLayout()
	return (
		<Card isPending style={styles.card}>
			<Row gap="sm">
				{!isCompact && <Avatar person={{ name: studentName }} />}
				<Column fill gap="xxs">
					<Text weight="extraBold" numberOfLines={2}>
						{studentName}
					</Text>
					<Row wrap gap="xxs">
						<OutcomeBadge outcome={outcome} />
						<UploadStatusBadge item={item} />
					</Row>
				</Column>
			</Row>
		</Card>
	)
}

const styles = StyleSheet.create({
	card: { paddingVertical: spacing.sm },
	facts: { marginTop: 2 },
	time: { marginRight: spacing.xxs },
})
