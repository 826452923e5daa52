import { addPost } from "../../dev/fakeServer/routes/mural"
import type { Post } from "../../helpers/posts"
import { StorageError } from "../../services/api/errors"
import type { Write } from "../../types/writes"
import { advanceTime, createQueueHarness, type QueueHarness } from "./queueHarness"

let phone: QueueHarness

beforeEach(async () => {
	phone = await createQueueHarness()
})

afterEach(() => phone.getRuntime().stop())

describe("editing and undoing", () => {
	const createPost = (text: string) =>
		({ type: "createPost", classId: phone.schoolClass.id, text, attachment: null }) as const

	test("an edit keeps its position under a new idempotency key", async () => {
		phone.services.network.setOnline(false)
		const original = await phone.queuePost("frist")
		await phone.queuePost("second")

		const { queue } = phone.getSession()
		const edit = await queue.enqueue(createPost("first"), { replacedItemId: original.id })

		expect(edit.idempotencyKey).not.toBe(original.idempotencyKey)
		expect(phone.listItems()).toMatchObject([
			{ write: { text: "first" } },
			{ write: { text: "second" } },
		])
	})

	test("an item that the server may have applied cannot be replaced", async () => {
		phone.loseResponses("POST /posts")
		const { id } = await phone.queuePost("Hello")

		const edit = phone.getSession().queue.enqueue(createPost("Hi"), { replacedItemId: id })

		await expect(edit).rejects.toMatchObject({ code: "already_sent" })
	})

	test("replacing an item during its upload sends only the replacement", async () => {
		phone.slowDownUploads(1, 5000)
		const { id } = await phone.queuePost("old", await phone.pickPhoto())

		await phone.getSession().queue.enqueue(createPost("new"), { replacedItemId: id })
		await advanceTime(5000)

		expect(phone.listPostTexts()).toEqual(["new"])
	})

	test("an item that is undone during its hold is never sent", async () => {
		const { queue } = phone.getSession()
		const item = await queue.enqueue(createPost("Oops"), { holdMs: 5000 })
		await advanceTime(4999)

		await queue.undo(item.id)
		await advanceTime(60_000)

		expect(phone.listPostTexts()).toEqual([])
	})

	test("an item that the server may have applied cannot be undone", async () => {
		phone.loseResponses("POST /posts")
		const item = await phone.queuePost("Hello")

		expect(await phone.getSession().queue.undo(item.id)).toBe(false)
	})

	test("a full device queues nothing and reports it", async () => {
		phone.services.storage.isFull = true

		await expect(phone.queuePost("Hello")).rejects.toBeInstanceOf(StorageError)
		expect(phone.listItems()).toEqual([])
	})
})

describe("two writes to the same fields", () => {
	const createEdit = ({ id: postId, classId }: Post, text: string) =>
		({ type: "editPost", classId, postId, text, attachment: null, removesMedia: false }) as const

	/** Queues both writes offline and sets the first aside. Returns the id of the first. */
	async function queueConflictingWrites(firstWrite: Write, secondWrite: Write) {
		const { queue } = phone.getSession()
		phone.services.network.setOnline(false)
		const { id } = await queue.enqueue(firstWrite)
		await queue.enqueue(secondWrite)
		await queue.setAside(id)
		return id
	}

	async function reconnect() {
		phone.services.network.setOnline(true)
		await advanceTime()
	}

	test("a set-aside like is dropped when its removal goes out", async () => {
		const like = { type: "likePost", postId: addPost(phone.state, phone.student).id } as const
		await queueConflictingWrites({ ...like, isLiked: true }, { ...like, isLiked: false })

		await reconnect()

		expect(phone.listItems()).toEqual([])
	})

	test("a set-aside edit keeps its text, but a retry cannot revert a later edit", async () => {
		const post = addPost(phone.state, phone.student)
		const itemId = await queueConflictingWrites(createEdit(post, "old"), createEdit(post, "new"))
		await reconnect()

		await phone.getSession().queue.retry(itemId)
		await advanceTime()

		expect(phone.listPostTexts()).toEqual(["new"])
		expect(phone.listItems()).toMatchObject([{ isSuperseded: true, write: { text: "old" } }])
	})

	test("a set-aside edit of another post is not superseded", async () => {
		const createPostEdit = () => createEdit(addPost(phone.state, phone.student), "edited")
		await queueConflictingWrites(createPostEdit(), createPostEdit())

		await reconnect()

		expect(phone.listItems()).toMatchObject([{ status: "setAside" }])
	})

	test("an edit that is edited again goes out last", async () => {
		const post = addPost(phone.state, phone.student)
		const itemId = await queueConflictingWrites(createEdit(post, "old"), createEdit(post, "new"))

		await phone.getSession().queue.enqueue(createEdit(post, "newest"), { replacedItemId: itemId })
		await reconnect()

		expect(phone.listPostTexts()).toEqual(["newest"])
	})
})
