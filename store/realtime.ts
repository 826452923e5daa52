import { subscribeToForeground } from "../services/appState"
import type { Services, SocketEventName } from "../services/types"
import type { SessionEvents } from "./sessionEvents"

const EVERY_URL = ["/"]
const MISSION_URLS = ["/me/missions", "/me/journey", "/classes/", "/releases", "/submissions"]

// The feed is absent: it listens for post events itself, so that it never moves under the reader.
const AFFECTED_URLS: Record<SocketEventName, string[]> = {
	"class:changed": ["/me", "/classes", "/roster"],
	"post:new": [],
	"post:changed": [],
	"comment:new": [],
	"mission:released": MISSION_URLS,
	"mission:changed": MISSION_URLS,
	"submission:new": [...MISSION_URLS, "/roster"],
	"review:done": ["/me"],
	"notification:new": ["/notifications", "/content-reports", "/school/summary"],
}

export interface Realtime {
	/** Joins the class's room now, and again after every reconnection. */
	followClass(classId: string): void
	stop(): void
}

/** Turns socket events, reconnections and returns to the foreground into refetches. */
export function startRealtime(
	services: Services,
	accessToken: string,
	events: SessionEvents,
): Realtime {
	let followedClassId: string | undefined
	const invalidate = (urlPrefixes: string[]) => events.emit({ type: "invalidated", urlPrefixes })

	// The refetch follows the join, so that no event falls between the two.
	async function joinAndRefetch(): Promise<void> {
		if (followedClassId) await socket.joinClass(followedClassId)
		await invalidate(EVERY_URL)
	}

	const socket = services.connectSocket(accessToken, {
		onConnect: joinAndRefetch,
		// If the session has ended, this request gets the 401 that signs the user out.
		onReject: () => invalidate(["/me"]),
		onEvent(event) {
			void events.emit({ type: "socket", ...event })
			// A newer server can send an event that this release does not know.
			void invalidate(AFFECTED_URLS[event.name] ?? [])
		},
	})
	const unsubscribeFromForeground = subscribeToForeground(joinAndRefetch)

	return {
		followClass(classId) {
			followedClassId = classId
			void socket.joinClass(classId)
		},
		stop() {
			unsubscribeFromForeground()
			socket.close()
		},
	}
}
