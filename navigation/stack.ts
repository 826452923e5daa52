import {
	createNativeStackNavigator,
	type NativeStackNavigationOptions,
} from "@react-navigation/native-stack"
import type { RootParams } from "../types/navigation"

export const Stack = createNativeStackNavigator<RootParams>()

// No screen uses a modal presentation: iOS would draw it above the sheets, dialogs and toasts.
export const STACK_OPTIONS: NativeStackNavigationOptions = { headerShown: false }
