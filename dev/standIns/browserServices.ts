import AsyncStorage from "@react-native-async-storage/async-storage"
import { getAdapter } from "axios"
import { createServerConnection } from "../../services/serverConnection"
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

export function createBrowserServices(apiUrl: string): Services {
	return {
		...(apiUrl === "fake"
			? createFakeServer().connection
			: createServerConnection(apiUrl, getAdapter("xhr"))),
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
