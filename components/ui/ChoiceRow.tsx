import { Icon } from "./Icon"
import { ListRow, type ListRowProps } from "./ListRow"

const ICONS = {
	radio: { checked: "checkmark-circle", unchecked: "ellipse-outline" },
	checkbox: { checked: "checkbox", unchecked: "square-outline" },
} as const

interface ChoiceRowProps extends Omit<ListRowProps, "trailing" | "role"> {
	isChecked: boolean
	role?: keyof typeof ICONS
}

export function ChoiceRow({ isChecked, role = "radio", ...props }: ChoiceRowProps) {
	const icon = ICONS[role][isChecked ? "checked" : "unchecked"]
	return (
		<ListRow
			role={role}
			aria-checked={isChecked}
			trailing={<Icon name={icon} size={26} color={isChecked ? "primary" : "inputOutline"} />}
			{...props}
		/>
	)
}
