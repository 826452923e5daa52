import { useEffect, useMemo } from "react"
import { createMuralSync } from "../store/muralSync"
import type { WriteType } from "../types/writes"
import { useClassSelection } from "./useActiveClass"
import { useMuralCache } from "./useMuralCache"
import { useSession, useSessionEvent, useUserSelector } from "./useSession"

const TEXT_WRITE_TYPES: WriteType[] = ["createPost", "editPost", "createComment"]

/** Keeps the cached mural current. Mount it once per session, above every screen. */
export function useMuralSync(): void {
	const session = useSession()
	const cache = useMuralCache()
	const { classes } = useClassSelection()
	const sync = useMemo(() => createMuralSync(session, cache), [session, cache])

	useSessionEvent((event) => {
		if (event.type === "writeApplied") return sync.applyWrite(event.write, event.result)
		if (event.type !== "socket") return
		const isTeaching = classes.some((each) => each.id === event.ids.classId && each.isTeaching)
		return sync.applyEvent(event, isTeaching)
	})

	// Muting and archiving emit no event, so a refusal is the first sign of either.
	const refusedCount = useUserSelector(
		({ uploadQueue }) =>
			uploadQueue.items.filter(
				({ status, write }) => status === "refused" && TEXT_WRITE_TYPES.includes(write.type),
			).length,
	)
	useEffect(() => {
		if (refusedCount > 0) void session.invalidate("/me")
	}, [session, refusedCount])
}
