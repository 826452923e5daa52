import { formatClassName } from "../../helpers/text"
import { useClass, useClassSelection } from "../../hooks/useActiveClass"
import { useClassSearch } from "../../hooks/useClassSearch"
import { Chip, ChipRow } from "../ui/Chip"
import { FilterChips } from "../ui/FilterChips"

interface ClassFilterChipsProps {
	/** Undefined selects all classes. */
	classId: string | undefined
	onSelect: (classId: string | undefined) => void
}

/** A chip for each class, or one that opens the search if the school has too many. */
export function ClassFilterChips({ classId, onSelect }: ClassFilterChipsProps) {
	const { classes, hasMoreClasses } = useClassSelection()
	const selectedClass = useClass(classId)
	const openSearch = useClassSearch(([schoolClass]) => onSelect(schoolClass?.id))

	if (!hasMoreClasses) {
		// An archived class often has the name of an active one.
		const options = classes.map((each) => ({
			id: each.id,
			name: each.archived ? formatClassName(each) : each.name,
		}))
		return <FilterChips options={options} selectedId={classId} onSelect={onSelect} />
	}
	return (
		<ChipRow>
			<Chip label="All" isSelected={!classId} onPress={() => onSelect(undefined)} />
			<Chip
				label={selectedClass ? formatClassName(selectedClass) : "One class"}
				icon="search"
				isSelected={!!classId}
				onPress={() =>
					openSearch({
						title: "Choose a class",
						selectedClasses: selectedClass && [selectedClass],
						includesArchived: true,
					})
				}
			/>
		</ChipRow>
	)
}
