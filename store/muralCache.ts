import type { Cache, ScopedMutator } from "swr"
import {
	removeItems,
	replaceItem,
	upsertPost,
	type ListPage,
	type Post,
	type PostComment,
} from "../helpers/posts"
import { buildUrl } from "../services/api/client"
import { getPagedKey } from "../services/storage/readCache"

type PagesUpdate<Item> = (pages: ListPage<Item>[]) => ListPage<Item>[]

const POST_LIST_PREFIX = "/posts?"

export function getPostUrl(postId: string): string {
	return `/posts/${postId}`
}

export function getCommentsUrl(postId: string): string {
	return `${getPostUrl(postId)}/comments`
}

function getPostListKey(classId: string, pinned?: true): string {
	return getPagedKey(buildUrl("/posts", { query: { classId, pinned } }))
}

/** Changes the cached feeds, pinned strips, posts and comment threads, and so their saved copies. */
export interface MuralCache {
	findPost(postId: string): Post | undefined
	/** Updates the lists that hold `post`, and adds it to none. */
	replaceInLists(post: Post): Promise<unknown>
	/** Updates every cached copy of `post`, and adds it to no list. */
	replacePost(post: Post): Promise<unknown>
	/** Updates every cached copy of `post`, and adds it to the lists where it belongs. */
	savePost(post: Post): Promise<unknown>
	/** Removes the post and its shares from every list. */
	removeFromLists(postId: string): Promise<unknown>
	/** Removes every cached copy of the post, and its comments. */
	removePost(postId: string): Promise<unknown>
	updateComments(postId: string, update: PagesUpdate<PostComment>): Promise<unknown>
}

export function createMuralCache(cache: Cache, mutate: ScopedMutator): MuralCache {
	const getPostListKeys = () => [...cache.keys()].filter((key) => key.startsWith(POST_LIST_PREFIX))

	async function updateEntry<Data>(key: string, update: (data: Data) => Data | undefined) {
		const { data, isValidating = false } = cache.get(key) ?? {}
		if (data === undefined && !isValidating) return
		// A response in flight may predate this change. SWR discards it, so it is requested again.
		await mutate(key, data && update(data), { revalidate: isValidating })
	}

	const updatePosts = (key: string, update: PagesUpdate<Post>) => updateEntry(key, update)
	const updateSinglePost = (post: Post) => updateEntry(getPostUrl(post.id), () => post)

	function replaceInLists(post: Post): Promise<unknown> {
		const keys = [getPostListKey(post.classId), getPostListKey(post.classId, true)]
		return Promise.all(keys.map((key) => updatePosts(key, (pages) => replaceItem(pages, post))))
	}

	function removeFromLists(postId: string): Promise<unknown> {
		const isRemoved = (post: Post) => post.id === postId || post.sharedFromPostId === postId
		return Promise.all(
			getPostListKeys().map((key) => updatePosts(key, (pages) => removeItems(pages, isRemoved))),
		)
	}

	return {
		findPost(postId) {
			const pages = getPostListKeys().flatMap<ListPage<Post>>((key) => cache.get(key)?.data ?? [])
			const listedPost = pages.flatMap(({ items }) => items).find(({ id }) => id === postId)
			return listedPost ?? cache.get(getPostUrl(postId))?.data
		},
		replaceInLists,
		replacePost: (post) => Promise.all([replaceInLists(post), updateSinglePost(post)]),
		savePost: (post) =>
			Promise.all([
				updatePosts(getPostListKey(post.classId), (pages) => upsertPost(pages, post)),
				updatePosts(getPostListKey(post.classId, true), (pages) =>
					post.pinned ? upsertPost(pages, post) : removeItems(pages, ({ id }) => id === post.id),
				),
				updateSinglePost(post),
			]),
		removeFromLists,
		removePost(postId) {
			const detailKeys = [getPostUrl(postId), getPagedKey(getCommentsUrl(postId))]
			return Promise.all([
				removeFromLists(postId),
				...detailKeys
					.filter((key) => cache.get(key)?.data !== undefined)
					.map((key) => updateEntry(key, () => undefined)),
			])
		},
		updateComments: (postId, update) => updateEntry(getPagedKey(getCommentsUrl(postId)), update),
	}
}
