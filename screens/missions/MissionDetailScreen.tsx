import { MissingMission } from "../../components/missions/MissingMission"
import { MissionOutcome } from "../../components/missions/MissionOutcome"
import { ProofForm } from "../../components/missions/ProofForm"
import { useClass } from "../../hooks/useActiveClass"
import { useMarkSubjectRead } from "../../hooks/useMarkSubjectRead"
import { useStudentMission } from "../../hooks/useStudentMission"
import type { ScreenProps } from "../../types/navigation"

export function MissionDetailScreen({ navigation, route }: ScreenProps<"MissionDetail">) {
	const { classId, releaseId, queueItemId } = route.params
	const query = useStudentMission(classId, releaseId)
	const isArchived = useClass(classId)?.archived
	const mission = query.data
	useMarkSubjectRead("releaseId", mission?.releaseId)
	if (!mission) return <MissingMission releaseId={releaseId} query={query} />

	const { status, queuedSubmission } = mission
	const hasUneditedUpload = queuedSubmission !== undefined && queuedSubmission.id !== queueItemId
	if (status !== "available" || isArchived || hasUneditedUpload) {
		return <MissionOutcome mission={mission} refresh={query.refresh} />
	}
	return (
		<ProofForm
			key={releaseId}
			mission={mission}
			onQueued={() => navigation.replaceParams({ classId, releaseId })}
		/>
	)
}
