import { AppState, type AppStateStatus } from "react-native"
import { io } from "socket.io-client"
import { createEmitter } from "../../helpers/emitter"
import { connectSocket } from "../../services/socket"
import type { Services } from "../../services/types"
import { startRealtime, type Realtime } from "../../store/realtime"
import type { SessionEvent } from "../../store/sessionEvents"

jest.mock("socket.io-client", () => ({ io: jest.fn() }))

const API_URL = "https://school.example"
const REFETCH_ALL = { type: "invalidated", urlPrefixes: ["/"] }

function createMockSocket() {
	const handlers = new Map<string, (...args: unknown[]) => void>()
	const mockSocket = {
		connected: false,
		active: true,
		handlers,
		on: (name: string, handler: () => void) => handlers.set(name, handler),
		onAny: (handler: () => void) => handlers.set("any", handler),
		off: jest.fn().mockReturnThis(),
		offAny: jest.fn().mockReturnThis(),
		timeout: jest.fn().mockReturnThis(),
		emit: jest.fn(),
		connect: jest.fn(),
		disconnect: jest.fn(),
	}
	return mockSocket
}

let socket: ReturnType<typeof createMockSocket>
let realtime: Realtime
let events: SessionEvent[]
let changeAppState: (status: AppStateStatus) => void
const removeAppStateListener = jest.fn()

beforeEach(() => {
	socket = createMockSocket()
	;(io as jest.Mock).mockReturnValue(socket)
	jest.spyOn(AppState, "addEventListener").mockImplementation((_type, listener) => {
		changeAppState = listener
		return { remove: removeAppStateListener }
	})
	events = []
	const emitter = createEmitter<SessionEvent>()
	emitter.subscribe((event) => events.push(event))
	const services: Pick<Services, "connectSocket"> = {
		connectSocket: (accessToken, listeners) => connectSocket(API_URL, accessToken, listeners),
	}
	realtime = startRealtime(services as Services, "token", emitter)
	realtime.followClass("5A")
})

async function acknowledgeJoin() {
	socket.emit.mock.lastCall[2]()
	await jest.advanceTimersByTimeAsync(0)
}

function openConnection() {
	socket.connected = true
	socket.handlers.get("connect")?.()
}

function loseConnection({ isRejected }: { isRejected: boolean }) {
	Object.assign(socket, { connected: false, active: !isRejected })
	socket.handlers.get("disconnect")?.()
}

test("the socket uses WebSocket only, with the token in the handshake", () => {
	expect(io).toHaveBeenCalledWith(API_URL, {
		transports: ["websocket"],
		auth: { token: "token" },
		forceNew: true,
		reconnectionDelayMax: 15_000,
	})
})

test("the refetch waits for the join's acknowledgement", async () => {
	openConnection()
	await jest.advanceTimersByTimeAsync(0)
	expect(events).toEqual([])

	await acknowledgeJoin()

	expect(events).toEqual([REFETCH_ALL])
})

test("a reconnection joins the current class and refetches", async () => {
	openConnection()
	loseConnection({ isRejected: false })
	realtime.followClass("5B")

	openConnection()
	await acknowledgeJoin()

	expect(socket.emit.mock.calls.map(([name, body]) => [name, body])).toEqual([
		["class:join", { classId: "5A" }],
		["class:join", { classId: "5B" }],
	])
	expect(events).toEqual([REFETCH_ALL])
})

test("a return to the foreground joins again and refetches", async () => {
	socket.connected = true

	changeAppState("background")
	changeAppState("active")
	await acknowledgeJoin()

	expect(socket.emit).toHaveBeenCalledTimes(1)
	expect(events).toEqual([REFETCH_ALL])
})

test("a return to the foreground refetches while the socket is down", async () => {
	changeAppState("active")
	await jest.advanceTimersByTimeAsync(0)

	expect(events).toEqual([REFETCH_ALL])
})

test("a socket event is forwarded and invalidates its reads", () => {
	socket.handlers.get("any")?.("notification:new", { notificationId: "1" })

	expect(events).toEqual([
		{ type: "socket", name: "notification:new", ids: { notificationId: "1" } },
		{ type: "invalidated", urlPrefixes: expect.arrayContaining(["/notifications"]) },
	])
})

test("an event from a newer server invalidates nothing", () => {
	socket.handlers.get("any")?.("unknown:event", {})

	expect(events.at(-1)).toEqual({ type: "invalidated", urlPrefixes: [] })
})

test("a rejected socket checks the session", () => {
	loseConnection({ isRejected: true })

	expect(events).toEqual([{ type: "invalidated", urlPrefixes: ["/me"] }])
})

test("a rejected socket reconnects later", () => {
	loseConnection({ isRejected: true })

	jest.advanceTimersByTime(15_000)

	expect(socket.connect).toHaveBeenCalledTimes(1)
})

test("stopping closes the socket", () => {
	realtime.stop()

	expect(socket.disconnect).toHaveBeenCalled()
})

test("stopping removes the foreground listener", () => {
	removeAppStateListener.mockClear()

	realtime.stop()

	expect(removeAppStateListener).toHaveBeenCalled()
})

test("stopping cancels the reconnection", () => {
	loseConnection({ isRejected: true })

	realtime.stop()
	jest.advanceTimersByTime(15_000)

	expect(socket.connect).not.toHaveBeenCalled()
})
