import { act, screen, waitFor } from "@testing-library/react-native"
import * as postReactions from "../../components/mural/PostReactions"
import { addPost } from "../../dev/fakeServer/routes/mural"
import {
	fillField,
	pressButton,
	pressTab,
	renderApp,
	restartApp,
	setOnline,
} from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"
import {
	addPosts,
	emitPostEvent,
	getStoredText,
	POST_FIELD,
	scrollFeed,
	waitForEmptyQueue,
	waitForRemoval,
} from "./support"

let environment: TestEnvironment

beforeEach(() => {
	environment = createTestEnvironment()
})

afterEach(() => jest.restoreAllMocks())

/** Resolves when the start-up refetches have been answered too. */
async function openFeed(expectedText: string): Promise<void> {
	await renderApp(environment, environment.student)
	await screen.findAllByText(expectedText)
	await act(async () => environment.sockets.reconnectAll())
}

const addTeacherPost = (text: string) => addPost(environment.state, environment.teacher, { text })
const listPostTexts = () => screen.getAllByText(/^Post \d+$/).map(({ props }) => props.children)

describe("cards", () => {
	test("an empty mural invites the first post", async () => {
		await openFeed("No posts yet — start the conversation.")

		await pressButton("Write a post")

		expect(await screen.findByLabelText(POST_FIELD)).toBeOnTheScreen()
	})

	test("a card shows its author, role, time, likes and comment count", async () => {
		addPost(environment.state, environment.teacher, { likeCount: 14, commentCount: 3 })

		await openFeed("Good morning, everyone!")

		const card = screen.getByLabelText("Post by Helena Rocha")
		expect(card).toHaveTextContent(/Helena RochaTeacherJust now.*14.*3/)
	})

	test("a shared submission names its mission", async () => {
		const value = { id: "1", name: "Care", icon: "leaf", accentColor: "mint" } as const
		const mission = { title: "Care for a plant", value }
		addPost(environment.state, environment.classmate, { kind: "submission", mission })

		await openFeed("Good morning, everyone!")

		expect(screen.getByText("Mission done: Care for a plant")).toBeOnTheScreen()
	})

	test("long text is folded until Read more is pressed", async () => {
		const { text } = addTeacherPost("A long story. ".repeat(30).trim())
		await openFeed(text)
		expect(screen.getByText(text)).toHaveProp("numberOfLines", 5)

		await pressButton("Read more")

		expect(screen.getByText(text)).not.toHaveProp("numberOfLines")
	})

	test("a feed that failed to load can be retried", async () => {
		addPosts(environment, 1)
		const restore = environment.respondWith("GET /posts", 503, { code: "down", message: "Down" })
		await openFeed("This didn’t load")
		restore()

		await pressButton("Retry")

		expect(await screen.findByText("Post 1")).toBeOnTheScreen()
	})
})

