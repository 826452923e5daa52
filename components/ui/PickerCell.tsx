import { radius } from "../../helpers/theme"
import { createThemedStyles } from "../../hooks/useTheme"
import { Text } from "./Text"
import { Touchable } from "./Touchable"

interface PickerCellProps {
	label: string
	spokenLabel: string
	isSelected: boolean
	/** Marks today in a calendar. */
	isOutlined?: boolean
	onPress: () => void
}

/** One day, hour or minute of a picker. The cells of a row share its width. */
export function PickerCell({
	label,
	spokenLabel,
	isSelected,
	isOutlined,
	onPress,
}: PickerCellProps) {
	const styles = useStyles()
	return (
		<Touchable
			role="radio"
			aria-label={spokenLabel}
			aria-checked={isSelected}
			onPress={onPress}
			style={[styles.cell, isOutlined && styles.outlined, isSelected && styles.selected]}
		>
			<Text
				weight={isSelected ? "extraBold" : "bold"}
				color={isSelected ? "onPrimary" : "text"}
				align="center"
				maxFontSizeMultiplier={1.6}
			>
				{label}
			</Text>
		</Touchable>
	)
}

const useStyles = createThemedStyles(({ colors }) => ({
	cell: { flex: 1, borderRadius: radius.input },
	outlined: { boxShadow: `inset 0 0 0 2px ${colors.primary}` },
	selected: { backgroundColor: colors.primary },
}))
