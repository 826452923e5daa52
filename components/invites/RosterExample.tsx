import { View } from "react-native"
import { radius, spacing } from "../../helpers/theme"
import { createThemedStyles } from "../../hooks/useTheme"
import { FormCard } from "../admin/FormCard"
import { Text } from "../ui/Text"

const EXAMPLE_ROWS = [
	["Name", "Role", "Class"],
	["Ana Lima", "student", "5A"],
	["Ben Cole", "student", "5B"],
]

/** Shows what a roster file looks like. */
export function RosterExample() {
	const styles = useStyles()
	return (
		<FormCard
			title="A CSV or Excel file"
			hint="Names are enough for one class. A class column loads the whole school."
		>
			<View
				accessible
				role="img"
				aria-label="An example with the columns name, role and class"
				style={styles.table}
			>
				{EXAMPLE_ROWS.map((cells, rowIndex) => (
					<View key={rowIndex} style={[styles.row, rowIndex === 0 ? styles.header : styles.body]}>
						{cells.map((cell) => (
							<Text
								key={cell}
								variant="small"
								weight={rowIndex === 0 ? "extraBold" : "regular"}
								accent={rowIndex === 0 ? "green" : undefined}
								numberOfLines={1}
								maxFontSizeMultiplier={1.2}
								style={styles.cell}
							>
								{cell}
							</Text>
						))}
					</View>
				))}
			</View>
			<Text variant="small" color="textMuted">
				Staff also need an e-mail column. Google, Microsoft, Moodle, Clever and OneRoster exports
				work too.
			</Text>
		</FormCard>
	)
}

const useStyles = createThemedStyles(({ colors, accents }) => ({
	table: {
		overflow: "hidden",
		borderRadius: radius.input,
		borderWidth: 1,
		borderColor: colors.border,
	},
	row: { flexDirection: "row", paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
	header: { backgroundColor: accents.green.container },
	body: { borderTopWidth: 1, borderTopColor: colors.border },
	cell: { flex: 1 },
}))
