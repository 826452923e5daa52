import { useState } from "react"
import type { Media } from "../types/records"
import { useIsOnline } from "./useSession"

type ProofStatus = "loading" | "available" | "unavailable"

/** Whether the teacher can see `media`. A photo must have loaded, and a video needs a connection. */
export function useProofStatus(media: Media | null): {
	proofStatus: ProofStatus
	onPhotoLoadEnd(hasLoaded: boolean): void
} {
	const isOnline = useIsOnline()
	const [photoStatus, setPhotoStatus] = useState<ProofStatus>("loading")

	function getProofStatus(): ProofStatus {
		if (!media) return "available"
		if (media.mediaType === "photo") return photoStatus
		return isOnline ? "available" : "unavailable"
	}

	return {
		proofStatus: getProofStatus(),
		onPhotoLoadEnd: (hasLoaded) => setPhotoStatus(hasLoaded ? "available" : "unavailable"),
	}
}
