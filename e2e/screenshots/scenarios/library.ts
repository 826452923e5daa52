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
	{ name: "media-item", user: "maya", states: ["long"], open: openFromTab("Media", "Play ") },
]
