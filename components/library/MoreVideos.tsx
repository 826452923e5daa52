import { usePagedQuery } from "../../hooks/useApiQuery"
import type { Schemas } from "../../types/records"
import { SectionHeader } from "../ui/SectionHeader"
import { MediaItemCard } from "./MediaItemCard"

const MAX_ITEM_COUNT = 4

/** Other videos of `item`'s section, those of its value first. Renders nothing without any. */
export function MoreVideos({ item }: { item: Schemas["MediaItemRecord"] }) {
	// The library's own read, so it is usually in the cache.
	const { data = [] } = usePagedQuery("/media-items", {
		query: { section: item.section, published: true },
	})
	const hasSameValue = ({ valueId }: typeof item) => Number(valueId === item.valueId)
	const otherItems = data
		.filter(({ id }) => id !== item.id)
		.sort((first, second) => hasSameValue(second) - hasSameValue(first))
		.slice(0, MAX_ITEM_COUNT)
	if (otherItems.length === 0) return null
	return (
		<>
			<SectionHeader title="More to watch" />
			{otherItems.map((otherItem) => (
				<MediaItemCard key={otherItem.id} item={otherItem} />
			))}
		</>
	)
}
