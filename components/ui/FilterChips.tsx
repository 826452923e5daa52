import { Chip, ChipRow } from "./Chip"

interface FilterChipsProps<Id> {
	options: { id: Id; name: string }[]
	/** Undefined selects "All". */
	selectedId: Id | undefined
	onSelect: (id: Id | undefined) => void
}

/** Narrows a list to one option. Renders nothing when there is nothing to choose or undo. */
export function FilterChips<Id extends string>({
	options,
	selectedId,
	onSelect,
}: FilterChipsProps<Id>) {
	if (options.length === 0 && !selectedId) return null
	return (
		<ChipRow>
			<Chip label="All" isSelected={!selectedId} onPress={() => onSelect(undefined)} />
			{options.map(({ id, name }) => (
				<Chip key={id} label={name} isSelected={id === selectedId} onPress={() => onSelect(id)} />
			))}
		</ChipRow>
	)
}
