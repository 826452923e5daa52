import { createRecordStore } from "../../services/storage/recordStore"
import type { LocalMedia } from "../../types/records"
import {
	advanceTime,
	createQueueHarness,
	neverRespond,
	PICKED_PHOTO_URI,
	type QueueHarness,
} from "./queueHarness"

let phone: QueueHarness

beforeEach(async () => {
	phone = await createQueueHarness()
})

afterEach(() => phone.getRuntime().stop())

describe("a draft whose post is queued", () => {
	const DRAFT_KEY = "post:class"
	const getDrafts = () => phone.getSession().store.getState().drafts

	function queueDraft(attachment: LocalMedia | null = null) {
		const write = {
			type: "createPost",
			classId: phone.schoolClass.id,
			text: "Hello",
			attachment,
		} as const
		return phone.getSession().queue.enqueue(write, { draftKey: DRAFT_KEY })
	}

	async function killBeforeDraftDeletion(attachment: LocalMedia | null = null) {
		jest.spyOn(phone.services.storage, "multiRemove").mockImplementationOnce(neverRespond)
		void queueDraft(attachment)
		await advanceTime()
		await phone.restartApp()
	}

	beforeEach(async () => {
		phone.services.network.setOnline(false)
		await phone.getSession().drafts.save(DRAFT_KEY, { text: "Hello", attachment: null })
	})

	test("is deleted at the next start if the app was killed first", async () => {
		await killBeforeDraftDeletion()

		expect(getDrafts()).toEqual({})
		expect(phone.listItems()).toMatchObject([{ write: { text: "Hello" } }])
	})

	test("is deleted also if it was stored without an id", async () => {
		const records = createRecordStore(phone.services.storage, `users/${phone.student.id}/drafts`)
		await records.save(DRAFT_KEY, { text: "Hello", attachment: null })
		await phone.restartApp()

		await killBeforeDraftDeletion()

		expect(getDrafts()).toEqual({})
	})

	test("leaves its photo to the post", async () => {
		const attachment = await phone.pickPhoto()
		await phone.getSession().drafts.save(DRAFT_KEY, { text: "Hello", attachment })
		await killBeforeDraftDeletion(attachment)

		phone.services.network.setOnline(true)
		await advanceTime()

		expect(phone.state.posts).toMatchObject([{ mediaType: "photo" }])
	})

	test("is not confused with a later draft of the same text", async () => {
		await queueDraft()
		await phone.getSession().drafts.save(DRAFT_KEY, { text: "Hello", attachment: null })

		await phone.restartApp()

		expect(getDrafts()).toMatchObject({ [DRAFT_KEY]: { text: "Hello" } })
	})
})

describe("a killed app", () => {
	test.each([
		["before the upload", "POST /media", false],
		["between upload and create", "POST /posts", false],
		["before the acknowledgement", "POST /posts", true],
	])("killed %s, it leaves one post with its photo", async (_, prefix, isApplied) => {
		const restoreConnection = phone.intercept(prefix, (config, forward) =>
			isApplied ? forward(config).then(neverRespond) : neverRespond(),
		)
		await phone.queuePost("Hello", await phone.pickPhoto())
		restoreConnection()

		await phone.restartApp()

		expect(phone.state.posts).toMatchObject([{ text: "Hello", mediaType: "photo" }])
		expect([phone.state.media.length, phone.listItems()]).toEqual([1, []])
	})

	test("a draft and its photo survive", async () => {
		const draft = { text: "Half a thought", attachment: await phone.pickPhoto() }
		await phone.getSession().drafts.save("post:class", draft)

		await phone.restartApp()

		const { store, files } = phone.getSession()
		expect(store.getState().drafts["post:class"]).toEqual(draft)
		expect(phone.services.files.uris).toContain(files.getUri(draft.attachment))
	})

	test.each([
		["format version", '"version":1', '"version":2'],
		["write type", "createPost", "createPoll"],
	])("an item with an unknown %s is skipped and keeps its file", async (_, known, unknown) => {
		const { network, storage, files } = phone.services
		network.setOnline(false)
		const photo = await phone.pickPhoto()
		const { id } = await phone.queuePost("Hello", photo)
		const [key, json] = [...storage.rows].find(([rowKey]) => rowKey.endsWith(id))!
		storage.rows.set(key, json.replace(known, unknown))

		await phone.restartApp()

		expect(phone.listItems()).toEqual([])
		expect(files.uris).toContain(phone.getSession().files.getUri(photo))
	})

	test("a file that nothing refers to is deleted at the next start", async () => {
		await phone.pickPhoto()

		await phone.restartApp()

		expect([...phone.services.files.uris]).toEqual([PICKED_PHOTO_URI])
	})
})
