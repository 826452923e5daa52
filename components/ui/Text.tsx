import { Text as NativeText, type TextProps as NativeTextProps } from "react-native"
import { fonts, typography, type AccentName, type ColorName } from "../../helpers/theme"
import { useTheme } from "../../hooks/useTheme"

export interface TextProps extends NativeTextProps {
	variant?: keyof typeof typography
	weight?: keyof typeof fonts
	color?: ColorName
	/** Takes the accent's text colour instead of `color`. */
	accent?: AccentName
	align?: "center" | "right"
}

export function Text({
	variant = "body",
	weight,
	color = "text",
	accent,
	align,
	style,
	...props
}: TextProps) {
	const { colors, accents } = useTheme()
	return (
		<NativeText
			maxFontSizeMultiplier={2}
			style={[
				typography[variant],
				{ color: accent ? accents[accent].text : colors[color], textAlign: align },
				weight && { fontFamily: fonts[weight] },
				style,
			]}
			{...props}
		/>
	)
}
