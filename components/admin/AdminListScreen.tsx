import type { FlashListRef } from "@shopify/flash-list"
import { useEffect, useRef, type ReactElement, type ReactNode } from "react"
import type { PagedQuery, Query } from "../../hooks/useApiQuery"
import { DetailScreen } from "../layout/DetailScreen"
import { Toolbar } from "../layout/TabScreen"
import { Button } from "../ui/Button"
import type { EmptyStateProps } from "../ui/EmptyState"
import { List } from "../ui/List"
import { QueryContent } from "../ui/QueryContent"
import { SearchField } from "../ui/SearchField"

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
	listHeader,
	empty,
	createAction,
}: AdminListScreenProps<Item>) {
	const listRef = useRef<FlashListRef<Item>>(null)
	const clearAction = { label: "Show everything", onPress: () => search.onChange("") }

	useEffect(() => {
		listRef.current?.scrollToOffset({ offset: 0, animated: false })
	}, [search.value, filterId])

	return (
		<DetailScreen
			title={title}
			headerRight={headerRight}
			footer={createAction && <Button icon="add" {...createAction} />}
		>
			<Toolbar>
				<SearchField {...search} />
				{filters}
			</Toolbar>
			<QueryContent query={query} skeleton="rows">
				{() => (
					<List
						ref={listRef}
						query={query}
						data={items}
						keyExtractor={({ id }) => id}
						header={listHeader}
						empty={search.value.trim() ? { ...NO_MATCH, action: clearAction } : empty}
						renderItem={({ item, index }) => renderItem(item, index)}
					/>
				)}
			</QueryContent>
		</DetailScreen>
	)
}
