import { getDocumentAsync } from "expo-document-picker"
import { Directory, File, Paths } from "expo-file-system"
import { printAsync } from "expo-print"
import { shareAsync } from "expo-sharing"
import { Share } from "react-native"
import { ConnectionError } from "../api/errors"
import type { Documents } from "../types"
import { TRANSFER_DIRECTORY_NAME } from "./files"

const DOWNLOAD_FAILURE_MESSAGE =
	"The file didn’t download. Check your internet and free space, then try again."
/** 10 mm, in points. */
const PAGE_MARGINS = { top: 28, right: 28, bottom: 28, left: 28 }

function getTransferFile(name: string): File {
	const directory = new Directory(Paths.cache, TRANSFER_DIRECTORY_NAME)
	directory.create({ idempotent: true })
	// The name can hold a class's or a person's name, which must not be read as a path or URI.
	return new File(directory, name.replace(/[^\p{L}\p{N}.-]+/gu, "-"))
}

export const documents: Documents = {
	async pickDocument(mimeTypes) {
		const { assets } = await getDocumentAsync({ type: mimeTypes })
		const asset = assets?.[0]
		if (!asset) return null
		const { uri, name, mimeType = "application/octet-stream" } = asset
		return { uri, name, mimeType }
	},

	async shareDownload({ uri, headers }, name, mimeType) {
		const file = await File.downloadFileAsync(uri, getTransferFile(name), {
			headers,
			idempotent: true,
		}).catch((cause: unknown) => {
			throw new ConnectionError(DOWNLOAD_FAILURE_MESSAGE, { cause })
		})
		await shareAsync(file.uri, { mimeType })
	},

	async shareText(message) {
		await Share.share({ message })
	},

	async printHtml(html) {
		// iOS takes the page margins from this option, and rejects when the user closes its dialog.
		await printAsync({ html, margins: PAGE_MARGINS }).catch((error: { code?: string }) => {
			if (error.code !== "ERR_PRINT_INCOMPLETE") throw error
		})
	},
}
