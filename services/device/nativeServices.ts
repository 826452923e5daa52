import AsyncStorage from "@react-native-async-storage/async-storage"
import { getAdapter } from "axios"
import { Image } from "expo-image"
import { createApiClient } from "../api/client"
import { createServerConnection } from "../serverConnection"
import type { Services } from "../types"
import { documents } from "./documents"
import { fileStore } from "./files"
import { haptics } from "./haptics"
import { createLinks } from "./links"
import { mediaPicker } from "./mediaPicker"
import { createNetworkStatus } from "./network"
import { deletePartialVideos, videos } from "./videos"

export function createNativeServices(configuredApiUrl: string | undefined): Services {
	if (!configuredApiUrl) throw new Error("EXPO_PUBLIC_API_URL must be set to the server's address")
	const apiUrl = configuredApiUrl.replace(/\/+$/, "")
	// Only XHR streams a file from disk and reports upload progress.
	const connection = createServerConnection(apiUrl, getAdapter("xhr"))
	deletePartialVideos()
	return {
		...connection,
		storage: AsyncStorage,
		links: createLinks(),
		network: createNetworkStatus(createApiClient(connection)),
		files: fileStore,
		documents,
		haptics,
		mediaPicker,
		videos,
		prefetchImage: ({ uri, headers }) => Image.prefetch(uri, { headers }),
	}
}
