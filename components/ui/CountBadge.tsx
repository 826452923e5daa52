import { View } from "react-native"
import { radius, spacing } from "../../helpers/theme"
import { createThemedStyles } from "../../hooks/useTheme"
import { Text } from "./Text"

/** A count on the corner of its parent, whose label must state the count too. */
export function CountBadge({ count }: { count: number }) {
	const styles = useStyles()
	if (count <= 0) return null
	return (
		<View style={styles.badge} aria-hidden>
			<Text variant="caption" weight="extraBold" color="onPrimary" maxFontSizeMultiplier={1}>
				{count > 99 ? "99+" : count}
			</Text>
		</View>
	)
}

const useStyles = createThemedStyles(({ colors }) => ({
	badge: {
		position: "absolute",
		top: -4,
		right: -4,
		minWidth: 20,
		alignItems: "center",
		paddingHorizontal: spacing.xxs,
		borderRadius: radius.pill,
		borderWidth: 2,
		borderColor: colors.surface,
		backgroundColor: colors.primary,
	},
}))
