import { useEffect, useLayoutEffect, useRef } from "react"
import { useSelector } from "react-redux"
import type { SessionEvent } from "../store/sessionEvents"
import type { UserSession } from "../store/userSession"
import type { UserState } from "../store/userStore"
import { createRequiredContext } from "./createRequiredContext"

export const [SessionContext, useSession] = createRequiredContext<UserSession>("SessionContext")

export const useUserSelector = useSelector.withTypes<UserState>()

export function useIsOnline(): boolean {
	return useUserSelector((state) => state.network.isOnline)
}

/** An applied write stays on screen until the promise that `listener` returns has settled. */
export function useSessionEvent(listener: (event: SessionEvent) => unknown): void {
	const { events } = useSession()
	const listenerRef = useRef(listener)
	useLayoutEffect(() => {
		listenerRef.current = listener
	})
	useEffect(() => events.subscribe((event) => listenerRef.current(event)), [events])
}
