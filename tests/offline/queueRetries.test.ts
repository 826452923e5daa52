import { addMission, addRelease } from "../../dev/fakeServer/missionRecords"
import { advanceTime, createQueueHarness, type QueueHarness } from "./queueHarness"

const PORTAL_PAGE = "<html>Sign in to the Wi-Fi</html>"

let phone: QueueHarness

beforeEach(async () => {
	phone = await createQueueHarness()
})

afterEach(() => phone.getRuntime().stop())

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
	const restoreConnection = phone.loseResponses("POST /posts")
	await phone.queuePost("Hello")
	restoreConnection()

	await advanceTime(1000)

	expect([phone.listPostTexts(), phone.listItems()]).toEqual([["Hello"], []])
})

test("a lost response leaves one attempt", async () => {
	const { state, schoolClass } = phone
	const mission = addMission(state, { proofTypes: ["text"] })
	const release = addRelease(state, { missionId: mission.id })
	const restoreConnection = phone.loseResponses("POST /submissions")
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
