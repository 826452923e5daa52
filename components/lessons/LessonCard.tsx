import { useNavigation } from "@react-navigation/native"
import { StyleSheet } from "react-native"
import { formatWeekdayDate } from "../../helpers/dates"
import { formatLessonTime } from "../../helpers/schedule"
import { spacing } from "../../helpers/theme"
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout"
import type { Schemas } from "../../types/records"
import { Badge } from "../ui/Badge"
import { Card } from "../ui/Card"
import { Icon } from "../ui/Icon"
import { Column, Row } from "../ui/Stack"
import { Text } from "../ui/Text"
import { DateTile } from "./DateTile"

interface LessonCardProps {
	lesson: Schemas["LessonRecord"]
	isToday: boolean
}

export function LessonCard({ lesson, isToday }: LessonCardProps) {
	const navigation = useNavigation()
	const isCompact = useIsCompactLayout()
	const { id, classId, title, startsAt, value } = lesson
	const timeText = formatLessonTime(lesson)
	const dayText = isToday ? "Today" : formatWeekdayDate(startsAt)
	return (
		<Card
			aria-label={[title, dayText, timeText, value?.name].filter(Boolean).join(", ")}
			onPress={() => navigation.navigate("LessonPlan", { classId, lessonId: id })}
			style={styles.card}
		>
			<Row gap="sm">
				<DateTile instant={startsAt} accent={value?.accentColor} isToday={isToday} />
				<Column fill gap="xxs">
					<Text weight="extraBold">{title}</Text>
					<Row wrap style={styles.details}>
						<Text variant="small" color="textMuted">
							{timeText}
						</Text>
						{value && <Badge label={value.name} accent={value.accentColor} />}
					</Row>
				</Column>
				{!isCompact && <Icon name="chevron-forward" size={18} color="textMuted" />}
			</Row>
		</Card>
	)
}

const styles = StyleSheet.create({
	card: { padding: spacing.sm },
	details: { rowGap: spacing.xxs },
})
