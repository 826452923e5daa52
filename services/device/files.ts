import { Directory, File, Paths } from "expo-file-system"
import { Image } from "expo-image"
import type { FileStore } from "../types"

/** The cache subdirectory for downloads and generated files. */
export const TRANSFER_DIRECTORY_NAME = "Transfers"
const CLEARED_DIRECTORY_NAMES = [
	TRANSFER_DIRECTORY_NAME,
	"DocumentPicker",
	"ImageManipulator",
	"ImagePicker",
	// react-native-compressor writes video posters here.
	"thumbnails",
]

// plugins/withBackupExclusion.js keeps the "uploads" directory out of an iPhone's backup.
// iOS moves the document directory on an app update, so only file names are ever stored.
function getUserDirectory(userId: string): Directory {
	return new Directory(Paths.document, "uploads", userId)
}

export const fileStore: FileStore = {
	async saveFile(userId, fileName, sourceUri) {
		const directory = getUserDirectory(userId)
		directory.create({ intermediates: true, idempotent: true })
		await new File(sourceUri).copy(new File(directory, fileName))
	},

	async listFileNames(userId) {
		const directory = getUserDirectory(userId)
		return directory.exists ? directory.list().map((file) => file.name) : []
	},

	async deleteFile(userId, fileName) {
		const file = new File(getUserDirectory(userId), fileName)
		if (file.exists) file.delete()
	},

	getUri: (userId, fileName) => new File(getUserDirectory(userId), fileName).uri,

	async appendToForm(form, { uri, name, mimeType }) {
		if (!new File(uri).exists) throw new Error(`No file exists at ${uri}`)
		// React Native's FormData streams a part of this shape from disk.
		form.append("file", { uri, name, type: mimeType } as unknown as Blob)
	},

	async clearCaches() {
		await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()])
		for (const name of CLEARED_DIRECTORY_NAMES) {
			const directory = new Directory(Paths.cache, name)
			if (directory.exists) directory.delete()
		}
	},
}
