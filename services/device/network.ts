import NetInfo from "@react-native-community/netinfo"
import type { NetworkStatus } from "../types"

export function createNetworkStatus(apiUrl: string): NetworkStatus {
	// NetInfo polls a third-party host by default, and a school's network may have no internet.
	NetInfo.configure({
		reachabilityUrl: `${apiUrl}/health`,
		reachabilityMethod: "GET",
		reachabilityTest: async (response) =>
			response.ok && (await response.text()).includes('"service":"kindpatch"'),
		useNativeReachability: false,
	})
	return {
		// Both fields are null until the first check, which must not show the offline banner.
		subscribe: (listener) =>
			NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
				listener(isConnected !== false && isInternetReachable !== false),
			),
	}
}
