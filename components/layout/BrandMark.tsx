import { StyleSheet } from "react-native"
import { spacing } from "../../helpers/theme"
import { Patch } from "../ui/Patch"
import { Column, Row } from "../ui/Stack"
import { Text } from "../ui/Text"

export function BrandMark() {
	return (
		<Column align="center" gap="xxs">
			<Row align="flex-end" style={styles.patches}>
				<Patch icon="leaf" accent="mint" size={78} />
				<Column style={styles.centerPatch}>
					<Patch icon="heart" accent="rose" size={128} />
				</Column>
				<Patch icon="star" accent="amber" size={78} />
			</Row>
			<Text
				role="heading"
				variant="display"
				color="primary"
				maxFontSizeMultiplier={1.4}
				style={styles.name}
			>
				Kindpatch
			</Text>
			<Text color="textMuted" align="center">
				Small missions. Big values.
			</Text>
		</Column>
	)
}

const styles = StyleSheet.create({
	patches: { marginBottom: spacing.xs },
	centerPatch: { zIndex: 1, marginHorizontal: -spacing.lg },
	name: { fontSize: 34, lineHeight: 42 },
})
