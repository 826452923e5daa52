import { usePeopleAction } from "../../hooks/usePeopleAction"
import { useSession } from "../../hooks/useSession"
import type { Profile } from "../../types/records"
import { Card } from "../ui/Card"
import { IconTile } from "../ui/IconTile"
import { ListRow } from "../ui/ListRow"

export function AccountClosureCard({ user, onErased }: { user: Profile; onErased: () => void }) {
	const { api } = useSession()
	const { isRunning, runPeopleAction } = usePeopleAction()
	const path = { user_id: user.id }
	const isActive = !user.deactivatedAt

	function toggleDeactivated(): Promise<void> {
		return runPeopleAction({
			confirmation: isActive
				? {
						title: `Deactivate ${user.name}?`,
						message: "They are signed out at once. Their work stays, and you can undo this.",
						confirmLabel: "Deactivate",
						isDestructive: true,
					}
				: undefined,
			sendRequest: () =>
				api.request("patch", "/users/{user_id}", { path, body: { deactivated: isActive } }),
			successMessage: `${user.name} ${isActive ? "was deactivated" : "can sign in again"}`,
		})
	}

	function eraseUser(): Promise<void> {
		return runPeopleAction({
			confirmation: {
				title: `Erase ${user.name} for good?`,
				message:
					"Their contact details, posts, mission work, photos and videos are removed. This can’t be undone. Export their data first if they want a copy.",
				confirmLabel: "Erase for good",
				isDestructive: true,
			},
			sendRequest: () => api.request("post", "/users/{user_id}/erase", { path }),
			successMessage: "The account was erased",
			onSuccess: onErased,
		})
	}

	return (
		<Card>
			<ListRow
				title={isActive ? "Deactivate account" : "Reactivate account"}
				subtitle={isActive ? "Stops sign-in and keeps their work" : "Lets them sign in again"}
				leading={
					<IconTile icon={isActive ? "pause" : "play"} accent={isActive ? "neutral" : "green"} />
				}
				disabled={isRunning}
				onPress={toggleDeactivated}
			/>
			<ListRow
				title={user.erasureRequestedAt ? "Confirm erasure" : "Erase their data"}
				subtitle="Removes all their details and work"
				titleColor="error"
				leading={<IconTile icon="close-circle" accent="red" />}
				disabled={isRunning}
				onPress={eraseUser}
			/>
		</Card>
	)
}
