import { useState } from "react"
import { AdminListScreen } from "../../../components/admin/AdminListScreen"
import { HeaderButton } from "../../../components/admin/HeaderButton"
import { InviteStatusBadge } from "../../../components/invites/InviteStatusBadge"
import { MailFailureCard } from "../../../components/invites/MailFailureCard"
import { Avatar } from "../../../components/ui/Avatar"
import { Chip, ChipRow } from "../../../components/ui/Chip"
import { ListRow } from "../../../components/ui/ListRow"
import { getInviteeName, hasFailedMail } from "../../../helpers/invites"
import { describeMemberships } from "../../../helpers/people"
import { useClass } from "../../../hooks/useActiveClass"
import { usePagedQuery } from "../../../hooks/useApiQuery"
import { useDebouncedValue } from "../../../hooks/useDebouncedValue"
import type { ScreenProps } from "../../../types/navigation"

const FILTERS = [
	{ status: "not_joined", label: "Not joined", emptyTitle: "Nobody is waiting to join" },
	{ status: "expired", label: "Expired", emptyTitle: "No expired invites" },
	{ status: "used", label: "Joined", emptyTitle: "Nobody has joined yet" },
	{ status: "revoked", label: "Revoked", emptyTitle: "No revoked invites" },
] as const

export function InviteListScreen({ navigation, route }: ScreenProps<"InviteList">) {
	const { classId } = route.params
	const schoolClass = useClass(classId)
	const isWritable = !schoolClass?.archived
	const [search, setSearch] = useState("")
	const [filter, setFilter] = useState<(typeof FILTERS)[number]>(FILTERS[0])
	const query = usePagedQuery(
		"/invites",
		{ query: { classId, status: filter.status, search: useDebouncedValue(search.trim()) } },
		{ keepPreviousData: true },
	)
	return (
		<AdminListScreen
			title={schoolClass ? `Invites to ${schoolClass.name}` : "Invites"}
			headerRight={
				isWritable && (
					<HeaderButton
						label="Import"
						icon="document-text"
						onPress={() => navigation.navigate("RosterImport", { classId })}
					/>
				)
			}
			search={{ label: "Search invites", value: search, onChange: setSearch }}
			filters={
				<ChipRow>
					{FILTERS.map((option) => (
						<Chip
							key={option.status}
							label={option.label}
							isSelected={option === filter}
							onPress={() => setFilter(option)}
						/>
					))}
				</ChipRow>
			}
			filterId={filter.status}
			query={query}
			items={query.data}
			isGrouped
			listHeader={
				query.data?.some(hasFailedMail) ? (
					<MailFailureCard message="Some e-mails could not be sent. The codes still work." />
				) : undefined
			}
			empty={{
				icon: "ticket",
				accent: "amber",
				title: filter.emptyTitle,
				message:
					isWritable && filter.status === "not_joined"
						? "Invite one person, or import a list."
						: undefined,
			}}
			createAction={
				isWritable
					? {
							label: "Invite someone",
							onPress: () => navigation.navigate("InviteForm", { classId }),
						}
					: undefined
			}
			renderItem={(invite) => (
				<ListRow
					title={getInviteeName(invite)}
					subtitle={describeMemberships(invite.role, [invite.className])}
					detail={invite.name ? invite.email : undefined}
					leading={<Avatar person={{ name: getInviteeName(invite) }} />}
					badge={<InviteStatusBadge invite={invite} />}
					onPress={() => navigation.navigate("InviteDetail", { inviteId: invite.id })}
				/>
			)}
		/>
	)
}
