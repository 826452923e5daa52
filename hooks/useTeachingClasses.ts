import { useWritableClasses, type ActiveClass } from "./useActiveClass"

/** The classes in which the user can send missions and review. Archived classes are left out. */
export function useTeachingClasses(): ActiveClass[] {
	return useWritableClasses().filter(({ isTeaching }) => isTeaching)
}

export function useIsTeaching(classId: string): boolean {
	return useTeachingClasses().some(({ id }) => id === classId)
}
