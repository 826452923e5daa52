import type { ComponentProps } from "react"
import { StyleSheet } from "react-native"
import { spacing } from "../../helpers/theme"
import { Card } from "../ui/Card"
import { ChoiceRow } from "../ui/ChoiceRow"

/** A choice in a card of its own. The padding is the row's, so the whole card is its target. */
export function ChoiceCard(props: Omit<ComponentProps<typeof ChoiceRow>, "style">) {
	return (
		<Card style={styles.card}>
			<ChoiceRow {...props} style={styles.row} />
		</Card>
	)
}

const styles = StyleSheet.create({ card: { padding: 0 }, row: { padding: spacing.sm } })
