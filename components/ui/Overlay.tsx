import { useEffect, type ReactNode } from "react"
import {
	BackHandler,
	Keyboard,
	Pressable,
	View,
	type StyleProp,
	type ViewStyle,
} from "react-native"
import { Portal } from "react-native-paper"
import { useOverlayRegistration } from "../../hooks/useOpenOverlays"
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
	useEffect(() => Keyboard.dismiss(), [])
	useEffect(() => {
		const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
			onClose()
			return true
		})
		return () => subscription.remove()
	}, [onClose])

	return (
		<Portal>
			<View
				role="dialog"
				aria-modal
				aria-label={label}
				onAccessibilityEscape={onClose}
				style={[styles.fill, style]}
			>
				<Pressable role="button" aria-label="Close" onPress={onClose} style={styles.backdrop} />
				{children}
			</View>
		</Portal>
	)
}

const useStyles = createThemedStyles(({ colors }) => ({
	fill: { position: "absolute", inset: 0 },
	backdrop: { position: "absolute", inset: 0, backgroundColor: colors.backdrop },
}))
