import { Image } from "expo-image"
import { StyleSheet, View } from "react-native"
import Svg, { Circle, Path } from "react-native-svg"
import type { AccentName } from "../../helpers/theme"
import { useTheme } from "../../hooks/useTheme"
import { Icon, type IconName } from "./Icon"
import { RemoteImage } from "./RemoteImage"

const SCALLOP_COUNT = 12
const SCALLOP_BASE_RADIUS = 42.5
const CENTER_RADIUS = 29

/** The outline in a 100 × 100 box: one arc between each pair of points on a circle. */
const OUTLINE_PATH = Array.from({ length: SCALLOP_COUNT + 1 }, (_, index) => {
	const angle = ((index + 0.5) * 2 * Math.PI) / SCALLOP_COUNT
	const x = 50 + SCALLOP_BASE_RADIUS * Math.cos(angle)
	const y = 50 + SCALLOP_BASE_RADIUS * Math.sin(angle)
	return `${index === 0 ? "M" : "A11.5 11.5 0 0 1"} ${x.toFixed(2)} ${y.toFixed(2)}`
}).join(" ")

interface PatchProps {
	icon: IconName
	accent: AccentName
	size: number
	imageKey?: string | null
	/** An image on this phone, shown instead of `imageKey`. */
	localUri?: string
	isLocked?: boolean
}

/** Decorative: the parent names the patch and says whether it is locked. */
export function Patch({ icon, accent, size, imageKey, localUri, isLocked }: PatchProps) {
	const { accents, colors } = useTheme()
	const shownAccent = isLocked ? "neutral" : accent
	const { fill, container } = accents[shownAccent]
	const imageSize = (size * 2 * CENTER_RADIUS) / 100
	const imageStyle = {
		width: imageSize,
		height: imageSize,
		borderRadius: imageSize / 2,
		opacity: isLocked ? 0.3 : 1,
	}

	function renderCenter() {
		if (localUri) return <Image source={localUri} accessibilityLabel="" style={imageStyle} />
		if (imageKey) return <RemoteImage mediaKey={imageKey} style={imageStyle} />
		return <Icon name={icon} size={size * 0.34} accent={shownAccent} />
	}

	return (
		<View aria-hidden style={{ width: size, height: size }}>
			<Svg viewBox="0 0 100 100" width={size} height={size}>
				<Path d={OUTLINE_PATH} fill={fill} />
				<Circle
					cx={50}
					cy={50}
					r={36.5}
					fill="none"
					stroke={colors.onMedia}
					strokeWidth={2}
					strokeDasharray="4.8 4.755"
					strokeLinecap="round"
				/>
				<Circle cx={50} cy={50} r={CENTER_RADIUS} fill={container} />
			</Svg>
			<View style={styles.center}>{renderCenter()}</View>
		</View>
	)
}

const styles = StyleSheet.create({
	center: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
})
