import { useAnnouncement } from "../../hooks/useAnnouncement"
import { usePeopleAction } from "../../hooks/usePeopleAction"
import { useSession } from "../../hooks/useSession"
import { Button } from "../ui/Button"
import { Card } from "../ui/Card"
import { Text } from "../ui/Text"

/** The retry covers every open invite whose mail failed. */
export function MailFailureCard({ message }: { message: string }) {
	const { api } = useSession()
	const { isRunning, runPeopleAction } = usePeopleAction()
	useAnnouncement(message)
	return (
		<Card accent="red">
			<Text role="alert" variant="small" weight="bold" accent="red">
				{message}
			</Text>
			<Button
				label="Send again"
				icon="refresh"
				variant="surface"
				isCompact
				isLoading={isRunning}
				onPress={() =>
					runPeopleAction({
						sendRequest: () => api.request("post", "/invites/retry-mail"),
						successMessage: "Sending again",
					})
				}
			/>
		</Card>
	)
}
