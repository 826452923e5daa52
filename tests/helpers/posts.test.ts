import { addComment, addPost } from "../../dev/fakeServer/routes/mural"
import { createFakeState } from "../../dev/fakeServer/state"
import { sortComments, upsertPost, type ListPage, type Post } from "../../helpers/posts"

const state = createFakeState()
const author = state.users[0]!
const getInstant = (day: number) => new Date(2027, 0, day).toISOString()
const createPost = (day: number) =>
	addPost(state, author, { id: String(day), createdAt: getInstant(day) })
const listIds = (pages: ListPage<Post>[]) => pages.map(({ items }) => items.map(({ id }) => id))

test.each([
	["a new post goes first", 9, [["9", "8", "6"], ["4"]]],
	[
		"an unhidden post returns to its position",
		5,
		[
			["8", "6"],
			["5", "4"],
		],
	],
	["a loaded post is not repeated", 6, [["8", "6"], ["4"]]],
	["a post beyond the loaded pages is left to paging", 1, [["8", "6"], ["4"]]],
])("%s", (_, day, expectedIds) => {
	const pages = [
		{ items: [createPost(8), createPost(6)], nextCursor: "6" },
		{ items: [createPost(4)], nextCursor: "4" },
	]

	expect(listIds(upsertPost(pages, createPost(day)))).toEqual(expectedIds)
})

test("a comment that a later page repeats is listed once, in order", () => {
	const post = createPost(1)
	const [older, newer] = [2, 3].map((day) =>
		addComment(state, author, post, { createdAt: getInstant(day) }),
	)

	expect(sortComments([newer!, older!, newer!])).toEqual([older, newer])
})
