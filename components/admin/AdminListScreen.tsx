import type { FlashListRef } from "@shopify/flash-list"
import { useEffect, useRef, type ReactElement, type ReactNode } from "react"
import { View } from "react-native"
import { useAnnouncement } from "../../hooks/useAnnouncement"
import type { PagedQuery, Query } from "../../hooks/useApiQuery"
import { useKeyboardOverlap } from "../../hooks/useKeyboardOverlap"
import { DetailScreen } from "../layout/DetailScreen"
import { Toolbar } from "../layout/TabScreen"
import { Button } from "../ui/Button"
import type { EmptyStateProps } from "../ui/EmptyState"
import { List } from "../ui/List"
import { QueryContent } from "../ui/QueryContent"
import { SearchField } from "../ui/SearchField"
import { GroupedList } from "./GroupedList"

const NO_MATCH: EmptyStateProps = {
	icon: "search",
	accent: "neutral",
	title: "Nothing matches",
	message: "Try another search.",
}

interface AdminListScreenProps<Item> {
	title: string
	headerRight?: ReactNode
	search: { label: string; value: string; onChange: (search: string) => void }
	/** Chips or a segmented control under the search field. */
	filters?: ReactNode
	/** The selected filter. Like a new search, a change scrolls back to the first row. */
	filterId?: string
	/** Supplies the loading and error states, refreshing and paging. */
	query: Query<unknown> | PagedQuery<unknown>
	/** The rows to show, already searched and filtered. */
	items: Item[] | undefined
	renderItem: (item: Item, index: number) => ReactElement
	/** Puts all rows in one card, so `renderItem` must not draw its own. */
	isGrouped?: boolean
	listHeader?: ReactElement
	/** Shown when there are no rows and no search. */
	empty: EmptyStateProps
	createAction?: { label: string; onPress: () => void }
}

export function AdminListScreen<Item extends { id: string }>({
	title,
	headerRight,
	search,
	filters,
	filterId,
	query,
	items,
	renderItem,
	isGrouped,
	listHeader,
	empty,
	createAction,
}: AdminListScreenProps<Item>) {
	const listRef = useRef<FlashListRef<Item>>(null)
	const isSearching = search.value.trim() !== ""
	const keyboardOverlap = useKeyboardOverlap()
	const ListComponent = isGrouped ? GroupedList : List

	useAnnouncement(isSearching && items?.length === 0 ? NO_MATCH.title : undefined)

	useEffect(() => {
		listRef.current?.scrollToOffset({ offset: 0, animated: false })
	}, [search.value, filterId])

	return (
		<DetailScreen
			title={title}
			headerRight={headerRight}
			footer={keyboardOverlap === 0 && createAction && <Button icon="add" {...createAction} />}
		>
			<Toolbar>
				<SearchField {...search} />
				{filters}
			</Toolbar>
			<QueryContent query={query} skeleton={isGrouped ? "group" : "rows"}>
				{() => (
					<ListComponent
						ref={listRef}
						query={query}
						data={items}
						keyExtractor={({ id }) => id}
						header={listHeader}
						empty={isSearching ? NO_MATCH : empty}
						renderItem={({ item, index }) => renderItem(item, index)}
					/>
				)}
			</QueryContent>
			<View style={{ height: keyboardOverlap }} />
		</DetailScreen>
	)
}
