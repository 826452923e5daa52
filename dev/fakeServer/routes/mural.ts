import uuid from "react-native-uuid"
import type { Post, PostComment } from "../../../helpers/posts"
import type { Profile } from "../../../types/records"
import { createPage, defineRoute, FakeRefusal, findRecord, type FakeRequest } from "../route"
import { toPerson, type FakeState } from "../state"
import { findAttachedMedia } from "./media"

const MAX_PINNED_COUNT = 3

/** Adds a post to the top of the author's first class. The fake keeps one `likedByMe` for all. */
export function addPost(state: FakeState, author: Profile, overrides: Partial<Post> = {}): Post {
	const newestTime = Date.parse(state.posts[0]?.createdAt ?? "") || 0
	const post: Post = {
		id: uuid.v4(),
		classId: author.classes[0]?.id ?? "",
		authorId: author.id,
		author: toPerson(author),
		kind: "post",
		text: "Good morning, everyone!",
		mediaKey: null,
		mediaType: null,
		media: null,
		submissionId: null,
		mission: null,
		sharedFromPostId: null,
		sharedFrom: null,
		hidden: false,
		pinned: false,
		likeCount: 0,
		likedByMe: false,
		commentCount: 0,
		createdAt: new Date(Math.max(Date.now(), newestTime + 1)).toISOString(),
		editedAt: null,
		...overrides,
	}
	state.posts.unshift(post)
	return post
}

export function addComment(
	state: FakeState,
	author: Profile,
	post: Post,
	overrides: Partial<PostComment> = {},
): PostComment {
	const comment: PostComment = {
		id: uuid.v4(),
		postId: post.id,
		authorId: author.id,
		author: toPerson(author),
		text: "Well done!",
		hidden: false,
		createdAt: new Date().toISOString(),
		...overrides,
	}
	state.comments.push(comment)
	updateCommentCount(state, post)
	return comment
}

function updateCommentCount(state: FakeState, post: Post): void {
	const comments = state.comments.filter(({ postId, hidden }) => postId === post.id && !hidden)
	post.commentCount = comments.length
}

function findMembership(user: Profile, classId: string | undefined) {
	return user.classes.find(({ id }) => id === classId)
}

function isVisible(user: Profile, classId: string, { hidden }: { hidden: boolean }): boolean {
	return !hidden || !!findMembership(user, classId)?.isTeaching
}

function requireWritable(user: Profile, classId: string): void {
	const { archived, isMuted } = findMembership(user, classId) ?? {}
	if (archived) throw new FakeRefusal(403, "class_archived", "This class is archived")
	if (isMuted) throw new FakeRefusal(403, "muted", "You can’t post or comment right now")
}

function listVisiblePosts({ state, user }: FakeRequest): Post[] {
	return state.posts.filter((post) => isVisible(user, post.classId, post))
}

function findPost(request: FakeRequest): Post {
	return findRecord(listVisiblePosts(request), request.path.post_id, "post")
}

function getMediaFields(state: FakeState, mediaKey: string | null = null) {
	const media = findAttachedMedia(state, mediaKey)
	return { mediaKey, media, mediaType: media?.mediaType ?? null }
}

function publishPost({ state, user, recordId, emit }: FakeRequest, fields: Partial<Post>): Post {
	const post = addPost(state, user, { ...fields, id: recordId })
	emit("post:new", { classId: post.classId, postId: post.id })
	return post
}

function changePost(request: FakeRequest, changes: Partial<Post>): Post {
	const post = Object.assign(findPost(request), changes)
	request.emit("post:changed", { classId: post.classId, postId: post.id })
	return post
}

function setLiked(request: FakeRequest, isLiked: boolean): Post {
	const post = findPost(request)
	post.likeCount += Number(isLiked) - Number(post.likedByMe)
	post.likedByMe = isLiked
	return post
}

function changeComment(request: FakeRequest, change: (comment: PostComment) => void): PostComment {
	const { state, path, emit } = request
	const comment = findRecord(state.comments, path.comment_id, "comment")
	const post = findRecord(state.posts, comment.postId, "post")
	change(comment)
	updateCommentCount(state, post)
	emit("post:changed", { classId: post.classId, postId: post.id, commentId: comment.id })
	return comment
}

function setMuted({ state, path }: FakeRequest, isMuted: boolean): void {
	const membership = findMembership(findRecord(state.users, path.user_id, "student"), path.class_id)
	if (membership) membership.isMuted = isMuted
}

