import { CanceledError } from "axios"
import { addMission, addRelease } from "../../dev/fakeServer/missionRecords"
import { addPost } from "../../dev/fakeServer/routes/mural"
import { startSession } from "../../dev/fakeServer/routes/session"
import type { Post } from "../../helpers/posts"
import { StorageError } from "../../services/api/errors"
import type { Write } from "../../types/writes"
import {
	advanceTime,
	createQueueHarness,
	dropConnection,
	neverRespond,
	PICKED_PHOTO_URI,
	type QueueHarness,
} from "./queueHarness"

const PORTAL_PAGE = "<html>Sign in to the Wi-Fi</html>"
const UNAUTHORIZED = { code: "invalid_token", message: "The session has ended" }

let phone: QueueHarness

beforeEach(async () => {
	jest.useFakeTimers()
	phone = await createQueueHarness()
})

afterEach(() => {
	phone.getRuntime().stop()
	jest.useRealTimers()
})

function loseResponses(prefix: string) {
	return phone.intercept(prefix, (config, forward) => forward(config).then(dropConnection))
}

/** Makes an upload report progress every `intervalMs`, `stepCount` times, and then succeed. */
function slowDownUploads(stepCount: number, intervalMs: number) {
	return phone.intercept("POST /media", async (config, forward) => {
		for (let step = 1; step <= stepCount; step++) {
			await new Promise((resolve, reject) => {
				setTimeout(resolve, intervalMs)
				config.signal?.addEventListener?.("abort", () => reject(new CanceledError()))
			})
			const progress = step / stepCount
			config.onUploadProgress?.({ progress, loaded: step, bytes: 1, lengthComputable: true })
		}
		return forward(config)
	})
}

