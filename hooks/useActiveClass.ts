import { toUntaughtClass } from "../helpers/classes"
import type { Schemas } from "../types/records"
import { createRequiredContext } from "./createRequiredContext"
import { useApiQuery } from "./useApiQuery"

export type ActiveClass = Schemas["ProfileClass"]

interface ClassSelection {
	/** The user's own classes. A coordinator also has the school's first page and the active class. */
	classes: ActiveClass[]
	activeClass: ActiveClass | undefined
	/** The school has more than one page of classes, so choosing one needs a search. */
	hasMoreClasses: boolean
	/** The same, for the classes that are not archived. */
	hasMoreWritableClasses: boolean
}

export const [ClassSelectionContext, useClassSelection] =
	createRequiredContext<ClassSelection>("ClassSelectionContext")

/** Undefined for a user without a class. */
export function useActiveClass(): ActiveClass | undefined {
	return useClassSelection().activeClass
}

/** A class beyond the school's first page is undefined until it has loaded. */
export function useClass(classId: string | undefined): ActiveClass | undefined {
	const { classes, hasMoreClasses } = useClassSelection()
	const listedClass = classes.find(({ id }) => id === classId)
	const input = classId && !listedClass && hasMoreClasses ? { path: { class_id: classId } } : null
	const { data: fetchedClass } = useApiQuery("/classes/{class_id}", input)
	return listedClass ?? (fetchedClass && toUntaughtClass(fetchedClass))
}

/** The loaded classes that are not archived. See `hasMoreWritableClasses`. */
export function useWritableClasses(): ActiveClass[] {
	return useClassSelection().classes.filter(({ archived }) => !archived)
}
