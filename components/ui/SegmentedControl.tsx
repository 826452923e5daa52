import { View } from "react-native"
import { radius, spacing } from "../../helpers/theme"
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout"
import { createThemedStyles } from "../../hooks/useTheme"
import { Text } from "./Text"
import { Touchable } from "./Touchable"

interface SegmentedControlProps<Value> {
	segments: readonly { value: Value; label: string; count?: number }[]
	value: Value
	onChange: (value: Value) => void
}

export function SegmentedControl<Value extends string>({
	segments,
	value,
	onChange,
}: SegmentedControlProps<Value>) {
	const styles = useStyles()
	const isFitted = useIsCompactLayout() || segments.length > 2
	return (
		<View role="tablist" style={styles.track}>
			{segments.map((segment) => {
				const isSelected = segment.value === value
				return (
					<Touchable
						key={segment.value}
						role="tab"
						aria-selected={isSelected}
						onPress={() => onChange(segment.value)}
						style={[
							styles.segment,
							isFitted && styles.fittedSegment,
							isSelected && styles.selected,
						]}
					>
						<Text
							variant="small"
							weight="extraBold"
							align="center"
							color={isSelected ? "primary" : "textMuted"}
							maxFontSizeMultiplier={1.5}
						>
							{segment.count ? `${segment.label} ${segment.count}` : segment.label}
						</Text>
					</Touchable>
				)
			})}
		</View>
	)
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
	track: {
		flexDirection: "row",
		padding: 3,
		borderRadius: radius.button,
		backgroundColor: colors.track,
	},
	segment: {
		flexGrow: 1,
		flexShrink: 1,
		flexBasis: 0,
		paddingHorizontal: spacing.xxs,
		borderRadius: radius.button - 3,
	},
	fittedSegment: { flexBasis: "auto" },
	selected: { backgroundColor: colors.selectedSegment, boxShadow: shadows.card },
}))
