import { useState } from "react"
import { ClassChoiceList } from "../../components/classes/ClassChoiceList"
import { DetailScreen } from "../../components/layout/DetailScreen"
import { Toolbar } from "../../components/layout/TabScreen"
import { SearchField } from "../../components/ui/SearchField"
import { filterClasses, mergeClasses } from "../../helpers/classes"
import { useClassSelection } from "../../hooks/useActiveClass"
import type { PagedQuery, Query } from "../../hooks/useApiQuery"
import { useSchoolClasses } from "../../hooks/useSchoolClasses"
import { useSelectClass } from "../../hooks/useSelectClass"
import { useServerAction } from "../../hooks/useServerAction"
import { useSession } from "../../hooks/useSession"
import type { ScreenProps } from "../../types/navigation"
import type { ClassOption } from "../../types/records"

const SEARCHABLE_CLASS_COUNT = 8

function useClassChoices(search: string): Query<ClassOption[]> | PagedQuery<ClassOption> {
	const { invalidate } = useSession()
	const { classes, activeClass, hasMoreClasses } = useClassSelection()
	const schoolClasses = useSchoolClasses(search)
	const refresh = () => invalidate("/me", "/classes")
	if (!hasMoreClasses) return { data: filterClasses(classes, search), error: undefined, refresh }

	// The active class and the coordinator's own come first, whichever page they are on.
	const leadingClasses = filterClasses(
		classes.filter((each) => each === activeClass || (each.isTeaching && !each.archived)),
		search,
	)
	const data = schoolClasses.data && mergeClasses<ClassOption>(leadingClasses, schoolClasses.data)
	return { ...schoolClasses, data, refresh }
}

export function ClassPickerScreen({ navigation }: ScreenProps<"ClassPicker">) {
	const selectClass = useSelectClass()
	const { classes, activeClass } = useClassSelection()
	const { isRunning, runAction } = useServerAction()
	const [search, setSearch] = useState("")
	const [pressedId, setPressedId] = useState<string>()
	const query = useClassChoices(search)

	async function openClass(classId: string): Promise<void> {
		await selectClass(classId)
		if (navigation.isFocused()) navigation.goBack()
	}

	function handlePress({ id }: ClassOption): void {
		if (isRunning) return
		setPressedId(id)
		void runAction(() => openClass(id))
	}

	return (
		<DetailScreen title="Choose a class">
			{classes.length >= SEARCHABLE_CLASS_COUNT && (
				<Toolbar>
					<SearchField label="Search classes" value={search} onChange={setSearch} />
				</Toolbar>
			)}
			<ClassChoiceList
				query={query}
				search={search}
				isSelected={(classId) => classId === (isRunning ? pressedId : activeClass?.id)}
				onPress={handlePress}
			/>
		</DetailScreen>
	)
}
