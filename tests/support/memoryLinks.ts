import type { Links } from "../../services/types"

interface MemoryLinks extends Links {
	/** Before the app starts, this sets the launch URL. */
	openUrl(url: string): void
}

export function createMemoryLinks(): MemoryLinks {
	const listeners = new Set<(url: string) => void>()
	let launchUrl: string | undefined
	return {
		openUrl(url) {
			if (listeners.size === 0) launchUrl = url
			listeners.forEach((listener) => listener(url))
		},
		subscribe(listener) {
			listeners.add(listener)
			if (launchUrl) listener(launchUrl)
			launchUrl = undefined
			return () => listeners.delete(listener)
		},
	}
}
