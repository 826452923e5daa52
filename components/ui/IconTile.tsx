import { StyleSheet, View } from "react-native"
import type { AccentName } from "../../helpers/theme"
import { useTheme } from "../../hooks/useTheme"
import { Icon, type IconName } from "./Icon"

interface IconTileProps {
	icon: IconName
	accent: AccentName
	size?: number
}

export function IconTile({ icon, accent, size = 44 }: IconTileProps) {
	const backgroundColor = useTheme().accents[accent].container
	return (
		<View
			style={[styles.tile, { width: size, height: size, borderRadius: size / 3, backgroundColor }]}
		>
			<Icon name={icon} size={size / 2} accent={accent} />
		</View>
	)
}

const styles = StyleSheet.create({ tile: { alignItems: "center", justifyContent: "center" } })
