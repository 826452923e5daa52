import { useEffect } from "react"
import { getMediaSource } from "../services/api/media"
import type { Media } from "../types/records"
import { useServices } from "./useAppRuntime"
import { useSession } from "./useSession"

/** Caches the thumbnail that a later `MediaView` of `media` shows. */
export function usePrefetchMedia(media: Media | null | undefined): void {
	const { prefetchImage } = useServices()
	const { api } = useSession()
	const mediaKey = media?.mediaKey
	useEffect(() => {
		if (mediaKey) void prefetchImage(getMediaSource(api, mediaKey, "thumbnail"))
	}, [api, mediaKey, prefetchImage])
}
