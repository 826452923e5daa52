import { ApiError } from "../../services/api/errors"
import { MAX_CACHE_BYTES, MAX_ENTRY_BYTES, openReadCache } from "../../services/storage/readCache"
import { createRecordStore } from "../../services/storage/recordStore"
import { createMemoryStorage, type MemoryStorage } from "../support/memoryDevice"

let storage: MemoryStorage

beforeEach(() => {
	storage = createMemoryStorage()
})

const flushWrites = () => jest.runAllTimersAsync()

describe("record store", () => {
	test("a record of an earlier format version opens through its migrations", async () => {
		await createRecordStore(storage, "notes").save("a", "Hello")
		const migrations = [(text: unknown) => ({ text }), (note: unknown) => [note]]

		const records = await createRecordStore(storage, "notes", migrations).loadAll()

		expect(records.get("a")).toEqual([{ text: "Hello" }])
	})

	test.each([
		["a later format version", JSON.stringify({ version: 2, value: "new" })],
		["damaged JSON", '{"version":1,'],
	])("a record with %s is skipped and left in storage", async (_, json) => {
		storage.rows.set("kindpatch/notes/a", json)

		const records = await createRecordStore(storage, "notes").loadAll()

		expect([records.size, storage.rows.size]).toEqual([0, 1])
	})

	test("a failed write does not block the next one", async () => {
		const records = createRecordStore(storage, "notes")
		storage.isFull = true
		await expect(records.save("a", 1)).rejects.toThrow("out of space")
		storage.isFull = false

		await records.save("b", 2)

		expect([...(await records.loadAll())]).toEqual([["b", 2]])
	})
})

describe("read cache", () => {
	async function listSavedKeys(userId = "maya") {
		await flushWrites()
		return [...(await openReadCache(storage, userId)).provider.keys()]
	}

	test("the oldest entries are evicted at the size limit", async () => {
		const { provider } = await openReadCache(storage, "maya")

		for (const key of ["/a", "/b", "/c", "/d"]) {
			provider.set(key, { data: "x".repeat(MAX_CACHE_BYTES / 3.5) })
		}

		expect(await listSavedKeys()).toEqual(["/b", "/c", "/d"])
	})

	test("the entry limit counts bytes, not characters", async () => {
		const { provider } = await openReadCache(storage, "maya")

		provider.set("/a", { data: "界".repeat(MAX_ENTRY_BYTES / 2) })

		expect(await listSavedKeys()).toEqual([])
	})

	test("a read that the server now refuses is removed", async () => {
		const { provider } = await openReadCache(storage, "maya")
		provider.set("/a", { data: "secret" })

		provider.set("/a", { data: "secret", error: new ApiError(403, { code: "no", message: "No" }) })

		expect(await listSavedKeys()).toEqual([])
	})

	test("a response that arrives after sign-out is not saved", async () => {
		const cache = await openReadCache(storage, "maya")
		cache.close()

		cache.provider.set("/a", { data: "late" })

		expect(await listSavedKeys()).toEqual([])
	})

	test("one user's entries are not another's", async () => {
		const { provider } = await openReadCache(storage, "maya")

		provider.set("/me", { data: "Maya" })

		expect([await listSavedKeys("theo"), await listSavedKeys("maya")]).toEqual([[], ["/me"]])
	})
})
