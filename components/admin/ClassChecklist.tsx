import { toggleItem } from "../../helpers/content"
import { useWritableClasses } from "../../hooks/useActiveClass"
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

/** Picks the classes that receive a copy. Archived classes are not offered. */
export function ClassChecklist({ selectedIds, onChange, excludedId, error }: ClassChecklistProps) {
	const classes = useWritableClasses().filter(({ id }) => id !== excludedId)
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
			{classes.length === 0 && <Notice message="There is no other active class yet." />}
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
