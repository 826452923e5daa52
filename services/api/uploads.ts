import type { Media } from "../../types/records"
import { REQUEST_TIMEOUT_MS, TIMEOUT_MESSAGE, type ApiClient } from "./client"
import { ConnectionError } from "./errors"

export interface UploadControls {
	signal?: AbortSignal
	onProgress?: (fraction: number) => void
}

interface TransferOptions {
	signal: AbortSignal
	onUploadProgress: (fraction: number) => void
}

/** Runs a multipart request that times out only after 15 s without progress. */
export async function sendForm<Output>(
	sendRequest: (options: TransferOptions) => Promise<Output>,
	{ signal, onProgress }: UploadControls = {},
): Promise<Output> {
	const controller = new AbortController()
	const abortRequest = () => controller.abort()
	let stallTimer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS)
	if (signal?.aborted) abortRequest()
	signal?.addEventListener("abort", abortRequest)
	try {
		return await sendRequest({
			signal: controller.signal,
			onUploadProgress(fraction) {
				clearTimeout(stallTimer)
				stallTimer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS)
				onProgress?.(fraction)
			},
		})
	} catch (cause) {
		const hasStalled = controller.signal.aborted && !signal?.aborted
		throw hasStalled ? new ConnectionError(TIMEOUT_MESSAGE, { cause }) : cause
	} finally {
		clearTimeout(stallTimer)
		signal?.removeEventListener("abort", abortRequest)
	}
}

export function uploadMedia(
	api: ApiClient,
	form: FormData,
	controls: UploadControls,
): Promise<Media> {
	return sendForm((options) => api.request("post", "/media", { body: form, ...options }), controls)
}
