import { useNavigation } from "@react-navigation/native"
import { StyleSheet } from "react-native"
import { spacing } from "../../helpers/theme"
import type { ActiveClass } from "../../hooks/useActiveClass"
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout"
import { useProfile } from "../../hooks/useProfile"
import { useUserSelector } from "../../hooks/useSession"
import type { RootParams } from "../../types/navigation"
import { Avatar } from "../ui/Avatar"
import { Card } from "../ui/Card"
import { IconButton } from "../ui/IconButton"
import { Text } from "../ui/Text"
import { Touchable } from "../ui/Touchable"
import { MutedNotice } from "./MutedNotice"

/** Opens the composer. An archived class has none, and a muted student gets the reason instead. */
export function ComposeBar({ schoolClass }: { schoolClass: ActiveClass }) {
	const { id: classId, archived, isMuted } = schoolClass
	const navigation = useNavigation()
	const profile = useProfile()
	const hasDraft = useUserSelector(({ drafts }) => `post:${classId}` in drafts)
	const isCompact = useIsCompactLayout()
	if (archived) return null
	if (isMuted) return <MutedNotice />

	const prompt = hasDraft ? "Finish your post…" : "Share with your class…"
	const openComposer = (source?: RootParams["Compose"]["source"]) =>
		navigation.navigate("Compose", { classId, source })
	return (
		<Card style={styles.bar}>
			<Touchable aria-label={prompt} onPress={() => openComposer()} style={styles.prompt}>
				{!isCompact && <Avatar person={profile} size={40} />}
				<Text color={hasDraft ? "primary" : "textMuted"} numberOfLines={2} style={styles.text}>
					{prompt}
				</Text>
			</Touchable>
			<IconButton
				icon="image-outline"
				label="Post from your gallery"
				color="primary"
				onPress={() => openComposer("gallery")}
			/>
			<IconButton
				icon="camera-outline"
				label="Post from your camera"
				color="primary"
				onPress={() => openComposer("camera")}
			/>
		</Card>
	)
}

const styles = StyleSheet.create({
	bar: {
		flexDirection: "row",
		alignItems: "center",
		gap: 0,
		paddingVertical: 6,
		paddingHorizontal: spacing.xs,
	},
	prompt: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.xxs },
	text: { flex: 1, marginLeft: spacing.xs },
})
