import { hideAsync as hideSplashScreen } from "expo-splash-screen"
import { useEffect, useState, type ReactNode } from "react"
import { AppRuntimeContext } from "../../hooks/useAppRuntime"
import type { Services } from "../../services/types"
import { startAppRuntime, type AppRuntime } from "../../store/appRuntime"

interface AppRuntimeProviderProps {
	services: Services
	children: ReactNode
}

/** Restores the saved session behind the splash screen. */
export function AppRuntimeProvider({ services, children }: AppRuntimeProviderProps) {
	const [startUp, setStartUp] = useState<{ runtime?: AppRuntime; error?: unknown }>({})

	useEffect(() => {
		const pendingRuntime = startAppRuntime(services)
		pendingRuntime
			.then(
				(runtime) => setStartUp({ runtime }),
				(error: unknown) => setStartUp({ error }),
			)
			.finally(hideSplashScreen)
		return () => {
			pendingRuntime.then(
				(runtime) => runtime.stop(),
				() => undefined,
			)
		}
	}, [services])

	if (startUp.error) throw startUp.error
	if (!startUp.runtime) return null
	return <AppRuntimeContext value={startUp.runtime}>{children}</AppRuntimeContext>
}
