import type { Ref } from "react"
import { StyleSheet, useWindowDimensions, type TextInput } from "react-native"
import { radius, sizes, spacing, typography } from "../../helpers/theme"
import { MAX_LENGTHS } from "../../helpers/validation"
import { useComposer } from "../../hooks/useComposer"
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout"
import { useQueuedAnnouncement } from "../../hooks/useQueuedAnnouncement"
import { useServerAction } from "../../hooks/useServerAction"
import { useSession } from "../../hooks/useSession"
import type { QueueItemOf } from "../../hooks/useUploadQueue"
import { Icon } from "../ui/Icon"
import { IconButton } from "../ui/IconButton"
import { Column, Row } from "../ui/Stack"
import { Text } from "../ui/Text"
import { TextField } from "../ui/TextField"

const LABEL = "Write a kind comment"
const MAX_INPUT_HEIGHT = 120
const INPUT_PADDING = sizes.input - typography.body.lineHeight

interface CommentBarProps {
	postId: string
	/** The unsent comment being edited. Key the bar by its id. */
	editedItem: QueueItemOf<"createComment"> | undefined
	inputRef: Ref<TextInput>
	/** The edit of `editedItem` was sent or cancelled. */
	onEditEnd(): void
}

export function CommentBar({ postId, editedItem, inputRef, onEditEnd }: CommentBarProps) {
	const isCompact = useIsCompactLayout()
	const { fontScale } = useWindowDimensions()
	const { queue } = useSession()
	const { runAction } = useServerAction()
	const announceQueued = useQueuedAnnouncement()
	const { draft, trimmedText, textError, updateDraft, clearDraft, submitWrite } = useComposer({
		draftKey: `comment:${editedItem?.id ?? postId}`,
		maxLength: MAX_LENGTHS.comment,
		defaultDraft: editedItem && { text: editedItem.write.text, attachment: null },
		replacedItemId: editedItem?.id,
	})
	// An empty field is one line high. On Android, `numberOfLines` cannot be unset again.
	const maxHeight = draft.text
		? MAX_INPUT_HEIGHT
		: INPUT_PADDING + typography.body.lineHeight * Math.min(fontScale, 2)

	async function sendComment(): Promise<void> {
		if (!(await submitWrite({ type: "createComment", postId, text: trimmedText }))) return
		announceQueued("comment")
		if (editedItem) onEditEnd()
	}

	function cancelEdit(): void {
		// Editing set the comment aside. One that had failed keeps its reason and waits for Retry.
		if (editedItem?.failureMessage === null) void runAction(() => queue.retry(editedItem.id))
		clearDraft()
		onEditEnd()
	}

	return (
		<Column>
			{editedItem && (
				<Row style={styles.editHeading}>
					<Icon name="create" size={16} color="textMuted" isInline />
					<Text
						variant="small"
						weight="extraBold"
						color="textMuted"
						maxFontSizeMultiplier={1.4}
						style={styles.editLabel}
					>
						Editing your comment
					</Text>
					<IconButton icon="close" label="Cancel editing" color="textMuted" onPress={cancelEdit} />
				</Row>
			)}
			<Row align="flex-start">
				<Column fill>
					<TextField
						ref={inputRef}
						label={LABEL}
						isLabelHidden
						placeholder={isCompact ? "Comment…" : LABEL}
						value={draft.text}
						onChangeText={(text) => updateDraft({ text })}
						error={textError}
						characterLimit={MAX_LENGTHS.comment}
						multiline
						autoFocus={!!editedItem}
						outlineStyle={styles.outline}
						contentStyle={[styles.input, { maxHeight }]}
					/>
				</Column>
				<IconButton
					icon="arrow-up"
					label="Send comment"
					variant="primary"
					disabled={!trimmedText || !!textError}
					onPress={sendComment}
					style={styles.sendButton}
				/>
			</Row>
		</Column>
	)
}

const styles = StyleSheet.create({
	editHeading: { marginTop: -spacing.sm },
	editLabel: { flex: 1 },
	outline: { borderRadius: radius.card },
	input: { minHeight: sizes.input, paddingTop: 14 },
	sendButton: { width: sizes.input, height: sizes.input },
})
