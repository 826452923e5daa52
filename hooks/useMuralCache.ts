import { useMemo } from "react"
import { useSWRConfig } from "swr"
import { createMuralCache, type MuralCache } from "../store/muralCache"

export function useMuralCache(): MuralCache {
	const { cache, mutate } = useSWRConfig()
	return useMemo(() => createMuralCache(cache, mutate), [cache, mutate])
}
