import type { FileStore } from "../../services/types"

// Cache Storage keeps the files across a reload. Images and players need an object URL for each.
const objectUrls = new Map<string, string>()

function openDirectory(userId: string): Promise<Cache> {
	return caches.open(`uploads-${userId}`)
}

export const browserFileStore: FileStore = {
	async saveFile(userId, fileName, sourceUri) {
		const blob = await (await fetch(sourceUri)).blob()
		await (await openDirectory(userId)).put(`/${fileName}`, new Response(blob))
		objectUrls.set(fileName, URL.createObjectURL(blob))
	},

	// A session lists its files when it opens, which restores their object URLs.
	async listFileNames(userId) {
		const directory = await openDirectory(userId)
		const fileNames = (await directory.keys()).map(({ url }) => new URL(url).pathname.slice(1))
		for (const fileName of fileNames) {
			const response = await directory.match(`/${fileName}`)
			if (response) objectUrls.set(fileName, URL.createObjectURL(await response.blob()))
		}
		return fileNames
	},

	async deleteFile(userId, fileName) {
		await (await openDirectory(userId)).delete(`/${fileName}`)
		objectUrls.delete(fileName)
	},

	getUri: (_userId, fileName) => objectUrls.get(fileName) ?? `blob:missing-${fileName}`,

	async appendToForm(form, { uri, name }) {
		form.append("file", await (await fetch(uri)).blob(), name)
	},

	// A page cannot clear the browser's HTTP cache.
	clearCaches: async () => undefined,
}
