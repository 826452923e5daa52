import {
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
