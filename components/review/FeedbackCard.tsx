import { StyleSheet } from "react-native"
import { MAX_LENGTHS } from "../../helpers/validation"
import { useApiQuery } from "../../hooks/useApiQuery"
import type { ReviewForm } from "../../hooks/useReviewForm"
import { useQueueItems } from "../../hooks/useUploadQueue"
import { Card } from "../ui/Card"
import { Chip, ChipRow } from "../ui/Chip"
import { SectionHeader } from "../ui/SectionHeader"
import { TextField } from "../ui/TextField"

const MAX_RECENT_PHRASE_COUNT = 6
const DEFAULT_PHRASES = ["Well done!", "So thoughtful!", "Tell me more.", "Send a clearer photo."]

/** The teacher's latest feedback, queued reviews included, then the default phrases. */
function usePhrases(): string[] {
	const queuedPhrases = useQueueItems("reviewSubmission").map(({ write }) => write.feedback)
	const sentPhrases = useApiQuery("/me/feedback-phrases", {}).data?.items.map(({ text }) => text)
	const recentPhrases = [...new Set([...queuedPhrases.reverse(), ...(sentPhrases ?? [])])]
		.filter(Boolean)
		.slice(0, MAX_RECENT_PHRASE_COUNT)
	return [...new Set([...recentPhrases, ...DEFAULT_PHRASES])]
}

export function FeedbackCard({ form }: { form: ReviewForm }) {
	const { feedback, feedbackError, changeFeedback, registerInput } = form
	const phrases = usePhrases()
	return (
		<Card style={styles.card}>
			<SectionHeader title="Feedback" />
			<ChipRow>
				{phrases.map((phrase) => (
					<Chip
						key={phrase}
						label={phrase}
						onPress={() => changeFeedback(`${feedback.trimEnd()} ${phrase}`.trimStart())}
					/>
				))}
			</ChipRow>
			<TextField
				ref={registerInput}
				label="Feedback"
				isLabelHidden
				// The keyboard scrolls only the caret into view, so it can cover the error below the field.
				placeholder={feedbackError ?? "Needed only for a redo"}
				value={feedback}
				onChangeText={changeFeedback}
				error={feedbackError}
				characterLimit={MAX_LENGTHS.feedback}
				multiline
			/>
		</Card>
	)
}

const styles = StyleSheet.create({ card: { overflow: "hidden" } })
