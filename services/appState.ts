import { AppState, type AppStateStatus } from "react-native"
import type { Unsubscribe } from "./types"

export function subscribeToAppState(listener: (status: AppStateStatus) => void): Unsubscribe {
	const subscription = AppState.addEventListener("change", listener)
	return () => subscription.remove()
}

/** Calls `listener` each time the app returns to the foreground. */
export function subscribeToForeground(listener: () => unknown): Unsubscribe {
	return subscribeToAppState((status) => {
		if (status === "active") listener()
	})
}
