import { UserSearchScreen } from "../../../components/people/UserSearchScreen"
import { Badge } from "../../../components/ui/Badge"
import { Button } from "../../../components/ui/Button"
import { useApiQuery } from "../../../hooks/useApiQuery"
import { usePeopleAction } from "../../../hooks/usePeopleAction"
import { useSession } from "../../../hooks/useSession"
import type { ScreenProps } from "../../../types/navigation"
import type { Person, Schemas } from "../../../types/records"

function AddMemberButton({ classId, user }: { classId: string; user: Person }) {
	const { api } = useSession()
	const { isRunning, runPeopleAction } = usePeopleAction()
	const path = { class_id: classId, user_id: user.id }
	return (
		<Button
			label="Add"
			aria-label={`Add ${user.name}`}
			variant="tonal"
			isCompact
			isLoading={isRunning}
			onPress={() =>
				runPeopleAction({
					sendRequest: () => api.request("put", "/classes/{class_id}/members/{user_id}", { path }),
					successMessage: `${user.name} was added`,
				})
			}
		/>
	)
}

export function MemberPickerScreen({ navigation, route }: ScreenProps<"MemberPicker">) {
	const { classId } = route.params
	const schoolClass = useApiQuery("/classes/{class_id}", { path: { class_id: classId } }).data

	function getRowProps(user: Schemas["UserSummary"]) {
		if (user.deactivatedAt) return { badge: <Badge label="Deactivated" /> }
		if (schoolClass?.members.some(({ id }) => id === user.id)) {
			return { badge: <Badge label="In class" icon="checkmark" accent="green" /> }
		}
		// The key resets the button's state when the list recycles its row.
		return { trailing: <AddMemberButton key={user.id} classId={classId} user={user} /> }
	}

	return (
		<UserSearchScreen
			title={`Add to ${schoolClass?.name ?? "class"}`}
			createAction={{
				label: "Invite someone",
				onPress: () => navigation.replace("InviteForm", { classId }),
			}}
			getRowProps={getRowProps}
		/>
	)
}
