import { useSyncExternalStore } from "react"
import { AppState } from "react-native"
import { getDayKey } from "../helpers/schedule"

function subscribeToAppState(onChange: () => void): () => void {
	const subscription = AppState.addEventListener("change", onChange)
	return () => subscription.remove()
}

/** The current day key. It is read again when the app returns to the foreground. */
export function useToday(): string {
	return useSyncExternalStore(subscribeToAppState, getDayKey)
}
