import { StyleSheet } from "react-native"
import { radius, spacing } from "../../helpers/theme"
import { useTheme } from "../../hooks/useTheme"
import type { Schemas } from "../../types/records"
import { Icon } from "../ui/Icon"
import { Row } from "../ui/Stack"
import { Text } from "../ui/Text"

/** The top edge of a submission's card, in the colour of the mission's value. */
export function MissionBanner({ mission }: { mission: Schemas["PostMission"] }) {
	const { accentColor, icon } = mission.value
	const backgroundColor = useTheme().accents[accentColor].container
	return (
		<Row style={[styles.banner, { backgroundColor }]}>
			<Icon name="ribbon" size={18} accent={accentColor} isInline />
			<Text variant="small" weight="extraBold" accent={accentColor} style={styles.title}>
				Mission done: {mission.title}
			</Text>
			<Icon name={icon} size={18} accent={accentColor} isInline />
		</Row>
	)
}

const styles = StyleSheet.create({
	banner: {
		marginTop: -spacing.md,
		marginHorizontal: -spacing.md,
		paddingHorizontal: spacing.md,
		paddingVertical: 10,
		borderTopLeftRadius: radius.card - 1,
		borderTopRightRadius: radius.card - 1,
	},
	title: { flex: 1 },
})
