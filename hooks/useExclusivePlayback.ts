import { useEffect, useState } from "react"
import { createEmitter } from "../helpers/emitter"

/** Each event is the id of the media to stop, or undefined to stop any. */
const stopRequests = createEmitter<string | undefined>()

/** Deactivates the caller that plays `mediaId`, if there is one. */
export function stopPlayback(mediaId: string): void {
	void stopRequests.emit(mediaId)
}

/** At most one caller is active, so at most one inline video player exists. */
export function useExclusivePlayback(mediaId: string): {
	isActive: boolean
	startPlayback(): void
} {
	const [isActive, setIsActive] = useState(false)
	useEffect(() => {
		if (!isActive) return
		return stopRequests.subscribe((stoppedId) => {
			if (stoppedId === undefined || stoppedId === mediaId) setIsActive(false)
		})
	}, [isActive, mediaId])
	return {
		isActive,
		startPlayback() {
			void stopRequests.emit(undefined)
			setIsActive(true)
		},
	}
}
