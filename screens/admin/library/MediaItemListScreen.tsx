import { useState } from "react"
import { StyleSheet } from "react-native"
import { AdminListScreen } from "../../../components/admin/AdminListScreen"
import { AdminRow } from "../../../components/admin/AdminRow"
import { MediaThumbnail } from "../../../components/media/MediaThumbnail"
import { Badge } from "../../../components/ui/Badge"
import { FilterChips } from "../../../components/ui/FilterChips"
import { LIBRARY_SECTIONS } from "../../../helpers/content"
import { usePagedQuery } from "../../../hooks/useApiQuery"
import { useDebouncedValue } from "../../../hooks/useDebouncedValue"
import type { ScreenProps } from "../../../types/navigation"

const FILTERS = [
	{ id: "drafts", name: "Drafts", query: { published: false } },
	...LIBRARY_SECTIONS.map(({ value, label }) => ({
		id: value,
		name: label,
		query: { section: value },
	})),
]

export function MediaItemListScreen({ navigation }: ScreenProps<"MediaItemList">) {
	const [search, setSearch] = useState("")
	const [filterId, setFilterId] = useState<string>()
	const debouncedSearch = useDebouncedValue(search.trim())
	const filter = FILTERS.find(({ id }) => id === filterId)
	const query = usePagedQuery("/media-items", {
		query: { ...filter?.query, search: debouncedSearch },
	})
	return (
		<AdminListScreen
			title="Media"
			search={{ label: "Search media", value: search, onChange: setSearch }}
			filters={<FilterChips options={FILTERS} selectedId={filterId} onSelect={setFilterId} />}
			filterId={filterId}
			query={query}
			items={query.data}
			renderItem={({ id, title, section, value, video, publishedAt }) => (
				<AdminRow
					title={title}
					subtitle={section === "value" ? "Value video" : "Technical"}
					detail={value?.name}
					leading={<MediaThumbnail media={video} style={styles.thumbnail} />}
					badge={!publishedAt && <Badge label="Draft" accent="amber" />}
					onPress={() => navigation.navigate("MediaItemForm", { itemId: id })}
				/>
			)}
			empty={{
				icon: "play",
				accent: "violet",
				title: filterId === "drafts" ? "No drafts" : "No videos yet",
				message: "Published videos show in everyone’s Media tab.",
			}}
			createAction={{ label: "New video", onPress: () => navigation.navigate("MediaItemForm", {}) }}
		/>
	)
}

const styles = StyleSheet.create({ thumbnail: { width: 84, height: 60 } })
