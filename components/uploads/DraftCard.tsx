import type { ReactNode } from "react"
import { getDraftNoun } from "../../helpers/writeDescriptions"
import { useDiscardConfirmation } from "../../hooks/useDiscardConfirmation"
import { useServerAction } from "../../hooks/useServerAction"
import { useSession } from "../../hooks/useSession"
import type { StoredDraft } from "../../hooks/useStoredDrafts"
import { Card } from "../ui/Card"
import { Text } from "../ui/Text"
import { UnsentHeader } from "./UnsentHeader"

interface DraftCardProps extends StoredDraft {
	action?: ReactNode
}

/** A draft in full, with Discard. It does not depend on the record that the draft is for. */
export function DraftCard({ draftKey, draft: { text, attachment }, action }: DraftCardProps) {
	const { drafts } = useSession()
	const confirmDiscard = useDiscardConfirmation()
	const { runAction } = useServerAction()

	async function discardDraft(): Promise<void> {
		if (await confirmDiscard("draft")) await drafts.remove(draftKey)
	}

	return (
		<Card>
			<UnsentHeader
				title={`Your ${getDraftNoun(draftKey)} draft`}
				attachment={attachment}
				tile={{ icon: "create", accent: "violet" }}
				status={
					<Text variant="small" color="textMuted">
						Only on this phone
					</Text>
				}
				discardLabel="Discard draft"
				onDiscard={() => runAction(discardDraft)}
			/>
			{!!text && <Text selectable>{text}</Text>}
			{action}
		</Card>
	)
}
