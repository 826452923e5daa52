import { StyleSheet } from "react-native"
import { spacing } from "../../helpers/theme"
import { Patch } from "../ui/Patch"
import { Column, Row } from "../ui/Stack"
import { Text } from "../ui/Text"

/** `isCompact` shrinks the patches and leaves out the tagline. */
export function BrandMark({ isCompact }: { isCompact: boolean }) {
	const centerSize = isCompact ? 80 : 128
	const sideSize = 0.6 * centerSize
	return (
		<Column align="center" gap="xxs">
			<Row align="flex-end" style={!isCompact && styles.spacedPatches}>
				<Patch icon="leaf" accent="mint" size={sideSize} />
				<Column style={{ zIndex: 1, marginHorizontal: -0.2 * centerSize }}>
					<Patch icon="heart" accent="rose" size={centerSize} />
				</Column>
				<Patch icon="star" accent="amber" size={sideSize} />
			</Row>
			<Text
				role="heading"
				variant="display"
				color="primary"
				maxFontSizeMultiplier={1.4}
				style={!isCompact && styles.largeName}
			>
				Kindpatch
			</Text>
			{!isCompact && (
				<Text color="textMuted" align="center">
					Small missions. Big values.
				</Text>
			)}
		</Column>
	)
}

const styles = StyleSheet.create({
	spacedPatches: { marginBottom: spacing.xs },
	largeName: { fontSize: 34, lineHeight: 42 },
})
