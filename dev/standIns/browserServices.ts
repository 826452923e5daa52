import AsyncStorage from "@react-native-async-storage/async-storage"
import { getAdapter } from "axios"
import { connectSocket } from "../../services/socket"
import type { NetworkStatus, Services } from "../../services/types"
import { createFakeServer } from "../fakeServer/createFakeServer"
import { browserDocuments } from "./browserDocuments"
import { browserFileStore } from "./browserFileStore"
import { browserLinks } from "./browserLinks"
import { browserMediaPicker, browserVideos } from "./browserMedia"

const browserNetwork: NetworkStatus = {
	subscribe(listener) {
		const reportStatus = () => listener(navigator.onLine)
		const controller = new AbortController()
		addEventListener("online", reportStatus, { signal: controller.signal })
		addEventListener("offline", reportStatus, { signal: controller.signal })
		reportStatus()
		return () => controller.abort()
	},
}

function connectToServer(
	apiUrl: string,
): Pick<Services, "apiUrl" | "httpAdapter" | "connectSocket"> {
	return {
		apiUrl,
		httpAdapter: getAdapter("xhr"),
		connectSocket: (accessToken, listeners) => connectSocket(apiUrl, accessToken, listeners),
	}
}

export function createBrowserServices(apiUrl: string): Services {
	return {
		...(apiUrl === "fake" ? createFakeServer().connection : connectToServer(apiUrl)),
		storage: AsyncStorage,
		links: browserLinks,
		network: browserNetwork,
		files: browserFileStore,
		documents: browserDocuments,
		haptics: { notifySuccess: () => undefined },
		mediaPicker: browserMediaPicker,
		videos: browserVideos,
		// In a browser, expo-image prefetches without the headers.
		prefetchImage: ({ uri, headers }) =>
			fetch(uri, { headers }).then(
				({ ok }) => ok,
				() => false,
			),
	}
}
