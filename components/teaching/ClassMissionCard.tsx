import { useNavigation } from "@react-navigation/native"
import { StyleSheet } from "react-native"
import { describeRelease, getReleaseStatus } from "../../helpers/releases"
import { formatCount } from "../../helpers/text"
import { spacing } from "../../helpers/theme"
import type { ActiveClass } from "../../hooks/useActiveClass"
import type { ClassMission } from "../../hooks/useClassMissions"
import { needsAttention } from "../../hooks/useUploadQueue"
import { Button } from "../ui/Button"
import { Card } from "../ui/Card"
import { Icon } from "../ui/Icon"
import { Column, Row } from "../ui/Stack"
import { Text } from "../ui/Text"
import { Touchable } from "../ui/Touchable"
import { WrappingRow } from "../ui/WrappingRow"
import { UploadCard } from "../uploads/UploadCard"
import { UploadStatusBadge } from "../uploads/UploadStatusBadge"
import { ReleaseStatusBadge, SubmissionBar } from "./ReleaseStatus"

interface ClassMissionCardProps {
	mission: ClassMission
	schoolClass: ActiveClass
	reviewCount: number
	onReview: () => void
}

export function ClassMissionCard({
	mission,
	schoolClass,
	reviewCount,
	onReview,
}: ClassMissionCardProps) {
	const navigation = useNavigation()
	const { missionId, title, points, release, queueItem, submittedCount, studentCount } = mission
	const params = { classId: schoolClass.id, missionId }
	const failedItem = queueItem && needsAttention(queueItem) ? queueItem : undefined
	const hasCounts = release !== null && getReleaseStatus(release) !== "scheduled"
	const heading = (
		<>
			<Text variant="subtitle">{title}</Text>
			<Text variant="small" color="textMuted">
				{describeRelease(release)} · {formatCount(points, "point")}
			</Text>
		</>
	)
	const sendButton = !schoolClass.archived && !failedItem && (
		<Button
			label="Send"
			aria-label={`Send ${title}`}
			icon="paper-plane"
			isCompact
			onPress={() => navigation.navigate("SendMission", params)}
		/>
	)

	return (
		<Column gap="xs">
			<Card isPending={!!queueItem}>
				{release ? (
					<Touchable onPress={() => navigation.navigate("ReleaseDetail", params)}>
						<Column gap="sm">
							<WrappingRow trailing={<ReleaseStatusBadge release={release} />}>
								{heading}
							</WrappingRow>
							{hasCounts && <SubmissionBar mission={mission} />}
						</Column>
					</Touchable>
				) : (
					<WrappingRow trailing={sendButton}>{heading}</WrappingRow>
				)}
				{hasCounts && (
					<Row justify="space-between" wrap>
						<Text variant="small">
							<Text variant="small" weight="extraBold">
								{submittedCount} of {studentCount}
							</Text>{" "}
							submitted
						</Text>
						{reviewCount > 0 && (
							<Touchable
								aria-label={`${reviewCount} to review for ${title}`}
								onPress={onReview}
								style={styles.reviewLink}
							>
								<Text variant="small" weight="extraBold" color="primary">
									{reviewCount} to review
								</Text>
								<Icon name="chevron-forward" size={16} color="primary" />
							</Touchable>
						)}
					</Row>
				)}
				{queueItem && !failedItem && (
					<Row>
						<UploadStatusBadge item={queueItem} />
					</Row>
				)}
			</Card>
			{failedItem && <UploadCard item={failedItem} />}
		</Column>
	)
}

const styles = StyleSheet.create({
	// The margins keep the row as tall as its text, around a full-size touch target.
	reviewLink: {
		flexDirection: "row",
		alignItems: "center",
		gap: spacing.xxs,
		marginVertical: -spacing.sm,
	},
})
