import { useRef } from "react"

/** Returns a function that runs `action`, unless an earlier one is still running. */
export function useSingleFlight(): (action: () => Promise<unknown>) => Promise<void> {
	const isRunning = useRef(false)
	return async function runOnce(action) {
		if (isRunning.current) return
		isRunning.current = true
		await action().finally(() => {
			isRunning.current = false
		})
	}
}
