import dayjs, { type Dayjs } from "dayjs"
import { useState } from "react"
import { StyleSheet, View } from "react-native"
import { sizes, spacing } from "../../helpers/theme"
import { useAnnouncement } from "../../hooks/useAnnouncement"
import { Icon } from "./Icon"
import { IconButton } from "./IconButton"
import { PickerCell } from "./PickerCell"
import { Column, Row } from "./Stack"
import { Text } from "./Text"
import { Touchable } from "./Touchable"

const WEEKDAY_LABELS = ["Mo", "Tu", "We", "Th", "Fr", "Sa", "Su"]
/** The most weeks that a month touches. A constant count keeps the header's buttons still. */
const WEEK_COUNT = 6
const WEEKDAY_ROW_HEIGHT = 28
const MONTH_INDEX_ROWS = [
	[0, 1, 2],
	[3, 4, 5],
	[6, 7, 8],
	[9, 10, 11],
]

interface CalendarPickerProps {
	value: Date | null
	/** Receives the start of the day in the phone's time zone. */
	onChange: (day: Date) => void
}

interface DayGridProps extends CalendarPickerProps {
	monthStart: Dayjs
}

interface MonthGridProps {
	monthStart: Dayjs
	onChange: (monthStart: Dayjs) => void
}

/** Returns Monday-to-Sunday weeks, starting with the week of `monthStart`. */
function listWeeks(monthStart: Dayjs): Dayjs[][] {
	const firstMonday = monthStart.subtract((monthStart.day() + 6) % 7, "day")
	return Array.from({ length: WEEK_COUNT }, (_, weekIndex) =>
		WEEKDAY_LABELS.map((_, dayIndex) => firstMonday.add(7 * weekIndex + dayIndex, "day")),
	)
}

function DayGrid({ monthStart, value, onChange }: DayGridProps) {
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
		<View role="radiogroup" aria-label="Day" style={styles.dayGrid}>
			<View aria-hidden style={[styles.row, styles.weekdays]}>
				{WEEKDAY_LABELS.map((label) => (
					<Text
						key={label}
						variant="caption"
						weight="bold"
						color="textMuted"
						align="center"
						maxFontSizeMultiplier={1.6}
						style={styles.weekday}
					>
						{label}
					</Text>
				))}
			</View>
			{listWeeks(monthStart).map((days, weekIndex) => (
				<View key={weekIndex} style={styles.row}>
					{days.map(renderDay)}
				</View>
			))}
		</View>
	)
}

function MonthGrid({ monthStart, onChange }: MonthGridProps) {
	function renderMonth(monthIndex: number) {
		const month = monthStart.month(monthIndex)
		return (
			<PickerCell
				key={monthIndex}
				label={month.format("MMM")}
				spokenLabel={month.format("MMMM YYYY")}
				isSelected={monthIndex === monthStart.month()}
				isOutlined={month.isSame(dayjs(), "month")}
				onPress={() => onChange(month)}
			/>
		)
	}

	return (
		<View role="radiogroup" aria-label="Month" style={styles.monthGrid}>
			{MONTH_INDEX_ROWS.map((monthIndexes, rowIndex) => (
				<Row key={rowIndex}>{monthIndexes.map(renderMonth)}</Row>
			))}
		</View>
	)
}

/** Pages through the days of a month. Its title switches to paging through the months of a year. */
export function CalendarPicker({ value, onChange }: CalendarPickerProps) {
	const [monthStart, setMonthStart] = useState(() => dayjs(value ?? undefined).startOf("month"))
	const [pageUnit, setPageUnit] = useState<"month" | "year">("month")
	const isYearPage = pageUnit === "year"
	const title = monthStart.format(isYearPage ? "YYYY" : "MMMM YYYY")
	useAnnouncement(title)

	function showMonth(chosenMonthStart: Dayjs): void {
		setMonthStart(chosenMonthStart)
		setPageUnit("month")
	}

	return (
		<Column gap="xs">
			<Row gap="xxs">
				<IconButton
					icon="chevron-back"
					label={`Previous ${pageUnit}`}
					variant="disc"
					onPress={() => setMonthStart(monthStart.subtract(1, pageUnit))}
				/>
				<Touchable
					aria-label={`${title}. Choose month and year`}
					aria-expanded={isYearPage}
					onPress={() => setPageUnit(isYearPage ? "month" : "year")}
					style={styles.titleButton}
				>
					<Text
						weight="extraBold"
						color="primary"
						align="center"
						maxFontSizeMultiplier={1.4}
						style={styles.title}
					>
						{title}
					</Text>
					<Icon name={isYearPage ? "chevron-up" : "chevron-down"} size={16} color="primary" />
				</Touchable>
				<IconButton
					icon="chevron-forward"
					label={`Next ${pageUnit}`}
					variant="disc"
					onPress={() => setMonthStart(monthStart.add(1, pageUnit))}
				/>
			</Row>
			{isYearPage ? (
				<MonthGrid monthStart={monthStart} onChange={showMonth} />
			) : (
				<DayGrid monthStart={monthStart} value={value} onChange={onChange} />
			)}
		</Column>
	)
}

const styles = StyleSheet.create({
	titleButton: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.xxs },
	title: { flexShrink: 1 },
	// Seven touch targets fit a 320-point screen only by reaching into the sheet's padding.
	dayGrid: {
		alignSelf: "center",
		width: "100%",
		minWidth: WEEKDAY_LABELS.length * sizes.touchTarget,
	},
	row: { flexDirection: "row" },
	weekdays: { alignItems: "center", height: WEEKDAY_ROW_HEIGHT },
	weekday: { flex: 1 },
	blankDay: { flex: 1, minHeight: sizes.touchTarget },
	monthGrid: {
		justifyContent: "space-evenly",
		height: WEEKDAY_ROW_HEIGHT + WEEK_COUNT * sizes.touchTarget,
	},
})
