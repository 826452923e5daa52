import { useCallback, useMemo } from "react"
import useSWR, { type KeyedMutator, type SWRConfiguration } from "swr"
import useSWRInfinite, { type SWRInfiniteKeyedMutator } from "swr/infinite"
import { buildUrl, type UrlParameters } from "../services/api/client"
import { ApiError, isRefusal } from "../services/api/errors"
import type { EndpointInput, EndpointOutput, PathFor } from "../types/endpoints"
import { useSession, useSessionEvent } from "./useSession"

type GetPath = PathFor<"get">

interface Page {
	items: unknown[]
	nextCursor: string | null
}

type PagedPath = { [P in GetPath]: EndpointOutput<"get", P> extends Page ? P : never }[GetPath]
type PageOf<P extends PagedPath> = EndpointOutput<"get", P> & Page
type ItemOf<P extends PagedPath> =
	EndpointOutput<"get", P> extends { items: (infer Item)[] } ? Item : never

export interface Query<Data> {
	/** Cached data is kept through a failed refetch, unless the server now refuses the read. */
	data: Data | undefined
	error: unknown
	refresh(): Promise<unknown>
}

/** `data` holds the items of every loaded page. */
export interface PagedQuery<Item> extends Query<Item[]> {
	hasMore: boolean
	isLoadingMore: boolean
	loadMore(): void
}

// SWR's event-based revalidation relies on the browser, so the session's events replace it.
export const SWR_DEFAULTS: SWRConfiguration = {
	isOnline: () => true,
	isVisible: () => true,
	initFocus: () => undefined,
	initReconnect: () => undefined,
	dedupingInterval: 0,
	errorRetryCount: 3,
	shouldRetryOnError: (error) => !(error instanceof ApiError) || error.status >= 500,
}

/** One refetch per URL and event, however many components read that URL. */
const refetchesByEvent = new WeakMap<object, Set<string>>()

function useInvalidation(key: string | null, refresh: () => Promise<unknown>): void {
	useSessionEvent((event) => {
		if (event.type !== "invalidated" || key === null) return
		if (!event.urlPrefixes.some((prefix) => key.startsWith(prefix))) return
		const refetchedKeys = refetchesByEvent.get(event) ?? new Set()
		if (refetchedKeys.has(key)) return
		refetchesByEvent.set(event, refetchedKeys.add(key))
		return refresh()
	})
}

/** Reads `path` through the user's cache. A null `input` postpones the request. */
export function useApiQuery<P extends GetPath>(
	path: P,
	input: EndpointInput<"get", P> | null,
	options?: SWRConfiguration<EndpointOutput<"get", P>>,
): Query<EndpointOutput<"get", P>> & { mutate: KeyedMutator<EndpointOutput<"get", P>> } {
	const { api } = useSession()
	const url = input && buildUrl(path, input as UrlParameters)
	const { data, error, mutate } = useSWR<EndpointOutput<"get", P>>(url, api.getUrl, options)
	const refresh = useCallback(() => mutate(), [mutate])
	useInvalidation(url, refresh)
	return { data: isRefusal(error) ? undefined : data, error, refresh, mutate }
}

/** Reads a keyset-paged list. `mutate` changes the loaded pages. */
export function usePagedQuery<P extends PagedPath>(
	path: P,
	input: EndpointInput<"get", P> | null,
	options?: { keepPreviousData?: boolean },
): PagedQuery<ItemOf<P>> & {
	firstPage: PageOf<P> | undefined
	mutate: SWRInfiniteKeyedMutator<PageOf<P>[]>
} {
	const { api } = useSession()
	const parameters = input as UrlParameters | null

	function getPageUrl(_pageIndex: number, previousPage: Page | null): string | null {
		if (!parameters || previousPage?.nextCursor === null) return null
		const query = { ...parameters.query, cursor: previousPage?.nextCursor }
		return buildUrl(path, { ...parameters, query })
	}

	const { data, error, size, setSize, mutate } = useSWRInfinite<PageOf<P>>(getPageUrl, api.getUrl, {
		revalidateFirstPage: false,
		revalidateOnMount: true,
		...options,
	})
	const pages = isRefusal(error) ? undefined : (data as Page[] | undefined)
	const items = useMemo(() => pages?.flatMap((page) => page.items as ItemOf<P>[]), [pages])
	const pageCount = pages?.length ?? 0
	const hasMore = !!pages?.at(-1)?.nextCursor
	const refresh = useCallback(() => mutate(), [mutate])
	const loadMore = useCallback(() => void setSize(pageCount + 1), [pageCount, setSize])
	// The suffix keeps this apart from a plain query of the same URL.
	useInvalidation(parameters && `${getPageUrl(0, null)}#pages`, refresh)

	return {
		data: items,
		firstPage: pages?.[0] as PageOf<P> | undefined,
		error,
		refresh,
		mutate,
		hasMore,
		isLoadingMore: hasMore && size > pageCount && !error,
		loadMore,
	}
}
