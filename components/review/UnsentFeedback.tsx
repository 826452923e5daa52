import { useServerAction } from "../../hooks/useServerAction"
import { useSession, useUserSelector } from "../../hooks/useSession"
import { useQueueItems } from "../../hooks/useUploadQueue"
import { Button } from "../ui/Button"
import { Card } from "../ui/Card"
import { Text } from "../ui/Text"
import { UploadCard } from "../uploads/UploadCard"

/** The queued review and the feedback draft of a submission that takes no review now. */
export function UnsentFeedback({ submissionId }: { submissionId: string }) {
	const { drafts } = useSession()
	const { runAction } = useServerAction()
	const draftKey = `review:${submissionId}` as const
	const draft = useUserSelector((state) => state.drafts[draftKey])
	const reviews = useQueueItems("reviewSubmission", (write) => write.submissionId === submissionId)
	return (
		<>
			{reviews
				.filter(({ status }) => status !== "applied")
				.map((item) => (
					<UploadCard key={item.id} item={item} />
				))}
			{draft && (
				<Card isPending>
					<Text weight="extraBold">Your feedback was not sent</Text>
					<Text selectable>{draft.text}</Text>
					<Button
						label="Discard feedback"
						variant="tonal"
						isCompact
						onPress={() => runAction(() => drafts.remove(draftKey))}
					/>
				</Card>
			)}
		</>
	)
}
