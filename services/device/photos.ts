import { ImageManipulator, SaveFormat } from "expo-image-manipulator"
import type { TemporaryMedia } from "../types"

const MAX_EDGE_PX = 1600
const JPEG_QUALITY = 0.8

/**
 * Always re-encodes, because the pickers return HEIC unchanged and can misreport type and size.
 * A PNG stays a PNG, since JPEG would turn its transparent pixels black.
 */
export async function encodePhoto(photo: TemporaryMedia): Promise<TemporaryMedia> {
	const format = photo.mimeType === "image/png" ? SaveFormat.PNG : SaveFormat.JPEG
	const context = ImageManipulator.manipulate(photo.uri)
	// The decoded image is upright, whereas the picker's dimensions can ignore the EXIF rotation.
	let image = await context.renderAsync()
	if (Math.max(image.width, image.height) > MAX_EDGE_PX) {
		context.resize(image.width > image.height ? { width: MAX_EDGE_PX } : { height: MAX_EDGE_PX })
		image.release()
		image = await context.renderAsync()
	}
	try {
		const { uri, width, height } = await image.saveAsync({ format, compress: JPEG_QUALITY })
		return { ...photo, uri, width, height, mimeType: `image/${format}` }
	} finally {
		image.release()
		context.release()
	}
}
