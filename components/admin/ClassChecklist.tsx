import { useState } from "react"
import { toggleItem } from "../../helpers/content"
import { useClassSelection, useWritableClasses } from "../../hooks/useActiveClass"
import { useClassSearch } from "../../hooks/useClassSearch"
import type { ClassOption } from "../../types/records"
import { Button } from "../ui/Button"
import { Card } from "../ui/Card"
import { ChoiceRow } from "../ui/ChoiceRow"
import { FieldMessage } from "../ui/FieldMessage"
import { Notice } from "../ui/Notice"
import { Row } from "../ui/Stack"
import { Text } from "../ui/Text"

interface ClassChecklistProps {
	selectedIds: string[]
	onChange: (classIds: string[]) => void
	excludedId?: string
	error?: string
}

/**
 * Picks the classes that receive a copy. Archived classes are not offered. If the school has too
 * many to list, it lists those that were chosen in the search.
 */
export function ClassChecklist({ selectedIds, onChange, excludedId, error }: ClassChecklistProps) {
	const { hasMoreWritableClasses: needsSearch } = useClassSelection()
	const writableClasses = useWritableClasses().filter(({ id }) => id !== excludedId)
	const [chosenClasses, setChosenClasses] = useState<ClassOption[]>([])
	const openSearch = useClassSearch((selection) => {
		setChosenClasses(selection)
		onChange(selection.map(({ id }) => id))
	})
	const classes = needsSearch ? chosenClasses : writableClasses
	const areAllSelected = selectedIds.length === classes.length
	return (
		<Card>
			<Row justify="space-between" wrap>
				<Text role="heading" variant="subtitle">
					Copy to
				</Text>
				{classes.length > 1 && (
					<Button
						label={areAllSelected ? "Clear all" : "Select all"}
						variant="text"
						isCompact
						onPress={() => onChange(areAllSelected ? [] : classes.map(({ id }) => id))}
					/>
				)}
			</Row>
			<FieldMessage error={error} />
			{needsSearch && (
				<Button
					label="Choose classes"
					icon="search"
					variant="tonal"
					onPress={() =>
						openSearch({
							title: "Copy to",
							isMultiple: true,
							excludedId,
							selectedClasses: classes.filter(({ id }) => selectedIds.includes(id)),
						})
					}
				/>
			)}
			{writableClasses.length === 0 && <Notice message="There is no other active class yet." />}
			{classes.map(({ id, name, term }) => (
				<ChoiceRow
					key={id}
					role="checkbox"
					title={name}
					subtitle={term}
					isChecked={selectedIds.includes(id)}
					onPress={() => onChange(toggleItem(selectedIds, id))}
				/>
			))}
		</Card>
	)
}
