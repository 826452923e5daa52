import { useNavigation } from "@react-navigation/native"
import { StyleSheet } from "react-native"
import { formatTime, formatWeekdayDate } from "../../helpers/dates"
import type { ReleaseDates } from "../../helpers/releases"
import type { ClassMission } from "../../hooks/useClassMissions"
import { useConfirm } from "../../hooks/useOverlays"
import { useTeachingClasses } from "../../hooks/useTeachingClasses"
import { useEnqueue } from "../../hooks/useUploadQueue"
import { Badge } from "../ui/Badge"
import { Button } from "../ui/Button"
import { Card } from "../ui/Card"
import { Row } from "../ui/Stack"
import { Text } from "../ui/Text"
import { ReleaseStatusBadge, SubmissionBar } from "./ReleaseStatus"

interface ReleaseCardProps {
	classId: string
	mission: ClassMission
	release: ReleaseDates
}

function DateRow({ label, instant }: { label: string; instant: string | null }) {
	return (
		<Row justify="space-between" wrap>
			<Text color="textMuted">{label}</Text>
			<Text weight="bold">
				{instant ? `${formatWeekdayDate(instant)} at ${formatTime(instant)}` : "No due date"}
			</Text>
		</Row>
	)
}

/** A release's counts and dates, with Change dates and Cancel mission. */
export function ReleaseCard({ classId, mission, release }: ReleaseCardProps) {
	const navigation = useNavigation()
	const enqueue = useEnqueue()
	const confirm = useConfirm()
	const { missionId, queueItem, isCancellable, submittedCount, studentCount } = mission
	// A queued write is edited or discarded from its own card.
	const canEdit = useTeachingClasses().some(({ id }) => id === classId) && !queueItem

	async function cancelRelease(): Promise<void> {
		const isConfirmed = await confirm({
			title: "Cancel this mission?",
			message: "Students will no longer see it. You can send it again later.",
			confirmLabel: "Yes, cancel it",
			cancelLabel: "Keep it",
			isDestructive: true,
		})
		if (isConfirmed && (await enqueue({ type: "cancelRelease", releaseId: release.id }))) {
			navigation.goBack()
		}
	}

	return (
		<Card isPending={!!queueItem}>
			<Row justify="space-between" wrap>
				<Text variant="subtitle">
					{submittedCount} of {studentCount} submitted
				</Text>
				<ReleaseStatusBadge release={release} />
			</Row>
			<SubmissionBar mission={mission} />
			{submittedCount > 0 && (
				<Row wrap>
					<Badge label={`${mission.approvedCount} approved`} icon="checkmark" accent="green" />
					<Badge
						label={`${submittedCount - mission.approvedCount} not approved yet`}
						icon="time-outline"
						accent="amber"
					/>
				</Row>
			)}
			<DateRow label="Opens" instant={release.opensAt} />
			<DateRow label="Due" instant={release.dueAt} />
			{canEdit && (
				<Row wrap>
					<Button
						label="Change dates"
						variant="tonal"
						isCompact
						onPress={() => navigation.navigate("SendMission", { classId, missionId })}
						style={styles.action}
					/>
					{isCancellable && (
						<Button
							label="Cancel mission"
							variant="danger"
							isCompact
							onPress={cancelRelease}
							style={styles.action}
						/>
					)}
				</Row>
			)}
		</Card>
	)
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } })
