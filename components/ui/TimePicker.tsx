import dayjs from "dayjs"
import { View } from "react-native"
import { formatTime } from "../../helpers/dates"
import { radius } from "../../helpers/theme"
import { useAnnouncement } from "../../hooks/useAnnouncement"
import { createThemedStyles } from "../../hooks/useTheme"
import { FieldLabel } from "./FieldLabel"
import { IconButton } from "./IconButton"
import { PickerCell } from "./PickerCell"
import { Column, Row } from "./Stack"
import { Text } from "./Text"

const HOUR_ROWS = [
	[0, 1, 2, 3, 4, 5],
	[6, 7, 8, 9, 10, 11],
	[12, 13, 14, 15, 16, 17],
	[18, 19, 20, 21, 22, 23],
]
const MINUTE_ROWS = [
	[0, 5, 10, 15, 20, 25],
	[30, 35, 40, 45, 50, 55],
]

interface NumberGridProps {
	title: string
	rows: number[][]
	value: number
	onChange: (value: number) => void
}

function NumberGrid({ title, rows, value, onChange }: NumberGridProps) {
	const styles = useStyles()
	return (
		<View role="radiogroup" aria-label={title}>
			<FieldLabel label={title} />
			<View style={styles.grid}>
				{rows.map((numbers, rowIndex) => (
					<View key={rowIndex} style={styles.row}>
						{numbers.map((number) => (
							<PickerCell
								key={number}
								label={String(number).padStart(2, "0")}
								spokenLabel={`${title} ${number}`}
								isSelected={number === value}
								onPress={() => onChange(number)}
							/>
						))}
					</View>
				))}
			</View>
		</View>
	)
}

/** Changes the time of `value` and keeps its day. */
export function TimePicker({ value, onChange }: { value: Date; onChange: (value: Date) => void }) {
	const time = dayjs(value).startOf("minute")
	const setHour = (hour: number) => onChange(time.hour(hour).toDate())
	const setMinute = (minute: number) => onChange(time.minute(minute).toDate())
	const earlierTime = time.subtract(1, "minute")
	const laterTime = time.add(1, "minute")
	useAnnouncement(formatTime(value))

	return (
		<Column gap="xs">
			<Row justify="space-between">
				<IconButton
					icon="remove"
					label="One minute earlier"
					variant="disc"
					disabled={!earlierTime.isSame(time, "day")}
					onPress={() => onChange(earlierTime.toDate())}
				/>
				<Text variant="display" color="primary">
					{formatTime(value)}
				</Text>
				<IconButton
					icon="add"
					label="One minute later"
					variant="disc"
					disabled={!laterTime.isSame(time, "day")}
					onPress={() => onChange(laterTime.toDate())}
				/>
			</Row>
			<NumberGrid title="Hour" rows={HOUR_ROWS} value={time.hour()} onChange={setHour} />
			<NumberGrid title="Minute" rows={MINUTE_ROWS} value={time.minute()} onChange={setMinute} />
		</Column>
	)
}

const useStyles = createThemedStyles(({ colors }) => ({
	grid: { borderRadius: radius.input, backgroundColor: colors.background },
	row: { flexDirection: "row" },
}))
