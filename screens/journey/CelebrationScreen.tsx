import { useEffect, useState } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { CelebrationContent } from "../../components/journey/CelebrationContent"
import { Button } from "../../components/ui/Button"
import { IconButton } from "../../components/ui/IconButton"
import { spacing } from "../../helpers/theme"
import { useMarkSubjectRead } from "../../hooks/useMarkSubjectRead"
import { createThemedStyles } from "../../hooks/useTheme"
import { useEnqueue } from "../../hooks/useUploadQueue"
import type { ScreenProps } from "../../types/navigation"

/** Steps through the unseen approvals. Each is marked as seen when it is shown or skipped. */
export function CelebrationScreen({ navigation, route }: ScreenProps<"Celebration">) {
	const styles = useStyles()
	const { top, bottom } = useSafeAreaInsets()
	const enqueue = useEnqueue()
	const { celebrations } = route.params
	const [index, setIndex] = useState(0)
	const celebration = celebrations[index]
	const remainingCount = celebrations.length - index - 1
	useMarkSubjectRead("submissionId", celebration?.submissionId)

	useEffect(() => {
		const [shownId, ...laterIds] = celebrations.slice(index).map((each) => each.submissionId)
		const markSeen = (submissionId: string) =>
			void enqueue({ type: "markCelebrationSeen", submissionId })
		if (shownId) markSeen(shownId)
		return navigation.addListener("beforeRemove", () => laterIds.forEach(markSeen))
	}, [celebrations, enqueue, index, navigation])

	if (!celebration) return null
	const { valueId } = celebration.value
	return (
		<View style={[styles.screen, { paddingTop: top, paddingBottom: bottom + spacing.sm }]}>
			<CelebrationContent key={celebration.submissionId} celebration={celebration} />
			{remainingCount > 0 ? (
				<Button
					label={`Next (${remainingCount} more)`}
					onPress={() => setIndex(index + 1)}
					style={styles.action}
				/>
			) : (
				<Button
					label="See my journey"
					onPress={() => navigation.popTo("Tabs", { screen: "Journey", params: { valueId } })}
					style={styles.action}
				/>
			)}
			<IconButton
				icon="close"
				label="Close"
				color="textMuted"
				onPress={navigation.goBack}
				style={[styles.closeButton, { top: top + spacing.xs }]}
			/>
		</View>
	)
}

const useStyles = createThemedStyles(({ colors }) => ({
	screen: { flex: 1, backgroundColor: colors.background },
	action: { marginTop: spacing.xs, marginHorizontal: spacing.md },
	closeButton: { position: "absolute", right: spacing.xs, backgroundColor: colors.surface },
}))
