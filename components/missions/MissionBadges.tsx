import { formatDate } from "../../helpers/dates"
import { formatProofTypes, type ProofType } from "../../helpers/proof"
import { formatDueStatus, isMissionOverdue } from "../../helpers/studentMissions"
import { useClass } from "../../hooks/useActiveClass"
import { useUserSelector } from "../../hooks/useSession"
import type { DisplayedMission } from "../../hooks/useStudentMissions"
import { Badge } from "../ui/Badge"
import type { IconName } from "../ui/Icon"
import { UploadStatusBadge } from "../uploads/UploadStatusBadge"
import { LateBadge } from "./LateBadge"

function getProofIcon(proofTypes: ProofType[]): IconName {
	if (proofTypes.includes("photo")) return "camera-outline"
	return proofTypes.includes("video") ? "videocam-outline" : "create-outline"
}

function AvailableBadges({ mission }: { mission: DisplayedMission }) {
	const { classId, releaseId, status, dueAt, attempts } = mission
	const hasDraft = useUserSelector(({ drafts }) => `submission:${releaseId}` in drafts)
	const isArchived = useClass(classId)?.archived
	const isOverdue = isMissionOverdue(status, dueAt)
	if (isArchived) return <Badge label="Closed" icon="archive-outline" />
	return (
		<>
			{attempts.length > 0 && <Badge label="Try again" icon="refresh" accent="amber" />}
			{hasDraft && <Badge label="Started" icon="pencil" accent="sky" />}
			<Badge
				label={formatDueStatus(status, dueAt)}
				icon={isOverdue ? "alert-circle" : "calendar-outline"}
				accent={isOverdue ? "red" : "neutral"}
			/>
		</>
	)
}

/** The badges of a mission's card, for a parent that lays them out in a wrapping row. */
export function MissionBadges({ mission }: { mission: DisplayedMission }) {
	const { status, attempts, proofTypes, queuedSubmission, queuedWithdrawal } = mission
	const latestAttempt = attempts.at(-1)
	const queueItem = queuedSubmission ?? queuedWithdrawal
	return (
		<>
			{queueItem && <UploadStatusBadge item={queueItem} />}
			{status === "available" && <AvailableBadges mission={mission} />}
			{status === "in_review" && latestAttempt?.status === "submitted" && (
				<Badge label={`Sent ${formatDate(latestAttempt.queuedAt)}`} icon="hourglass" accent="sky" />
			)}
			{status === "done" && (
				<Badge
					label={`Approved ${formatDate(latestAttempt?.reviewedAt)}`}
					icon="checkmark-circle"
					accent="green"
				/>
			)}
			{status === "attempt_limit_reached" && (
				<Badge label="Attempt limit reached" icon="lock-closed" />
			)}
			{status !== "available" && latestAttempt?.isLate && <LateBadge />}
			<Badge label={formatProofTypes(proofTypes)} icon={getProofIcon(proofTypes)} />
		</>
	)
}
