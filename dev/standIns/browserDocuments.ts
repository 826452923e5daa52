import { getDocumentAsync } from "expo-document-picker"
import type { Documents } from "../../services/types"

function downloadBlob(blob: Blob, name: string): void {
	const link = document.createElement("a")
	link.href = URL.createObjectURL(blob)
	link.download = name
	link.click()
}

/** The share sheet and the print dialog become downloads. */
export const browserDocuments: Documents = {
	async pickDocument(mimeTypes) {
		const file = (await getDocumentAsync({ type: mimeTypes, base64: false })).assets?.[0]?.file
		return file ? { uri: URL.createObjectURL(file), name: file.name, mimeType: file.type } : null
	},

	async shareDownload({ uri, headers }, name) {
		const response = await fetch(uri, { headers })
		if (!response.ok) throw new Error(`GET ${uri} returned ${response.status}`)
		downloadBlob(await response.blob(), name)
	},

	shareText: async (text) => downloadBlob(new Blob([text]), "shared.txt"),

	printHtml: async (html) => downloadBlob(new Blob([html], { type: "text/html" }), "print.html"),
}
