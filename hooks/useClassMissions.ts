import { useReducer } from "react"
import type { ReleaseDates } from "../helpers/releases"
import type { Schemas } from "../types/records"
import { useApiQuery, type Query } from "./useApiQuery"
import { useSessionEvent } from "./useSession"
import { isPendingOrApplied, useQueueItems, type QueueItemOf } from "./useUploadQueue"

type ReleaseItem = QueueItemOf<"sendMission" | "editRelease" | "cancelRelease">

export interface ClassMission extends Omit<Schemas["ClassMission"], "release"> {
	release: ReleaseDates | null
	/** The latest send, date change or cancellation that the server has not applied. */
	queueItem?: ReleaseItem
}

function getQueuedRelease({ write, recordId, queuedAt }: ReleaseItem): ReleaseDates | null {
	if (write.type === "cancelRelease") return null
	const id = write.type === "editRelease" ? write.releaseId : recordId
	return { id, opensAt: write.opensAt ?? queuedAt, dueAt: write.dueAt }
}

function applyQueueItem(mission: ClassMission, item: ReleaseItem): ClassMission {
	const { write } = item
	const isTarget =
		write.type === "cancelRelease"
			? write.releaseId === mission.release?.id
			: write.missionId === mission.missionId
	if (!isTarget) return mission
	return {
		...mission,
		release: isPendingOrApplied(item) ? getQueuedRelease(item) : mission.release,
		queueItem: item.status === "applied" ? mission.queueItem : item,
	}
}

/** The journey's missions for one class, with the queued writes applied. */
export function useClassMissions(classId: string): Query<ClassMission[]> {
	const query = useApiQuery("/classes/{class_id}/missions", { path: { class_id: classId } })
	const items: ReleaseItem[] = [
		...useQueueItems("sendMission", (write) => write.classId === classId),
		...useQueueItems("editRelease", (write) => write.classId === classId),
		...useQueueItems("cancelRelease"),
	].sort((first, second) => first.sequence - second.sequence)

	// A scheduled release opens without any change to the response, so the refetch renders nothing.
	const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0)
	useSessionEvent((event) => {
		if (event.type === "socket" && event.name === "mission:released") forceRender()
	})

	const data = query.data?.items.map((mission) => items.reduce(applyQueueItem, mission))
	return { ...query, data }
}
