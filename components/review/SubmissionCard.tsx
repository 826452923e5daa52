import { formatDateTime, formatTimeAgo } from "../../helpers/dates"
import { MAX_ATTEMPT_COUNT } from "../../helpers/proof"
import { getFirstName } from "../../helpers/text"
import { useTeachingClasses } from "../../hooks/useTeachingClasses"
import type { Schemas } from "../../types/records"
import { MediaView } from "../media/MediaView"
import { Avatar } from "../ui/Avatar"
import { Badge } from "../ui/Badge"
import { Card } from "../ui/Card"
import { PointsBadge } from "../ui/PointsBadge"
import { Row } from "../ui/Stack"
import { Text } from "../ui/Text"
import { WrappingRow } from "../ui/WrappingRow"

/** A shorter gap between pressing Send and receipt is an ordinary upload. */
const MIN_NOTABLE_DELAY_MS = 60_000

interface SubmissionCardProps {
	submission: Schemas["SubmissionDetail"]
	onPhotoLoadEnd: (hasLoaded: boolean) => void
}

export function SubmissionCard({ submission, onPhotoLoadEnd }: SubmissionCardProps) {
	const { student, mission, media, text, attempt, queuedAt, submittedAt } = submission
	const hasSeveralClasses = useTeachingClasses().length > 1
	const wasDelayed = Date.parse(submittedAt) - Date.parse(queuedAt) >= MIN_NOTABLE_DELAY_MS
	return (
		<Card>
			<Row gap="sm" align="flex-start">
				<Avatar person={student} />
				<WrappingRow fill trailing={<PointsBadge points={mission.points} isReward />}>
					<Text role="heading" weight="extraBold">
						{student.name}
					</Text>
					<Text variant="caption" color="textMuted" numberOfLines={2}>
						{mission.title}
					</Text>
					<Text variant="caption" color="textMuted">
						{hasSeveralClasses && `${submission.className} · `}
						{formatTimeAgo(submittedAt)}
					</Text>
				</WrappingRow>
			</Row>
			{media && (
				<MediaView
					media={media}
					onPhotoLoadEnd={onPhotoLoadEnd}
					label={`${getFirstName(student.name)}’s ${media.mediaType}`}
				/>
			)}
			{!!text && <Text selectable>{text}</Text>}
			<Row wrap>
				<Badge
					label={`Attempt ${attempt} of ${MAX_ATTEMPT_COUNT}`}
					icon="time-outline"
					accent={attempt < MAX_ATTEMPT_COUNT ? "neutral" : "amber"}
				/>
				{submission.isLate && <Badge label="Late" accent="red" />}
				{submission.shareOnMural && <Badge label="Goes on mural" icon="chatbubbles" accent="sky" />}
			</Row>
			{wasDelayed && (
				<Text variant="caption" color="textMuted">
					Sent {formatDateTime(queuedAt)} · Received {formatDateTime(submittedAt)}
				</Text>
			)}
		</Card>
	)
}
