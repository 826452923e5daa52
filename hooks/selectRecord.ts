import { ApiError } from "../services/api/errors"
import type { Query } from "./useApiQuery"

/** Narrows a whole list to one record, so that a detail screen opens from the list's cache. */
export function selectRecord<Item extends { id: string }>(
	{ data, error, refresh }: Query<{ items: Item[] }>,
	id: string,
	noun: string,
): Query<Item> {
	const record = data?.items.find((item) => item.id === id)
	if (record || !data) return { data: record, error, refresh }
	const message = `This ${noun} is no longer available`
	return { data: undefined, error: new ApiError(404, { code: "not_found", message }), refresh }
}
