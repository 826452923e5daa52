import { useEffect, useState } from "react"
import type { Query } from "./useApiQuery"
import { useStudentMissions, type DisplayedMission } from "./useStudentMissions"

/**
 * One mission of the cached list. `data` is null only after a refetch confirms that the release
 * is gone, because a notification can open a release that is newer than the cache.
 */
export function useStudentMission(
	classId: string,
	releaseId: string,
): Query<DisplayedMission | null> {
	const { data: missions, error, refresh } = useStudentMissions(classId)
	const mission = missions?.find((each) => each.releaseId === releaseId)
	const isMissing = missions !== undefined && !mission
	const [refetchedReleaseId, setRefetchedReleaseId] = useState<string>()

	useEffect(() => {
		if (isMissing) void refresh().then(() => setRefetchedReleaseId(releaseId))
	}, [isMissing, refresh, releaseId])

	const isGone = isMissing && refetchedReleaseId === releaseId && !error
	return { data: isGone ? null : mission, error, refresh }
}
