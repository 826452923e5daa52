import { useState } from "react"
import { ChoiceCard } from "../../components/classes/ChoiceCard"
import { ClassChoiceList } from "../../components/classes/ClassChoiceList"
import { DetailScreen } from "../../components/layout/DetailScreen"
import { Toolbar } from "../../components/layout/TabScreen"
import { Button } from "../../components/ui/Button"
import { IconTile } from "../../components/ui/IconTile"
import { SearchField } from "../../components/ui/SearchField"
import { endsInArchivedClass, mergeClasses } from "../../helpers/classes"
import { formatCount } from "../../helpers/text"
import { useSchoolClasses } from "../../hooks/useSchoolClasses"
import { useSession } from "../../hooks/useSession"
import type { ScreenProps } from "../../types/navigation"
import type { ClassOption } from "../../types/records"

/** Chooses classes for the screen below it, which opens it with `useClassSearch`. */
export function ClassSearchScreen({ navigation, route: { params } }: ScreenProps<"ClassSearch">) {
	const { requestId, title, emptyLabel, excludedId, includesArchived, isMultiple } = params
	const { events } = useSession()
	const [search, setSearch] = useState("")
	const [selection, setSelection] = useState(params.selectedClasses ?? [])
	const query = useSchoolClasses(search)
	const classes = query.data?.filter(
		({ id, archived }) => id !== excludedId && (includesArchived || !archived),
	)
	const hasMore = query.hasMore && (!!includesArchived || !endsInArchivedClass(query.data))
	const isSelected = (classId: string) => selection.some(({ id }) => id === classId)

	function changeSelection(newSelection: ClassOption[]): void {
		// A second tap while the screen closes is not another choice.
		if (!navigation.isFocused()) return
		setSelection(newSelection)
		if (!isMultiple) navigation.goBack()
		void events.emit({ type: "classesSelected", requestId, classes: newSelection })
	}

	function handlePress(schoolClass: ClassOption): void {
		if (!isMultiple) return changeSelection([schoolClass])
		const otherClasses = selection.filter(({ id }) => id !== schoolClass.id)
		changeSelection(isSelected(schoolClass.id) ? otherClasses : [...selection, schoolClass])
	}

	function renderHeader() {
		if (isMultiple && classes && classes.length > 1 && !hasMore) {
			return (
				<Button
					label={`Select all ${classes.length}`}
					variant="tonal"
					isCompact
					onPress={() => changeSelection(mergeClasses(selection, classes))}
				/>
			)
		}
		if (!emptyLabel || search.trim()) return undefined
		return (
			<ChoiceCard
				title={emptyLabel}
				leading={<IconTile icon="remove-circle" accent="neutral" />}
				isChecked={selection.length === 0}
				onPress={() => changeSelection([])}
			/>
		)
	}

	const doneLabel =
		selection.length > 0 ? `Done · ${formatCount(selection.length, "class", "classes")}` : "Done"
	return (
		<DetailScreen
			title={title}
			footer={isMultiple && <Button label={doneLabel} onPress={navigation.goBack} />}
		>
			<Toolbar>
				<SearchField label="Search classes" value={search} onChange={setSearch} />
			</Toolbar>
			<ClassChoiceList
				query={{ ...query, data: classes, hasMore }}
				search={search}
				role={isMultiple ? "checkbox" : "radio"}
				header={renderHeader()}
				isSelected={isSelected}
				onPress={handlePress}
			/>
		</DetailScreen>
	)
}
