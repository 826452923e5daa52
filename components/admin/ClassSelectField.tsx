import { useState } from "react"
import { formatClassName } from "../../helpers/text"
import { useClass, useClassSelection, useWritableClasses } from "../../hooks/useActiveClass"
import { useClassSearch } from "../../hooks/useClassSearch"
import type { ClassOption } from "../../types/records"
import { PickerField } from "../ui/PickerField"
import { SelectField } from "../ui/SelectField"

interface ClassSelectFieldProps {
	label: string
	/** The label of the option for no class. Without it, a class must be chosen. */
	emptyLabel?: string
	value: string | null
	onChange: (classId: string | null) => void
	error?: string
	disabled?: boolean
}

/** Offers the classes that are not archived: in a sheet, or in the search if there are too many. */
export function ClassSelectField(props: ClassSelectFieldProps) {
	const { hasMoreWritableClasses } = useClassSelection()
	return hasMoreWritableClasses ? <ClassSearchField {...props} /> : <ClassSheetField {...props} />
}

function ClassSheetField({ emptyLabel, ...props }: ClassSelectFieldProps) {
	const classOptions = useWritableClasses().map((schoolClass) => ({
		value: schoolClass.id,
		label: formatClassName(schoolClass),
	}))
	const emptyOptions = emptyLabel ? [{ value: null, label: emptyLabel }] : []
	return <SelectField<string | null> options={[...emptyOptions, ...classOptions]} {...props} />
}

function ClassSearchField({ emptyLabel, value, onChange, ...fieldProps }: ClassSelectFieldProps) {
	const [chosenClass, setChosenClass] = useState<ClassOption>()
	const isChosen = chosenClass?.id === value
	const initialClass = useClass(value && !isChosen ? value : undefined)
	const selectedClass = isChosen ? chosenClass : initialClass
	const openSearch = useClassSearch(([schoolClass]) => {
		setChosenClass(schoolClass)
		onChange(schoolClass?.id ?? null)
	})
	return (
		<PickerField
			{...fieldProps}
			valueText={value ? selectedClass && formatClassName(selectedClass) : emptyLabel}
			placeholder="Choose"
			icon="search"
			onPress={() =>
				openSearch({
					title: "Choose a class",
					emptyLabel,
					selectedClasses: selectedClass && [selectedClass],
				})
			}
		/>
	)
}
