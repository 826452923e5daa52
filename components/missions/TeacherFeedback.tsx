import type { Attempt } from "../../helpers/studentMissions"
import { getFirstName } from "../../helpers/text"
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout"
import { Avatar } from "../ui/Avatar"
import { IconTile } from "../ui/IconTile"
import { Column, Row } from "../ui/Stack"
import { Text } from "../ui/Text"

/** The result of a reviewed attempt. `reviewer` is null once the teacher's account is erased. */
export function TeacherFeedback({ attempt: { status, feedback, reviewer } }: { attempt: Attempt }) {
	const name = reviewer ? getFirstName(reviewer.name) : "Your teacher"
	// A compact layout gives the feedback the card's whole width.
	const isCompact = useIsCompactLayout()
	const feedbackText = !!feedback && <Text selectable>{feedback}</Text>
	return (
		<Column gap="xs">
			<Row gap="sm" align={feedback && !isCompact ? "flex-start" : "center"}>
				{reviewer ? (
					<Avatar person={reviewer} size={40} />
				) : (
					<IconTile icon="person" accent="violet" size={40} />
				)}
				<Column fill>
					<Text variant="small" weight="extraBold">
						{status === "redo" ? `${name} asked for a redo` : `${name} approved your mission`}
					</Text>
					{!isCompact && feedbackText}
				</Column>
			</Row>
			{isCompact && feedbackText}
		</Column>
	)
}
