import dayjs from "dayjs"
import { useState } from "react"
import { StyleSheet } from "react-native"
import { DatePickerModal, en, registerTranslation, TimePickerModal } from "react-native-paper-dates"
import { formatTime, formatWeekdayDate } from "../../helpers/dates"
import { FieldMessage } from "./FieldMessage"
import { PickerField } from "./PickerField"
import { Column, Row } from "./Stack"

registerTranslation("en", en)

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

	function handleDate({ date }: { date: Date | undefined }): void {
		closePicker()
		if (!date) return
		const changedValue = new Date(value ?? getDefaultTime(date))
		changedValue.setFullYear(date.getFullYear(), date.getMonth(), date.getDate())
		onChange(changedValue)
	}

	function handleTime({ hours, minutes }: { hours: number; minutes: number }): void {
		closePicker()
		onChange(dayjs(value).hour(hours).minute(minutes).startOf("minute").toDate())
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
			{openPicker === "date" && (
				<DatePickerModal
					visible
					locale="en"
					mode="single"
					label={dateLabel}
					date={value ?? undefined}
					startWeekOnMonday
					onDismiss={closePicker}
					onConfirm={handleDate}
				/>
			)}
			{openPicker === "time" && (
				<TimePickerModal
					visible
					locale="en"
					label={timeLabel}
					use24HourClock
					hours={value?.getHours()}
					minutes={value?.getMinutes()}
					onDismiss={closePicker}
					onConfirm={handleTime}
				/>
			)}
		</Column>
	)
}

const styles = StyleSheet.create({ date: { flex: 3 }, time: { flex: 2 } })
