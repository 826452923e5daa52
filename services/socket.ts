import { io } from "socket.io-client"
import type { SocketConnection, SocketEvent, SocketListeners } from "./types"

const ACKNOWLEDGEMENT_TIMEOUT_MS = 15_000
const MAX_RECONNECTION_DELAY_MS = 15_000

export function connectSocket(
	apiUrl: string,
	accessToken: string,
	listeners: SocketListeners,
): SocketConnection {
	const socket = io(apiUrl, {
		transports: ["websocket"],
		auth: { token: accessToken },
		forceNew: true,
		reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
	})
	let reconnectionTimer: ReturnType<typeof setTimeout> | undefined

	// Socket.IO reconnects with backoff after a network failure, but not after a rejection.
	function handleConnectionLoss(): void {
		if (socket.active) return
		listeners.onReject()
		clearTimeout(reconnectionTimer)
		reconnectionTimer = setTimeout(() => socket.connect(), MAX_RECONNECTION_DELAY_MS)
	}

	socket.on("connect", listeners.onConnect)
	socket.on("connect_error", handleConnectionLoss)
	socket.on("disconnect", handleConnectionLoss)
	socket.onAny((name: SocketEvent["name"], ids: SocketEvent["ids"]) =>
		listeners.onEvent({ name, ids }),
	)

	return {
		async joinClass(classId) {
			if (!socket.connected) return
			await new Promise((resolve) =>
				socket.timeout(ACKNOWLEDGEMENT_TIMEOUT_MS).emit("class:join", { classId }, resolve),
			)
		},
		close() {
			clearTimeout(reconnectionTimer)
			socket.off().offAny().disconnect()
		},
	}
}
