import { useState } from "react"
import { StyleSheet } from "react-native"
import { formatTime, formatWeekdayDate } from "../../helpers/dates"
import { Button } from "./Button"
import { CalendarPicker } from "./CalendarPicker"
import { FieldMessage } from "./FieldMessage"
import { PickerField } from "./PickerField"
import { Sheet } from "./Sheet"
import { Column, Row } from "./Stack"
import { TimePicker } from "./TimePicker"

interface DateTimeFieldProps {
	dateLabel: string
	timeLabel: string
	value: Date | null
	onChange: (value: Date) => void
	/** Gives the first picked day its time, in the phone's time zone. */
	getDefaultTime: (day: Date) => Date
	placeholder?: string
	error?: string
}

export function DateTimeField({
	dateLabel,
	timeLabel,
	value,
	onChange,
	getDefaultTime,
	placeholder = "Choose",
	error,
}: DateTimeFieldProps) {
	const [openPicker, setOpenPicker] = useState<"date" | "time">()
	const closePicker = () => setOpenPicker(undefined)

	function handleDayChange(day: Date): void {
		closePicker()
		const changedValue = new Date(value ?? getDefaultTime(day))
		changedValue.setFullYear(day.getFullYear(), day.getMonth(), day.getDate())
		onChange(changedValue)
	}

	return (
		<Column>
			<Row align="flex-start">
				<Column style={styles.date}>
					<PickerField
						label={dateLabel}
						valueText={value ? formatWeekdayDate(value) : undefined}
						placeholder={placeholder}
						icon="calendar-outline"
						onPress={() => setOpenPicker("date")}
					/>
				</Column>
				{value && (
					<Column style={styles.time}>
						<PickerField
							label={timeLabel}
							valueText={formatTime(value)}
							placeholder={placeholder}
							icon="time-outline"
							onPress={() => setOpenPicker("time")}
						/>
					</Column>
				)}
			</Row>
			<FieldMessage error={error} />

			<Sheet title={dateLabel} isOpen={openPicker === "date"} onClose={closePicker}>
				<CalendarPicker value={value} onChange={handleDayChange} />
			</Sheet>
			{value && (
				<Sheet title={timeLabel} isOpen={openPicker === "time"} onClose={closePicker}>
					<TimePicker value={value} onChange={onChange} />
					<Button label="Done" onPress={closePicker} />
				</Sheet>
			)}
		</Column>
	)
}

const styles = StyleSheet.create({ date: { flex: 3 }, time: { flex: 2 } })
