import type { FlashListRef } from "@shopify/flash-list"
import { useEffect, useRef, type ReactElement } from "react"
import { StyleSheet } from "react-native"
import { useKeyboardState } from "react-native-keyboard-controller"
import { spacing } from "../../helpers/theme"
import type { ActiveClass } from "../../hooks/useActiveClass"
import { useAnnouncement } from "../../hooks/useAnnouncement"
import type { PagedQuery } from "../../hooks/useApiQuery"
import { useComments, type CommentRow } from "../../hooks/useComments"
import { useIsOnline } from "../../hooks/useSession"
import { Button } from "../ui/Button"
import { IconTile } from "../ui/IconTile"
import { List } from "../ui/List"
import { SectionHeader } from "../ui/SectionHeader"
import { SkeletonCard } from "../ui/Skeleton"
import { Column } from "../ui/Stack"
import { Text } from "../ui/Text"
import { CommentItem, UnsentCommentItem } from "./CommentItem"

/** Keeps the list, and the post in its header, mounted while the thread has no comment to show. */
const STATUS_ROW = { id: "status" }

type ThreadRow = CommentRow | typeof STATUS_ROW

interface CommentThreadProps {
	postId: string
	schoolClass: ActiveClass | undefined
	postCard: ReactElement
	refreshPost(): Promise<unknown>
}

export function CommentThread({ postId, schoolClass, postCard, refreshPost }: CommentThreadProps) {
	const { query, rows } = useComments(postId)
	const listRef = useRef<FlashListRef<ThreadRow>>(null)
	// The keyboard and the comment bar cover the end of the list instead of shrinking it.
	const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0))

	const lastRow = rows.at(-1)
	const unsentRowId = lastRow && "queueItem" in lastRow ? lastRow.id : undefined
	useEffect(() => {
		if (unsentRowId) listRef.current?.scrollToEnd({ animated: false })
	}, [unsentRowId])

	function renderRow({ item: row }: { item: ThreadRow }) {
		if ("comment" in row) return <CommentItem comment={row.comment} schoolClass={schoolClass} />
		if ("queueItem" in row) return <UnsentCommentItem item={row.queueItem} />
		return <ThreadStatus query={query} />
	}

	return (
		<List<ThreadRow>
			ref={listRef}
			query={{ ...query, refresh: () => Promise.all([query.refresh(), refreshPost()]) }}
			data={query.data && rows.length > 0 ? rows : [STATUS_ROW, ...rows]}
			keyExtractor={({ id }) => id}
			renderItem={renderRow}
			header={
				<Column gap="md">
					{postCard}
					<SectionHeader title="Comments" />
				</Column>
			}
			contentContainerStyle={{ padding: spacing.md, paddingBottom: spacing.md + keyboardHeight }}
		/>
	)
}

function ThreadStatus({ query }: { query: PagedQuery<unknown> }) {
	const isOnline = useIsOnline()
	const isLoading = !query.data && !query.error && isOnline
	const failure = isOnline
		? "The comments didn’t load."
		: "Connect to the internet to see the comments."
	useAnnouncement(isLoading || query.data ? undefined : failure)
	if (isLoading) {
		return (
			<Column accessible role="progressbar" aria-label="Loading" gap="sm">
				<SkeletonCard />
				<SkeletonCard />
			</Column>
		)
	}
	return (
		<Column align="center" gap="xs" style={styles.status}>
			<IconTile
				icon={query.data ? "chatbubble-ellipses" : "rainy"}
				accent={query.data ? "rose" : "amber"}
				size={52}
			/>
			<Text color="textMuted" align="center">
				{query.data ? "No comments yet." : failure}
			</Text>
			{!query.data && (
				<Button label="Retry" icon="refresh" variant="text" onPress={query.refresh} />
			)}
		</Column>
	)
}

const styles = StyleSheet.create({ status: { padding: spacing.md } })
