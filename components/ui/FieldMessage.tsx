import { StyleSheet } from "react-native"
import { spacing } from "../../helpers/theme"
import { useAnnouncement } from "../../hooks/useAnnouncement"
import { Icon } from "./Icon"
import { Row } from "./Stack"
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
		<Row gap="xxs" style={styles.row}>
			{!!error && <Icon name="alert-circle" size={16} color="error" isInline />}
			<Text
				role={error ? "alert" : undefined}
				variant="small"
				weight={error ? "bold" : "regular"}
				color={error ? "error" : "textMuted"}
				style={styles.message}
			>
				{error ?? hint}
			</Text>
		</Row>
	)
}

const styles = StyleSheet.create({
	row: { flexShrink: 1, maxWidth: "100%", paddingTop: spacing.xxs },
	message: { flexShrink: 1, minWidth: 0 },
})
