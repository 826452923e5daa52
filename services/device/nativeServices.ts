import AsyncStorage from "@react-native-async-storage/async-storage"
import { getAdapter } from "axios"
import { Image } from "expo-image"
import { connectSocket } from "../socket"
import type { Services } from "../types"
import { documents } from "./documents"
import { fileStore } from "./files"
import { haptics } from "./haptics"
import { createLinks } from "./links"
import { mediaPicker } from "./mediaPicker"
import { createNetworkStatus } from "./network"
import { videos } from "./videos"

export function createNativeServices(configuredApiUrl: string | undefined): Services {
	if (!configuredApiUrl) throw new Error("EXPO_PUBLIC_API_URL must be set to the server's address")
	const apiUrl = configuredApiUrl.replace(/\/+$/, "")
	return {
		apiUrl,
		// Only XHR streams a file from disk and reports upload progress.
		httpAdapter: getAdapter("xhr"),
		connectSocket: (accessToken, listeners) => connectSocket(apiUrl, accessToken, listeners),
		storage: AsyncStorage,
		links: createLinks(),
		network: createNetworkStatus(apiUrl),
		files: fileStore,
		documents,
		haptics,
		mediaPicker,
		videos,
		prefetchImage: ({ uri, headers }) => Image.prefetch(uri, { headers }),
	}
}