describe("order and retries", () => {
	test("offline writes go out in order when the connection returns", async () => {
		phone.services.network.setOnline(false)
		await phone.queuePost("first", await phone.pickPhoto())
		await phone.queuePost("second")

		phone.services.network.setOnline(true)
		await advanceTime()

		expect(phone.listPostTexts()).toEqual(["first", "second"])
	})

	test.each([500, 503, 429])("status %i is retried with a growing delay", async (status) => {
		phone.respondWith("POST /posts", status, { code: "busy", message: "Busy" })
		await phone.queuePost("Hello")

		await advanceTime(1000 + 2000 + 4000)

		expect(phone.requestLines.filter((line) => line === "POST /posts")).toHaveLength(4)
	})

	test("a lost response leaves one post", async () => {
		const restoreConnection = loseResponses("POST /posts")
		await phone.queuePost("Hello")
		restoreConnection()

		await advanceTime(1000)

		expect([phone.listPostTexts(), phone.listItems()]).toEqual([["Hello"], []])
	})

	test("a lost response leaves one attempt", async () => {
		const { state, schoolClass } = phone
		const mission = addMission(state, { proofTypes: ["text"] })
		const release = addRelease(state, { missionId: mission.id })
		const restoreConnection = loseResponses("POST /submissions")
		await phone.getSession().queue.enqueue({
			type: "createSubmission",
			classId: schoolClass.id,
			releaseId: release.id,
			missionTitle: mission.title,
			text: "Done",
			attachment: null,
			shareOnMural: false,
		})
		await advanceTime()
		restoreConnection()

		await advanceTime(1000)

		expect([state.submissions.length, phone.listItems()]).toEqual([1, []])
	})

	test("a replay whose record was deleted counts as done", async () => {
		phone.respondWith("POST /posts", 410, { code: "already_applied", message: "Applied" })

		await phone.queuePost("Hello")

		expect(phone.listItems()).toEqual([])
	})

	test("a like of a deleted post counts as done", async () => {
		await phone.getSession().queue.enqueue({ type: "likePost", postId: "gone", isLiked: true })
		await advanceTime()

		expect(phone.listItems()).toEqual([])
	})

	test("a captive portal's page leaves the item in the queue", async () => {
		phone.respondWith("POST /posts", 200, PORTAL_PAGE)

		await phone.queuePost("Hello")

		expect(phone.listItems()).toMatchObject([{ status: "waiting" }])
	})

	test("a captive portal's 401 does not sign the user out", async () => {
		phone.respondWith("POST /posts", 401, PORTAL_PAGE)

		await phone.queuePost("Hello")

		expect(phone.getRuntime().getSnapshot().session).not.toBeNull()
	})

	test("a post to a class archived meanwhile keeps the reason, and later items go out", async () => {
		phone.services.network.setOnline(false)
		await phone.queuePost("too late")
		await phone.queuePost("later")
		const stopRefusing = phone.intercept("POST /posts", async (config) => {
			stopRefusing()
			const data = { code: "class_archived", message: "This class is archived" }
			return { status: 403, data, statusText: "", headers: {}, config }
		})

		phone.services.network.setOnline(true)
		await advanceTime()

		expect(phone.listPostTexts()).toEqual(["later"])
		expect(phone.listItems()).toMatchObject([
			{ status: "refused", failureMessage: "This class is archived", write: { text: "too late" } },
		])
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

describe("attachments", () => {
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
		slowDownUploads(6, 10_000)
		await phone.queuePost("Hello", await phone.pickPhoto())

		await advanceTime(60_000)

		expect(phone.listPostTexts()).toEqual(["Hello"])
	})

	test.each([
		[14_999, null],
		[15_000, "The server is taking too long. Try again."],
	])("after %i ms without progress the failure is %p", async (durationMs, failureMessage) => {
		slowDownUploads(1, 60_000)
		await phone.queuePost("Hello", await phone.pickPhoto())

		await advanceTime(durationMs)

		expect(phone.listItems()).toMatchObject([{ status: "waiting", failureMessage }])
	})

	test("setting a stalled upload aside lets the rest go through", async () => {
		slowDownUploads(1, 60_000)
		const stalledItem = await phone.queuePost("stalled", await phone.pickPhoto())
		await phone.queuePost("text")

		await phone.getSession().queue.setAside(stalledItem.id)
		await advanceTime()

		expect(phone.listPostTexts()).toEqual(["text"])
	})
})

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
		loseResponses("POST /posts")
		const { id } = await phone.queuePost("Hello")

		const edit = phone.getSession().queue.enqueue(createPost("Hi"), { replacedItemId: id })

		await expect(edit).rejects.toMatchObject({ code: "already_sent" })
	})

	test("replacing an item during its upload sends only the replacement", async () => {
		slowDownUploads(1, 5000)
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
		loseResponses("POST /posts")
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

describe("a shared phone", () => {
	async function expireSessionWithQueuedPost() {
		await phone.getSession().drafts.save("post:class", { text: "Private", attachment: null })
		phone.state.userIdsByToken.clear()
		await phone.queuePost("Mine", await phone.pickPhoto())
	}

	async function signInSibling() {
		await phone.getRuntime().signIn(startSession(phone.state, phone.classmate))
		await advanceTime(60_000)
	}

	test("a sibling sees and sends nothing of the previous user's work", async () => {
		await expireSessionWithQueuedPost()

		await signInSibling()

		const { uploadQueue, drafts } = phone.getSession().store.getState()
		expect([uploadQueue.items, drafts, phone.state.posts]).toEqual([[], {}, []])
	})

	test("the post goes out as its author when they return", async () => {
		await expireSessionWithQueuedPost()
		await signInSibling()
		await phone.getRuntime().signOut({ shouldDiscardWork: true })

		await phone.getRuntime().signIn(startSession(phone.state, phone.student))
		await advanceTime()

		expect(phone.state.posts).toMatchObject([
			{ text: "Mine", authorId: phone.student.id, mediaType: "photo" },
		])
	})

	test("a late 401 for the previous user does not sign the sibling out", async () => {
		phone.intercept("GET /me", async (config) => {
			await new Promise((resolve) => setTimeout(resolve, 5000))
			return { status: 401, data: UNAUTHORIZED, statusText: "", headers: {}, config }
		})
		const lateRequest = phone
			.getSession()
			.api.request("get", "/me")
			.catch((error: Error) => error)
		await expireSessionWithQueuedPost()

		await signInSibling()

		expect(await lateRequest).toMatchObject({ status: 401 })
		expect(phone.getSession().initialProfile.id).toBe(phone.classmate.id)
	})

	test("a late sign-in response does not replace the session", async () => {
		await phone.getRuntime().signIn(startSession(phone.state, phone.classmate))

		await phone.restartApp()

		expect(phone.getSession().initialProfile.id).toBe(phone.student.id)
	})

	test("discarding at sign-out leaves nothing on the phone", async () => {
		phone.services.network.setOnline(false)
		await phone.queuePost("Mine", await phone.pickPhoto())
		phone.getSession().cache.provider.set("/me", { data: phone.student })

		await phone.getRuntime().signOut({ shouldDiscardWork: true })

		expect(phone.services.storage.rows.size).toBe(0)
		expect([...phone.services.files.uris]).toEqual([PICKED_PHOTO_URI])
	})

	test("a 401 clears the cached images", async () => {
		await expireSessionWithQueuedPost()

		expect(phone.services.files.clearCaches).toHaveBeenCalledTimes(1)
	})
})
