import { StyleSheet, View } from "react-native"
import { radius, spacing, type AccentName } from "../../helpers/theme"
import { useTheme } from "../../hooks/useTheme"
import { Icon, type IconName } from "./Icon"
import { Text } from "./Text"

interface BadgeProps {
	label: string
	accent?: AccentName
	icon?: IconName
	/** Spoken instead of `label`, for example "20 points" for "+20". */
	spokenLabel?: string
	isLarge?: boolean
}

/** A pill that states a fact. Put it in a `Row`, or it stretches to its parent's width. */
export function Badge({ label, accent = "neutral", icon, spokenLabel, isLarge }: BadgeProps) {
	const backgroundColor = useTheme().accents[accent].container
	return (
		<View
			style={[styles.badge, isLarge && styles.large, { backgroundColor }]}
			{...(spokenLabel && { accessible: true, role: "img", "aria-label": spokenLabel })}
		>
			{icon && <Icon name={icon} size={isLarge ? 16 : 13} accent={accent} isInline />}
			<Text
				variant={isLarge ? "small" : "caption"}
				weight="extraBold"
				accent={accent}
				numberOfLines={2}
				maxFontSizeMultiplier={isLarge ? 1.4 : 2}
				style={styles.label}
			>
				{label}
			</Text>
		</View>
	)
}

const styles = StyleSheet.create({
	badge: {
		flexDirection: "row",
		alignItems: "center",
		gap: spacing.xxs,
		maxWidth: "100%",
		paddingHorizontal: 10,
		paddingVertical: spacing.xxs,
		borderRadius: radius.button,
	},
	large: {
		justifyContent: "center",
		minWidth: 36,
		paddingHorizontal: spacing.sm,
		paddingVertical: spacing.xs,
	},
	label: { flexShrink: 1 },
})
