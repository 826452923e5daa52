import { useState } from "react"
import type { RosterOrder } from "../../helpers/roster"
import { ChoiceRow } from "../ui/ChoiceRow"
import { IconButton } from "../ui/IconButton"
import { Sheet } from "../ui/Sheet"

export const DEFAULT_ORDER: RosterOrder = "name"
export const ORDER_LABELS: Record<RosterOrder, string> = {
	name: "Name",
	points: "Most points",
	patches: "Most patches",
	activity: "Least recently active",
}

interface RosterOrderButtonProps {
	order: RosterOrder
	onChange: (order: RosterOrder) => void
}

export function RosterOrderButton({ order, onChange }: RosterOrderButtonProps) {
	const [isOpen, setIsOpen] = useState(false)
	return (
		<>
			<IconButton
				icon="swap-vertical"
				label={`Sort: ${ORDER_LABELS[order]}`}
				variant={order === DEFAULT_ORDER ? "plain" : "primary"}
				onPress={() => setIsOpen(true)}
			/>
			<Sheet title="Sort by" isOpen={isOpen} onClose={() => setIsOpen(false)}>
				{Object.entries(ORDER_LABELS).map(([value, label]) => (
					<ChoiceRow
						key={value}
						title={label}
						isChecked={value === order}
						onPress={() => {
							setIsOpen(false)
							onChange(value as RosterOrder)
						}}
					/>
				))}
			</Sheet>
		</>
	)
}
