import { openFromTab } from "../actions"
import type { Scenario } from "../scenario"

export const libraryScenarios: Scenario[] = [
	{
		name: "media",
		user: "maya",
		states: ["loading", "empty", "error", "long"],
		requestPattern: /^\/media-items/,
		open: openFromTab("Media"),
	},
	{
		name: "media-technical",
		user: "maya",
		async open(page) {
			await openFromTab("Media")(page)
			await openFromTab("Technical content")(page)
		},
	},
	{ name: "media-item", user: "maya", states: ["long"], open: openFromTab("Media", "Play ") },
]
