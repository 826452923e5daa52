import { View, type ViewProps } from "react-native"
import { radius, spacing, type AccentName } from "../../helpers/theme"
import { createThemedStyles, useTheme } from "../../hooks/useTheme"
import { Touchable } from "./Touchable"

interface CardProps extends Omit<ViewProps, "hitSlop" | "onBlur" | "onFocus"> {
	/** Makes the whole card one button, so it must hold no other control. */
	onPress?: () => void
	accent?: AccentName
	/** The dashed outline of something that has not reached the server. */
	isPending?: boolean
}

export function Card({ onPress, accent, isPending, style, ...props }: CardProps) {
	const styles = useStyles()
	const { accents } = useTheme()
	const tint = accent && accents[accent].container
	const cardStyle = [
		styles.card,
		tint && { backgroundColor: tint, borderColor: tint, boxShadow: [] },
		isPending && styles.pending,
		style,
	]
	return onPress ? (
		<Touchable onPress={onPress} style={cardStyle} {...props} />
	) : (
		<View style={cardStyle} {...props} />
	)
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
	card: {
		gap: spacing.sm,
		padding: spacing.md,
		borderRadius: radius.card,
		borderWidth: 1,
		borderColor: colors.border,
		backgroundColor: colors.surface,
		boxShadow: shadows.card,
	},
	pending: { borderStyle: "dashed", borderColor: colors.inputOutline },
}))