export const MURAL_ROUTES = [
	defineRoute("get", "/posts", (request) => {
		const { query } = request
		const posts = listVisiblePosts(request).filter(
			({ classId, pinned }) => classId === query.classId && (pinned || !query.pinned),
		)
		return createPage(posts, query)
	}),

	defineRoute("post", "/posts", (request) => {
		const { classId, text = "", mediaKey } = request.body
		requireWritable(request.user, classId)
		return publishPost(request, { classId, text, ...getMediaFields(request.state, mediaKey) })
	}),

	defineRoute("get", "/posts/{post_id}", findPost),

	defineRoute("patch", "/posts/{post_id}", (request) => {
		const post = findPost(request)
		const { text = post.text, mediaKey = post.mediaKey } = request.body
		requireWritable(request.user, post.classId)
		const editedAt = new Date().toISOString()
		return changePost(request, { text, editedAt, ...getMediaFields(request.state, mediaKey) })
	}),

	defineRoute("delete", "/posts/{post_id}", (request) => {
		const post = changePost(request, {})
		request.state.posts = request.state.posts.filter((each) => each !== post)
	}),

	defineRoute("post", "/posts/{post_id}/share", (request) => {
		const { id, classId, author, text, mediaKey } = findPost(request)
		const className = findRecord(request.state.classes, classId, "class").name
		return publishPost(request, {
			classId: request.body.classId,
			text,
			sharedFromPostId: id,
			sharedFrom: { author, className },
			...getMediaFields(request.state, mediaKey),
		})
	}),

	defineRoute("post", "/posts/{post_id}/like", (request) => setLiked(request, true)),
	defineRoute("delete", "/posts/{post_id}/like", (request) => setLiked(request, false)),

	defineRoute("post", "/posts/{post_id}/hide", (request) =>
		changePost(request, { hidden: true, pinned: false }),
	),
	defineRoute("delete", "/posts/{post_id}/hide", (request) =>
		changePost(request, { hidden: false }),
	),

	defineRoute("post", "/posts/{post_id}/pin", (request) => {
		const { classId } = findPost(request)
		const pinnedPosts = request.state.posts.filter(
			(post) => post.classId === classId && post.pinned,
		)
		if (pinnedPosts.length >= MAX_PINNED_COUNT) {
			throw new FakeRefusal(409, "pin_limit_reached", "Unpin another post first")
		}
		return changePost(request, { pinned: true })
	}),
	defineRoute("delete", "/posts/{post_id}/pin", (request) =>
		changePost(request, { pinned: false }),
	),

	defineRoute("get", "/posts/{post_id}/comments", (request) => {
		const { id, classId } = findPost(request)
		const comments = request.state.comments.filter(
			(comment) => comment.postId === id && isVisible(request.user, classId, comment),
		)
		return createPage(comments, request.query)
	}),

	defineRoute("post", "/posts/{post_id}/comments", (request) => {
		const { state, user, body, recordId, emit } = request
		const post = findPost(request)
		requireWritable(user, post.classId)
		emit("comment:new", { classId: post.classId, postId: post.id, commentId: recordId })
		return addComment(state, user, post, { id: recordId, text: body.text })
	}),

	defineRoute("delete", "/comments/{comment_id}", (request) => {
		const { comments } = request.state
		changeComment(request, (comment) => comments.splice(comments.indexOf(comment), 1))
	}),

	defineRoute("post", "/comments/{comment_id}/hide", (request) =>
		changeComment(request, (comment) => (comment.hidden = true)),
	),
	defineRoute("delete", "/comments/{comment_id}/hide", (request) =>
		changeComment(request, (comment) => (comment.hidden = false)),
	),

	defineRoute("post", "/classes/{class_id}/members/{user_id}/mute", (request) =>
		setMuted(request, true),
	),
	defineRoute("delete", "/classes/{class_id}/members/{user_id}/mute", (request) =>
		setMuted(request, false),
	),

	defineRoute("post", "/content-reports", ({ state, body, recordId }) => {
		const { postId = null, commentId = null, reason } = body
		const comment = commentId ? findRecord(state.comments, commentId, "comment") : undefined
		const { classId } = findRecord(state.posts, comment?.postId ?? postId, "post")
		const contentType = comment ? ("comment" as const) : ("post" as const)
		const createdAt = new Date().toISOString()
		return { id: recordId, classId, contentType, postId, commentId, reason, createdAt }
	}),
]
