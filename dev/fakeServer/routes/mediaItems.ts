import { matchesSearch } from "../../../helpers/text"
import { addMediaItem, toMediaItemRecord } from "../contentRecords"
import { toValueSummary } from "../missionRecords"
import { createPage, defineRoute, findRecord } from "../route"

export const MEDIA_ITEM_ROUTES = [
	defineRoute("get", "/media-items", ({ state, user, query }) => {
		const { section, valueId, published, search = "" } = query
		const sectionItems = state.mediaItems
			.filter((item) => item.publishedAt || user.role === "coordinator")
			.filter((item) => !published || String(!!item.publishedAt) === published)
			.filter((item) => !section || item.section === section)
		const items = sectionItems
			.filter((item) => (!valueId || item.valueId === valueId) && matchesSearch(item.title, search))
			.map((item) => toMediaItemRecord(state, item))
		const values = state.values.filter(({ id }) => sectionItems.some((item) => item.valueId === id))
		return { ...createPage(items, query), values: values.map(toValueSummary) }
	}),

	defineRoute("post", "/media-items", ({ state, body }) =>
		toMediaItemRecord(
			state,
			Object.assign(addMediaItem(state, { videoKey: body.videoKey, publishedAt: null }), body),
		),
	),

	defineRoute("get", "/media-items/{item_id}", ({ state, path }) =>
		toMediaItemRecord(state, findRecord(state.mediaItems, path.item_id, "video")),
	),

	defineRoute("patch", "/media-items/{item_id}", ({ state, path, body }) =>
		toMediaItemRecord(
			state,
			Object.assign(findRecord(state.mediaItems, path.item_id, "video"), body),
		),
	),

	defineRoute("delete", "/media-items/{item_id}", ({ state, path }) => {
		state.mediaItems = state.mediaItems.filter(({ id }) => id !== path.item_id)
	}),
]
