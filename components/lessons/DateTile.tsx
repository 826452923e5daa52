import dayjs from "dayjs"
import { StyleSheet, View } from "react-native"
import { radius, type AccentName } from "../../helpers/theme"
import { useTheme } from "../../hooks/useTheme"
import { Text } from "../ui/Text"

interface DateTileProps {
	instant: string
	accent?: AccentName
	isToday?: boolean
	/** What stands above the day's number. */
	unit?: "weekday" | "month"
}

/** Decorative: the parent states the date. */
export function DateTile({
	instant,
	accent = "neutral",
	isToday,
	unit = "weekday",
}: DateTileProps) {
	const { colors, accents } = useTheme()
	const date = dayjs(instant)
	const backgroundColor = isToday ? colors.primary : accents[accent].container
	const textProps = isToday ? { color: "onPrimary" as const } : { accent }
	return (
		<View aria-hidden style={[styles.tile, { backgroundColor }]}>
			<Text variant="caption" weight="extraBold" maxFontSizeMultiplier={1.2} {...textProps}>
				{isToday ? "Today" : date.format(unit === "month" ? "MMM" : "ddd")}
			</Text>
			<Text variant="title" maxFontSizeMultiplier={1.2} {...textProps}>
				{date.date()}
			</Text>
		</View>
	)
}

const styles = StyleSheet.create({
	tile: {
		width: 54,
		height: 58,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: radius.button,
	},
})
