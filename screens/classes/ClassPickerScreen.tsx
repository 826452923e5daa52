import { useState } from "react"
import { DetailScreen } from "../../components/layout/DetailScreen"
import { Toolbar } from "../../components/layout/TabScreen"
import { Card } from "../../components/ui/Card"
import { ChoiceRow } from "../../components/ui/ChoiceRow"
import { IconTile } from "../../components/ui/IconTile"
import { List } from "../../components/ui/List"
import { SearchField } from "../../components/ui/SearchField"
import { formatClassName, matchesSearch } from "../../helpers/text"
import { useClassSelection } from "../../hooks/useActiveClass"
import { useSession } from "../../hooks/useSession"
import type { ScreenProps } from "../../types/navigation"

const SEARCHABLE_CLASS_COUNT = 8

export function ClassPickerScreen({ navigation }: ScreenProps<"ClassPicker">) {
	const { selectClass, invalidate } = useSession()
	const { classes, activeClass } = useClassSelection()
	const [search, setSearch] = useState("")

	function handleSelect(classId: string): void {
		selectClass(classId)
		navigation.goBack()
	}

	return (
		<DetailScreen title="Choose a class">
			{classes.length >= SEARCHABLE_CLASS_COUNT && (
				<Toolbar>
					<SearchField label="Search classes" value={search} onChange={setSearch} />
				</Toolbar>
			)}
			<List
				query={{ refresh: () => invalidate("/me", "/classes") }}
				data={classes.filter((schoolClass) => matchesSearch(formatClassName(schoolClass), search))}
				keyExtractor={({ id }) => id}
				empty={{ icon: "search", title: "No class matches", message: "Try another name." }}
				renderItem={({ item: { id, name, term, archived } }) => (
					<Card>
						<ChoiceRow
							title={name}
							subtitle={archived ? `${term} · Archived` : term}
							leading={
								<IconTile
									icon={archived ? "archive" : "school"}
									accent={archived ? "neutral" : "sky"}
								/>
							}
							isChecked={id === activeClass?.id}
							onPress={() => handleSelect(id)}
						/>
					</Card>
				)}
			/>
		</DetailScreen>
	)
}
