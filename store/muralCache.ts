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

	// A response in flight may predate the change. SWR discards it, so it is requested again.
	function setEntry(key: string, data: unknown): Promise<unknown> {
		return mutate(key, data, { revalidate: !!cache.get(key)?.isValidating })
	}

	async function updatePages<Item>(key: string, update: PagesUpdate<Item>): Promise<void> {
		const { data, isValidating } = cache.get(key) ?? {}
		if (data || isValidating) await setEntry(key, data && update(data))
	}

	const updatePosts = updatePages<Post>

	/** Only a post whose detail screen has been opened has an entry of its own. */
	async function updateSinglePost(post: Post): Promise<void> {
		const key = getPostUrl(post.id)
		if (cache.get(key)) await setEntry(key, post)
	}

	function findPost(postId: string): Post | undefined {
		const pages = getPostListKeys().flatMap<ListPage<Post>>((key) => cache.get(key)?.data ?? [])
		const listedPost = pages.flatMap(({ items }) => items).find(({ id }) => id === postId)
		return listedPost ?? cache.get(getPostUrl(postId))?.data
	}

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
		findPost,
		replaceInLists,
		replacePost: (post) =>
			Promise.all([replaceInLists(post), findPost(post.id) && updateSinglePost(post)]),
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
					.map((key) => setEntry(key, undefined)),
			])
		},
		updateComments: (postId, update) => updatePages(getPagedKey(getCommentsUrl(postId)), update),
	}
}
