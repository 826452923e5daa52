import { useNavigation } from "@react-navigation/native"
import { useEffect, useEffectEvent, useState } from "react"
import { StyleSheet } from "react-native"
import { formatClassName } from "../../helpers/text"
import { MAX_LENGTHS } from "../../helpers/validation"
import { useClass } from "../../hooks/useActiveClass"
import { useComposer } from "../../hooks/useComposer"
import { useMediaPicker } from "../../hooks/useMediaPicker"
import { useConfirm } from "../../hooks/useOverlays"
import type { DisplayedPost } from "../../hooks/usePost"
import { useProfile } from "../../hooks/useProfile"
import { useQueuedAnnouncement } from "../../hooks/useQueuedAnnouncement"
import { useUserSelector } from "../../hooks/useSession"
import type { Draft, DraftKey } from "../../types/drafts"
import type { RootParams } from "../../types/navigation"
import { DetailScreen } from "../layout/DetailScreen"
import { AttachmentField } from "../media/AttachmentField"
import { Avatar } from "../ui/Avatar"
import { Button } from "../ui/Button"
import { Card } from "../ui/Card"
import { IconButton } from "../ui/IconButton"
import { Notice } from "../ui/Notice"
import { ScrollContent } from "../ui/ScrollContent"
import { Row } from "../ui/Stack"
import { Text } from "../ui/Text"
import { TextField } from "../ui/TextField"
import { MutedNotice } from "./MutedNotice"

type PostFormProps = RootParams["Compose"] & {
	draftKey: DraftKey
	defaultDraft: Draft
	/** The media that the edited post has now. */
	currentMedia: DisplayedPost["media"]
	initiallyRemovesMedia: boolean
}

/** Writes a new post, or edits the post `postId`. */
export function PostForm(props: PostFormProps) {
	const { classId, postId, queueItemId, source, draftKey, defaultDraft, currentMedia } = props
	const navigation = useNavigation()
	const profile = useProfile()
	const confirm = useConfirm()
	const announceQueued = useQueuedAnnouncement()
	const schoolClass = useClass(classId)
	const hasDraft = useUserSelector(({ drafts }) => draftKey in drafts)
	const [removesMedia, setRemovesMedia] = useState(props.initiallyRemovesMedia)
	const { draft, trimmedText, textError, updateDraft, clearDraft, submitWrite } = useComposer({
		draftKey,
		maxLength: MAX_LENGTHS.post,
		defaultDraft,
		replacedItemId: queueItemId,
	})
	const picker = useMediaPicker({
		mediaTypes: ["photo", "video"],
		recoveryDraft: { key: draftKey, defaultDraft },
		onPicked: (attachment) => updateDraft({ attachment }),
	})
	const openSource = useEffectEvent(() => source && picker.pickMedia(source))
	useEffect(() => void openSource(), [])

	const media = draft.attachment ?? (removesMedia ? null : currentMedia)
	const isWritable = !!schoolClass && !schoolClass.archived && !schoolClass.isMuted
	const canSubmit = isWritable && !textError && !picker.isPreparing && (!!trimmedText || !!media)

	function removeMedia(): void {
		setRemovesMedia(true)
		updateDraft({ attachment: null })
	}

	async function discardDraft(): Promise<void> {
		const isConfirmed = await confirm({
			title: postId || queueItemId ? "Discard your changes?" : "Discard this draft?",
			confirmLabel: "Discard",
			cancelLabel: "Keep writing",
			isDestructive: true,
		})
		if (!isConfirmed) return
		picker.cancelPick()
		clearDraft()
		navigation.goBack()
	}

	async function submitPost(): Promise<void> {
		const content = { classId, text: trimmedText, attachment: draft.attachment }
		const isQueued = await submitWrite(
			postId
				? { type: "editPost", postId, removesMedia, ...content }
				: { type: "createPost", ...content },
		)
		if (!isQueued) return
		announceQueued(postId ? "edit" : "post")
		navigation.goBack()
	}

	return (
		<DetailScreen
			title={postId ? "Edit post" : "New post"}
			headerRight={
				hasDraft && (
					<IconButton
						icon="trash-outline"
						label="Discard draft"
						variant="disc"
						onPress={discardDraft}
					/>
				)
			}
			footer={
				<Button
					label={postId ? "Save" : "Post"}
					icon={postId ? "checkmark" : "paper-plane"}
					disabled={!canSubmit}
					onPress={submitPost}
				/>
			}
		>
			<ScrollContent>
				{schoolClass?.isMuted && <MutedNotice />}
				{(schoolClass?.archived ?? true) && (
					<Notice icon="archive" accent="amber" message="You can’t post in this class any more." />
				)}
				<Card>
					{schoolClass && (
						<Row gap="sm">
							<Avatar person={profile} size={36} />
							<Text variant="small" weight="extraBold" numberOfLines={2} style={styles.audience}>
								To {formatClassName(schoolClass)}
							</Text>
						</Row>
					)}
					<TextField
						label="What would you like to share?"
						isLabelHidden
						value={draft.text}
						onChangeText={(text) => updateDraft({ text })}
						error={textError}
						characterLimit={MAX_LENGTHS.post}
						multiline
						autoFocus={!source}
						contentStyle={styles.input}
					/>
					<AttachmentField picker={picker} value={media} onRemove={removeMedia} />
				</Card>
			</ScrollContent>
		</DetailScreen>
	)
}

const styles = StyleSheet.create({ audience: { flex: 1 }, input: { minHeight: 112 } })
