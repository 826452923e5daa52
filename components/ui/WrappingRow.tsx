import type { ReactNode } from "react"
import { StyleSheet } from "react-native"
import { spacing } from "../../helpers/theme"
import { Column, Row, type StackProps } from "./Stack"

interface WrappingRowProps extends Pick<StackProps, "fill"> {
	trailing: ReactNode
	/** Lines of text. */
	children: ReactNode
}

/** Text with badges or a button beside it. They move below text that needs the whole width. */
export function WrappingRow({ trailing, fill, children }: WrappingRowProps) {
	return (
		<Row wrap fill={fill} style={styles.row}>
			<Column style={styles.text}>{children}</Column>
			{trailing}
		</Row>
	)
}

const styles = StyleSheet.create({
	row: { rowGap: spacing.xxs },
	text: { flexGrow: 1, flexShrink: 1 },
})
