import type { ReactNode } from "react"
import { StyleSheet } from "react-native"
import { spacing } from "../../helpers/theme"
import { Card } from "../ui/Card"
import { Column } from "../ui/Stack"
import { Text } from "../ui/Text"

interface FormCardProps {
	title?: string
	hint?: string
	children: ReactNode
}

/** A group of fields. */
export function FormCard({ title, hint, children }: FormCardProps) {
	return (
		<Card style={styles.card}>
			{!!title && (
				<Column>
					<Text role="heading" variant="subtitle">
						{title}
					</Text>
					{!!hint && (
						<Text variant="small" color="textMuted">
							{hint}
						</Text>
					)}
				</Column>
			)}
			{children}
		</Card>
	)
}

const styles = StyleSheet.create({ card: { gap: spacing.md } })
