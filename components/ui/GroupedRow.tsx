import type { ReactNode } from "react"
import { View } from "react-native"
import { radius, spacing } from "../../helpers/theme"
import { createThemedStyles } from "../../hooks/useTheme"

interface GroupedRowProps {
	isFirst: boolean
	isLast: boolean
	children: ReactNode
}

/** One slice of a card that spans several rows of a `List`. The list must have no separator. */
export function GroupedRow({ isFirst, isLast, children }: GroupedRowProps) {
	const styles = useStyles()
	return (
		<View style={[styles.slice, isFirst && styles.first, isLast && styles.last]}>
			<View style={[styles.content, !isFirst && styles.divided]}>{children}</View>
		</View>
	)
}

const useStyles = createThemedStyles(({ colors }) => ({
	slice: {
		paddingHorizontal: spacing.md,
		borderLeftWidth: 1,
		borderRightWidth: 1,
		borderColor: colors.border,
		backgroundColor: colors.surface,
	},
	first: {
		paddingTop: spacing.xxs,
		borderTopWidth: 1,
		borderTopLeftRadius: radius.card,
		borderTopRightRadius: radius.card,
	},
	last: {
		paddingBottom: spacing.xxs,
		borderBottomWidth: 1,
		borderBottomLeftRadius: radius.card,
		borderBottomRightRadius: radius.card,
	},
	content: { paddingVertical: spacing.xs },
	divided: { borderTopWidth: 1, borderTopColor: colors.border },
}))
