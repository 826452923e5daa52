import { StyleSheet, View } from "react-native"
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated"
import { radius, type AccentName, type ColorName } from "../../helpers/theme"
import { useTheme } from "../../hooks/useTheme"

interface ProgressBarProps {
	percent: number
	label: string
	accent: AccentName
	trackColor?: ColorName
}

export function ProgressBar({ percent, label, accent, trackColor = "border" }: ProgressBarProps) {
	const { colors, accents } = useTheme()
	const fillStyle = useAnimatedStyle(
		() => ({ width: withTiming(`${percent}%` as const) }),
		[percent],
	)
	return (
		<View
			accessible
			role="progressbar"
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={Math.round(percent)}
			style={[styles.track, { backgroundColor: colors[trackColor] }]}
		>
			<Animated.View style={[styles.fill, { backgroundColor: accents[accent].fill }, fillStyle]} />
		</View>
	)
}

const styles = StyleSheet.create({
	track: { height: 12, overflow: "hidden", borderRadius: radius.pill },
	fill: { height: "100%", borderRadius: radius.pill },
})
