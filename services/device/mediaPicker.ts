import { File } from "expo-file-system"
import {
	getPendingResultAsync,
	launchCameraAsync,
	launchImageLibraryAsync,
	requestCameraPermissionsAsync,
	type ImagePickerAsset,
	type ImagePickerOptions,
} from "expo-image-picker"
import { openSettings } from "expo-linking"
import type { MediaPicker, TemporaryMedia } from "../types"
import { encodePhoto } from "./photos"
import { compressVideo } from "./videos"

function convertAsset(asset: ImagePickerAsset): TemporaryMedia {
	const { uri, width, height, duration } = asset
	const isVideo = asset.type === "video"
	return {
		uri,
		width,
		height,
		mediaType: isVideo ? "video" : "photo",
		mimeType: asset.mimeType ?? (isVideo ? "video/mp4" : "image/jpeg"),
		durationSec: isVideo && duration ? duration / 1000 : null,
	}
}

export const mediaPicker: MediaPicker = {
	async pickMedia({ source, mediaTypes, maxDurationSec = 0 }) {
		// The gallery is the system's own picker, which needs no permission.
		if (source === "camera" && !(await requestCameraPermissionsAsync()).granted) return "denied"
		const options: ImagePickerOptions = {
			mediaTypes: mediaTypes.map((mediaType) => (mediaType === "photo" ? "images" : "videos")),
			videoMaxDuration: maxDurationSec,
			shouldDownloadFromNetwork: true,
		}
		const launchPicker = source === "camera" ? launchCameraAsync : launchImageLibraryAsync
		try {
			const asset = (await launchPicker(options)).assets?.[0]
			return asset ? convertAsset(asset) : "cancelled"
		} catch (error) {
			// Before Android 10 the camera also asks for the storage permission.
			if ((error as { code?: string }).code === "ERR_USER_REJECTED_PERMISSIONS") return "denied"
			throw error
		}
	},

	async getPendingMedia() {
		const result = await getPendingResultAsync()
		const asset = result && "assets" in result ? result.assets?.[0] : undefined
		return asset ? convertAsset(asset) : null
	},

	async prepareMedia(media, controls) {
		const output = await (media.mediaType === "photo"
			? encodePhoto(media)
			: compressVideo(media, controls))
		return { ...output, byteCount: new File(output.uri).size }
	},

	deleteTemporaryFile(uri) {
		const file = new File(uri)
		if (file.exists) file.delete()
	},

	openPermissionSettings: () => openSettings(),
}
