import { useRecyclingState } from "@shopify/flash-list"
import { StyleSheet, View } from "react-native"
import { countCharacters } from "../../helpers/text"
import { spacing } from "../../helpers/theme"
import { Text, type TextProps } from "./Text"
import { Touchable } from "./Touchable"

const FOLDED_LINE_COUNT = 5
/** More than `FOLDED_LINE_COUNT` lines hold on the widest phone. */
const MAX_UNFOLDED_LENGTH = 280

/** Long text is folded until the reader asks for the rest. */
export function FoldedText({ text, color }: { text: string } & Pick<TextProps, "color">) {
	const [isExpanded, setIsExpanded] = useRecyclingState(false, [text])
	const isLong =
		countCharacters(text) > MAX_UNFOLDED_LENGTH || text.split("\n").length > FOLDED_LINE_COUNT
	return (
		<View>
			<Text color={color} numberOfLines={isLong && !isExpanded ? FOLDED_LINE_COUNT : undefined}>
				{text}
			</Text>
			{isLong && (
				<Touchable
					aria-expanded={isExpanded}
					onPress={() => setIsExpanded(!isExpanded)}
					style={styles.toggle}
				>
					<Text variant="small" weight="extraBold" color="primary">
						{isExpanded ? "Read less" : "Read more"}
					</Text>
				</Touchable>
			)}
		</View>
	)
}

const styles = StyleSheet.create({
	toggle: { alignSelf: "flex-start", marginTop: -spacing.xs, marginBottom: -spacing.sm },
})
