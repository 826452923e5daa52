import { renderHook } from "@testing-library/react-native"
import { useKeyboardState } from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { useKeyboardOverlap } from "../../hooks/useKeyboardOverlap"

const mockIsFocused = jest.fn<boolean, []>()

jest.mock("@react-navigation/native", () => ({
	useNavigation: () => ({ isFocused: mockIsFocused }),
}))

test.each([
	["leaves out the bottom inset", { isVisible: true, isFocused: true }, 266],
	["is zero while the keyboard is closed", { isVisible: false, isFocused: true }, 0],
	["is zero under another screen", { isVisible: true, isFocused: false }, 0],
])("the keyboard overlap %s", (_, { isVisible, isFocused }, expectedOverlap) => {
	const state = { isVisible, height: 300 }
	jest.mocked(useKeyboardState).mockImplementation((selector) => selector?.(state as never))
	jest.mocked(useSafeAreaInsets).mockReturnValue({ top: 0, right: 0, bottom: 34, left: 0 })
	mockIsFocused.mockReturnValue(isFocused)

	const { result } = renderHook(useKeyboardOverlap)

	expect(result.current).toBe(expectedOverlap)
})
