import type { FileStore, KeyValueStorage, NetworkStatus } from "../../services/types"

export interface MemoryStorage extends KeyValueStorage {
	rows: Map<string, string>
	/** Makes every write fail. */
	isFull: boolean
}

export function createMemoryStorage(): MemoryStorage {
	const rows = new Map<string, string>()
	const storage: MemoryStorage = {
		rows,
		isFull: false,
		getAllKeys: async () => [...rows.keys()],
		multiGet: async (keys) => keys.map((key) => [key, rows.get(key) ?? null] as const),
		async setItem(key, value) {
			if (storage.isFull) throw new Error("database or disk is full")
			rows.set(key, value)
		},
		multiRemove: async (keys) => keys.forEach((key) => rows.delete(key)),
	}
	return storage
}

export interface MemoryFileStore extends FileStore {
	/** The URI of every file on the device, temporary ones included. */
	uris: Set<string>
}

export function createMemoryFileStore(): MemoryFileStore {
	const uris = new Set<string>()
	const getUri = (userId: string, fileName: string) => `file:///uploads/${userId}/${fileName}`

	function requireFile(uri: string): void {
		if (!uris.has(uri)) throw new Error(`No file exists at ${uri}`)
	}

	return {
		uris,
		getUri,
		async saveFile(userId, fileName, sourceUri) {
			requireFile(sourceUri)
			uris.add(getUri(userId, fileName))
		},
		async listFileNames(userId) {
			const prefix = getUri(userId, "")
			return [...uris]
				.filter((uri) => uri.startsWith(prefix))
				.map((uri) => uri.slice(prefix.length))
		},
		deleteFile: async (userId, fileName) => void uris.delete(getUri(userId, fileName)),
		async appendToForm(form, { uri, name }) {
			requireFile(uri)
			form.append("file", name)
		},
		clearCaches: jest.fn(async () => undefined),
	}
}

interface MemoryNetwork extends NetworkStatus {
	isOnline: boolean
	setOnline(isOnline: boolean): void
}

export function createMemoryNetwork(): MemoryNetwork {
	const listeners = new Set<(isOnline: boolean) => void>()
	const network: MemoryNetwork = {
		isOnline: true,
		setOnline(isOnline) {
			network.isOnline = isOnline
			listeners.forEach((listener) => listener(isOnline))
		},
		subscribe(listener) {
			listeners.add(listener)
			listener(network.isOnline)
			return () => listeners.delete(listener)
		},
	}
	return network
}
