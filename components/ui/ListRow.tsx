import type { ReactNode } from "react"
import { StyleSheet, useWindowDimensions, View } from "react-native"
import { spacing, type ColorName } from "../../helpers/theme"
import { Icon } from "./Icon"
import { Text } from "./Text"
import { Touchable, type TouchableProps } from "./Touchable"
import { WrappingRow } from "./WrappingRow"

export interface ListRowProps extends Omit<TouchableProps, "children"> {
	title: string
	subtitle?: string
	/** One line that is truncated rather than broken mid-word, such as an e-mail address. */
	detail?: string
	titleColor?: ColorName
	leading?: ReactNode
	/** Sits beside the text, or below it where the row is too narrow. */
	badge?: ReactNode
	/** A row with `onPress` and no `badge` defaults to a chevron. Pass null for nothing. */
	trailing?: ReactNode
}

export function ListRow({
	title,
	subtitle,
	detail,
	titleColor,
	leading,
	badge,
	onPress,
	trailing = onPress && !badge && <Icon name="chevron-forward" size={18} color="textMuted" />,
	style,
	...props
}: ListRowProps) {
	// Larger text gets more lines, so that it shows as many words.
	const lineFactor = Math.ceil(useWindowDimensions().fontScale)
	const content = (
		<>
			{leading}
			<WrappingRow fill trailing={badge}>
				<Text weight="extraBold" color={titleColor} numberOfLines={2 * lineFactor}>
					{title}
				</Text>
				{!!subtitle && (
					<Text variant="small" color="textMuted" numberOfLines={3 * lineFactor}>
						{subtitle}
					</Text>
				)}
				{!!detail && (
					<Text variant="small" color="textMuted" numberOfLines={1}>
						{detail}
					</Text>
				)}
			</WrappingRow>
			{trailing}
		</>
	)
	if (!onPress) return <View style={[styles.row, style]}>{content}</View>
	return (
		<Touchable onPress={onPress} style={[styles.row, style]} {...props}>
			{content}
		</Touchable>
	)
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: spacing.sm, minHeight: 48 },
})
