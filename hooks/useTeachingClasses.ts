import { useClassSelection, type ActiveClass } from "./useActiveClass"

/** The classes in which the user can send missions and review. Archived classes are left out. */
export function useTeachingClasses(): ActiveClass[] {
	return useClassSelection().classes.filter(({ isTeaching, archived }) => isTeaching && !archived)
}
