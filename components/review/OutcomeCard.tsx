import { formatDateTime } from "../../helpers/dates"
import { useProfile } from "../../hooks/useProfile"
import type { Schemas } from "../../types/records"
import { Card } from "../ui/Card"
import { Icon } from "../ui/Icon"
import { Column, Row } from "../ui/Stack"
import { Text } from "../ui/Text"

const OUTCOMES = {
	approved: { phrase: "approved this", icon: "checkmark-circle", accent: "green" },
	redo: { phrase: "asked for a redo", icon: "refresh-circle", accent: "amber" },
} as const

/** Who reviewed `submission`, when and with what feedback. Renders nothing before the review. */
export function OutcomeCard({ submission }: { submission: Schemas["SubmissionDetail"] }) {
	const { status, reviewer, reviewedAt, feedback } = submission
	const isOwnReview = reviewer?.id === useProfile().id
	if (status === "submitted") return null
	const { phrase, icon, accent } = OUTCOMES[status]
	return (
		<Card accent={accent}>
			<Row gap="sm">
				<Icon name={icon} size={32} accent={accent} />
				<Column fill>
					<Text weight="extraBold" accent={accent}>
						{isOwnReview ? "You" : (reviewer?.name ?? "A teacher")} {phrase}
					</Text>
					<Text variant="caption" accent={accent}>
						{formatDateTime(reviewedAt)}
					</Text>
				</Column>
			</Row>
			{!!feedback && <Text selectable>{feedback}</Text>}
		</Card>
	)
}
