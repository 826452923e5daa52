import { HeaderButton } from "../../../components/admin/HeaderButton"
import { UserSearchScreen } from "../../../components/people/UserSearchScreen"
import { Badge } from "../../../components/ui/Badge"
import type { ScreenProps } from "../../../types/navigation"
import type { Schemas } from "../../../types/records"

function renderStatusBadge({ erasureRequestedAt, deactivatedAt }: Schemas["UserSummary"]) {
	if (erasureRequestedAt) return <Badge label="Erasure" icon="hourglass" accent="amber" />
	return deactivatedAt ? <Badge label="Deactivated" /> : undefined
}

export function UserListScreen({ navigation, route }: ScreenProps<"UserList">) {
	function getRowProps(user: Schemas["UserSummary"]) {
		return {
			badge: renderStatusBadge(user),
			onPress: () => navigation.navigate("UserDetail", { userId: user.id }),
		}
	}

	if (route.params?.filter === "erasure") {
		return <UserSearchScreen title="Erasure requests" isErasureList getRowProps={getRowProps} />
	}
	return (
		<UserSearchScreen
			title="Users"
			headerRight={
				<HeaderButton
					label="Invites"
					icon="ticket"
					onPress={() => navigation.navigate("InviteList", {})}
				/>
			}
			createAction={{
				label: "Invite someone",
				onPress: () => navigation.navigate("InviteForm", {}),
			}}
			getRowProps={getRowProps}
		/>
	)
}
