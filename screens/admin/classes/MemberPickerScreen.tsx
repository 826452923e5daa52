import { useState } from "react"
import { AdminListScreen } from "../../../components/admin/AdminListScreen"
import { AdminRow } from "../../../components/admin/AdminRow"
import { Avatar } from "../../../components/ui/Avatar"
import { Badge } from "../../../components/ui/Badge"
import { Button } from "../../../components/ui/Button"
import { FilterChips } from "../../../components/ui/FilterChips"
import { describeUser, ROLE_FILTERS } from "../../../helpers/people"
import { useClass } from "../../../hooks/useActiveClass"
import { useApiQuery, usePagedQuery } from "../../../hooks/useApiQuery"
import { useDebouncedValue } from "../../../hooks/useDebouncedValue"
import { usePeopleAction } from "../../../hooks/usePeopleAction"
import { useSession } from "../../../hooks/useSession"
import type { ScreenProps } from "../../../types/navigation"
import type { Person, Role } from "../../../types/records"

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
	const [search, setSearch] = useState("")
	const [role, setRole] = useState<Role>()
	const query = usePagedQuery(
		"/users",
		{ query: { search: useDebouncedValue(search.trim()), role } },
		{ keepPreviousData: true },
	)
	const members = useApiQuery("/classes/{class_id}", { path: { class_id: classId } }).data?.members
	return (
		<AdminListScreen
			title={`Add to ${useClass(classId)?.name ?? "class"}`}
			search={{ label: "Search by name or e-mail", value: search, onChange: setSearch }}
			filters={<FilterChips options={ROLE_FILTERS} selectedId={role} onSelect={setRole} />}
			filterId={role}
			query={query}
			items={query.data?.filter(({ deactivatedAt }) => !deactivatedAt)}
			empty={{ icon: "people", accent: "violet", title: "Nobody has joined yet" }}
			createAction={{
				label: "Invite someone new",
				onPress: () => navigation.replace("InviteForm", { classId }),
			}}
			renderItem={(user) => (
				<AdminRow
					title={user.name}
					subtitle={describeUser(user)}
					leading={<Avatar person={user} />}
					badge={
						members?.some(({ id }) => id === user.id) ? (
							<Badge label="In class" icon="checkmark" accent="green" />
						) : (
							<AddMemberButton key={user.id} classId={classId} user={user} />
						)
					}
				/>
			)}
		/>
	)
}
