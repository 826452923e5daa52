import { useEffect, useState, type ReactNode } from "react"
import { KeyboardStickyView } from "react-native-keyboard-controller"
import Animated, { FadeInDown } from "react-native-reanimated"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { radius, sizes, spacing } from "../../helpers/theme"
import { useAnnouncement } from "../../hooks/useAnnouncement"
import { useHasOpenOverlay } from "../../hooks/useOpenOverlays"
import { ToastContext, type Toast } from "../../hooks/useOverlays"
import { createThemedStyles } from "../../hooks/useTheme"
import { Text } from "./Text"
import { Touchable } from "./Touchable"

const DEFAULT_DURATION_MS = 4000
/** Above the tab bar, or a detail screen's footer. */
const BOTTOM_OFFSET = 88

export function ToastProvider({ children }: { children: ReactNode }) {
	const styles = useStyles()
	const { bottom } = useSafeAreaInsets()
	const [toast, setToast] = useState<Toast>()
	useAnnouncement(toast?.message)

	// A toast would cover the options of a sheet that opens after it. One with an action stays.
	const hasOpenOverlay = useHasOpenOverlay()
	const [hadOpenOverlay, setHadOpenOverlay] = useState(hasOpenOverlay)
	if (hasOpenOverlay !== hadOpenOverlay) {
		setHadOpenOverlay(hasOpenOverlay)
		if (hasOpenOverlay && !toast?.action) setToast(undefined)
	}

	useEffect(() => {
		if (!toast) return
		const timer = setTimeout(() => setToast(undefined), toast.durationMs ?? DEFAULT_DURATION_MS)
		return () => clearTimeout(timer)
	}, [toast])

	function handleAction(): void {
		setToast(undefined)
		toast?.action?.onPress()
	}

	return (
		<ToastContext value={setToast}>
			{children}
			{toast && (
				<KeyboardStickyView
					offset={{ opened: bottom }}
					style={[styles.position, { bottom: bottom + BOTTOM_OFFSET }]}
				>
					<Animated.View
						key={toast.message}
						entering={FadeInDown.duration(160)}
						role="status"
						style={[styles.toast, !toast.action && styles.inert]}
					>
						<Text variant="small" weight="bold" color="onInverseSurface" style={styles.message}>
							{toast.message}
						</Text>
						{toast.action && (
							<Touchable onPress={handleAction}>
								<Text weight="extraBold" color="inversePrimary">
									{toast.action.label}
								</Text>
							</Touchable>
						)}
					</Animated.View>
				</KeyboardStickyView>
			)}
		</ToastContext>
	)
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
	position: {
		position: "absolute",
		left: spacing.md,
		right: spacing.md,
		pointerEvents: "box-none",
	},
	toast: {
		flexDirection: "row",
		alignItems: "center",
		gap: spacing.sm,
		minHeight: sizes.button,
		paddingHorizontal: spacing.md,
		borderRadius: radius.button,
		backgroundColor: colors.inverseSurface,
		boxShadow: shadows.raised,
	},
	inert: { pointerEvents: "none" },
	message: { flex: 1, paddingVertical: spacing.xs },
}))
