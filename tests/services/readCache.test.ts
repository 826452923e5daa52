import { ApiError } from "../../services/api/errors"
import { MAX_CACHE_BYTES, MAX_ENTRY_BYTES, openReadCache } from "../../services/storage/readCache"
import { createMemoryStorage, type MemoryStorage } from "../support/memoryDevice"

let storage: MemoryStorage

beforeEach(() => {
	storage = createMemoryStorage()
})

const flushWrites = () => jest.runAllTimersAsync()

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
