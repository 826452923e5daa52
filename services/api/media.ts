import type { AuthorizedSource } from "../types"
import type { ApiClient } from "./client"

export function getMediaSource(
	api: ApiClient,
	mediaKey: string,
	rendition: "thumbnail" | "original",
): AuthorizedSource {
	return api.getSource(`/media/${mediaKey}${rendition === "thumbnail" ? "/thumbnail" : ""}`)
}
