import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list"
import type { ReactElement, Ref } from "react"
import { ScrollView, StyleSheet, View } from "react-native"
import { spacing } from "../../helpers/theme"
import type { PagedQuery, Query } from "../../hooks/useApiQuery"
import { useRefreshControl } from "../../hooks/useRefreshControl"
import { Button } from "./Button"
import { EmptyState, type EmptyStateProps } from "./EmptyState"
import { ListCell } from "./ListCell"

interface ListProps<Item> extends FlashListProps<Item> {
	/** Supplies pull to refresh, and endless paging if it is a paged query. */
	query: Pick<Query<unknown>, "refresh"> | PagedQuery<unknown>
	header?: ReactElement
	/** Omit it only for a list that always has a row. */
	empty?: EmptyStateProps
	ref?: Ref<FlashListRef<Item>>
}

function Separator() {
	return <View style={styles.separator} />
}

/** A recycling list of cards with the screen's gutters. Keep a search field outside it. */
export function List<Item>({ query, header, empty, ...props }: ListProps<Item>) {
	const refreshControl = useRefreshControl(query.refresh)
	const paging = "loadMore" in query && query.hasMore ? query : undefined
	if (empty && props.data?.length === 0 && !paging) {
		return (
			<ScrollView
				refreshControl={refreshControl}
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={[styles.content, styles.emptyContent]}
			>
				{header}
				<EmptyState {...empty} />
			</ScrollView>
		)
	}
	return (
		<FlashList
			refreshControl={refreshControl}
			keyboardShouldPersistTaps="handled"
			keyboardDismissMode="on-drag"
			// FlashList's default would scroll past rows that are inserted at the top.
			maintainVisibleContentPosition={{ disabled: true }}
			contentContainerStyle={styles.content}
			CellRendererComponent={ListCell}
			ItemSeparatorComponent={Separator}
			ListHeaderComponent={header}
			ListHeaderComponentStyle={styles.header}
			onEndReached={paging?.loadMore}
			onEndReachedThreshold={2}
			ListFooterComponent={
				paging && (
					<Button
						label="Show more"
						variant="text"
						isLoading={paging.isLoadingMore}
						onPress={paging.loadMore}
					/>
				)
			}
			{...props}
		/>
	)
}

const styles = StyleSheet.create({
	content: { padding: spacing.md },
	emptyContent: { flexGrow: 1 },
	header: { paddingBottom: spacing.sm },
	separator: { height: spacing.sm },
})
