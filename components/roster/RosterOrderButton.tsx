import { useState } from "react"
import type { RosterOrder } from "../../helpers/roster"
import { createThemedStyles } from "../../hooks/useTheme"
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
	const styles = useStyles()
	const isDefaultOrder = order === DEFAULT_ORDER
	const [isOpen, setIsOpen] = useState(false)
	return (
		<>
			<IconButton
				icon="swap-vertical"
				label={`Sort: ${ORDER_LABELS[order]}`}
				variant={isDefaultOrder ? "plain" : "primary"}
				style={isDefaultOrder && styles.outlined}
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

const useStyles = createThemedStyles(({ colors }) => ({
	outlined: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
}))
