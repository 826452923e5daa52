import type { ReactNode } from "react"
import { ScrollView } from "react-native"
import { radius, spacing } from "../../helpers/theme"
import { createThemedStyles } from "../../hooks/useTheme"
import { Icon, type IconName } from "./Icon"
import { Text } from "./Text"
import { Touchable } from "./Touchable"

interface ChipProps {
	label: string
	onPress: () => void
	icon?: IconName
	/** Leave undefined for a chip that is a plain button. */
	isSelected?: boolean
	selectionRole?: "radio" | "checkbox"
}

export function Chip({ label, onPress, icon, isSelected, selectionRole = "radio" }: ChipProps) {
	const styles = useStyles()
	const color = isSelected ? "onPrimary" : "text"
	return (
		<Touchable
			role={isSelected === undefined ? "button" : selectionRole}
			aria-checked={isSelected}
			aria-label={label}
			onPress={onPress}
			style={[styles.chip, isSelected && styles.selected]}
		>
			{icon && <Icon name={icon} size={16} color={color} isInline />}
			<Text variant="small" weight="extraBold" color={color} numberOfLines={1} style={styles.label}>
				{label}
			</Text>
		</Touchable>
	)
}

/** One scrolling line of chips that bleeds into its parent's 16-point padding. */
export function ChipRow({ children }: { children: ReactNode }) {
	const styles = useStyles()
	return (
		<ScrollView
			horizontal
			showsHorizontalScrollIndicator={false}
			keyboardShouldPersistTaps="handled"
			style={styles.row}
			contentContainerStyle={styles.rowContent}
		>
			{children}
		</ScrollView>
	)
}

const useStyles = createThemedStyles(({ colors }) => ({
	chip: {
		flexDirection: "row",
		alignItems: "center",
		gap: spacing.xxs,
		maxWidth: 280,
		paddingHorizontal: spacing.md,
		borderRadius: radius.pill,
		borderWidth: 1,
		borderColor: colors.border,
		backgroundColor: colors.surface,
	},
	selected: { borderColor: colors.primary, backgroundColor: colors.primary },
	label: { flexShrink: 1 },
	row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.md },
	rowContent: { gap: spacing.xs, paddingHorizontal: spacing.md },
}))
