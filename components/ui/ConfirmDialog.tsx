import { ScrollView, View } from "react-native"
import Animated, { FadeInDown } from "react-native-reanimated"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { radius, spacing } from "../../helpers/theme"
import type { Confirmation } from "../../hooks/useOverlays"
import { createThemedStyles } from "../../hooks/useTheme"
import { Button } from "./Button"
import { Overlay } from "./Overlay"
import { Patch } from "./Patch"
import { Text } from "./Text"

interface ConfirmDialogProps {
	confirmation: Confirmation
	onClose: (isConfirmed: boolean) => void
}

/** Only the text scrolls, so both answers are always in view. */
export function ConfirmDialog({ confirmation, onClose }: ConfirmDialogProps) {
	const { title, message, confirmLabel, cancelLabel = "Cancel", isDestructive } = confirmation
	const styles = useStyles()
	const { top, bottom } = useSafeAreaInsets()
	return (
		<Overlay label={title} onClose={() => onClose(false)} style={styles.overlay}>
			<Animated.View
				entering={FadeInDown.duration(160)}
				style={[styles.dialog, { marginTop: top, marginBottom: bottom }]}
			>
				<ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
					<Patch
						icon={isDestructive ? "warning" : "help-circle"}
						accent={isDestructive ? "red" : "sky"}
						size={72}
					/>
					<Text
						role="heading"
						variant="title"
						align="center"
						maxFontSizeMultiplier={1.5}
						style={styles.text}
					>
						{title}
					</Text>
					{!!message && (
						<Text color="textMuted" align="center" style={styles.text}>
							{message}
						</Text>
					)}
				</ScrollView>
				<View style={styles.actions}>
					<Button
						label={confirmLabel}
						variant={isDestructive ? "danger" : "primary"}
						onPress={() => onClose(true)}
					/>
					<Button label={cancelLabel} variant="muted" onPress={() => onClose(false)} />
				</View>
			</Animated.View>
		</Overlay>
	)
}

const useStyles = createThemedStyles(({ colors }) => ({
	overlay: { justifyContent: "center", padding: spacing.lg },
	dialog: {
		flexShrink: 1,
		overflow: "hidden",
		borderRadius: radius.sheet,
		backgroundColor: colors.surface,
	},
	content: {
		alignItems: "center",
		gap: spacing.xs,
		padding: spacing.lg,
		paddingBottom: spacing.xs,
	},
	text: { alignSelf: "stretch" },
	actions: { gap: spacing.xxs, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
}))
