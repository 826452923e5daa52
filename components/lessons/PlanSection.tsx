import { StyleSheet, View } from "react-native"
import { radius, type AccentName } from "../../helpers/theme"
import { useTheme } from "../../hooks/useTheme"
import { Card } from "../ui/Card"
import { Icon } from "../ui/Icon"
import { SectionHeader } from "../ui/SectionHeader"
import { Row } from "../ui/Stack"
import { Text } from "../ui/Text"

interface PlanSectionProps {
	title: string
	items: string[]
	accent: AccentName
	isNumbered?: boolean
}

/** The objectives or the steps of a lesson plan. Renders nothing without items. */
export function PlanSection({ title, items, accent, isNumbered }: PlanSectionProps) {
	const backgroundColor = useTheme().accents[accent].container
	if (items.length === 0) return null
	return (
		<Card>
			<SectionHeader title={title} />
			{items.map((item, index) => (
				<Row key={index} accessible gap="sm" align="flex-start">
					<View style={[styles.marker, { backgroundColor }]}>
						{isNumbered ? (
							<Text variant="small" weight="extraBold" accent={accent} maxFontSizeMultiplier={1}>
								{index + 1}
							</Text>
						) : (
							<Icon name="checkmark" size={16} accent={accent} />
						)}
					</View>
					<Text selectable style={styles.text}>
						{item}
					</Text>
				</Row>
			))}
		</Card>
	)
}

const styles = StyleSheet.create({
	marker: {
		width: 28,
		height: 28,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: radius.pill,
	},
	text: { flex: 1, paddingTop: 3 },
})
