import { useEffect, useMemo, type ReactNode } from "react"
import { ClassSelectionContext } from "../../hooks/useActiveClass"
import { useApiQuery } from "../../hooks/useApiQuery"
import { ProfileContext } from "../../hooks/useProfile"
import { useSession, useUserSelector } from "../../hooks/useSession"

/** Reads the profile and the user's classes once for the whole app. */
export function ProfileProvider({ children }: { children: ReactNode }) {
	const session = useSession()
	const profile = useApiQuery("/me", {}).data ?? session.initialProfile
	const schoolClasses = useApiQuery("/classes", profile.role === "coordinator" ? {} : null).data
	const selectedClassId = useUserSelector((state) => state.activeClass)

	const selection = useMemo(() => {
		const otherClasses = (schoolClasses?.items ?? [])
			.filter(({ id }) => !profile.classes.some((ownClass) => ownClass.id === id))
			.map((schoolClass) => ({ ...schoolClass, isTeaching: false, isMuted: false }))
		const classes = [...profile.classes, ...otherClasses].sort(
			(a, b) => Number(a.archived) - Number(b.archived),
		)
		return { classes, activeClass: classes.find(({ id }) => id === selectedClassId) ?? classes[0] }
	}, [profile.classes, schoolClasses, selectedClassId])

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
