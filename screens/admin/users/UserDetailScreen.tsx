import { DeleteButton } from "../../../components/admin/DeleteButton"
import { DetailScreen } from "../../../components/layout/DetailScreen"
import { AccountClosureCard } from "../../../components/people/AccountClosureCard"
import { AccountHelpCard } from "../../../components/people/AccountHelpCard"
import { ProfileCard } from "../../../components/profile/ProfileCard"
import { IconButton } from "../../../components/ui/IconButton"
import { Notice } from "../../../components/ui/Notice"
import { QueryContent } from "../../../components/ui/QueryContent"
import { ScrollContent } from "../../../components/ui/ScrollContent"
import { Text } from "../../../components/ui/Text"
import { formatDate } from "../../../helpers/dates"
import { PEOPLE_URLS } from "../../../helpers/people"
import { useApiQuery } from "../../../hooks/useApiQuery"
import { useProfile } from "../../../hooks/useProfile"
import { useRefreshControl } from "../../../hooks/useRefreshControl"
import { useSession } from "../../../hooks/useSession"
import type { ScreenProps } from "../../../types/navigation"

export function UserDetailScreen({ navigation, route }: ScreenProps<"UserDetail">) {
	const { userId } = route.params
	const path = { user_id: userId }
	const { api, invalidate } = useSession()
	const query = useApiQuery("/users/{user_id}", { path })
	const refreshControl = useRefreshControl(query.refresh)
	const isOwnAccount = useProfile().id === userId

	function closeScreen(): void {
		if (navigation.isFocused()) navigation.goBack()
	}

	function handleDeleted(): void {
		closeScreen()
		void invalidate(...PEOPLE_URLS)
	}

	return (
		<DetailScreen
			title="User"
			headerRight={
				query.data && (
					<IconButton
						icon="create-outline"
						label="Edit user"
						variant="disc"
						onPress={() => navigation.navigate("UserForm", { userId })}
					/>
				)
			}
		>
			<QueryContent query={query} skeleton="cards">
				{(user) => (
					<ScrollContent refreshControl={refreshControl}>
						{!!user.erasureRequestedAt && (
							<Notice
								accent="amber"
								icon="hourglass"
								message={`Asked to be erased on ${formatDate(user.erasureRequestedAt)}.${isOwnAccount ? " Another coordinator confirms it." : ""}`}
							/>
						)}
						{!!user.deactivatedAt && (
							<Notice
								icon="pause-circle"
								message={`Deactivated on ${formatDate(user.deactivatedAt)}. They can’t sign in.`}
							/>
						)}
						<ProfileCard profile={user} />
						<AccountHelpCard user={user} />
						{!isOwnAccount && (
							<>
								<AccountClosureCard user={user} onErased={closeScreen} />
								<DeleteButton
									noun="user"
									inUseAdvice="You can deactivate or erase the account instead."
									onDelete={() => api.request("delete", "/users/{user_id}", { path })}
									onDeleted={handleDeleted}
								/>
								<Text variant="small" color="textMuted" align="center">
									Deleting is for an account made by mistake, with no class and no work.
								</Text>
							</>
						)}
					</ScrollContent>
				)}
			</QueryContent>
		</DetailScreen>
	)
}
