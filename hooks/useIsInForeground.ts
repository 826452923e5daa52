import { useSyncExternalStore } from "react"
import { AppState } from "react-native"
import { subscribeToAppState } from "../services/appState"

export function useIsInForeground(): boolean {
	return useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== "background")
}
