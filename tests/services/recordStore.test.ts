import { createRecordStore } from "../../services/storage/recordStore"
import { createMemoryStorage, type MemoryStorage } from "../support/memoryDevice"

let storage: MemoryStorage

beforeEach(() => {
	storage = createMemoryStorage()
})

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
