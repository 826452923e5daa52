import { useEffect } from "react"
import { getDraftNoun } from "../helpers/writeDescriptions"
import { recoverCapture, recoverImports } from "../store/captureRecovery"
import { getImportErrorMessage } from "../store/mediaImport"
import { useServices } from "./useAppRuntime"
import { useToast } from "./useOverlays"
import { useSession, useSessionEvent } from "./useSession"

const TOAST_DURATION_MS = 8000

/** Recovers interrupted picks and imports at start-up, and reports each capture put in a draft. */
export function useCaptureRecovery(): void {
	const services = useServices()
	const session = useSession()
	const showToast = useToast()

	useSessionEvent((event) => {
		if (event.type !== "captureSaved") return
		const formName = getDraftNoun(event.draftKey)
		const message = `We kept your ${event.media.mediaType}. It is waiting in your ${formName}.`
		showToast({ message, durationMs: TOAST_DURATION_MS })
	})
	useEffect(() => {
		const reportFailure = (error: unknown) =>
			showToast({ message: getImportErrorMessage(error), durationMs: TOAST_DURATION_MS })
		recoverCapture(services, session).catch(reportFailure)
		recoverImports(services, session).catch(reportFailure)
	}, [services, session, showToast])
}
