import { Chip, ChipRow } from "./Chip"

interface FilterChipsProps {
	options: { id: string; name: string }[]
	/** Undefined selects "All". */
	selectedId: string | undefined
	onSelect: (id: string | undefined) => void
}

/** Narrows a list to one option. Renders nothing when there is nothing to choose or undo. */
export function FilterChips({ options, selectedId, onSelect }: FilterChipsProps) {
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
