import { useEffect, useState } from "react"
import { useReducedMotion } from "react-native-reanimated"

const DURATION_MS = 900
const TICK_INTERVAL_MS = 40

/** Counts from 0 to `target` after mounting. With reduced motion it returns `target` at once. */
export function useCountUp(target: number): number {
	const [fraction, setFraction] = useState(useReducedMotion() ? 1 : 0)
	const isFinished = fraction === 1

	// The fraction follows the elapsed time, so a slow phone skips numbers instead of lagging.
	useEffect(() => {
		if (isFinished) return
		const startTime = performance.now()
		const timer = setInterval(
			() => setFraction(Math.min(1, (performance.now() - startTime) / DURATION_MS)),
			TICK_INTERVAL_MS,
		)
		return () => clearInterval(timer)
	}, [isFinished])

	return Math.round(target * fraction)
}
