import { formatClassName } from "../../helpers/text"
import { useWritableClasses } from "../../hooks/useActiveClass"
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

/** Offers the classes that are not archived. */
export function ClassSelectField({ emptyLabel, ...props }: ClassSelectFieldProps) {
	const classOptions = useWritableClasses().map((schoolClass) => ({
		value: schoolClass.id,
		label: formatClassName(schoolClass),
	}))
	const emptyOptions = emptyLabel ? [{ value: null, label: emptyLabel }] : []
	return <SelectField<string | null> options={[...emptyOptions, ...classOptions]} {...props} />
}
