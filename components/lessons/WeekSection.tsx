import { StyleSheet } from "react-native"
import { formatWeekOffset, formatWeekRange, getDayKey, type Week } from "../../helpers/schedule"
import { spacing } from "../../helpers/theme"
import type { Schemas } from "../../types/records"
import { Card } from "../ui/Card"
import { SectionHeader } from "../ui/SectionHeader"
import { Column } from "../ui/Stack"
import { Text } from "../ui/Text"
import { LessonCard } from "./LessonCard"

interface WeekSectionProps {
	week: Week<Schemas["LessonRecord"]>
	today: string
}

export function WeekSection({ week: { startDay, offset, lessons }, today }: WeekSectionProps) {
	return (
		<Column gap="sm" style={styles.section}>
			<SectionHeader title={formatWeekOffset(offset)} detail={formatWeekRange(startDay, today)} />
			{lessons.map((lesson) => (
				<LessonCard
					key={lesson.id}
					lesson={lesson}
					isToday={getDayKey(lesson.startsAt) === today}
				/>
			))}
			{lessons.length === 0 && (
				<Card>
					<Text color="textMuted" align="center">
						No lessons this week.
					</Text>
				</Card>
			)}
		</Column>
	)
}

// The padding is inside the row, so that it also shows when the list opens scrolled to this week.
const styles = StyleSheet.create({ section: { paddingTop: spacing.md } })
