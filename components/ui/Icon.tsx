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
}

/** Always decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 22, color = "text", accent }: IconProps) {
	const { colors, accents } = useTheme()
	const tint = accent ? accents[accent].text : colors[color]
	return <Ionicons name={name} size={size} color={tint} aria-hidden />
}
