import { StyleSheet, View } from "react-native"
import type { ValueIcon } from "../../../helpers/contentSchemas"
import { radius, spacing, type AccentName } from "../../../helpers/theme"
import { useTheme } from "../../../hooks/useTheme"
import { IconTile } from "../../ui/IconTile"
import { Touchable } from "../../ui/Touchable"

const ICON_LABELS: Record<ValueIcon, string> = {
	heart: "Heart",
	leaf: "Leaf",
	flame: "Flame",
	people: "People",
	star: "Star",
	sunny: "Sun",
	bulb: "Light bulb",
	book: "Book",
	earth: "Earth",
	happy: "Smile",
	"hand-left": "Hand",
	"shield-checkmark": "Shield",
	rocket: "Rocket",
	"musical-notes": "Music",
	"color-palette": "Paint palette",
	paw: "Paw",
	trophy: "Trophy",
	sparkles: "Sparkles",
	chatbubbles: "Speech bubbles",
	compass: "Compass",
	flower: "Flower",
	gift: "Gift",
	scale: "Scales",
	ribbon: "Ribbon",
}

interface IconPickerProps {
	value: ValueIcon
	accent: AccentName
	onChange: (icon: ValueIcon) => void
}

export function IconPicker({ value, accent, onChange }: IconPickerProps) {
	const borderColor = useTheme().accents[accent].text
	return (
		<View role="radiogroup" aria-label="Icon" style={styles.grid}>
			{(Object.keys(ICON_LABELS) as ValueIcon[]).map((icon) => (
				<Touchable
					key={icon}
					role="radio"
					aria-label={ICON_LABELS[icon]}
					aria-checked={icon === value}
					onPress={() => onChange(icon)}
					style={styles.option}
				>
					<IconTile icon={icon} accent={icon === value ? accent : "neutral"} />
					{icon === value && <View style={[styles.ring, { borderColor }]} />}
				</Touchable>
			))}
		</View>
	)
}

const styles = StyleSheet.create({
	grid: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.sm },
	option: { flexBasis: "16.6%", minWidth: 50, alignItems: "center" },
	ring: { position: "absolute", width: 44, height: 44, borderWidth: 2, borderRadius: radius.input },
})
