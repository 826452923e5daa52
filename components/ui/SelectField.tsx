import { useState, type ReactNode } from "react"
import { ChoiceRow } from "./ChoiceRow"
import { PickerField } from "./PickerField"
import { Sheet } from "./Sheet"

interface SelectFieldProps<Value> {
	label: string
	options: readonly { value: Value; label: string; leading?: ReactNode }[]
	value: Value | undefined
	onChange: (value: Value) => void
	error?: string
	disabled?: boolean
}

export function SelectField<Value extends string | null>({
	options,
	value,
	onChange,
	...fieldProps
}: SelectFieldProps<Value>) {
	const [isOpen, setIsOpen] = useState(false)
	return (
		<>
			<PickerField
				{...fieldProps}
				valueText={options.find((option) => option.value === value)?.label}
				placeholder="Choose"
				icon="chevron-down"
				onPress={() => setIsOpen(true)}
			/>
			<Sheet title={fieldProps.label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
				{options.map((option) => (
					<ChoiceRow
						key={String(option.value)}
						title={option.label}
						leading={option.leading}
						isChecked={option.value === value}
						onPress={() => {
							setIsOpen(false)
							onChange(option.value)
						}}
					/>
				))}
			</Sheet>
		</>
	)
}
