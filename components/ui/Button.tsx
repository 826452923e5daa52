import { ActivityIndicator, StyleSheet } from "react-native"
import { radius, sizes, spacing, type ColorName } from "../../helpers/theme"
import { createThemedStyles, useTheme } from "../../hooks/useTheme"
import { Icon, type IconName } from "./Icon"
import { Text } from "./Text"
import { Touchable, type TouchableProps } from "./Touchable"

const LABEL_COLORS = {
	primary: "onPrimary",
	tonal: "onPrimaryContainer",
	surface: "primary",
	text: "primary",
	muted: "textMuted",
	danger: "error",
} satisfies Record<string, ColorName>

interface ButtonProps extends Omit<TouchableProps, "children"> {
	label: string
	variant?: keyof typeof LABEL_COLORS
	icon?: IconName
	isCompact?: boolean
	isLoading?: boolean
	/** Shares a row's width with its siblings. */
	fill?: boolean
}

export function Button({
	label,
	variant = "primary",
	icon,
	isCompact,
	isLoading,
	fill,
	disabled,
	style,
	...props
}: ButtonProps) {
	const variantStyles = useVariantStyles()
	const { colors } = useTheme()
	const color = LABEL_COLORS[variant]
	return (
		<Touchable
			aria-label={label}
			aria-busy={isLoading}
			disabled={disabled || isLoading}
			style={[
				styles.button,
				variantStyles[variant],
				isCompact && styles.compact,
				fill && styles.fill,
				style,
			]}
			{...props}
		>
			{isLoading && <ActivityIndicator color={colors[color]} aria-hidden />}
			{!isLoading && icon && <Icon name={icon} color={color} size={isCompact ? 18 : 20} isInline />}
			<Text
				variant={isCompact ? "small" : "body"}
				weight="extraBold"
				color={color}
				align="center"
				style={styles.label}
			>
				{label}
			</Text>
		</Touchable>
	)
}

const styles = StyleSheet.create({
	button: {
		flexDirection: "row",
		alignItems: "center",
		gap: spacing.xs,
		minHeight: sizes.button,
		paddingHorizontal: spacing.md,
		paddingVertical: spacing.xs,
		borderRadius: radius.button,
	},
	compact: { minHeight: sizes.touchTarget, borderRadius: radius.input },
	fill: { flex: 1 },
	label: { flexShrink: 1 },
})

const useVariantStyles = createThemedStyles(({ colors, accents }) => ({
	primary: { backgroundColor: colors.primary },
	tonal: { backgroundColor: colors.primaryContainer },
	surface: { backgroundColor: colors.surface },
	text: { paddingHorizontal: spacing.xs },
	muted: { paddingHorizontal: spacing.xs },
	danger: { backgroundColor: accents.red.container },
}))
