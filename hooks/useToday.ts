import { useSyncExternalStore } from "react"
import { getDayKey } from "../helpers/schedule"
import { subscribeToAppState } from "../services/appState"

/** The current day key. It is read again when the app returns to the foreground. */
export function useToday(): string {
	return useSyncExternalStore(subscribeToAppState, getDayKey)
}
