import { useEffect, useMemo, type ReactNode } from "react"
import { endsInArchivedClass, mergeClasses, toUntaughtClass } from "../../helpers/classes"
import { ClassSelectionContext } from "../../hooks/useActiveClass"
import { useApiQuery, usePagedQuery } from "../../hooks/useApiQuery"
import { ProfileContext } from "../../hooks/useProfile"
import { CLASS_PAGE_SIZE } from "../../hooks/useSchoolClasses"
import { useSession, useUserSelector } from "../../hooks/useSession"

/** Reads the profile and the user's classes once for the whole app. */
export function ProfileProvider({ children }: { children: ReactNode }) {
	const session = useSession()
	const profile = useApiQuery("/me", {}).data ?? session.initialProfile
	const selectedId = useUserSelector((state) => state.activeClass)
	const { firstPage } = usePagedQuery(
		"/classes",
		profile.role === "coordinator" ? { query: { limit: CLASS_PAGE_SIZE } } : null,
	)
	const hasMoreClasses = !!firstPage?.nextCursor
	// Its own cache entry lets the selected class open offline, whichever page it is on.
	const { data: selectedClass } = useApiQuery(
		"/classes/{class_id}",
		hasMoreClasses && selectedId ? { path: { class_id: selectedId } } : null,
	)

	const selection = useMemo(() => {
		const schoolClasses = mergeClasses(firstPage?.items ?? [], selectedClass ? [selectedClass] : [])
		const classes = mergeClasses(profile.classes, schoolClasses.map(toUntaughtClass)).sort(
			(a, b) => Number(a.archived) - Number(b.archived),
		)
		return {
			classes,
			activeClass: classes.find(({ id }) => id === selectedId) ?? classes[0],
			hasMoreClasses,
			hasMoreWritableClasses: hasMoreClasses && !endsInArchivedClass(firstPage?.items),
		}
	}, [profile.classes, firstPage, hasMoreClasses, selectedClass, selectedId])

	const activeClassId = selection.activeClass?.id
	useEffect(() => {
		if (activeClassId) session.followClass(activeClassId)
	}, [session, activeClassId])

	return (
		<ProfileContext value={profile}>
			<ClassSelectionContext value={selection}>{children}</ClassSelectionContext>
		</ProfileContext>
	)
}
