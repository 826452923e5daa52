import { useController, type Control } from "react-hook-form"
import { toggleItem } from "../../helpers/content"
import type { ReleaseValues } from "../../helpers/releases"
import type { ActiveClass } from "../../hooks/useActiveClass"
import { Card } from "../ui/Card"
import { ChoiceRow } from "../ui/ChoiceRow"
import { FieldMessage } from "../ui/FieldMessage"
import { SectionHeader } from "../ui/SectionHeader"

interface ReleaseClassesCardProps {
	control: Control<ReleaseValues>
	classes: ActiveClass[]
	/** The classes that already have the mission. */
	sentClassIds: string[]
}

export function ReleaseClassesCard({ control, classes, sentClassIds }: ReleaseClassesCardProps) {
	const { field, fieldState } = useController({ control, name: "classIds" })
	const { value: classIds, onChange } = field
	return (
		<Card>
			<SectionHeader title="Send to" />
			{classes.map(({ id, name, term }) => {
				const isSent = sentClassIds.includes(id)
				return (
					<ChoiceRow
						key={id}
						role="checkbox"
						title={name}
						subtitle={isSent ? "Already sent" : term}
						isChecked={isSent || classIds.includes(id)}
						disabled={isSent}
						onPress={() => onChange(toggleItem(classIds, id))}
					/>
				)
			})}
			<FieldMessage error={fieldState.error?.message} />
		</Card>
	)
}
