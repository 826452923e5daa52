import { useEffect } from "react"
import { recoverCapture } from "../store/captureRecovery"
import { getImportErrorMessage } from "../store/mediaImport"
import { useServices } from "./useAppRuntime"
import { useToast } from "./useOverlays"
import { useSession, useSessionEvent } from "./useSession"

const TOAST_DURATION_MS = 8000

/** Recovers an interrupted pick when the session starts, and reports every capture put in a draft. */
export function useCaptureRecovery(): void {
	const services = useServices()
	const session = useSession()
	const showToast = useToast()

	useSessionEvent((event) => {
		if (event.type !== "captureSaved") return
		const formName = event.draftKey.startsWith("submission:") ? "mission" : "post"
		const message = `We kept your ${event.media.mediaType}. It is waiting in your ${formName}.`
		showToast({ message, durationMs: TOAST_DURATION_MS })
	})
	useEffect(() => {
		recoverCapture(services, session).catch((error: unknown) =>
			showToast({ message: getImportErrorMessage(error), durationMs: TOAST_DURATION_MS }),
		)
	}, [services, session, showToast])
}
