import { useEffect, type ReactNode } from "react"
import { useWindowDimensions, View } from "react-native"
import Animated, {
	useAnimatedStyle,
	useSharedValue,
	withDelay,
	withSpring,
} from "react-native-reanimated"
import { radius, spacing } from "../../helpers/theme"
import { useIsShortLayout } from "../../hooks/useIsShortLayout"
import { createThemedStyles } from "../../hooks/useTheme"
import { Confetti } from "./Confetti"

const MAX_HERO_SIZE = 350
const MAX_HEIGHT_FRACTION = 0.38
const SHORT_LAYOUT_HEIGHT_FRACTION = 0.31
const SPRING_DELAY_MS = 150

interface CelebrationHeroProps {
	renderArtwork: (size: number) => ReactNode
}

/** Artwork that springs in on a halo, inside a burst of confetti. Decorative. */
export function CelebrationHero({ renderArtwork }: CelebrationHeroProps) {
	const styles = useStyles()
	const { width, height, fontScale } = useWindowDimensions()
	const heightFraction = useIsShortLayout() ? SHORT_LAYOUT_HEIGHT_FRACTION : MAX_HEIGHT_FRACTION
	// Larger text takes its room from the artwork.
	const maxHeight = (height * heightFraction) / Math.sqrt(Math.max(1, fontScale))
	const size = Math.min(MAX_HERO_SIZE, width - 2 * spacing.md, maxHeight)
	const progress = useSharedValue(0)
	const springStyle = useAnimatedStyle(() => ({
		transform: [{ scale: progress.get() }, { rotate: `${(progress.get() - 1) * 50}deg` }],
	}))
	useEffect(() => {
		progress.set(withDelay(SPRING_DELAY_MS, withSpring(1, { duration: 700, dampingRatio: 0.45 })))
	}, [progress])

	return (
		<View aria-hidden style={[styles.hero, { width: size, height: size }]}>
			<View style={[styles.halo, styles.outerHalo]} />
			<View style={[styles.halo, styles.innerHalo]} />
			<Confetti radius={size / 2} />
			<Animated.View style={springStyle}>{renderArtwork(size / 2)}</Animated.View>
		</View>
	)
}

const useStyles = createThemedStyles(({ colors }) => ({
	hero: { alignSelf: "center", alignItems: "center", justifyContent: "center" },
	halo: { position: "absolute", borderRadius: radius.pill, backgroundColor: colors.surface },
	outerHalo: { width: "74%", height: "74%", opacity: 0.55 },
	innerHalo: { width: "62%", height: "62%" },
}))
