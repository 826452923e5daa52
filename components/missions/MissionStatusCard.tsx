import { useEffect } from "react"
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated"
import type { Attempt } from "../../helpers/studentMissions"
import { formatCount } from "../../helpers/text"
import type { AccentName } from "../../helpers/theme"
import { useAnnouncement } from "../../hooks/useAnnouncement"
import type { DisplayedMission } from "../../hooks/useStudentMissions"
import { Card } from "../ui/Card"
import type { IconName } from "../ui/Icon"
import { Patch } from "../ui/Patch"
import { Column, Row } from "../ui/Stack"
import { Text } from "../ui/Text"
import { TeacherFeedback } from "./TeacherFeedback"

interface StatusDescription {
	icon: IconName
	accent: AccentName
	title: string
	message: string
}

function describeStatus({ status, points }: DisplayedMission): StatusDescription {
	if (status === "done") {
		const message = `You earned ${formatCount(points, "point")}.`
		return { icon: "checkmark-sharp", accent: "green", title: "Mission done!", message }
	}
	if (status === "in_review") {
		const message = "Your teacher will look at it soon."
		return { icon: "paper-plane", accent: "sky", title: "Mission sent!", message }
	}
	const message = "You worked hard on this one. Talk to your teacher about it."
	return { icon: "lock-closed", accent: "neutral", title: "Attempt limit reached", message }
}

interface MissionStatusCardProps {
	/** In any status but "available". */
	mission: DisplayedMission
	latestAttempt: Attempt
}

export function MissionStatusCard({ mission, latestAttempt }: MissionStatusCardProps) {
	const { icon, accent, title, message } = describeStatus(mission)
	const scale = useSharedValue(0.4)
	const springStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }))
	useEffect(() => {
		scale.set(withSpring(1, { duration: 500, dampingRatio: 0.5 }))
	}, [scale])
	useAnnouncement(title)

	return (
		<Card>
			<Row gap="sm">
				<Animated.View style={springStyle}>
					<Patch icon={icon} accent={accent} size={64} />
				</Animated.View>
				<Column fill>
					<Text role="heading" variant="subtitle">
						{title}
					</Text>
					<Text variant="small" color="textMuted">
						{message}
					</Text>
				</Column>
			</Row>
			{latestAttempt.status !== "submitted" && <TeacherFeedback attempt={latestAttempt} />}
		</Card>
	)
}
