import type { Emitter } from "../helpers/emitter"
import type { SocketEvent } from "../services/types"
import type { Write } from "../types/writes"

export type SessionEvent =
	/** Reads whose URL starts with one of `urlPrefixes` are out of date. */
	| { type: "invalidated"; urlPrefixes: readonly string[] }
	/** The server applied a queued write. `result` is its response body, if there was one. */
	| { type: "writeApplied"; write: Write; result: unknown }
	| ({ type: "socket" } & SocketEvent)

export type SessionEvents = Emitter<SessionEvent>
