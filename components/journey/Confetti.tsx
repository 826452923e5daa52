import { memo, useEffect } from "react"
import { StyleSheet, View } from "react-native"
import Animated, {
	Easing,
	useAnimatedStyle,
	useSharedValue,
	withDelay,
	withTiming,
	type SharedValue,
} from "react-native-reanimated"
import type { AccentName } from "../../helpers/theme"
import { useTheme } from "../../hooks/useTheme"

const PIECE_COUNT = 40
const BURST_DELAY_MS = 200
const BURST_DURATION_MS = 1100
/** Spreads consecutive pieces evenly around the circle without a visible pattern. */
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5))
const PIECE_ACCENTS: AccentName[] = ["rose", "amber", "mint", "violet", "sky"]

interface ConfettiPieceProps {
	index: number
	radius: number
	progress: SharedValue<number>
}

function ConfettiPiece({ index, radius, progress }: ConfettiPieceProps) {
	const accent = PIECE_ACCENTS[index % PIECE_ACCENTS.length] ?? "rose"
	const backgroundColor = useTheme().accents[accent].fill
	const distance = radius * (0.78 + 0.22 * (((index * 7) % 11) / 10))
	const endX = distance * Math.cos(index * GOLDEN_ANGLE)
	const endY = distance * Math.sin(index * GOLDEN_ANGLE)
	const endRotation = 240 + index * 37
	const burstStyle = useAnimatedStyle(() => ({
		opacity: Math.min(1, progress.get() * 4),
		transform: [
			{ translateX: endX * progress.get() },
			{ translateY: endY * progress.get() },
			{ rotate: `${endRotation * progress.get()}deg` },
		],
	}))
	const shapeStyle = index % 3 === 0 ? styles.dot : styles.strip
	return <Animated.View style={[shapeStyle, { backgroundColor }, burstStyle]} />
}

/** Bursts from the centre of its parent and settles in a ring of `radius`. */
export const Confetti = memo(function Confetti({ radius }: { radius: number }) {
	const progress = useSharedValue(0)
	useEffect(() => {
		const burst = withTiming(1, { duration: BURST_DURATION_MS, easing: Easing.out(Easing.cubic) })
		progress.set(withDelay(BURST_DELAY_MS, burst))
	}, [progress])
	return (
		<View style={styles.origin}>
			{Array.from({ length: PIECE_COUNT }, (_, index) => (
				<ConfettiPiece key={index} index={index} radius={radius} progress={progress} />
			))}
		</View>
	)
})

const styles = StyleSheet.create({
	origin: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
	dot: { position: "absolute", width: 9, height: 9, borderRadius: 5 },
	strip: { position: "absolute", width: 15, height: 9, borderRadius: 3 },
})