describe("live changes", () => {
	test("a new post appears by itself for a reader at the top", async () => {
		addPosts(environment, 2)
		await openFeed("Post 2")

		await emitPostEvent(environment, "post:new", addTeacherPost("Post 3"))

		expect(await screen.findByText("Post 3")).toBeOnTheScreen()
		expect(screen.queryByRole("button", { name: "New posts" })).toBeNull()
	})

	test("a new post appears by itself once every post that was being read is gone", async () => {
		addPosts(environment, 10)
		await openFeed("Post 10")
		await scrollFeed(100)
		environment.state.posts = []

		addTeacherPost("Fresh start")
		await act(async () => environment.sockets.reconnectAll())

		expect(await screen.findByText("Fresh start")).toBeOnTheScreen()
	})

	test("a new post waits behind the pill while the reader is scrolled", async () => {
		addPosts(environment, 10)
		await openFeed("Post 10")
		await scrollFeed(100)
		await emitPostEvent(environment, "post:new", addTeacherPost("Post 11"))
		expect(screen.queryByText("Post 11")).toBeNull()

		await pressButton("New posts")

		expect(await screen.findByText("Post 11")).toBeOnTheScreen()
	})

	test("a reconnection with more than a page of missed posts keeps the reader's rows", async () => {
		addPosts(environment, 10)
		await openFeed("Post 10")
		await scrollFeed(100)
		const textsBefore = listPostTexts()
		for (let count = 0; count < 25; count++) addTeacherPost("Missed")

		await act(async () => environment.sockets.reconnectAll())

		await screen.findByRole("button", { name: "New posts" })
		expect(listPostTexts()).toEqual(textsBefore)
	})

	test("a hidden post leaves the feed, the pinned strip and the saved cache", async () => {
		const post = addPost(environment.state, environment.classmate, { text: "Rude", pinned: true })
		await openFeed("Rude")
		await waitFor(() => expect(getStoredText(environment)).toContain("Rude"))
		post.hidden = true

		await emitPostEvent(environment, "post:changed", post)

		await waitFor(() => expect(getStoredText(environment)).not.toContain("Rude"))
		expect(screen.queryByText("Rude")).toBeNull()
	})

	test("a hidden post leaves the saved cache when the Mural tab was never opened", async () => {
		const post = addTeacherPost("Rude")
		await renderApp(environment, environment.coordinator)
		await pressTab("Mural")
		await screen.findByText("Rude")
		await restartApp(environment)
		post.hidden = true

		await emitPostEvent(environment, "post:changed", post)

		await waitFor(() => expect(getStoredText(environment)).not.toContain("Rude"))
	})

	test("a feed response that predates a hide does not bring the post back", async () => {
		const post = addTeacherPost("Rude")
		await openFeed("Rude")
		const pendingResponses: (() => void)[] = []
		const restore = environment.intercept("GET /posts?", async (config, forward) => {
			const response = await forward(config)
			await new Promise<void>((resolve) => pendingResponses.push(resolve))
			return response
		})
		await act(async () => environment.sockets.reconnectAll())
		restore()
		post.hidden = true
		await emitPostEvent(environment, "post:changed", post)
		await waitForRemoval("Rude")

		await act(async () => pendingResponses.forEach((respond) => respond()))

		expect(pendingResponses).not.toHaveLength(0)
		expect(screen.queryByText("Rude")).toBeNull()
	})

	test("pulling to refresh restores the compose bar of an unmuted student", async () => {
		addPosts(environment, 1)
		environment.student.classes[0]!.isMuted = true
		await openFeed("Post 1")
		environment.student.classes[0]!.isMuted = false

		await act(async () => screen.getByTestId("feed").props.refreshControl.props.onRefresh())

		expect(await screen.findByText("Share with your class…")).toBeOnTheScreen()
	})

	test("a changed post is fetched alone, without any page", async () => {
		const post = addTeacherPost("Before")
		await openFeed("Before")
		environment.requestLines.length = 0
		post.text = "After"

		await emitPostEvent(environment, "post:changed", post)

		await screen.findByText("After")
		expect(environment.requestLines).toEqual([`GET /posts/${post.id}`])
	})

	test("paging while a new post arrives skips and repeats nothing", async () => {
		addPosts(environment, 25)
		await openFeed("Post 25")
		await emitPostEvent(environment, "post:new", addTeacherPost("Post 26"))
		const seenTexts = new Set<string>()

		for (let offset = 0; offset <= 2400; offset += 400) {
			await scrollFeed(offset)
			const texts = listPostTexts()
			expect(new Set(texts).size).toBe(texts.length)
			texts.forEach((text) => seenTexts.add(text))
		}

		expect(seenTexts.size).toBe(26)
	})
})

describe("speed", () => {
	/** Every render of a card renders its reactions, which are not memoised. */
	function trackCardRenders(): () => string[] {
		const spy = jest.spyOn(postReactions, "PostReactions")
		return function takeRenderedTexts() {
			const texts = new Set(spy.mock.calls.map(([{ post }]) => post.text))
			spy.mockClear()
			return [...texts]
		}
	}

	test("a like re-renders one card", async () => {
		const takeRenderedTexts = trackCardRenders()
		addPosts(environment, 5)[2]!.likeCount = 7
		await openFeed("Post 5")
		takeRenderedTexts()

		await pressButton("Like, 7 likes")
		await screen.findByRole("button", { name: "Unlike, 8 likes" })
		await waitForEmptyQueue(environment)

		expect(takeRenderedTexts()).toEqual(["Post 3"])
	})

	test("a keystroke in the composer re-renders no card", async () => {
		const takeRenderedTexts = trackCardRenders()
		addPosts(environment, 5)
		await openFeed("Post 5")
		await pressButton("Share with your class…")
		await screen.findByLabelText(POST_FIELD)
		expect(takeRenderedTexts()).toHaveLength(5)

		await fillField(POST_FIELD, "H")
		await fillField(POST_FIELD, "Hi")

		expect(takeRenderedTexts()).toEqual([])
	})

	test("scrolling 1,000 posts mounts at most 30 cards", async () => {
		addPosts(environment, 1000)
		await openFeed("Post 1000")
		let maxCardCount = 0

		for (let offset = 0; !screen.queryByText("Post 1"); offset += 2000) {
			await scrollFeed(offset)
			maxCardCount = Math.max(maxCardCount, listPostTexts().length)
		}

		expect(maxCardCount).toBeLessThanOrEqual(30)
	}, 120_000)

	test("a warm start shows the cached mural before any response arrives", async () => {
		addPosts(environment, 1)
		await openFeed("Post 1")
		screen.unmount()
		environment.intercept("GET", () => new Promise(() => undefined))

		await renderApp(environment)

		expect(await screen.findByText("Post 1")).toBeOnTheScreen()
	})

	test("offline, a post opens from the feed's cached copy", async () => {
		addPosts(environment, 1)
		await openFeed("Post 1")
		await setOnline(environment, false)

		await pressButton(/^Comment/)

		expect(await screen.findByText(/Connect to the internet to see the comments/)).toBeOnTheScreen()
		expect(screen.getByText("Post 1")).toBeOnTheScreen()
	})
})
