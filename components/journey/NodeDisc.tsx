import { useEffect } from "react"
import { View } from "react-native"
import Animated, {
	useAnimatedStyle,
	useSharedValue,
	withRepeat,
	withTiming,
} from "react-native-reanimated"
import { radius, type AccentName } from "../../helpers/theme"
import { createThemedStyles, useTheme } from "../../hooks/useTheme"
import { Icon, type IconName } from "../ui/Icon"

const DISC_SIZE = 68
const EDGE_HEIGHT = 7
const RING_GAP = 12
/** Even, so that the ring ends at its original size. */
const PULSE_REPEAT_COUNT = 6

interface NodeDiscProps {
	icon: IconName
	accent: AccentName
	/** A solid face in the accent's fill, instead of a light face with an outline. */
	isSolid: boolean
	hasRing?: boolean
}

function PulsingRing({ color }: { color: string }) {
	const styles = useStyles()
	const scale = useSharedValue(1)
	const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }))
	useEffect(() => {
		scale.set(withRepeat(withTiming(1.09, { duration: 650 }), PULSE_REPEAT_COUNT, true))
	}, [scale])
	return <Animated.View style={[styles.ring, { borderColor: color }, pulseStyle]} />
}

/** A raised disc on the path. Decorative: its row carries the label. */
export function NodeDisc({ icon, accent, isSolid, hasRing }: NodeDiscProps) {
	const styles = useStyles()
	const { fill, container } = useTheme().accents[accent]
	const hasWhiteIcon = isSolid && accent !== "neutral"
	return (
		<View style={styles.container}>
			{hasRing && <PulsingRing color={fill} />}
			<View style={[styles.disc, styles.edge, { backgroundColor: fill }]}>
				<View style={[styles.disc, styles.shade]} />
			</View>
			<View
				style={[
					styles.disc,
					styles.face,
					{ backgroundColor: isSolid ? fill : container, borderColor: fill },
				]}
			>
				<Icon name={icon} size={34} color="onMedia" accent={hasWhiteIcon ? undefined : accent} />
			</View>
		</View>
	)
}

const useStyles = createThemedStyles(({ colors }) => ({
	container: { width: DISC_SIZE, height: DISC_SIZE + EDGE_HEIGHT },
	disc: { width: DISC_SIZE, height: DISC_SIZE, borderRadius: radius.pill },
	edge: { position: "absolute", top: EDGE_HEIGHT },
	shade: { backgroundColor: colors.mediaBackground, opacity: 0.2 },
	face: { alignItems: "center", justifyContent: "center", borderWidth: 3 },
	ring: {
		position: "absolute",
		top: EDGE_HEIGHT / 2 - RING_GAP,
		left: -RING_GAP,
		width: DISC_SIZE + 2 * RING_GAP,
		height: DISC_SIZE + 2 * RING_GAP,
		borderRadius: radius.pill,
		borderWidth: 5,
		opacity: 0.45,
	},
}))
