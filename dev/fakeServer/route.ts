import { formatCount } from "../../helpers/text"
import type { SocketEventName } from "../../services/types"
import type { EndpointInput, EndpointOutput, Method, PathFor } from "../../types/endpoints"
import type { Profile } from "../../types/records"
import type { FakeState } from "./state"

export class FakeRefusal extends Error {
	constructor(
		readonly status: number,
		readonly code: string,
		message: string,
		readonly fieldErrors?: Record<string, string>,
	) {
		super(message)
	}
}

export interface FakeRequest<Body = unknown> {
	state: FakeState
	/** Reading this without a valid token answers 401. */
	user: Profile
	accessToken: string
	path: Record<string, string>
	query: Partial<Record<string, string>>
	body: Body
	/** The id for the record that this request creates. */
	recordId: string
	/** Sends a socket event to `userIds`, or else to the sockets that joined `ids.classId`. */
	emit(name: SocketEventName, ids: Record<string, string>, userIds?: string[]): void
}

export interface FakeRoute {
	method: Method
	pattern: RegExp
	handle(request: FakeRequest<never>): unknown
}

/** The request body and the response are checked against the generated API types. */
export function defineRoute<M extends Method, P extends PathFor<M>>(
	method: M,
	path: P,
	handle: (
		request: FakeRequest<EndpointInput<M, P> extends { body?: infer Body } ? Body : never>,
	) => EndpointOutput<M, P>,
): FakeRoute {
	const pattern = new RegExp(`^${path.replace(/\{(\w+)\}/g, "(?<$1>[^/]+)")}$`)
	return { method, pattern, handle }
}

export function findRecord<Record extends { id: string }>(
	records: Record[],
	id: string | null | undefined,
	resourceName: string,
): Record {
	const record = records.find((candidate) => candidate.id === id)
	if (record) return record
	throw new FakeRefusal(
		404,
		`${resourceName}_not_found`,
		`This ${resourceName} is no longer available`,
	)
}

export function requireUnused(referenceCount: number, singular: string, plural?: string): void {
	if (referenceCount === 0) return
	throw new FakeRefusal(409, "in_use", `Used by ${formatCount(referenceCount, singular, plural)}`)
}

export function createSinglePage<Item>(items: Item[]): { items: Item[]; nextCursor: null } {
	return { items, nextCursor: null }
}

/** The cursor is the id of the previous page's last item. */
export function createPage<Item extends { id: string }>(
	items: Item[],
	{ cursor, limit = "20" }: FakeRequest["query"],
): { items: Item[]; nextCursor: string | null } {
	const start = items.findIndex(({ id }) => id === cursor) + 1
	const end = start + Number(limit)
	return {
		items: items.slice(start, end),
		nextCursor: items[end] ? (items[end - 1]?.id ?? null) : null,
	}
}
