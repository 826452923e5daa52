import { StyleSheet } from "react-native"
import { spacing } from "../../helpers/theme"
import { Text } from "./Text"

/** The line above a form field. Screen readers get the same text from the field's own label. */
export function FieldLabel({ label }: { label: string }) {
	return (
		<Text aria-hidden variant="small" weight="extraBold" style={styles.label}>
			{label}
		</Text>
	)
}

const styles = StyleSheet.create({
	label: { paddingBottom: spacing.xxs },
})
