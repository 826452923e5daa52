import { useState } from "react"
import { LIBRARY_SECTIONS } from "../../helpers/content"
import type { LibrarySection } from "../../helpers/contentSchemas"
import { useApiQuery, usePagedQuery } from "../../hooks/useApiQuery"
import { useRefreshOnReturn } from "../../hooks/useRefreshOnReturn"
import { Toolbar } from "../layout/TabScreen"
import { FilterChips } from "../ui/FilterChips"
import { List } from "../ui/List"
import { QueryContent } from "../ui/QueryContent"
import { SegmentedControl } from "../ui/SegmentedControl"
import { MediaItemCard } from "./MediaItemCard"

interface LibraryFilter {
	section: LibrarySection
	valueId?: string
}

/** The published videos, newest first. */
export function MediaLibrary() {
	const [{ section, valueId }, setFilter] = useState<LibraryFilter>({ section: "value" })
	const query = usePagedQuery("/media-items", { query: { section, valueId, published: true } })
	// The chips have their own read, so that they stay on screen while a filtered list loads.
	const chipsQuery = useApiQuery("/media-items", { query: { section, published: true, limit: 1 } })
	useRefreshOnReturn(() => Promise.all([query.refresh(), chipsQuery.refresh()]))
	return (
		<>
			<Toolbar>
				<SegmentedControl
					segments={LIBRARY_SECTIONS}
					value={section}
					onChange={(nextSection) => setFilter({ section: nextSection })}
				/>
				<FilterChips
					options={chipsQuery.data?.values ?? []}
					selectedId={valueId}
					onSelect={(id) => setFilter({ section, valueId: id })}
				/>
			</Toolbar>
			<QueryContent query={query} skeleton="library">
				{(items) => (
					<List
						key={`${section}/${valueId}`}
						query={{
							...query,
							refresh: () => Promise.all([query.refresh(), chipsQuery.refresh()]),
						}}
						data={items}
						keyExtractor={({ id }) => id}
						getItemType={(_item, index) => (index === 0 ? "featured" : "compact")}
						renderItem={({ item, index }) => <MediaItemCard item={item} isFeatured={index === 0} />}
						empty={{
							icon: "play",
							accent: "violet",
							title: "No media published yet.",
							message: "New videos from your school will show up here.",
						}}
					/>
				)}
			</QueryContent>
		</>
	)
}
