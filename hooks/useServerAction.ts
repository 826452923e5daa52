import { useState } from "react"
import { getErrorMessage } from "../services/api/errors"
import { useToast } from "./useOverlays"

/** Runs a request outside a form. `isRunning` feeds a button, and a failure shows as a toast. */
export function useServerAction(): {
	isRunning: boolean
	runAction(action: () => Promise<unknown>): Promise<void>
} {
	const showToast = useToast()
	const [isRunning, setIsRunning] = useState(false)

	async function runAction(action: () => Promise<unknown>): Promise<void> {
		setIsRunning(true)
		await action().catch((error: unknown) => showToast({ message: getErrorMessage(error) }))
		setIsRunning(false)
	}

	return { isRunning, runAction }
}
