import type { Ref } from "react"
import { StyleSheet, type TextInput } from "react-native"
import { sizes } from "../../helpers/theme"
import { MAX_LENGTHS } from "../../helpers/validation"
import { useComposer } from "../../hooks/useComposer"
import type { QueueItemOf } from "../../hooks/useUploadQueue"
import { IconButton } from "../ui/IconButton"
import { Column, Row } from "../ui/Stack"
import { TextField } from "../ui/TextField"

const MAX_INPUT_HEIGHT = 120

interface CommentBarProps {
	postId: string
	/** The unsent comment being edited. Key the bar by its id. */
	editedItem: QueueItemOf<"createComment"> | undefined
	inputRef: Ref<TextInput>
	onSent(): void
}

export function CommentBar({ postId, editedItem, inputRef, onSent }: CommentBarProps) {
	const { draft, trimmedText, textError, updateDraft, submitWrite } = useComposer({
		draftKey: `comment:${editedItem?.id ?? postId}`,
		maxLength: MAX_LENGTHS.comment,
		defaultDraft: editedItem && { text: editedItem.write.text, attachment: null },
		replacedItemId: editedItem?.id,
	})

	async function sendComment(): Promise<void> {
		if (await submitWrite({ type: "createComment", postId, text: trimmedText })) onSent()
	}

	return (
		<Row align="flex-start">
			<Column fill>
				<TextField
					ref={inputRef}
					label="Write a kind comment"
					value={draft.text}
					onChangeText={(text) => updateDraft({ text })}
					error={textError}
					characterLimit={MAX_LENGTHS.comment}
					multiline
					autoFocus={!!editedItem}
					contentStyle={styles.input}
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
	)
}

const styles = StyleSheet.create({
	input: { minHeight: sizes.touchTarget, maxHeight: MAX_INPUT_HEIGHT },
	sendButton: { marginTop: 10 },
})
