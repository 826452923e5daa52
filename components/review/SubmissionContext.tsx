import { StyleSheet, View } from "react-native"
import { formatDateTime } from "../../helpers/dates"
import { spacing } from "../../helpers/theme"
import type { Schemas } from "../../types/records"
import { MediaView } from "../media/MediaView"
import { MissionSummaryCard } from "../teaching/MissionSummaryCard"
import { Card } from "../ui/Card"
import { Notice } from "../ui/Notice"
import { SectionHeader } from "../ui/SectionHeader"
import { Row } from "../ui/Stack"
import { Text } from "../ui/Text"

function EarlierAttemptCard({ attempt }: { attempt: Schemas["Attempt"] }) {
	const { attempt: attemptNumber, submittedAt, media, text, feedback } = attempt
	return (
		<Card>
			<Row justify="space-between" wrap>
				<Text weight="extraBold">Attempt {attemptNumber}</Text>
				<Text variant="small" color="textMuted">
					{formatDateTime(submittedAt)}
				</Text>
			</Row>
			{media && (
				<MediaView media={media} label={`${media.mediaType} of attempt ${attemptNumber}`} />
			)}
			{!!text && <Text selectable>{text}</Text>}
			{!!feedback && <Notice icon="refresh" accent="amber" message={`Redo: ${feedback}`} />}
		</Card>
	)
}

function ContextHeading({ title }: { title: string }) {
	return (
		<View style={styles.heading}>
			<SectionHeader title={title} />
		</View>
	)
}

/** The earlier attempts, newest first, and what the mission asked for. */
export function SubmissionContext({ submission }: { submission: Schemas["SubmissionDetail"] }) {
	const { earlierAttempts, mission } = submission
	return (
		<>
			{earlierAttempts.length > 0 && <ContextHeading title="Earlier attempts" />}
			{[...earlierAttempts].reverse().map((attempt) => (
				<EarlierAttemptCard key={attempt.id} attempt={attempt} />
			))}
			<ContextHeading title="The mission" />
			<MissionSummaryCard mission={mission} />
		</>
	)
}

const styles = StyleSheet.create({ heading: { paddingTop: spacing.sm } })
