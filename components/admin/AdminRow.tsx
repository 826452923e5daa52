import type { ReactNode } from "react"
import { StyleSheet } from "react-native"
import { spacing } from "../../helpers/theme"
import { Card } from "../ui/Card"
import { ListRow, type ListRowProps } from "../ui/ListRow"
import { Row } from "../ui/Stack"

interface AdminRowProps extends Omit<ListRowProps, "style"> {
	/** Controls beside the row. Unlike `trailing`, they are outside its touch target. */
	controls?: ReactNode
}

/** One record of an admin list. */
export function AdminRow({ controls, ...rowProps }: AdminRowProps) {
	return (
		<Card style={styles.card}>
			<Row gap="xxs">
				<ListRow {...rowProps} style={[styles.row, !rowProps.leading && styles.textOnly]} />
				{controls}
			</Row>
		</Card>
	)
}

const styles = StyleSheet.create({
	card: { paddingVertical: 0, paddingHorizontal: spacing.sm },
	row: { flex: 1, minHeight: 64, paddingVertical: spacing.sm },
	textOnly: { paddingLeft: spacing.xxs },
})
