import dayjs, { type Dayjs } from "dayjs"
import { useState } from "react"
import { StyleSheet, View } from "react-native"
import { sizes, spacing } from "../../helpers/theme"
import { useAnnouncement } from "../../hooks/useAnnouncement"
import { IconButton } from "./IconButton"
import { PickerCell } from "./PickerCell"
import { Column, Row } from "./Stack"
import { Text } from "./Text"

const WEEKDAY_LABELS = ["Mo", "Tu", "We", "Th", "Fr", "Sa", "Su"]
/** The most weeks that a month touches. A constant count keeps the month buttons still. */
const WEEK_COUNT = 6

interface CalendarPickerProps {
	value: Date | null
	/** Receives the start of the day in the phone's time zone. */
	onChange: (day: Date) => void
}

/** Returns Monday-to-Sunday weeks, starting with the week of `monthStart`. */
function listWeeks(monthStart: Dayjs): Dayjs[][] {
	const firstMonday = monthStart.subtract((monthStart.day() + 6) % 7, "day")
	return Array.from({ length: WEEK_COUNT }, (_, weekIndex) =>
		WEEKDAY_LABELS.map((_, dayIndex) => firstMonday.add(7 * weekIndex + dayIndex, "day")),
	)
}

export function CalendarPicker({ value, onChange }: CalendarPickerProps) {
	const [monthStart, setMonthStart] = useState(() => dayjs(value ?? undefined).startOf("month"))
	const monthName = monthStart.format("MMMM YYYY")
	useAnnouncement(monthName)

	function renderDay(day: Dayjs) {
		if (!day.isSame(monthStart, "month")) return <View key={day.day()} style={styles.blankDay} />
		const isToday = day.isSame(dayjs(), "day")
		return (
			<PickerCell
				key={day.day()}
				label={String(day.date())}
				spokenLabel={`${day.format("dddd, MMMM D, YYYY")}${isToday ? ", today" : ""}`}
				isSelected={day.isSame(value, "day")}
				isOutlined={isToday}
				onPress={() => onChange(day.toDate())}
			/>
		)
	}

	return (
		<Column gap="xs">
			<Row>
				<IconButton
					icon="chevron-back"
					label="Previous month"
					variant="disc"
					onPress={() => setMonthStart(monthStart.subtract(1, "month"))}
				/>
				<Text role="heading" weight="extraBold" align="center" style={styles.fill}>
					{monthName}
				</Text>
				<IconButton
					icon="chevron-forward"
					label="Next month"
					variant="disc"
					onPress={() => setMonthStart(monthStart.add(1, "month"))}
				/>
			</Row>
			<View role="radiogroup" aria-label={monthName} style={styles.grid}>
				<View aria-hidden style={[styles.week, styles.weekdays]}>
					{WEEKDAY_LABELS.map((label) => (
						<Text
							key={label}
							variant="caption"
							weight="bold"
							color="textMuted"
							align="center"
							style={styles.fill}
						>
							{label}
						</Text>
					))}
				</View>
				{listWeeks(monthStart).map((days, weekIndex) => (
					<View key={weekIndex} style={styles.week}>
						{days.map(renderDay)}
					</View>
				))}
			</View>
		</Column>
	)
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	// Seven touch targets fit a 320-point screen only by reaching into the sheet's padding.
	grid: { marginHorizontal: -18 },
	week: { flexDirection: "row" },
	weekdays: { paddingVertical: spacing.xxs },
	blankDay: { flex: 1, minHeight: sizes.touchTarget },
})
