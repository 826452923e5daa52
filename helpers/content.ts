import type { Schemas } from "../types/records"
import type { LibrarySection } from "./contentSchemas"
import { formatCount } from "./text"

/** The reads that embed or count a value, mission or patch. */
export const JOURNEY_URLS = [
	"/values",
	"/missions",
	"/patches",
	"/lessons",
	"/media-items",
	"/classes/",
	"/submissions",
	"/me",
]

export const LIBRARY_SECTIONS: { value: LibrarySection; label: string }[] = [
	{ value: "value", label: "Value videos" },
	{ value: "technical", label: "Technical content" },
]

export function describeCopyResult({ createdCount, skippedCount }: Schemas["CopyResult"]): string {
	const createdText = `${formatCount(createdCount, "lesson")} added`
	if (skippedCount === 0) return createdText
	return `${createdText}. ${formatCount(skippedCount, "was", "were")} already there.`
}

/** Removes `item` from `items`, or appends it if it is absent. */
export function toggleItem<Item>(items: Item[], item: Item): Item[] {
	return items.includes(item) ? items.filter((other) => other !== item) : [...items, item]
}
