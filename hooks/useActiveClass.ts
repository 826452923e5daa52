import type { Schemas } from "../types/records"
import { createRequiredContext } from "./createRequiredContext"

export type ActiveClass = Schemas["ProfileClass"]

interface ClassSelection {
	/** The classes that the user can open: their own, or the whole school's for a coordinator. */
	classes: ActiveClass[]
	activeClass: ActiveClass | undefined
}

export const [ClassSelectionContext, useClassSelection] =
	createRequiredContext<ClassSelection>("ClassSelectionContext")

/** Undefined for a user without a class. */
export function useActiveClass(): ActiveClass | undefined {
	return useClassSelection().activeClass
}

export function useClass(classId: string | undefined): ActiveClass | undefined {
	return useClassSelection().classes.find(({ id }) => id === classId)
}

/** The classes that are not archived. */
export function useWritableClasses(): ActiveClass[] {
	return useClassSelection().classes.filter(({ archived }) => !archived)
}
