import {
	advanceTime,
	createQueueHarness,
	dropConnection,
	PICKED_PHOTO_URI,
	type QueueHarness,
} from "./queueHarness"

let phone: QueueHarness

beforeEach(async () => {
	phone = await createQueueHarness()
})

afterEach(() => phone.getRuntime().stop())

test("a queued photo uploads after the picker's cache is purged", async () => {
	phone.services.network.setOnline(false)
	await phone.queuePost("Hello", await phone.pickPhoto())
	phone.services.files.uris.delete(PICKED_PHOTO_URI)

	phone.services.network.setOnline(true)
	await advanceTime()

	expect(phone.state.posts).toMatchObject([{ mediaType: "photo" }])
})

test("a file that the server cleaned up is uploaded again", async () => {
	const restoreConnection = phone.intercept("POST /posts", dropConnection)
	await phone.queuePost("Hello", await phone.pickPhoto())
	phone.state.media.length = 0
	restoreConnection()

	await advanceTime(1000)

	expect(phone.state.posts).toMatchObject([{ mediaKey: phone.state.media[0]!.mediaKey }])
})

test("the phone's copy is deleted once the post is published", async () => {
	await phone.queuePost("Hello", await phone.pickPhoto())

	expect([...phone.services.files.uris]).toEqual([PICKED_PHOTO_URI])
})

test("a missing file keeps the text as a refused item", async () => {
	const photo = await phone.pickPhoto()
	phone.services.files.uris.clear()

	await phone.queuePost("Hello", photo)

	expect(phone.listItems()).toMatchObject([{ status: "refused", write: { text: "Hello" } }])
})

test("an upload that keeps progressing for 60 s succeeds", async () => {
	phone.slowDownUploads(6, 10_000)
	await phone.queuePost("Hello", await phone.pickPhoto())

	await advanceTime(60_000)

	expect(phone.listPostTexts()).toEqual(["Hello"])
})

test.each([
	[14_999, null],
	[15_000, "The server is taking too long. Try again."],
])("after %i ms without progress the failure is %p", async (durationMs, failureMessage) => {
	phone.slowDownUploads(1, 60_000)
	await phone.queuePost("Hello", await phone.pickPhoto())

	await advanceTime(durationMs)

	expect(phone.listItems()).toMatchObject([{ status: "waiting", failureMessage }])
})

test("setting a stalled upload aside lets the rest go through", async () => {
	phone.slowDownUploads(1, 60_000)
	const stalledItem = await phone.queuePost("stalled", await phone.pickPhoto())
	await phone.queuePost("text")

	await phone.getSession().queue.setAside(stalledItem.id)
	await advanceTime()

	expect(phone.listPostTexts()).toEqual(["text"])
})
