import { formatWeekdayDate } from "../../helpers/dates"
import { formatLessonTime } from "../../helpers/schedule"
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout"
import type { Schemas } from "../../types/records"
import { Badge } from "../ui/Badge"
import { Card } from "../ui/Card"
import { Column, Row } from "../ui/Stack"
import { Text } from "../ui/Text"
import { DateTile } from "./DateTile"

export function LessonSummary({ lesson }: { lesson: Schemas["LessonRecord"] }) {
	const { title, startsAt, value, className, isClassArchived } = lesson
	const isCompact = useIsCompactLayout()
	return (
		<Card>
			<Row gap="sm" align="flex-start">
				{!isCompact && <DateTile instant={startsAt} accent={value?.accentColor} unit="month" />}
				<Column fill gap="xxs">
					<Text role="heading" variant="title">
						{title}
					</Text>
					<Text variant="small" color="textMuted">
						{formatWeekdayDate(startsAt)} · {formatLessonTime(lesson)}
					</Text>
				</Column>
			</Row>
			<Row wrap>
				{value && <Badge label={value.name} icon={value.icon} accent={value.accentColor} />}
				<Badge label={className} icon="school" />
				{isClassArchived && <Badge label="Archived" icon="archive" accent="amber" />}
			</Row>
		</Card>
	)
}
