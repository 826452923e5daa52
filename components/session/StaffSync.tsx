import { useActiveClass } from "../../hooks/useActiveClass"
import { useApiQuery } from "../../hooks/useApiQuery"

/** Keeps the active class's tabs cached, so that they open offline without an earlier visit. */
export function StaffSync() {
	const activeClass = useActiveClass()
	const taughtClassId = activeClass?.isTeaching ? activeClass.id : undefined
	useApiQuery("/lessons", activeClass ? { query: { classId: activeClass.id } } : null)
	useApiQuery("/roster", taughtClassId ? { query: { classId: taughtClassId } } : null)
	useApiQuery(
		"/classes/{class_id}/missions",
		taughtClassId ? { path: { class_id: taughtClassId } } : null,
	)
	return null
}
