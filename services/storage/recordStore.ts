import { StorageError } from "../api/errors"
import type { KeyValueStorage } from "../types"

/** `migrations[n]` converts a record of format version n + 1 to the next version. */
type Migration = (record: unknown) => unknown

interface StoredRecord {
	version: number
	value: unknown
}

/** Versioned JSON records, one storage row each. Changes reach storage in call order. */
interface RecordStore<Value> {
	/** Skips, and leaves in place, a record that this release cannot read. */
	loadAll(): Promise<Map<string, Value>>
	/** The JSON of every row, including those that `loadAll` skips. */
	loadRawRows(): Promise<string[]>
	/** Rejects with `StorageError` when the device is full. */
	save(id: string, value: Value): Promise<void>
	remove(id: string): Promise<void>
	clear(): Promise<void>
}

export function createRecordStore<Value>(
	storage: KeyValueStorage,
	name: string,
	migrations: Migration[] = [],
): RecordStore<Value> {
	const keyPrefix = `kindpatch/${name}/`
	const currentVersion = migrations.length + 1
	let lastOperation: Promise<unknown> = Promise.resolve()

	function runInOrder<Result>(operation: () => Promise<Result>): Promise<Result> {
		const result = lastOperation.then(operation).catch((cause: unknown) => {
			throw new StorageError(cause)
		})
		lastOperation = result.catch(() => undefined)
		return result
	}

	async function listKeys(): Promise<string[]> {
		return (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix))
	}

	async function loadRows() {
		return storage.multiGet(await listKeys())
	}

	function parseRecord(json: string | null): Value | undefined {
		try {
			const { version, value } = JSON.parse(String(json)) as StoredRecord
			if (version > currentVersion) return undefined
			return migrations.slice(version - 1).reduce((old, migrate) => migrate(old), value) as Value
		} catch {
			return undefined
		}
	}

	async function loadRecords(): Promise<Map<string, Value>> {
		const records = new Map<string, Value>()
		for (const [key, json] of await loadRows()) {
			const value = parseRecord(json)
			if (value !== undefined) records.set(key.slice(keyPrefix.length), value)
		}
		return records
	}

	return {
		loadAll: () => runInOrder(loadRecords),
		loadRawRows: async () => (await runInOrder(loadRows)).map(([, json]) => json ?? ""),
		save(id, value) {
			const json = JSON.stringify({ version: currentVersion, value } satisfies StoredRecord)
			return runInOrder(() => storage.setItem(keyPrefix + id, json))
		},
		remove: (id) => runInOrder(() => storage.multiRemove([keyPrefix + id])),
		clear: () => runInOrder(async () => storage.multiRemove(await listKeys())),
	}
}
