import dayjs from "dayjs"
import { useController, type Control } from "react-hook-form"
import type { ReleaseValues } from "../../helpers/releases"
import { Card } from "../ui/Card"
import { Chip } from "../ui/Chip"
import { DateTimeField } from "../ui/DateTimeField"
import { SectionHeader } from "../ui/SectionHeader"
import { Row } from "../ui/Stack"

const DUE_PRESETS = [
	{ label: "1 week", dayCount: 7 },
	{ label: "2 weeks", dayCount: 14 },
]

function getStartOfDay(day: Date): Date {
	return dayjs(day).startOf("day").toDate()
}

function getEndOfDay(day: Date): Date {
	return dayjs(day).endOf("day").toDate()
}

function addDays(instant: Date, dayCount: number): Date {
	return dayjs(instant).add(dayCount, "day").toDate()
}

export function ReleaseDateCards({ control }: { control: Control<ReleaseValues> }) {
	const opening = useController({ control, name: "opensAt", rules: { deps: "dueAt" } })
	const due = useController({ control, name: "dueAt" })
	const { value: opensAt, onChange: setOpensAt } = opening.field
	const { value: dueAt, onChange: setDueAt } = due.field
	const now = new Date()
	const tomorrow = getStartOfDay(addDays(now, 1))
	const presetOrigin = opensAt && opensAt > now ? opensAt : now

	return (
		<>
			<Card>
				<SectionHeader title="Opens" />
				<Row wrap>
					<Chip label="Now" isSelected={!opensAt} onPress={() => setOpensAt(null)} />
					<Chip
						label="Tomorrow"
						isSelected={dayjs(opensAt).isSame(tomorrow, "day")}
						onPress={() => setOpensAt(tomorrow)}
					/>
				</Row>
				<DateTimeField
					dateLabel="Opening date"
					timeLabel="Opening time"
					placeholder="Now"
					value={opensAt}
					onChange={setOpensAt}
					getDefaultTime={getStartOfDay}
					error={opening.fieldState.error?.message}
				/>
			</Card>
			<Card>
				<SectionHeader title="Due" />
				<Row wrap>
					<Chip label="No date" isSelected={!dueAt} onPress={() => setDueAt(null)} />
					{DUE_PRESETS.map(({ label, dayCount }) => {
						const presetDate = getEndOfDay(addDays(presetOrigin, dayCount))
						return (
							<Chip
								key={label}
								label={label}
								isSelected={dayjs(dueAt).isSame(presetDate, "day")}
								onPress={() => setDueAt(presetDate)}
							/>
						)
					})}
				</Row>
				<DateTimeField
					dateLabel="Due date"
					timeLabel="Due time"
					placeholder="No due date"
					value={dueAt}
					onChange={setDueAt}
					getDefaultTime={getEndOfDay}
					error={due.fieldState.error?.message}
				/>
			</Card>
		</>
	)
}
