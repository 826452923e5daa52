import type { Links } from "../../services/types"

/** `?link=URL` stands in for the launch URL. It is removed once read, so a reload has none. */
export const browserLinks: Links = {
	subscribe(listener) {
		const pageUrl = new URL(location.href)
		const launchUrl = pageUrl.searchParams.get("link")
		if (launchUrl) {
			pageUrl.searchParams.delete("link")
			history.replaceState(null, "", pageUrl)
			listener(launchUrl)
		}
		return () => undefined
	},
}
