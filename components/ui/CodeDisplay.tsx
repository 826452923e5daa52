import { StyleSheet } from "react-native"
import { Card } from "./Card"
import { Text } from "./Text"

/** An invite or reset code, large enough to copy by hand. */
export function CodeDisplay({ code }: { code: string }) {
	return (
		<Card accent="sky" style={styles.card}>
			<Text selectable variant="title" accent="sky" align="center" style={styles.code}>
				{code}
			</Text>
		</Card>
	)
}

const styles = StyleSheet.create({ card: { paddingHorizontal: 0 }, code: { letterSpacing: 1.5 } })
