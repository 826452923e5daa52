import { startSession } from "../../dev/fakeServer/routes/session"
import {
	advanceTime,
	createQueueHarness,
	PICKED_PHOTO_URI,
	type QueueHarness,
} from "./queueHarness"

const UNAUTHORIZED = { code: "invalid_token", message: "The session has ended" }

let phone: QueueHarness

beforeEach(async () => {
	phone = await createQueueHarness()
})

afterEach(() => phone.getRuntime().stop())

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
