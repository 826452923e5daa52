import type { Cache, State } from "swr"
import { ignoreStorageError, isRefusal } from "../api/errors"
import type { KeyValueStorage } from "../types"
import { createRecordStore } from "./recordStore"

// Android's AsyncStorage holds about 6 MB, and 2 MB a row. The rest is for the queue and drafts.
export const MAX_CACHE_BYTES = 2_500_000
export const MAX_ENTRY_BYTES = 1_000_000

const PAGED_KEY_SUFFIX = "#pages"
const CACHE_ROW_PATTERN = /\/users\/[^/]+\/cache\//
const TRANSIENT_KEY_PATTERN = /[?&]search=/

interface CacheEntry {
	data: unknown
	savedAt: number
	byteCount: number
}

export interface ReadCache {
	provider: Cache
	/** The time of the latest saved response, in epoch milliseconds. */
	getLastSaveTime(): number | undefined
	/** Stops saving, so that a late response cannot refill a cleared cache. */
	close(): void
	clear(): Promise<void>
}

/** The key of the array of loaded pages of the list at `url`. */
export function getPagedKey(url: string): string {
	return `${url}${PAGED_KEY_SUFFIX}`
}

/** Deletes every user's saved responses, and keeps their drafts and queues. */
export async function clearReadCaches(storage: KeyValueStorage): Promise<void> {
	const keys = await storage.getAllKeys()
	await storage.multiRemove(keys.filter((key) => CACHE_ROW_PATTERN.test(key)))
}

/** One user's SWR cache, saved to storage. The least recently saved entries are evicted. */
export async function openReadCache(storage: KeyValueStorage, userId: string): Promise<ReadCache> {
	const records = createRecordStore<CacheEntry>(storage, `users/${userId}/cache`)
	const savedEntries = new Map(
		[...(await records.loadAll())].sort(([, a], [, b]) => a.savedAt - b.savedAt),
	)
	const states = new Map<string, State>([...savedEntries].map(([key, { data }]) => [key, { data }]))
	let isClosed = false

	function removeEntry(key: string): void {
		if (savedEntries.delete(key)) records.remove(key).catch(ignoreStorageError)
	}

	function saveEntry(key: string, data: unknown): void {
		const byteCount = new TextEncoder().encode(key + JSON.stringify(data)).length
		if (byteCount > MAX_ENTRY_BYTES) return removeEntry(key)
		savedEntries.delete(key)
		let totalBytes = [...savedEntries.values()].reduce((sum, old) => sum + old.byteCount, byteCount)
		for (const [oldKey, oldEntry] of savedEntries) {
			if (totalBytes <= MAX_CACHE_BYTES) break
			totalBytes -= oldEntry.byteCount
			removeEntry(oldKey)
		}
		const entry = { data, savedAt: Date.now(), byteCount }
		savedEntries.set(key, entry)
		// A failed write loses nothing: the next response is saved again.
		records.save(key, entry).catch(ignoreStorageError)
	}

	function setState(key: string, state: State): void {
		const previousState = states.get(key)
		states.set(key, state)
		if (isClosed || TRANSIENT_KEY_PATTERN.test(key)) return
		if (isRefusal(state.error) || state.data === undefined) return removeEntry(key)
		const isResponse = previousState?.isValidating && !state.isValidating && !state.error
		if (state.data === previousState?.data && !isResponse) return
		// Only the first page of a paged list is saved.
		saveEntry(key, key.endsWith(PAGED_KEY_SUFFIX) ? state.data.slice(0, 1) : state.data)
	}

	return {
		provider: {
			keys: () => states.keys(),
			get: (key) => states.get(key),
			set: setState,
			delete(key) {
				states.delete(key)
				removeEntry(key)
			},
		},
		getLastSaveTime: () => [...savedEntries.values()].at(-1)?.savedAt,
		close() {
			isClosed = true
		},
		clear: records.clear,
	}
}
