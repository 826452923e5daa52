import { View } from "react-native"
import { radius, sizes, spacing } from "../../helpers/theme"
import { createThemedStyles } from "../../hooks/useTheme"
import { FieldLabel } from "./FieldLabel"
import { FieldMessage } from "./FieldMessage"
import { Icon, type IconName } from "./Icon"
import { Text } from "./Text"
import { Touchable } from "./Touchable"

interface PickerFieldProps {
	label: string
	valueText: string | undefined
	placeholder: string
	icon: IconName
	error?: string
	disabled?: boolean
	onPress: () => void
}

/** Looks like a text field, and opens a picker. */
export function PickerField({
	label,
	valueText,
	placeholder,
	icon,
	error,
	disabled,
	onPress,
}: PickerFieldProps) {
	const styles = useStyles()
	return (
		<View>
			<FieldLabel label={label} />
			<Touchable
				aria-label={`${label}: ${valueText ?? placeholder}`}
				accessibilityHint={error}
				disabled={disabled}
				onPress={onPress}
				style={[styles.field, !!error && styles.invalid]}
			>
				<Text color={valueText ? "text" : "textMuted"} numberOfLines={2} style={styles.value}>
					{valueText ?? placeholder}
				</Text>
				<Icon name={icon} size={20} color="textMuted" />
			</Touchable>
			<FieldMessage error={error} />
		</View>
	)
}

const useStyles = createThemedStyles(({ colors }) => ({
	field: {
		flexDirection: "row",
		alignItems: "center",
		gap: spacing.xs,
		minHeight: sizes.input,
		paddingLeft: spacing.md,
		paddingRight: spacing.sm,
		paddingVertical: spacing.xs,
		borderRadius: radius.input,
		borderWidth: 1,
		borderColor: colors.inputOutline,
		backgroundColor: colors.surface,
	},
	invalid: { borderWidth: 2, borderColor: colors.error },
	value: { flex: 1 },
}))
