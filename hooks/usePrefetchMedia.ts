import { Image } from "expo-image"
import { useEffect } from "react"
import { getMediaSource } from "../services/api/media"
import type { Media } from "../types/records"
import { useSession } from "./useSession"

/** Caches the thumbnail that a later `MediaView` of `media` shows. */
export function usePrefetchMedia(media: Media | null | undefined): void {
	const { api } = useSession()
	const mediaKey = media?.mediaKey
	useEffect(() => {
		if (!mediaKey) return
		const { uri, headers } = getMediaSource(api, mediaKey, "thumbnail")
		// A failure resolves with false, and the view then requests the image itself.
		void Image.prefetch(uri, { headers })
	}, [api, mediaKey])
}
