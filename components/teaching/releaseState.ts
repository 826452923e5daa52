import { getReleaseStatus } from "../../helpers/releases"
import type { ClassMission } from "../../hooks/useClassMissions"

/** True once the server has the release and its opening time has passed. */
export function isVisibleToStudents({ release, queueItem }: ClassMission): boolean {
	if (!release || release.id === queueItem?.recordId) return false
	return getReleaseStatus(release) !== "scheduled"
}
