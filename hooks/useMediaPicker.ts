import { useEffect, useLayoutEffect, useRef, useState } from "react"
import type { PickSource } from "../services/types"
import {
	saveCaptureToDraft,
	trackCapture,
	trackImport,
	type RecoveryDraft,
} from "../store/captureRecovery"
import { getImportErrorMessage, importMedia } from "../store/mediaImport"
import type { LocalMedia, MediaType } from "../types/records"
import { useServices } from "./useAppRuntime"
import { useSession, useSessionEvent } from "./useSession"

interface MediaPickerOptions {
	mediaTypes: MediaType[]
	maxDurationSec?: number
	/** Without it, closing the form aborts the preparation. */
	recoveryDraft?: RecoveryDraft
	/** `media` is already in the user's file store. */
	onPicked(media: LocalMedia): void
}

type PickerStatus =
	| { type: "idle" }
	| { type: "preparing"; mediaType: MediaType; percent: number }
	| { type: "denied"; source: PickSource }
	| { type: "failed"; message: string }

/** Render it with `MediaPickerPanel` or `AttachmentField`. */
export interface MediaPickerHandle {
	mediaTypes: MediaType[]
	status: PickerStatus
	isPreparing: boolean
	isSheetOpen: boolean
	openSheet(): void
	closeSheet(): void
	/** The camera captures one type: `captureType`, by default a photo where photos are allowed. */
	pickMedia(source: PickSource, captureType?: MediaType): Promise<void>
	/** Aborts the preparation, or clears the error. */
	cancelPick(): void
}

const IDLE: PickerStatus = { type: "idle" }

export function useMediaPicker({
	mediaTypes,
	maxDurationSec,
	recoveryDraft,
	onPicked,
}: MediaPickerOptions): MediaPickerHandle {
	const { mediaPicker, storage } = useServices()
	const session = useSession()
	const recoveryKey = recoveryDraft?.key
	const [status, setStatus] = useState<PickerStatus>(IDLE)
	const [isSheetOpen, setIsSheetOpen] = useState(false)
	const activePick = useRef<AbortController>(undefined)
	// The user can keep typing during a compression, so the latest callback gets the result.
	const onPickedRef = useRef(onPicked)
	useLayoutEffect(() => {
		onPickedRef.current = onPicked
	})
	const isMounted = useRef(false)
	useEffect(() => {
		isMounted.current = true
		return () => {
			isMounted.current = false
			if (!recoveryKey) activePick.current?.abort()
		}
	}, [recoveryKey])
	useSessionEvent((event) => {
		if (event.type === "captureSaved" && event.draftKey === recoveryKey) onPicked(event.media)
	})

	async function runPick(
		source: PickSource,
		captureType: MediaType,
		signal: AbortSignal,
	): Promise<PickerStatus> {
		const requestedTypes = source === "camera" ? [captureType] : mediaTypes
		const target = { userId: session.initialProfile.id, recoveryDraft, maxDurationSec }
		const result = await trackCapture(storage, target, () =>
			mediaPicker.pickMedia({ source, mediaTypes: requestedTypes, maxDurationSec }),
		)
		if (result === "cancelled") return IDLE
		if (result === "denied") return { type: "denied", source }

		const onProgress = (fraction: number) => {
			const percent = Math.round(fraction * 100)
			if (!signal.aborted) setStatus({ type: "preparing", mediaType: result.mediaType, percent })
		}
		onProgress(0)
		await trackImport(storage, { ...target, source: result }, signal, async () => {
			const options = { maxDurationSec, signal, onProgress }
			const media = await importMedia(mediaPicker, session.files, result, options)
			if (media && isMounted.current) onPickedRef.current(media)
			else if (media && recoveryDraft) await saveCaptureToDraft(session, recoveryDraft, media)
		})
		return IDLE
	}

	async function pickMedia(
		source: PickSource,
		captureType: MediaType = mediaTypes.includes("photo") ? "photo" : "video",
	): Promise<void> {
		if (activePick.current) return
		const controller = session.createImportController()
		activePick.current = controller
		setStatus(IDLE)
		const finalStatus = await runPick(source, captureType, controller.signal).catch(
			(error: unknown): PickerStatus => ({ type: "failed", message: getImportErrorMessage(error) }),
		)
		if (controller.signal.aborted) return
		activePick.current = undefined
		setStatus(finalStatus)
	}

	return {
		mediaTypes,
		status,
		isPreparing: status.type === "preparing",
		isSheetOpen,
		openSheet: () => setIsSheetOpen(true),
		closeSheet: () => setIsSheetOpen(false),
		pickMedia,
		cancelPick() {
			activePick.current?.abort()
			activePick.current = undefined
			setStatus(IDLE)
		},
	}
}
