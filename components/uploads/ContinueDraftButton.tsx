import { useNavigation } from "@react-navigation/native"
import { parseDraftKey } from "../../helpers/writeDescriptions"
import { useClass, useWritableClasses } from "../../hooks/useActiveClass"
import { usePost } from "../../hooks/usePost"
import { useQueueItemActions } from "../../hooks/useQueueItemActions"
import { useStudentMissions } from "../../hooks/useStudentMissions"
import { useUnsentItems } from "../../hooks/useUploadQueue"
import type { QueueItem } from "../../store/uploadQueue/slice"
import type { DraftKey } from "../../types/drafts"
import { Button } from "../ui/Button"

/** Opens the form of a draft. Renders nothing if that form is no longer available. */
export function ContinueDraftButton({ draftKey }: { draftKey: DraftKey }) {
	const navigation = useNavigation()
	const writableClasses = useWritableClasses()
	const { type, targetId } = parseDraftKey(draftKey)
	const editedItem = useUnsentItems().find((item) => getDraftTargetId(item) === targetId)
	if (editedItem) return <QueuedEditButton item={editedItem} />

	switch (type) {
		case "post":
			return <NewPostButton classId={targetId} />
		case "postEdit":
		case "comment":
			return <ExistingPostButton postId={targetId} isComment={type === "comment"} />
		case "submission":
			// The key has no class, so the class that lists the release renders the button.
			return writableClasses.map(({ id }) => (
				<MissionButton key={id} classId={id} releaseId={targetId} />
			))
		case "review":
			return (
				<ContinueButton onPress={() => navigation.navigate("Review", { submissionId: targetId })} />
			)
	}
}

/** The id in the key of a draft that edits `item`. */
function getDraftTargetId({ id, write }: QueueItem): string {
	if (write.type === "createSubmission") return write.releaseId
	return write.type === "reviewSubmission" ? write.submissionId : id
}

function useCanWrite(classId: string | undefined): boolean {
	const schoolClass = useClass(classId)
	return !!schoolClass && !schoolClass.archived && !schoolClass.isMuted
}

function ContinueButton({ onPress }: { onPress: () => void }) {
	return <Button label="Continue" variant="tonal" isCompact onPress={onPress} />
}

function QueuedEditButton({ item }: { item: QueueItem }) {
	const { edit } = useQueueItemActions(item)
	return edit && <ContinueButton onPress={edit} />
}

function NewPostButton({ classId }: { classId: string }) {
	const navigation = useNavigation()
	if (!useCanWrite(classId)) return null
	return <ContinueButton onPress={() => navigation.navigate("Compose", { classId })} />
}

function ExistingPostButton({ postId, isComment }: { postId: string; isComment: boolean }) {
	const navigation = useNavigation()
	const classId = usePost(postId).data?.classId
	if (!useCanWrite(classId) || !classId) return null
	return (
		<ContinueButton
			onPress={() =>
				isComment
					? navigation.navigate("PostDetail", { postId })
					: navigation.navigate("Compose", { classId, postId })
			}
		/>
	)
}

function MissionButton({ classId, releaseId }: { classId: string; releaseId: string }) {
	const navigation = useNavigation()
	const mission = useStudentMissions(classId).data?.find((each) => each.releaseId === releaseId)
	if (!mission?.acceptsAttempt) return null
	return (
		<ContinueButton onPress={() => navigation.navigate("MissionDetail", { classId, releaseId })} />
	)
}
