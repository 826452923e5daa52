import { StyleSheet } from "react-native"
import { spacing } from "../../helpers/theme"
import { IconButton } from "../ui/IconButton"

/** The three dots at the end of a card's first row. */
export function MenuButton({ label, onPress }: { label: string; onPress(): void }) {
	return (
		<IconButton
			icon="ellipsis-horizontal"
			label={label}
			color="textMuted"
			onPress={onPress}
			style={styles.button}
		/>
	)
}

const styles = StyleSheet.create({
	button: { alignSelf: "flex-start", marginHorizontal: -spacing.xs },
})
