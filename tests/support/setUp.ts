import "react-native-gesture-handler/jestSetup"
import { configure } from "@testing-library/react-native"
import "./failOnConsoleError"

// React Native's preset makes this a `jest.fn`, which records the call that React makes per fiber.
performance.now = Date.now

// In fake time, so the result of a test does not depend on the speed of the machine.
configure({ asyncUtilTimeout: 10_000 })

// A timer fires only when a test advances the clock, which `findBy` and `waitFor` do inside `act`.
// Each test gets a new clock, so timers that libraries never cancel, such as SWR's retry, end with it.
beforeEach(() => {
	jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] })
})

jest.mock("expo-font", () => ({
	...jest.requireActual("expo-font"),
	isLoaded: () => true,
	useFonts: () => [true, null],
}))
jest.mock("expo-video", () => jest.requireActual("./mockExpoVideo"))
jest.mock("react-native-keyboard-controller", () =>
	jest.requireActual("react-native-keyboard-controller/jest"),
)
jest.mock(
	"react-native-safe-area-context",
	() => jest.requireActual("react-native-safe-area-context/jest/mock").default,
)

// Jest has no layout, and FlashList renders only the rows that fit in its measured size.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
	const viewport = { x: 0, y: 0, width: 390, height: 844 }
	return {
		...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
		measureParentSize: () => viewport,
		measureFirstChildLayout: () => viewport,
		measureItemLayout: () => ({ ...viewport, height: 100 }),
	}
})
