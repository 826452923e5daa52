import { useActiveClass } from "../../hooks/useActiveClass"
import { useApiQuery } from "../../hooks/useApiQuery"
import { useCelebrationLauncher } from "../../hooks/useCelebrationLauncher"
import { useMissionCacheUpdates } from "../../hooks/useMissionCacheUpdates"

/** Keeps the missions and the journey cached before their tabs open, and opens celebrations. */
export function StudentSync() {
	const activeClass = useActiveClass()
	const input = activeClass ? { query: { classId: activeClass.id } } : null
	useApiQuery("/me/missions", input)
	useApiQuery("/me/journey", input)
	useMissionCacheUpdates()
	useCelebrationLauncher()
	return null
}
