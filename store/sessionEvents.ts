import type { Emitter } from "../helpers/emitter"
import type { SocketEvent } from "../services/types"
import type { DraftKey } from "../types/drafts"
import type { ClassOption, LocalMedia } from "../types/records"
import type { Write } from "../types/writes"

export type SessionEvent =
	/** Reads whose URL starts with one of `urlPrefixes` are out of date. */
	| { type: "invalidated"; urlPrefixes: readonly string[] }
	/** The server applied a queued write. `result` is its response body, if there was one. */
	| { type: "writeApplied"; write: Write; result: unknown }
	/** A capture outlived its form, and is now the attachment of the draft `draftKey`. */
	| { type: "captureSaved"; draftKey: DraftKey; media: LocalMedia }
	/** The selection changed in the class search that was opened with `requestId`. */
	| { type: "classesSelected"; requestId: string; classes: ClassOption[] }
	| ({ type: "socket" } & SocketEvent)

export type SessionEvents = Emitter<SessionEvent>
