import { useCallback, useMemo, useState } from "react"
import useSWR, { useSWRConfig, type KeyedMutator, type SWRConfiguration } from "swr"
import { buildUrl, type UrlParameters } from "../services/api/client"
import { ApiError, isRefusal } from "../services/api/errors"
import { getPagedKey } from "../services/storage/readCache"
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

interface PagedQueryOptions<Item> {
	keepPreviousData?: boolean
	revalidateOnMount?: boolean
	/** A refetch loads as many items as were loaded before, not counting those that match this. */
	isExtraItem?(item: Item): boolean
}

/**
 * Reads a keyset-paged list. All loaded pages are one cache entry, so a change to an item is made
 * once. `useSWRInfinite` would keep a second copy of each page, and refetch any that differs.
 */
export function usePagedQuery<P extends PagedPath>(
	path: P,
	input: EndpointInput<"get", P> | null,
	{ keepPreviousData = false, revalidateOnMount, isExtraItem }: PagedQueryOptions<ItemOf<P>> = {},
): PagedQuery<ItemOf<P>> & {
	firstPage: PageOf<P> | undefined
	mutate: KeyedMutator<PageOf<P>[]>
} {
	const { api } = useSession()
	const { cache, mutate: mutateKey } = useSWRConfig()
	const parameters = input as UrlParameters | null
	const key = parameters && getPagedKey(buildUrl(path, parameters))
	const [loadingCursor, setLoadingCursor] = useState<string>()
	const getCacheState = () => (key === null ? undefined : cache.get(key))
	const getCachedPages = (): PageOf<P>[] => getCacheState()?.data ?? []

	function fetchPage(cursor: string | null | undefined): Promise<PageOf<P>> {
		return api.getUrl(buildUrl(path, { ...parameters, query: { ...parameters?.query, cursor } }))
	}

	async function fetchLoadedPages(): Promise<PageOf<P>[]> {
		const countItems = (pages: Page[]) =>
			flattenPages<ItemOf<P>>(pages).filter((item) => !isExtraItem?.(item)).length
		const previousCount = countItems(getCachedPages())
		const pages: PageOf<P>[] = []
		do pages.push(await fetchPage(getNextCursor(pages)))
		while (getNextCursor(pages) && countItems(pages) < previousCount)
		return pages
	}

	async function loadNextPage(): Promise<void> {
		const cursor = getNextCursor(getCachedPages())
		if (!cursor || cursor === loadingCursor) return
		setLoadingCursor(cursor)
		// After a failure `hasMore` stays true, so the list offers "Show more" again.
		const page = await fetchPage(cursor).catch(() => undefined)
		if (page && getNextCursor(getCachedPages()) === cursor) {
			// SWR discards a refetch that is in flight during a mutation, so it is started again.
			const revalidate = !!getCacheState()?.isValidating
			await mutateKey(key, [...getCachedPages(), page], { revalidate })
		}
		setLoadingCursor((current) => (current === cursor ? undefined : current))
	}

	const { data, error, mutate } = useSWR(key, fetchLoadedPages, {
		keepPreviousData,
		revalidateOnMount,
	})
	// After a failure, `keepPreviousData` would show another key's items as this key's.
	const isUnavailable = isRefusal(error) || (!!error && getCachedPages().length === 0)
	const pages = isUnavailable ? undefined : data
	const items = useMemo(() => pages && flattenPages<ItemOf<P>>(pages), [pages])
	const nextCursor = pages && getNextCursor(pages)
	const refresh = useCallback(() => mutate(), [mutate])
	useInvalidation(key, refresh)

	return {
		data: items,
		firstPage: pages?.[0],
		error,
		refresh,
		mutate,
		hasMore: !!nextCursor,
		isLoadingMore: !!nextCursor && nextCursor === loadingCursor,
		loadMore: () => void loadNextPage(),
	}
}

function flattenPages<Item>(pages: Page[]): Item[] {
	return pages.flatMap((page) => page.items as Item[])
}

function getNextCursor(pages: Page[]): string | null | undefined {
	return pages.at(-1)?.nextCursor
}
