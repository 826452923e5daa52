import { getDraftNoun } from "../../helpers/writeDescriptions"
import { useDiscardConfirmation } from "../../hooks/useDiscardConfirmation"
import { useServerAction } from "../../hooks/useServerAction"
import { useSession } from "../../hooks/useSession"
import type { StoredDraft } from "../../hooks/useStoredDrafts"
import { Card } from "../ui/Card"
import { IconButton } from "../ui/IconButton"
import { IconTile } from "../ui/IconTile"
import { Column, Row } from "../ui/Stack"
import { Text } from "../ui/Text"
import { UNSENT_THUMBNAIL_SIZE, UnsentAttachment } from "./UnsentAttachment"

/** A draft in full, with Discard. It does not depend on the record that the draft is for. */
export function DraftCard({ draftKey, draft: { text, attachment } }: StoredDraft) {
	const { drafts } = useSession()
	const confirmDiscard = useDiscardConfirmation()
	const { runAction } = useServerAction()

	async function discardDraft(): Promise<void> {
		if (await confirmDiscard("draft")) await drafts.remove(draftKey)
	}

	return (
		<Card>
			<Row gap="sm">
				{attachment ? (
					<UnsentAttachment media={attachment} />
				) : (
					<IconTile icon="create" accent="violet" size={UNSENT_THUMBNAIL_SIZE} />
				)}
				<Column fill gap="xxs">
					<Text weight="extraBold">Your {getDraftNoun(draftKey)} draft</Text>
					<Text variant="small" color="textMuted">
						Only on this phone
					</Text>
				</Column>
				<IconButton
					icon="trash-outline"
					label="Discard draft"
					color="textMuted"
					onPress={() => runAction(discardDraft)}
				/>
			</Row>
			{!!text && <Text selectable>{text}</Text>}
		</Card>
	)
}
