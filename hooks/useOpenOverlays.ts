import { useEffect, useSyncExternalStore } from "react"
import { createEmitter } from "../helpers/emitter"

const changes = createEmitter<void>()
let openCount = 0

function changeOpenCount(difference: number): void {
	openCount += difference
	void changes.emit()
}

/** Counts the calling sheet or dialog as open while it is mounted. */
export function useOverlayRegistration(): void {
	useEffect(() => {
		changeOpenCount(1)
		return () => changeOpenCount(-1)
	}, [])
}

export function useHasOpenOverlay(): boolean {
	return useSyncExternalStore(changes.subscribe, () => openCount > 0)
}
