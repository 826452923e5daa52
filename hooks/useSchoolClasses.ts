import { filterClasses } from "../helpers/classes"
import type { Schemas } from "../types/records"
import { useClassSelection } from "./useActiveClass"
import { usePagedQuery, type PagedQuery } from "./useApiQuery"
import { useDebouncedValue } from "./useDebouncedValue"
import { useProfile } from "./useProfile"

/** One page holds the classes of a school of about 1,000 students. */
export const CLASS_PAGE_SIZE = 40

/**
 * The school's classes that match `search`, for a coordinator. Classes that fit on one page are
 * searched on the phone, which also works offline.
 */
export function useSchoolClasses(search: string): PagedQuery<Schemas["ClassSummary"]> {
	const isCoordinator = useProfile().role === "coordinator"
	const { hasMoreClasses } = useClassSelection()
	const serverSearch = useDebouncedValue(hasMoreClasses ? search.trim() : "")
	const query = usePagedQuery(
		"/classes",
		isCoordinator ? { query: { limit: CLASS_PAGE_SIZE, search: serverSearch } } : null,
		{ keepPreviousData: true },
	)
	return hasMoreClasses
		? query
		: { ...query, data: query.data && filterClasses(query.data, search) }
}
