import { View } from "react-native"
import { radius } from "../../helpers/theme"
import { createThemedStyles } from "../../hooks/useTheme"
import { Icon } from "../ui/Icon"
import { Text } from "../ui/Text"

interface PointsMedalProps {
	points: number
	size: number
}

/** The artwork of an approval without a new patch. */
export function PointsMedal({ points, size }: PointsMedalProps) {
	const styles = useStyles()
	return (
		<View style={[styles.medal, { width: size, height: size, borderWidth: size * 0.07 }]}>
			<Icon name="star" size={size * 0.26} accent="amber" />
			<Text
				weight="extraBold"
				accent="amber"
				maxFontSizeMultiplier={1}
				style={{ fontSize: size * 0.26, lineHeight: size * 0.33 }}
			>
				+{points}
			</Text>
		</View>
	)
}

const useStyles = createThemedStyles(({ accents }) => ({
	medal: {
		alignItems: "center",
		justifyContent: "center",
		borderRadius: radius.pill,
		borderColor: accents.amber.fill,
		backgroundColor: accents.amber.container,
	},
}))
