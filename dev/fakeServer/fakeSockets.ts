import type { Services, SocketListeners } from "../../services/types"
import type { FakeRequest } from "./route"
import type { FakeState } from "./state"

interface FakeSocket {
	userId: string | undefined
	classIds: Set<string>
	listeners: SocketListeners
}

export interface FakeSockets {
	connectSocket: Services["connectSocket"]
	emit: FakeRequest["emit"]
	/** Drops and restores every connection, as a server restart does. */
	reconnectAll(): void
}

export function createFakeSockets(state: FakeState): FakeSockets {
	const sockets = new Set<FakeSocket>()

	function openConnection(socket: FakeSocket): void {
		socket.classIds.clear()
		void Promise.resolve().then(socket.listeners.onConnect)
	}

	return {
		connectSocket(accessToken, listeners) {
			const userId = state.userIdsByToken.get(accessToken)
			const socket = { userId, classIds: new Set<string>(), listeners }
			sockets.add(socket)
			openConnection(socket)
			return {
				joinClass: async (classId) => void socket.classIds.add(classId),
				close: () => sockets.delete(socket),
			}
		},
		emit(name, ids, userIds) {
			for (const { userId, classIds, listeners } of sockets) {
				const isRecipient = userIds?.includes(String(userId)) ?? classIds.has(String(ids.classId))
				if (isRecipient) void Promise.resolve().then(() => listeners.onEvent({ name, ids }))
			}
		},
		reconnectAll: () => sockets.forEach(openConnection),
	}
}
