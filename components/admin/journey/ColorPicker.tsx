import { StyleSheet, View } from "react-native"
import type { ValueAccent } from "../../../helpers/contentSchemas"
import { radius } from "../../../helpers/theme"
import { useTheme } from "../../../hooks/useTheme"
import { Touchable } from "../../ui/Touchable"

const COLOR_LABELS: Record<ValueAccent, string> = {
	rose: "Pink",
	amber: "Orange",
	mint: "Mint",
	violet: "Purple",
	sky: "Blue",
	green: "Green",
}

interface ColorPickerProps {
	value: ValueAccent
	onChange: (accent: ValueAccent) => void
}

export function ColorPicker({ value, onChange }: ColorPickerProps) {
	const { accents } = useTheme()
	return (
		<View role="radiogroup" aria-label="Colour" style={styles.row}>
			{(Object.keys(COLOR_LABELS) as ValueAccent[]).map((accent) => (
				<Touchable
					key={accent}
					role="radio"
					aria-label={COLOR_LABELS[accent]}
					aria-checked={accent === value}
					onPress={() => onChange(accent)}
					style={styles.option}
				>
					<View style={[styles.swatch, { backgroundColor: accents[accent].fill }]} />
					{accent === value && (
						<View style={[styles.ring, { borderColor: accents[accent].text }]} />
					)}
				</Touchable>
			))}
		</View>
	)
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", justifyContent: "center" },
	option: { flex: 1, alignItems: "center" },
	swatch: { width: 34, height: 34, borderRadius: radius.pill },
	ring: { position: "absolute", width: 44, height: 44, borderWidth: 2, borderRadius: radius.pill },
})
