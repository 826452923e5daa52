import Ionicons from "@expo/vector-icons/Ionicons"
import type { AccentName, ColorName } from "../../helpers/theme"
import { useTheme } from "../../hooks/useTheme"

export type IconName = keyof typeof Ionicons.glyphMap

interface IconProps {
	name: IconName
	size?: number
	color?: ColorName
	/** Takes the accent's text colour instead of `color`. */
	accent?: AccentName
	/** Grows with the system's text size, for an icon in a line of text. */
	isInline?: boolean
}

/** Always decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 22, color = "text", accent, isInline }: IconProps) {
	const { colors, accents } = useTheme()
	const tint = accent ? accents[accent].text : colors[color]
	return (
		<Ionicons
			name={name}
			size={size}
			color={tint}
			allowFontScaling={!!isInline}
			maxFontSizeMultiplier={1.5}
			aria-hidden
		/>
	)
}
