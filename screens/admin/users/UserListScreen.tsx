import { useState } from "react"
import { AdminListScreen } from "../../../components/admin/AdminListScreen"
import { AdminRow } from "../../../components/admin/AdminRow"
import { Avatar } from "../../../components/ui/Avatar"
import { Badge } from "../../../components/ui/Badge"
import { Button } from "../../../components/ui/Button"
import { FilterChips } from "../../../components/ui/FilterChips"
import { describeUser, ROLE_FILTERS } from "../../../helpers/people"
import { usePagedQuery } from "../../../hooks/useApiQuery"
import { useDebouncedValue } from "../../../hooks/useDebouncedValue"
import type { ScreenProps } from "../../../types/navigation"
import type { Role, Schemas } from "../../../types/records"

function renderStatusBadge({ erasureRequestedAt, deactivatedAt }: Schemas["UserSummary"]) {
	if (erasureRequestedAt) return <Badge label="Erasure" icon="hourglass" accent="amber" />
	return deactivatedAt ? <Badge label="Deactivated" /> : undefined
}

export function UserListScreen({ navigation, route }: ScreenProps<"UserList">) {
	const isErasureList = route.params?.filter === "erasure"
	const [search, setSearch] = useState("")
	const [role, setRole] = useState<Role>()
	const query = usePagedQuery(
		"/users",
		{
			query: {
				search: useDebouncedValue(search.trim()),
				role,
				erasureRequested: isErasureList || undefined,
			},
		},
		{ keepPreviousData: true },
	)
	return (
		<AdminListScreen
			title={isErasureList ? "Erasure requests" : "Users"}
			headerRight={
				!isErasureList && (
					<Button
						label="Invites"
						icon="ticket"
						variant="tonal"
						isCompact
						onPress={() => navigation.navigate("InviteList", {})}
					/>
				)
			}
			search={{ label: "Search by name or e-mail", value: search, onChange: setSearch }}
			filters={
				!isErasureList && (
					<FilterChips options={ROLE_FILTERS} selectedId={role} onSelect={setRole} />
				)
			}
			filterId={role}
			query={query}
			items={query.data}
			empty={
				isErasureList
					? { icon: "shield-checkmark", accent: "green", title: "No requests are waiting" }
					: {
							icon: "people",
							accent: "violet",
							title: "Nobody has joined yet",
							message: "People show up here when they use their invite code.",
						}
			}
			createAction={
				isErasureList
					? undefined
					: { label: "Invite someone", onPress: () => navigation.navigate("InviteForm", {}) }
			}
			renderItem={(user) => (
				<AdminRow
					title={user.name}
					subtitle={describeUser(user)}
					leading={<Avatar person={user} />}
					badge={renderStatusBadge(user)}
					onPress={() => navigation.navigate("UserDetail", { userId: user.id })}
				/>
			)}
		/>
	)
}
