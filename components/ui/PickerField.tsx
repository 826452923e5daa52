import { View } from "react-native"
import { radius, spacing } from "../../helpers/theme"
import { createThemedStyles } from "../../hooks/useTheme"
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
			<Touchable
				aria-label={`${label}: ${valueText ?? placeholder}`}
				disabled={disabled}
				onPress={onPress}
				style={[styles.field, !!error && styles.invalid]}
			>
				<View style={styles.labelAnchor}>
					<Text
						variant="caption"
						color={error ? "error" : "textMuted"}
						numberOfLines={1}
						maxFontSizeMultiplier={1.5}
						style={styles.label}
					>
						{label}
					</Text>
				</View>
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
		minHeight: 50,
		marginTop: 6,
		paddingLeft: spacing.md,
		paddingRight: spacing.sm,
		paddingVertical: spacing.xs,
		borderRadius: radius.input,
		borderWidth: 1,
		borderColor: colors.inputOutline,
	},
	invalid: { borderWidth: 2, borderColor: colors.error },
	// Centres the label on the top border at any text size.
	labelAnchor: {
		position: "absolute",
		top: -20,
		left: 10,
		right: 10,
		height: 40,
		flexDirection: "row",
		alignItems: "center",
		pointerEvents: "none",
	},
	label: { flexShrink: 1, paddingHorizontal: spacing.xxs, backgroundColor: colors.surface },
	value: { flex: 1 },
}))
