import uuid from "react-native-uuid"
import { getAttachment } from "../helpers/writes"
import type { ApiClient } from "../services/api/client"
import { ApiError, StorageError } from "../services/api/errors"
import { uploadMedia, type UploadControls } from "../services/api/uploads"
import type { FileStore } from "../services/types"
import type { LocalMedia, Media } from "../types/records"
import type { UserStore } from "./userStore"

const EXTENSIONS: Partial<Record<string, string>> = {
	"image/jpeg": "jpg",
	"image/png": "png",
	"video/quicktime": "mov",
}

/** The photos and videos of one user's drafts and queue. */
export interface UserFiles {
	/** Copies a picked file out of the system's cache. Rejects with `StorageError`. */
	saveMedia(sourceUri: string, details: Omit<LocalMedia, "fileName">): Promise<LocalMedia>
	getUri(media: LocalMedia): string
	upload(media: LocalMedia, controls: UploadControls): Promise<Media>
	/** Deletes the file unless a draft or a queue item still refers to it. */
	release(fileName: string): Promise<void>
	/** Releases every file whose name occurs in none of the stored `rawRows`. */
	releaseUnreferenced(rawRows: string[]): Promise<void>
	deleteAll(): Promise<void>
}

export function createUserFiles(
	files: FileStore,
	api: ApiClient,
	userId: string,
	store: UserStore,
): UserFiles {
	const getUri = (media: LocalMedia) => files.getUri(userId, media.fileName)

	async function releaseFile(fileName: string): Promise<void> {
		const { drafts, uploadQueue } = store.getState()
		const attachments = [
			...Object.values(drafts).map((draft) => draft?.attachment),
			...uploadQueue.items.map((item) => getAttachment(item.write)),
		]
		if (attachments.some((attachment) => attachment?.fileName === fileName)) return
		// A file that cannot be deleted now is tried again at the next start.
		await files.deleteFile(userId, fileName).catch(() => undefined)
	}

	return {
		async saveMedia(sourceUri, details) {
			const fileName = `${uuid.v4()}.${EXTENSIONS[details.mimeType] ?? "mp4"}`
			await files.saveFile(userId, fileName, sourceUri).catch(async (cause: unknown) => {
				await releaseFile(fileName)
				throw new StorageError(cause)
			})
			return { ...details, fileName }
		},
		getUri,
		async upload(media, controls) {
			const form = new FormData()
			const file = { uri: getUri(media), name: media.fileName, mimeType: media.mimeType }
			await files.appendToForm(form, file).catch(() => {
				const message = `The ${media.mediaType} is no longer on this phone. Add it again.`
				throw new ApiError(422, { code: "file_missing", message })
			})
			return uploadMedia(api, form, controls)
		},
		release: releaseFile,
		async releaseUnreferenced(rawRows) {
			const isUnreferenced = (fileName: string) => !rawRows.some((row) => row.includes(fileName))
			const fileNames = await files.listFileNames(userId)
			await Promise.all(fileNames.filter(isUnreferenced).map(releaseFile))
		},
		async deleteAll() {
			const fileNames = await files.listFileNames(userId)
			await Promise.all(fileNames.map((fileName) => files.deleteFile(userId, fileName)))
		},
	}
}
