import { ROLE_OPTIONS } from "../../helpers/people"
import type { Role } from "../../types/records"
import { Chip, ChipRow } from "../ui/Chip"

interface RoleFilterProps {
	selectedRole: Role | undefined
	onChange: (role: Role | undefined) => void
}

export function RoleFilter({ selectedRole, onChange }: RoleFilterProps) {
	return (
		<ChipRow>
			<Chip label="All" isSelected={!selectedRole} onPress={() => onChange(undefined)} />
			{ROLE_OPTIONS.map(({ value, label }) => (
				<Chip
					key={value}
					label={`${label}s`}
					isSelected={value === selectedRole}
					onPress={() => onChange(value)}
				/>
			))}
		</ChipRow>
	)
}
