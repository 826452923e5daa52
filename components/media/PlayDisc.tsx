import { View } from "react-native"
import { radius } from "../../helpers/theme"
import { createThemedStyles } from "../../hooks/useTheme"
import { Icon } from "../ui/Icon"

/** Marks a poster as playable. The parent is the control. */
export function PlayDisc() {
	return (
		<View style={useStyles().disc}>
			<Icon name="play" size={30} color="primary" />
		</View>
	)
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
	disc: {
		alignItems: "center",
		justifyContent: "center",
		width: 64,
		height: 64,
		// A triangle looks centred only when it is offset towards its tip.
		paddingLeft: 4,
		borderRadius: radius.pill,
		backgroundColor: colors.surface,
		boxShadow: shadows.raised,
	},
}))
