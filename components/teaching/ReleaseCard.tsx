import { useNavigation } from "@react-navigation/native"
import { StyleSheet } from "react-native"
import { formatTime, formatWeekdayDate } from "../../helpers/dates"
import type { ReleaseDates } from "../../helpers/releases"
import type { ClassMission } from "../../hooks/useClassMissions"
import { useConfirm, useToast } from "../../hooks/useOverlays"
import { useIsTeaching } from "../../hooks/useTeachingClasses"
import { useEnqueue } from "../../hooks/useUploadQueue"
import { Badge } from "../ui/Badge"
import { Button } from "../ui/Button"
import { Card } from "../ui/Card"
import { Row } from "../ui/Stack"
import { Text } from "../ui/Text"
import { ReleaseStatusBadge, SubmissionBar } from "./ReleaseStatus"
import { isVisibleToStudents } from "./releaseState"

interface ReleaseCardProps {
	classId: string
	mission: ClassMission
	release: ReleaseDates
}

function DateRow({ label, instant }: { label: string; instant: string | null }) {
	return (
		<Row accessible justify="space-between" wrap style={styles.dateRow}>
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
	const showToast = useToast()
	const { missionId, queueItem, isCancellable, studentCount, submittedCount, approvedCount } =
		mission
	const isVisible = isVisibleToStudents(mission)
	// A queued write is edited or discarded from its own card.
	const canEdit = useIsTeaching(classId) && !queueItem

	async function cancelRelease(): Promise<void> {
		const isConfirmed = await confirm({
			title: "Cancel this mission?",
			message: "Students will not see it. You can send it again later.",
			confirmLabel: "Yes, cancel it",
			cancelLabel: "Keep it",
			isDestructive: true,
		})
		if (isConfirmed && (await enqueue({ type: "cancelRelease", releaseId: release.id }))) {
			showToast({ message: "Cancelling the mission" })
			navigation.goBack()
		}
	}

	return (
		<Card isPending={!!queueItem}>
			<Row justify="space-between" wrap>
				<Text role="heading" variant="subtitle">
					{isVisible ? `${submittedCount} of ${studentCount} submitted` : "Not open yet"}
				</Text>
				<ReleaseStatusBadge classId={classId} mission={mission} />
			</Row>
			{isVisible && <SubmissionBar mission={mission} />}
			{submittedCount > 0 && (
				<Row wrap>
					<Badge label={`${approvedCount} approved`} icon="checkmark" accent="green" />
					{submittedCount > approvedCount && (
						<Badge
							label={`${submittedCount - approvedCount} not approved yet`}
							icon="time-outline"
							accent="amber"
						/>
					)}
				</Row>
			)}
			<DateRow label={isVisible ? "Opened" : "Opens"} instant={release.opensAt} />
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

const styles = StyleSheet.create({ dateRow: { rowGap: 0 }, action: { flexGrow: 1 } })
