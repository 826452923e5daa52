import { useEffect, useState } from "react"
import { createEmitter } from "../helpers/emitter"

const playbackStarts = createEmitter<void>()

/** At most one caller is active, so at most one video player exists. */
export function useExclusivePlayback(): { isActive: boolean; startPlayback(): void } {
	const [isActive, setIsActive] = useState(false)
	useEffect(
		() => (isActive ? playbackStarts.subscribe(() => setIsActive(false)) : undefined),
		[isActive],
	)
	return {
		isActive,
		startPlayback() {
			void playbackStarts.emit()
			setIsActive(true)
		},
	}
}
