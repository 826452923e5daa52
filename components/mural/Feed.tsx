import { useNavigation, useScrollToTop } from "@react-navigation/native"
import type { FlashListRef, ViewToken } from "@shopify/flash-list"
import { useEffect, useRef } from "react"
import { getMediaId } from "../../helpers/media"
import { getAttachment } from "../../helpers/writes"
import type { ActiveClass } from "../../hooks/useActiveClass"
import { stopPlayback } from "../../hooks/useExclusivePlayback"
import { useFeed, type FeedRow } from "../../hooks/useFeed"
import { Toolbar } from "../layout/TabScreen"
import type { EmptyStateProps } from "../ui/EmptyState"
import { List } from "../ui/List"
import { Notice } from "../ui/Notice"
import { QueryContent } from "../ui/QueryContent"
import { Column } from "../ui/Stack"
import { ComposeBar } from "./ComposeBar"
import { NewPostsPill } from "./NewPostsPill"
import { PinnedStrip } from "./PinnedStrip"
import { PostCard } from "./PostCard"
import { UnsentPostCard } from "./UnsentPostCard"

/** Up to this scroll offset the reader counts as being at the top. */
const TOP_OFFSET = 48

function renderRow({ item: row }: { item: FeedRow }) {
	return "post" in row ? <PostCard post={row.post} /> : <UnsentPostCard item={row.queueItem} />
}

/** Rows of one type have the same views, so the list recycles them cheaply. */
function getRowType(row: FeedRow): string {
	return "post" in row ? `${row.post.kind}:${row.post.mediaType}` : "unsent"
}

export function Feed({ schoolClass }: { schoolClass: ActiveClass }) {
	const { id: classId, archived, isMuted } = schoolClass
	const navigation = useNavigation()
	const { query, rows, pinnedPosts, withheldCount, isScrolled, setIsScrolled } = useFeed(classId)
	const listRef = useRef<FlashListRef<FeedRow>>(null)
	useScrollToTop(listRef)

	// The user's own new post is brought into view.
	const [firstRow] = rows
	const unsentRowId = firstRow && "queueItem" in firstRow ? firstRow.id : undefined
	useEffect(() => {
		if (unsentRowId) listRef.current?.scrollToOffset({ offset: 0, animated: false })
	}, [unsentRowId])

	// Inserting the new rows would cancel an animated scroll.
	function showNewPosts(): void {
		listRef.current?.scrollToOffset({ offset: 0, animated: false })
		setIsScrolled(false)
	}

	// A row that leaves the viewport stays mounted until the list reuses it, and would keep playing.
	function stopHiddenVideos({ changed }: { changed: ViewToken<FeedRow | undefined>[] }): void {
		if (!navigation.isFocused()) return
		for (const { item: row, isViewable } of changed) {
			const media = row && ("post" in row ? row.post.media : getAttachment(row.queueItem.write))
			if (media && !isViewable) stopPlayback(getMediaId(media))
		}
	}

	if (!query.data && rows.length === 0) {
		return (
			<>
				<Toolbar>
					<ComposeBar schoolClass={schoolClass} />
				</Toolbar>
				<QueryContent query={query} skeleton="cards">
					{() => null}
				</QueryContent>
			</>
		)
	}

	const writeAction: EmptyStateProps["action"] = {
		label: "Write a post",
		icon: "create-outline",
		onPress: () => navigation.navigate("Compose", { classId }),
	}
	const header = (
		<Column gap="sm">
			<ComposeBar schoolClass={schoolClass} />
			{pinnedPosts.length > 0 && <PinnedStrip posts={pinnedPosts} />}
			{!query.data && <Notice message="Your class’s posts haven’t loaded yet." />}
		</Column>
	)
	return (
		<Column fill>
			<List
				ref={listRef}
				testID="feed"
				query={query}
				data={rows}
				keyExtractor={({ id }) => id}
				getItemType={getRowType}
				renderItem={renderRow}
				header={header}
				empty={{
					icon: "chatbubbles",
					title: archived ? "This class has no posts." : "No posts yet — start the conversation.",
					action: archived || isMuted ? undefined : writeAction,
				}}
				// A post that is edited or removed above the reader must not move the list either.
				maintainVisibleContentPosition={{ disabled: !isScrolled }}
				onViewableItemsChanged={stopHiddenVideos}
				onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > TOP_OFFSET)}
			/>
			{withheldCount > 0 && <NewPostsPill onPress={showNewPosts} />}
		</Column>
	)
}
