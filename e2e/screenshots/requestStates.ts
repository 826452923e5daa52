import type { Route } from "@playwright/test"
import type { State } from "./scenario"

function removeListItems(body: unknown): unknown {
	return JSON.parse(JSON.stringify(body), (key, value) => {
		if (key === "nextCursor") return null
		if (key === "unreadCount") return 0
		return Array.isArray(value) ? [] : value
	})
}

/** How each state answers the requests that match a scenario's `requestPattern`. */
export const ROUTE_HANDLERS: Partial<Record<State, (route: Route) => Promise<void>>> = {
	// The request is never answered.
	loading: async () => undefined,
	error: (route) => route.abort(),
	async empty(route) {
		const response = await route.fetch()
		await route.fulfill({ response, json: removeListItems(await response.json()) })
	},
}
