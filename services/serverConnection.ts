import type { AxiosAdapter } from "axios"
import { connectSocket } from "./socket"
import type { ServerConnection } from "./types"

export function createServerConnection(
	apiUrl: string,
	httpAdapter: AxiosAdapter,
): ServerConnection {
	return {
		apiUrl,
		httpAdapter,
		connectSocket: (accessToken, listeners) => connectSocket(apiUrl, accessToken, listeners),
	}
}
