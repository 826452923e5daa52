import { useSyncExternalStore } from "react"
import type { Services } from "../services/types"
import type { AppRuntime, AuthSnapshot } from "../store/appRuntime"
import { createRequiredContext } from "./createRequiredContext"

export const [AppRuntimeContext, useAppRuntime] =
	createRequiredContext<AppRuntime>("AppRuntimeContext")

export function useServices(): Services {
	return useAppRuntime().services
}

export function useAuthSnapshot(): AuthSnapshot {
	const { subscribe, getSnapshot } = useAppRuntime()
	return useSyncExternalStore(subscribe, getSnapshot)
}
