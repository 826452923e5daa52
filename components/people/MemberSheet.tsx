import { useNavigation } from "@react-navigation/native"
import { useState } from "react"
import { formatClassName } from "../../helpers/text"
import { useClassSelection, useWritableClasses } from "../../hooks/useActiveClass"
import { useClassSearch } from "../../hooks/useClassSearch"
import { usePeopleAction } from "../../hooks/usePeopleAction"
import { useSession } from "../../hooks/useSession"
import type { Person, Schemas } from "../../types/records"
import { ActionSheet } from "../ui/ActionSheet"

const MEMBER_PATH = "/classes/{class_id}/members/{user_id}"

interface MemberSheetProps {
	schoolClass: Schemas["ClassSummary"]
	member: Person | undefined
	onClose: () => void
}

/** A member's actions, then the classes that a student can move to. */
export function MemberSheet({ schoolClass, member, onClose }: MemberSheetProps) {
	const navigation = useNavigation()
	const { api } = useSession()
	const { runPeopleAction } = usePeopleAction()
	const [movingStudent, setMovingStudent] = useState<Person>()
	const targetClasses = useWritableClasses().filter(({ id }) => id !== schoolClass.id)
	const { hasMoreWritableClasses: needsSearch } = useClassSelection()
	const openSearch = useClassSearch(([target]) => {
		if (movingStudent && target) void moveStudent(movingStudent, target)
	})

	function removeMember({ id, name, role }: Person): Promise<void> {
		return runPeopleAction({
			confirmation: {
				title: `Remove ${name} from ${schoolClass.name}?`,
				message:
					role === "student"
						? "They lose access to the class at once. Their points and patches stay."
						: "They stop teaching this class at once.",
				confirmLabel: "Remove",
				isDestructive: true,
			},
			sendRequest: () =>
				api.request("delete", MEMBER_PATH, { path: { class_id: schoolClass.id, user_id: id } }),
			successMessage: `${name} was removed`,
		})
	}

	function moveStudent(student: Person, target: { id: string; name: string }): Promise<void> {
		return runPeopleAction({
			sendRequest: () =>
				api.request("put", MEMBER_PATH, {
					path: { class_id: target.id, user_id: student.id },
					body: { movedFromClassId: schoolClass.id },
				}),
			successMessage: `${student.name} moved to ${target.name}`,
		})
	}

	function chooseTargetClass(student: Person): void {
		setMovingStudent(student)
		if (needsSearch) openSearch({ title: `Move ${student.name} to`, excludedId: schoolClass.id })
	}

	if (movingStudent && !needsSearch) {
		return (
			<ActionSheet
				title={`Move ${movingStudent.name} to`}
				isOpen
				onClose={() => setMovingStudent(undefined)}
				actions={targetClasses.map((target) => ({
					label: formatClassName(target),
					icon: "school",
					onPress: () => moveStudent(movingStudent, target),
				}))}
			/>
		)
	}
	if (!member) return null
	return (
		<ActionSheet
			title={member.name}
			isOpen
			onClose={onClose}
			actions={[
				{
					label: "View account",
					icon: "person",
					accent: "violet",
					onPress: () => navigation.navigate("UserDetail", { userId: member.id }),
				},
				member.role === "student" &&
					targetClasses.length > 0 && {
						label: "Move to another class",
						description: "Points and patches move too",
						icon: "swap-horizontal",
						onPress: () => chooseTargetClass(member),
					},
				{
					label: "Remove from class",
					icon: "person-remove",
					accent: "red",
					onPress: () => removeMember(member),
				},
			]}
		/>
	)
}
