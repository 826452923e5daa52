import { StyleSheet } from "react-native"
import { spacing } from "../../helpers/theme"
import { useAnnouncement } from "../../hooks/useAnnouncement"
import { Text } from "./Text"

interface FieldMessageProps {
	error?: string
	hint?: string
}

/** The line under a form field: its error, or else its hint. */
export function FieldMessage({ error, hint }: FieldMessageProps) {
	useAnnouncement(error)
	if (!error && !hint) return null
	return (
		<Text
			role={error ? "alert" : undefined}
			variant="small"
			weight={error ? "bold" : "regular"}
			color={error ? "error" : "textMuted"}
			style={styles.message}
		>
			{error ?? hint}
		</Text>
	)
}

const styles = StyleSheet.create({
	message: { flexShrink: 1, paddingTop: spacing.xxs, paddingHorizontal: spacing.xxs },
})
