import type { Schemas } from "../types/records"

export type Post = Schemas["MuralPost"]
export type PostComment = Schemas["PostComment"]

export interface ListPage<Item> {
	items: Item[]
	nextCursor: string | null
}

export function getCreationTime({ createdAt }: { createdAt: string }): number {
	return Date.parse(createdAt)
}

export function removeItems<Item>(
	pages: ListPage<Item>[],
	matches: (item: Item) => boolean,
): ListPage<Item>[] {
	return pages.map((page) => ({ ...page, items: page.items.filter((item) => !matches(item)) }))
}

export function replaceItem<Item extends { id: string }>(
	pages: ListPage<Item>[],
	replacement: Item,
): ListPage<Item>[] {
	return pages.map((page) => ({
		...page,
		items: page.items.map((item) => (item.id === replacement.id ? replacement : item)),
	}))
}

/** Replaces `post`, or inserts it newest first. One older than every loaded page is left out. */
export function upsertPost(pages: ListPage<Post>[], post: Post): ListPage<Post>[] {
	if (pages.some(({ items }) => items.some(({ id }) => id === post.id))) {
		return replaceItem(pages, post)
	}
	const isOlder = (item: Post) => getCreationTime(item) <= getCreationTime(post)
	const targetPage = pages.find(({ items, nextCursor }) => !nextCursor || items.some(isOlder))
	return pages.map((page) => {
		if (page !== targetPage) return page
		const newerPosts = page.items.filter((item) => !isOlder(item))
		return { ...page, items: [...newerPosts, post, ...page.items.filter(isOlder)] }
	})
}

/** Adds `comment` to the last loaded page. A later page may repeat it. */
export function appendComment(
	pages: ListPage<PostComment>[],
	comment: PostComment,
): ListPage<PostComment>[] {
	return pages.map((page, index) =>
		index === pages.length - 1 ? { ...page, items: [...page.items, comment] } : page,
	)
}

/** Oldest first, with each comment once. */
export function sortComments(comments: PostComment[]): PostComment[] {
	const commentsById = new Map(comments.map((comment) => [comment.id, comment]))
	return [...commentsById.values()].sort((a, b) => getCreationTime(a) - getCreationTime(b))
}
