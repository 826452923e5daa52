import { View, type FlexAlignType, type ViewProps, type ViewStyle } from "react-native"
import { spacing } from "../../helpers/theme"

export interface StackProps extends ViewProps {
	gap?: keyof typeof spacing
	align?: FlexAlignType
	justify?: ViewStyle["justifyContent"]
	/** Takes the free space of the parent. */
	fill?: boolean
	wrap?: boolean
}

export function Column({ gap, align, justify, fill, wrap, style, ...props }: StackProps) {
	const layout: ViewStyle = {
		// Per axis, so that `style` can override one of them in a browser as it does on a phone.
		rowGap: gap && spacing[gap],
		columnGap: gap && spacing[gap],
		alignItems: align,
		justifyContent: justify,
		flex: fill ? 1 : undefined,
		flexWrap: wrap ? "wrap" : undefined,
	}
	return <View style={[layout, style]} {...props} />
}

export function Row({ align = "center", gap = "xs", style, ...props }: StackProps) {
	return <Column align={align} gap={gap} style={[{ flexDirection: "row" }, style]} {...props} />
}
