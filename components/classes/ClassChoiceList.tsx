import type { FlashListRef } from "@shopify/flash-list"
import { useEffect, useRef, type ReactElement } from "react"
import { View } from "react-native"
import type { PagedQuery, Query } from "../../hooks/useApiQuery"
import { useKeyboardOverlap } from "../../hooks/useKeyboardOverlap"
import type { ClassOption } from "../../types/records"
import type { EmptyStateProps } from "../ui/EmptyState"
import { List } from "../ui/List"
import { QueryContent } from "../ui/QueryContent"
import { ChoiceCard } from "./ChoiceCard"
import { ClassIcon } from "./ClassIcon"

const NO_MATCH: EmptyStateProps = {
	icon: "search",
	accent: "neutral",
	title: "No class matches",
	message: "Try another name.",
}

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
	const keyboardOverlap = useKeyboardOverlap()

	useEffect(() => {
		listRef.current?.scrollToOffset({ offset: 0, animated: false })
	}, [search])

	function renderClass(schoolClass: ClassOption) {
		const { id, name, term, archived } = schoolClass
		return (
			<ChoiceCard
				role={role}
				title={name}
				subtitle={[term, archived && "Archived"].filter(Boolean).join(" · ")}
				leading={<ClassIcon isArchived={archived} />}
				isChecked={isSelected(id)}
				onPress={() => onPress(schoolClass)}
			/>
		)
	}

	return (
		<>
			<QueryContent query={query} skeleton="rows">
				{(classes) => (
					<List
						ref={listRef}
						query={query}
						data={classes}
						keyExtractor={({ id }) => id}
						header={header}
						empty={NO_MATCH}
						renderItem={({ item }) => renderClass(item)}
					/>
				)}
			</QueryContent>
			<View style={{ height: keyboardOverlap }} />
		</>
	)
}
