import { useSWRConfig } from "swr"
import { buildUrl } from "../services/api/client"
import { useClassSelection } from "./useActiveClass"
import { useSession } from "./useSession"

/**
 * Returns the function that makes a class the active one. A class beyond the school's first page
 * is fetched first. If that fails, the function rejects and the active class stays.
 */
export function useSelectClass(): (classId: string) => Promise<void> {
	const session = useSession()
	const { mutate } = useSWRConfig()
	const { classes, hasMoreClasses } = useClassSelection()

	return async function selectClass(classId) {
		if (!classes.some(({ id }) => id === classId)) {
			// The list is complete, so the user cannot read this class.
			if (!hasMoreClasses) return
			// ProfileProvider reads the class from this entry. Without it, the tabs would show another.
			const url = buildUrl("/classes/{class_id}", { path: { class_id: classId } })
			await mutate(url, await session.api.getUrl(url), { revalidate: false })
		}
		session.selectClass(classId)
	}
}
