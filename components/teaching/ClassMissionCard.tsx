import { useNavigation } from "@react-navigation/native"
import { Pressable, StyleSheet } from "react-native"
import { describeRelease } from "../../helpers/releases"
import { formatCount } from "../../helpers/text"
import { spacing } from "../../helpers/theme"
import type { ClassMission } from "../../hooks/useClassMissions"
import { useIsTeaching } from "../../hooks/useTeachingClasses"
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
import { isVisibleToStudents } from "./releaseState"

interface ClassMissionCardProps {
	classId: string
	mission: ClassMission
	/** The submissions that wait for the user's review. */
	pendingCount: number
	onReview: () => void
}

function SubmissionCounts({
	mission,
	pendingCount,
	onReview,
}: Omit<ClassMissionCardProps, "classId">) {
	const { title, studentCount, submittedCount, approvedCount } = mission
	return (
		<Row justify="space-between" wrap>
			<Text variant="small">
				<Text variant="small" weight="extraBold">
					{submittedCount} of {studentCount}
				</Text>{" "}
				submitted
			</Text>
			{pendingCount > 0 ? (
				<Touchable
					aria-label={`${pendingCount} to review for ${title}`}
					onPress={onReview}
					style={styles.reviewLink}
				>
					<Text variant="small" weight="extraBold" color="primary">
						{pendingCount} to review
					</Text>
					<Icon name="chevron-forward" size={16} color="primary" isInline />
				</Touchable>
			) : (
				approvedCount > 0 && (
					<Text variant="small" color="textMuted">
						{approvedCount} approved
					</Text>
				)
			)}
		</Row>
	)
}

export function ClassMissionCard({ classId, mission, ...countProps }: ClassMissionCardProps) {
	const navigation = useNavigation()
	const isTeaching = useIsTeaching(classId)
	const { missionId, title, points, release, queueItem } = mission
	const params = { classId, missionId }
	const failedItem = queueItem && needsAttention(queueItem) ? queueItem : undefined
	const hasCounts = isVisibleToStudents(mission)
	const heading = (
		<>
			<Text variant="subtitle">{title}</Text>
			<Text variant="small" color="textMuted">
				{describeRelease(release)} · {formatCount(points, "point")}
			</Text>
		</>
	)
	const sendButton = isTeaching && !failedItem && (
		<Button
			label="Send"
			aria-label={`Send ${title}`}
			icon="paper-plane"
			isCompact
			onPress={() => navigation.navigate("SendMission", params)}
		/>
	)

	const openDetail = () => navigation.navigate("ReleaseDetail", params)

	return (
		<Column gap="xs">
			{/* A button cannot contain the review link, so assistive technology uses the heading. */}
			<Pressable accessible={false} tabIndex={-1} onPress={release ? openDetail : undefined}>
				<Card isPending={!!queueItem}>
					{release ? (
						<Touchable onPress={openDetail}>
							<Column gap="sm">
								<WrappingRow trailing={<ReleaseStatusBadge classId={classId} mission={mission} />}>
									{heading}
								</WrappingRow>
								{hasCounts && <SubmissionBar mission={mission} />}
							</Column>
						</Touchable>
					) : (
						<WrappingRow trailing={sendButton}>{heading}</WrappingRow>
					)}
					{hasCounts && <SubmissionCounts mission={mission} {...countProps} />}
					{queueItem && !failedItem && (
						<Row>
							<UploadStatusBadge item={queueItem} />
						</Row>
					)}
				</Card>
			</Pressable>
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
