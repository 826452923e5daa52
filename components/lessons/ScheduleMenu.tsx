import { useNavigation } from "@react-navigation/native"
import { useState } from "react"
import type { ActiveClass } from "../../hooks/useActiveClass"
import { ActionSheet } from "../ui/ActionSheet"
import { IconButton } from "../ui/IconButton"

/** A coordinator's actions on a schedule. An archived class can only be the source of a copy. */
export function ScheduleMenu({ schoolClass }: { schoolClass: ActiveClass }) {
	const navigation = useNavigation()
	const [isOpen, setIsOpen] = useState(false)
	const { id: classId, name, archived } = schoolClass
	return (
		<>
			<IconButton
				icon={archived ? "copy-outline" : "add"}
				label="Schedule options"
				variant="disc"
				onPress={() => setIsOpen(true)}
			/>
			<ActionSheet
				title={name}
				isOpen={isOpen}
				onClose={() => setIsOpen(false)}
				actions={[
					!archived && {
						label: "New lesson",
						icon: "calendar",
						accent: "green",
						onPress: () => navigation.navigate("LessonForm", { classId }),
					},
					{
						label: "Copy schedule",
						description: "Give other classes the same lessons",
						icon: "copy",
						onPress: () => navigation.navigate("ScheduleCopy", { classId }),
					},
				]}
			/>
		</>
	)
}
