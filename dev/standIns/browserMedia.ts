import { encodePhoto } from "../../services/device/photos"
import type { MediaPicker, TemporaryMedia, Videos } from "../../services/types"

function chooseFile(acceptedTypes: string[]): Promise<File | undefined> {
	const input = Object.assign(document.createElement("input"), {
		type: "file",
		accept: acceptedTypes.join(),
	})
	return new Promise((resolve) => {
		input.onchange = input.oncancel = () => resolve(input.files?.[0])
		input.click()
	})
}

function loadVideo(uri: string): Promise<HTMLVideoElement> {
	const video = Object.assign(document.createElement("video"), { src: uri, preload: "auto" })
	return new Promise((resolve, reject) => {
		// A frame can be drawn only after a seek.
		video.onloadedmetadata = () => (video.currentTime = 0.01)
		video.onseeked = () => resolve(video)
		video.onerror = () => reject(new Error(`Cannot decode the video at ${uri}`))
	})
}

async function describeFile(file: File): Promise<TemporaryMedia> {
	const source = { uri: URL.createObjectURL(file), mimeType: file.type }
	if (!file.type.startsWith("video/")) {
		return { ...source, mediaType: "photo", width: 0, height: 0, durationSec: null }
	}
	const { videoWidth: width, videoHeight: height, duration } = await loadVideo(source.uri)
	return { ...source, mediaType: "video", width, height, durationSec: duration }
}

/** A file input replaces both camera and gallery. Videos are not compressed. */
export const browserMediaPicker: MediaPicker = {
	async pickMedia({ source, mediaTypes }) {
		const permission = await navigator.permissions.query({ name: "camera" })
		if (source === "camera" && permission.state === "denied") return "denied"
		const file = await chooseFile(
			mediaTypes.map((type) => (type === "photo" ? "image/*" : "video/*")),
		)
		return file ? describeFile(file) : "cancelled"
	},

	getPendingMedia: async () => null,

	async prepareMedia(media) {
		const output = media.mediaType === "photo" ? await encodePhoto(media) : media
		return { ...output, byteCount: (await (await fetch(output.uri)).blob()).size }
	},

	deleteTemporaryFile: (uri) => URL.revokeObjectURL(uri),

	// A page cannot open the browser's settings.
	openPermissionSettings: async () => undefined,
}

export const browserVideos: Videos = {
	// A video element cannot send headers.
	async resolveSource({ uri, headers }) {
		const response = await fetch(uri, { headers })
		if (!response.ok) throw new Error(`GET ${uri} returned ${response.status}`)
		return { uri: URL.createObjectURL(await response.blob()) }
	},

	async createPoster(videoUri) {
		const video = await loadVideo(videoUri)
		const canvas = Object.assign(document.createElement("canvas"), {
			width: video.videoWidth,
			height: video.videoHeight,
		})
		canvas.getContext("2d")?.drawImage(video, 0, 0)
		return canvas.toDataURL("image/jpeg")
	},
}
