import type { ReactNode } from "react"
import { View } from "react-native"
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated"
import { radius } from "../../helpers/theme"
import { createThemedStyles } from "../../hooks/useTheme"
import { ListRow } from "./ListRow"

const THUMB_SIZE = 24
const THUMB_TRAVEL = 20

interface SwitchRowProps {
	title: string
	subtitle?: string
	leading?: ReactNode
	value: boolean
	onChange: (value: boolean) => void
	disabled?: boolean
}

export function SwitchRow({ value, onChange, ...props }: SwitchRowProps) {
	const styles = useStyles()
	const thumbStyle = useAnimatedStyle(
		() => ({
			transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
		}),
		[value],
	)
	return (
		<ListRow
			role="switch"
			aria-checked={value}
			onPress={() => onChange(!value)}
			trailing={
				<View style={[styles.track, value && styles.activeTrack]}>
					<Animated.View style={[styles.thumb, thumbStyle]} />
				</View>
			}
			{...props}
		/>
	)
}

const useStyles = createThemedStyles(({ colors }) => ({
	track: {
		width: THUMB_SIZE + THUMB_TRAVEL + 6,
		padding: 3,
		borderRadius: radius.pill,
		backgroundColor: colors.inputOutline,
	},
	activeTrack: { backgroundColor: colors.primary },
	thumb: {
		width: THUMB_SIZE,
		height: THUMB_SIZE,
		borderRadius: radius.pill,
		backgroundColor: colors.surface,
	},
}))
