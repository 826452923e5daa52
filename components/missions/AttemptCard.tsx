import type { ReactNode } from "react"
import { formatDateTime } from "../../helpers/dates"
import type { Attempt } from "../../helpers/studentMissions"
import { MediaView } from "../media/MediaView"
import { Badge } from "../ui/Badge"
import { Card } from "../ui/Card"
import { SectionHeader } from "../ui/SectionHeader"
import { Row } from "../ui/Stack"
import { Text } from "../ui/Text"
import { LateBadge } from "./LateBadge"

interface AttemptCardProps {
	title: string
	attempt: Attempt
	/** The class on screen. An attempt from another class is marked. */
	classId: string
	children?: ReactNode
}

export function AttemptCard({ title, attempt, classId, children }: AttemptCardProps) {
	const { text, media, queuedAt, isLate, status, shareOnMural, sharedPostId } = attempt
	return (
		<Card>
			<SectionHeader title={title} />
			{media && <MediaView media={media} label={`your ${media.mediaType}`} />}
			{!!text && <Text selectable>{text}</Text>}
			<Row wrap>
				<Badge label={`Sent ${formatDateTime(queuedAt)}`} icon="paper-plane-outline" />
				{isLate && <LateBadge />}
				{attempt.classId !== classId && <Badge label="Sent in another class" icon="school" />}
				{sharedPostId && <Badge label="On the mural" icon="chatbubbles" accent="violet" />}
				{shareOnMural && status === "submitted" && (
					<Badge label="On the mural once approved" icon="chatbubbles" accent="violet" />
				)}
			</Row>
			{children}
		</Card>
	)
}
