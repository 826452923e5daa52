import { useState, type ComponentProps } from "react"
import { describeMemberships, ROLE_FILTERS } from "../../helpers/people"
import { usePagedQuery } from "../../hooks/useApiQuery"
import { useDebouncedValue } from "../../hooks/useDebouncedValue"
import type { Role, Schemas } from "../../types/records"
import { AdminListScreen } from "../admin/AdminListScreen"
import { Avatar } from "../ui/Avatar"
import type { EmptyStateProps } from "../ui/EmptyState"
import { FilterChips } from "../ui/FilterChips"
import { ListRow, type ListRowProps } from "../ui/ListRow"

interface UserSearchScreenProps extends Pick<
	ComponentProps<typeof AdminListScreen>,
	"title" | "headerRight" | "createAction"
> {
	/** Lists only the users who asked for erasure. */
	isErasureList?: boolean
	getRowProps: (
		user: Schemas["UserSummary"],
	) => Pick<ListRowProps, "badge" | "trailing" | "onPress">
}

const NO_ERASURE_REQUESTS: EmptyStateProps = {
	icon: "shield-checkmark",
	accent: "green",
	title: "No requests are waiting",
}

function describeEmptyList(role: Role | undefined): EmptyStateProps {
	return {
		icon: "people",
		accent: "violet",
		title: role ? `No ${role}s yet` : "Nobody has joined yet",
		message: "People show up here when they use their invite code.",
	}
}

/** The school's users, with a search field and a role filter. */
export function UserSearchScreen({
	isErasureList,
	getRowProps,
	...screenProps
}: UserSearchScreenProps) {
	const [search, setSearch] = useState("")
	const [role, setRole] = useState<Role>()
	const debouncedSearch = useDebouncedValue(search.trim())
	const query = usePagedQuery(
		"/users",
		{ query: { search: debouncedSearch, role, erasureRequested: isErasureList || undefined } },
		{ keepPreviousData: true },
	)
	return (
		<AdminListScreen
			{...screenProps}
			isGrouped
			search={{ label: "Search by name or e-mail", value: search, onChange: setSearch }}
			filters={
				!isErasureList && (
					<FilterChips options={ROLE_FILTERS} selectedId={role} onSelect={setRole} />
				)
			}
			filterId={role}
			query={query}
			items={query.data}
			empty={isErasureList ? NO_ERASURE_REQUESTS : describeEmptyList(role)}
			renderItem={(user) => (
				<ListRow
					title={user.name}
					subtitle={describeMemberships(user.role, user.classNames)}
					detail={user.email}
					leading={<Avatar person={user} />}
					{...getRowProps(user)}
				/>
			)}
		/>
	)
}
