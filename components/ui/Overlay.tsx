import { useEffect, useEffectEvent, type ReactNode } from "react"
import {
	BackHandler,
	Keyboard,
	Pressable,
	StyleSheet,
	View,
	type StyleProp,
	type ViewStyle,
} from "react-native"
import { Portal } from "react-native-paper"
import Animated, { FadeIn } from "react-native-reanimated"
import { useAnnouncement } from "../../hooks/useAnnouncement"
import { useHasOpenOverlay, useOverlayRegistration } from "../../hooks/useOpenOverlays"
import { createThemedStyles } from "../../hooks/useTheme"

interface OverlayProps {
	label: string
	onClose: () => void
	style: StyleProp<ViewStyle>
	children: ReactNode
}

/**
 * The backdrop of a sheet or dialog. It is a view, not a native modal, because iOS cannot present
 * a picker or a second modal while one is closing.
 */
export function Overlay({ label, onClose, style, children }: OverlayProps) {
	const styles = useStyles()

	useOverlayRegistration()
	useAnnouncement(label)

	// The last subscriber is called first, so subscribing once keeps the top overlay first.
	const closeOverlay = useEffectEvent(onClose)
	useEffect(() => {
		Keyboard.dismiss()
		const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
			closeOverlay()
			return true
		})
		return () => subscription.remove()
	}, [])

	return (
		<Portal>
			<View
				role="dialog"
				aria-modal
				aria-label={label}
				onAccessibilityEscape={onClose}
				style={[StyleSheet.absoluteFill, style]}
			>
				{/* Screen readers use the Close or Cancel button that every overlay has. */}
				<Animated.View entering={FadeIn.duration(200)} style={StyleSheet.absoluteFill}>
					<Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />
				</Animated.View>
				{children}
			</View>
		</Portal>
	)
}

/** Hides `children` from screen readers while an overlay is open. A native view ignores `aria-modal`. */
export function OverlayBackground({ children }: { children: ReactNode }) {
	const isCovered = useHasOpenOverlay()
	return (
		<View
			accessibilityElementsHidden={isCovered}
			importantForAccessibility={isCovered ? "no-hide-descendants" : "auto"}
			// Otherwise the view is created when it becomes hidden, which reparents every screen.
			collapsable={false}
			style={StyleSheet.absoluteFill}
		>
			{children}
		</View>
	)
}

const useStyles = createThemedStyles(({ colors }) => ({
	backdrop: { flex: 1, backgroundColor: colors.backdrop },
}))
