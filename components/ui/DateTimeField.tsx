import { useState } from "react"
import { useWindowDimensions } from "react-native"
import { formatTime, formatWeekdayDate } from "../../helpers/dates"
import { Button } from "./Button"
import { CalendarPicker } from "./CalendarPicker"
import { FieldMessage } from "./FieldMessage"
import { PickerField } from "./PickerField"
import { Sheet } from "./Sheet"
import { Column, Row } from "./Stack"
import { TimePicker } from "./TimePicker"

/** At the default text size. The time moves below the date where both do not fit. */
const MIN_DATE_WIDTH = 146
const MIN_TIME_WIDTH = 98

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
	const { fontScale } = useWindowDimensions()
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
			<Row wrap align="flex-end">
				<Column style={{ flexGrow: 3, flexShrink: 1, flexBasis: MIN_DATE_WIDTH * fontScale }}>
					<PickerField
						label={dateLabel}
						valueText={value ? formatWeekdayDate(value) : undefined}
						placeholder={placeholder}
						icon="calendar-outline"
						onPress={() => setOpenPicker("date")}
					/>
				</Column>
				{value && (
					<Column style={{ flexGrow: 2, flexShrink: 1, flexBasis: MIN_TIME_WIDTH * fontScale }}>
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
				<Sheet
					title={timeLabel}
					isOpen={openPicker === "time"}
					onClose={closePicker}
					footer={<Button label="Done" onPress={closePicker} />}
				>
					<TimePicker value={value} onChange={onChange} />
				</Sheet>
			)}
		</Column>
	)
}
