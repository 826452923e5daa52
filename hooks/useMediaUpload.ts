import { useEffect, useEffectEvent, useState } from "react"
import { getErrorMessage } from "../services/api/errors"
import type { LocalMedia, Media } from "../types/records"
import { useSession } from "./useSession"

interface MediaUploadOptions {
	media: LocalMedia
	onUploaded(media: Media): void
}

interface MediaUpload {
	percent: number
	failureMessage: string | undefined
	retry(): void
}

/** Uploads `media` outside the queue, for a form that needs the key. Unmounting aborts it. */
export function useMediaUpload({ media, onUploaded }: MediaUploadOptions): MediaUpload {
	const { files } = useSession()
	const [attemptNumber, setAttemptNumber] = useState(1)
	const [percent, setPercent] = useState(0)
	const [failureMessage, setFailureMessage] = useState<string>()
	const handleUploaded = useEffectEvent(onUploaded)

	useEffect(() => {
		const controller = new AbortController()
		const { signal } = controller
		const onProgress = (fraction: number) => setPercent(Math.round(fraction * 100))
		files.upload(media, { signal, onProgress }).then(
			(uploadedMedia) => signal.aborted || handleUploaded(uploadedMedia),
			(error: unknown) => signal.aborted || setFailureMessage(getErrorMessage(error)),
		)
		return () => controller.abort()
	}, [files, media, attemptNumber])

	useEffect(() => () => void files.release(media.fileName), [files, media])

	function retryUpload(): void {
		setPercent(0)
		setFailureMessage(undefined)
		setAttemptNumber(attemptNumber + 1)
	}

	return { percent, failureMessage, retry: retryUpload }
}
