import { View } from "react-native"
import { radius, spacing } from "../../helpers/theme"
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout"
import { createThemedStyles, useTheme } from "../../hooks/useTheme"
import type { Schemas } from "../../types/records"
import { Card } from "../ui/Card"
import { Icon } from "../ui/Icon"
import { ProgressBar } from "../ui/ProgressBar"
import { Column, Row } from "../ui/Stack"
import { Text } from "../ui/Text"

interface ValueHeaderProps {
	value: Schemas["ValueProgress"]
	/** The pinned copy repeats a row of the list, so it is hidden from screen readers. */
	isPinned: boolean
}

export function ValueHeader({ value, isPinned }: ValueHeaderProps) {
	const styles = useStyles()
	const { valueId, name, icon, accentColor, approvedCount, missionCount, percent } = value
	const backgroundColor = useTheme().accents[accentColor].fill
	const isCompact = useIsCompactLayout()
	return (
		<View aria-hidden={isPinned} style={styles.header}>
			<Card accent={accentColor} style={styles.card}>
				<Row gap="sm">
					{!isCompact && (
						<View style={[styles.tile, { backgroundColor }]}>
							<Icon name={icon} size={26} color="onMedia" />
						</View>
					)}
					<Column fill gap="xs">
						<Row justify="space-between" wrap style={styles.heading}>
							<Text
								role="heading"
								variant="subtitle"
								numberOfLines={2}
								maxFontSizeMultiplier={1.5}
								style={styles.name}
							>
								{name}
							</Text>
							<Text variant="small" weight="bold" accent={accentColor} maxFontSizeMultiplier={1.5}>
								{approvedCount} of {missionCount} · {percent}%
							</Text>
						</Row>
						{/* The key stops a recycled header from animating from another value's progress. */}
						<ProgressBar
							key={valueId}
							percent={percent}
							label={name}
							accent={accentColor}
							trackColor="surface"
						/>
					</Column>
				</Row>
			</Card>
		</View>
	)
}

const useStyles = createThemedStyles(({ colors }) => ({
	header: {
		paddingHorizontal: spacing.md,
		paddingTop: spacing.sm,
		paddingBottom: spacing.xxs,
		backgroundColor: colors.background,
	},
	card: { paddingVertical: spacing.sm },
	tile: {
		width: 52,
		height: 52,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: radius.button,
	},
	heading: { rowGap: 0 },
	name: { flexShrink: 1 },
}))
