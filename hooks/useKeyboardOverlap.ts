import { useNavigation } from "@react-navigation/native"
import { useKeyboardState } from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"

/**
 * The height of a `DetailScreen`'s content that the keyboard covers: neither platform resizes the
 * window for it. Zero while the keyboard is closed or belongs to a screen above this one.
 */
export function useKeyboardOverlap(): number {
	const navigation = useNavigation()
	const { bottom } = useSafeAreaInsets()
	const keyboardHeight = useKeyboardState(({ isVisible, height }) =>
		isVisible && navigation.isFocused() ? height : 0,
	)
	return Math.max(keyboardHeight - bottom, 0)
}
