import Ionicons from "@expo/vector-icons/Ionicons"
import { Nunito_400Regular } from "@expo-google-fonts/nunito/400Regular"
import { Nunito_700Bold } from "@expo-google-fonts/nunito/700Bold"
import { Nunito_800ExtraBold } from "@expo-google-fonts/nunito/800ExtraBold"
import { useFonts } from "expo-font"
import { StatusBar } from "expo-status-bar"
import { useMemo } from "react"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { KeyboardProvider } from "react-native-keyboard-controller"
import { PaperProvider } from "react-native-paper"
import { SafeAreaProvider } from "react-native-safe-area-context"
import { ErrorBoundary } from "./components/layout/ErrorBoundary"
import { AppRuntimeProvider } from "./components/session/AppRuntimeProvider"
import { createPaperTheme } from "./helpers/libraryThemes"
import { useTheme } from "./hooks/useTheme"
import { RootNavigator } from "./navigation/RootNavigator"
import type { Services } from "./services/types"

const FONTS = { Nunito_400Regular, Nunito_700Bold, Nunito_800ExtraBold, ...Ionicons.font }

export function App({ services }: { services: Services }) {
	const theme = useTheme()
	const paperTheme = useMemo(() => createPaperTheme(theme), [theme])
	const [areFontsLoaded, fontError] = useFonts(FONTS)
	if (!areFontsLoaded && !fontError) return null
	return (
		<GestureHandlerRootView>
			<SafeAreaProvider>
				<KeyboardProvider>
					<PaperProvider theme={paperTheme}>
						<StatusBar style="auto" />
						<ErrorBoundary storage={services.storage}>
							<AppRuntimeProvider services={services}>
								<RootNavigator />
							</AppRuntimeProvider>
						</ErrorBoundary>
					</PaperProvider>
				</KeyboardProvider>
			</SafeAreaProvider>
		</GestureHandlerRootView>
	)
}
