import { formatDateTime } from "../../helpers/dates"
import type { Schemas } from "../../types/records"
import { MediaView } from "../media/MediaView"
import { MissionSummaryCard } from "../teaching/MissionSummaryCard"
import { Card } from "../ui/Card"
import { Notice } from "../ui/Notice"
import { SectionHeader } from "../ui/SectionHeader"
import { Text } from "../ui/Text"

function EarlierAttemptCard({ attempt }: { attempt: Schemas["Attempt"] }) {
	const { attempt: attemptNumber, submittedAt, media, text, feedback } = attempt
	return (
		<Card>
			<SectionHeader title={`Attempt ${attemptNumber}`} detail={formatDateTime(submittedAt)} />
			{media && (
				<MediaView media={media} label={`${media.mediaType} of attempt ${attemptNumber}`} />
			)}
			{!!text && <Text selectable>{text}</Text>}
			{!!feedback && <Notice icon="refresh" accent="amber" message={`Redo: ${feedback}`} />}
		</Card>
	)
}

/** The earlier attempts, newest first, and what the mission asked for. */
export function SubmissionContext({ submission }: { submission: Schemas["SubmissionDetail"] }) {
	return (
		<>
			{[...submission.earlierAttempts].reverse().map((attempt) => (
				<EarlierAttemptCard key={attempt.id} attempt={attempt} />
			))}
			<MissionSummaryCard mission={submission.mission} />
		</>
	)
}
