import NetInfo from "@react-native-community/netinfo"
import type { ApiClient } from "../api/client"
import { subscribeToForeground } from "../appState"
import type { NetworkStatus } from "../types"

export const ONLINE_CHECK_INTERVAL_MS = 60_000
export const OFFLINE_CHECK_INTERVAL_MS = 5000

function checkHealth(api: ApiClient): Promise<boolean> {
	return api.request("get", "/health").then(
		({ service }) => service === "kindpatch",
		() => false,
	)
}

/**
 * NetInfo only triggers a check. Its `isInternetReachable` is not used, because on Android it
 * describes the internet whatever `reachabilityUrl` is, and a school's network may have none.
 */
export function createNetworkStatus(api: ApiClient): NetworkStatus {
	// NetInfo polls a third-party host by default.
	NetInfo.configure({ reachabilityShouldRun: () => false })
	return {
		subscribe(listener) {
			let latestCheck: Promise<boolean> | undefined
			let checkTimer: ReturnType<typeof setTimeout> | undefined

			async function reportStatus(): Promise<void> {
				clearTimeout(checkTimer)
				const check = checkHealth(api)
				latestCheck = check
				const isOnline = await check
				if (check !== latestCheck) return
				const intervalMs = isOnline ? ONLINE_CHECK_INTERVAL_MS : OFFLINE_CHECK_INTERVAL_MS
				checkTimer = setTimeout(reportStatus, intervalMs)
				listener(isOnline)
			}

			// NetInfo also calls a new listener with the current state.
			const unsubscribeFromNetInfo = NetInfo.addEventListener(reportStatus)
			const unsubscribeFromForeground = subscribeToForeground(reportStatus)
			return () => {
				unsubscribeFromNetInfo()
				unsubscribeFromForeground()
				clearTimeout(checkTimer)
				latestCheck = undefined
			}
		},
	}
}
