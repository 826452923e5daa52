import type { FlashListRef } from "@shopify/flash-list"
import { useEffect, useRef, type ReactElement } from "react"
import type { PagedQuery, Query } from "../../hooks/useApiQuery"
import type { ClassOption } from "../../types/records"
import { Card } from "../ui/Card"
import { ChoiceRow } from "../ui/ChoiceRow"
import { IconTile } from "../ui/IconTile"
import { List } from "../ui/List"
import { QueryContent } from "../ui/QueryContent"

interface ClassChoiceListProps {
	query: Query<ClassOption[]> | PagedQuery<ClassOption>
	/** A change scrolls back to the first row. */
	search: string
	role?: "radio" | "checkbox"
	header?: ReactElement
	isSelected: (classId: string) => boolean
	onPress: (schoolClass: ClassOption) => void
}

export function ClassChoiceList({
	query,
	search,
	role,
	header,
	isSelected,
	onPress,
}: ClassChoiceListProps) {
	const listRef = useRef<FlashListRef<ClassOption>>(null)

	useEffect(() => {
		listRef.current?.scrollToOffset({ offset: 0, animated: false })
	}, [search])

	function renderClass(schoolClass: ClassOption) {
		const { id, name, term, archived } = schoolClass
		return (
			<Card>
				<ChoiceRow
					role={role}
					title={name}
					subtitle={[term, archived && "Archived"].filter(Boolean).join(" · ")}
					leading={
						<IconTile
							icon={archived ? "archive" : "school"}
							accent={archived ? "neutral" : "sky"}
						/>
					}
					isChecked={isSelected(id)}
					onPress={() => onPress(schoolClass)}
				/>
			</Card>
		)
	}

	return (
		<QueryContent query={query} skeleton="rows">
			{(classes) => (
				<List
					ref={listRef}
					query={query}
					data={classes}
					keyExtractor={({ id }) => id}
					header={header}
					empty={{ icon: "search", title: "No class matches", message: "Try another name." }}
					renderItem={({ item }) => renderClass(item)}
				/>
			)}
		</QueryContent>
	)
}
