import { useNavigation } from "@react-navigation/native"
import { StyleSheet } from "react-native"
import { formatCount } from "../../helpers/text"
import { spacing } from "../../helpers/theme"
import { useIsOnline } from "../../hooks/useSession"
import { useTheme } from "../../hooks/useTheme"
import { needsAttention, useUnsentItems } from "../../hooks/useUploadQueue"
import { Icon } from "../ui/Icon"
import { Text } from "../ui/Text"
import { Touchable } from "../ui/Touchable"

/** Opens the Uploads screen. It stays hidden for writes that are going out normally. */
export function UploadsBanner() {
	const navigation = useNavigation()
	const { accents } = useTheme()
	const isOnline = useIsOnline()
	const items = useUnsentItems()
	const hasProblem = items.some(needsAttention)
	if (items.length === 0 || (isOnline && !hasProblem)) return null
	const accent = hasProblem ? "amber" : "sky"
	return (
		<Touchable
			onPress={() => navigation.navigate("Uploads")}
			style={[styles.banner, { backgroundColor: accents[accent].container }]}
		>
			<Icon
				name={hasProblem ? "alert-circle" : "cloud-upload"}
				size={18}
				accent={accent}
				isInline
			/>
			<Text
				variant="small"
				weight="bold"
				accent={accent}
				maxFontSizeMultiplier={1.4}
				style={styles.message}
			>
				{formatCount(items.length, "upload")} not sent yet
			</Text>
			<Icon name="chevron-forward" size={16} accent={accent} />
		</Touchable>
	)
}

const styles = StyleSheet.create({
	banner: {
		flexDirection: "row",
		alignItems: "center",
		gap: spacing.xs,
		paddingHorizontal: spacing.md,
	},
	message: { flex: 1 },
})
