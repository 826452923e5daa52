import { addPost } from "../../dev/fakeServer/routes/mural"
import {
	advanceTime,
	createQueueHarness,
	PICKED_PHOTO_URI,
	type QueueHarness,
} from "./queueHarness"

let phone: QueueHarness

beforeEach(async () => {
	phone = await createQueueHarness()
	phone.services.network.setOnline(false)
})

afterEach(() => phone.getRuntime().stop())

async function reconnectWithFullStorage() {
	phone.services.storage.isFull = true
	phone.services.network.setOnline(true)
	await advanceTime()
}

test("queued posts go out in order", async () => {
	await phone.queuePost("first", await phone.pickPhoto())
	await phone.queuePost("second")

	await reconnectWithFullStorage()

	expect(phone.listPostTexts()).toEqual(["first", "second"])
})

test("a sent photo frees its space", async () => {
	await phone.queuePost("Hello", await phone.pickPhoto())

	await reconnectWithFullStorage()

	expect([...phone.services.files.uris]).toEqual([PICKED_PHOTO_URI])
})

test("an edit that supersedes a set-aside one goes out", async () => {
	const { queue } = phone.getSession()
	const { id: postId, classId } = addPost(phone.state, phone.student)
	const edit = { type: "editPost", classId, postId, attachment: null, removesMedia: false } as const
	await queue.setAside((await queue.enqueue({ ...edit, text: "old" })).id)
	await queue.enqueue({ ...edit, text: "new" })

	await reconnectWithFullStorage()

	expect(phone.listPostTexts()).toEqual(["new"])
})

test("a lost response and a restart leave one post", async () => {
	await phone.queuePost("Hello", await phone.pickPhoto())
	const restoreConnection = phone.loseResponses("POST /posts")
	await reconnectWithFullStorage()
	restoreConnection()

	await phone.restartApp()

	expect([phone.listPostTexts(), phone.listItems()]).toEqual([["Hello"], []])
})

test("a sent item does not return if its row could be deleted only after its photo", async () => {
	const { storage, files } = phone.services
	const photo = await phone.pickPhoto()
	await phone.queuePost("Hello", photo)
	const { multiRemove } = storage
	storage.multiRemove = async (keys) => {
		if (files.uris.has(phone.getSession().files.getUri(photo))) throw new Error("Disk full")
		await multiRemove(keys)
	}
	await reconnectWithFullStorage()

	await phone.restartApp()

	expect(phone.listItems()).toEqual([])
})
