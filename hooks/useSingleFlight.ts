import { useRef } from "react"

/** Returns a function that runs `action`, or resolves with undefined while an earlier one runs. */
export function useSingleFlight(): <Result>(
	action: () => Promise<Result>,
) => Promise<Result | undefined> {
	const isRunning = useRef(false)
	return async function runOnce(action) {
		if (isRunning.current) return undefined
		isRunning.current = true
		return action().finally(() => {
			isRunning.current = false
		})
	}
}
