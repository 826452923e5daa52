import { InviteCard } from "../../../components/invites/InviteCard"
import { MailFailureCard } from "../../../components/invites/MailFailureCard"
import { DetailScreen } from "../../../components/layout/DetailScreen"
import { Button } from "../../../components/ui/Button"
import { Notice } from "../../../components/ui/Notice"
import { QueryContent } from "../../../components/ui/QueryContent"
import { ScrollContent } from "../../../components/ui/ScrollContent"
import { Row } from "../../../components/ui/Stack"
import { createInviteMessage } from "../../../helpers/invites"
import { useClass } from "../../../hooks/useActiveClass"
import { useApiQuery } from "../../../hooks/useApiQuery"
import { useServices } from "../../../hooks/useAppRuntime"
import { usePeopleAction } from "../../../hooks/usePeopleAction"
import { useServerAction } from "../../../hooks/useServerAction"
import { useSession } from "../../../hooks/useSession"
import type { ScreenProps } from "../../../types/navigation"
import type { Schemas } from "../../../types/records"

type Invite = Schemas["InviteDetails"]

const MAIL_POLL_INTERVAL_MS = 1500

function MailStatus({ invite: { mailStatus, isEmailGenerated } }: { invite: Invite }) {
	if (mailStatus === "failed") {
		return <MailFailureCard message="The e-mail could not be sent. The code still works." />
	}
	if (mailStatus === "sent") return <Notice accent="green" icon="mail" message="Sent by e-mail." />
	if (mailStatus === "pending") return <Notice icon="mail" message="Sending the e-mail…" />
	return (
		<Notice
			message={
				isEmailGenerated
					? "The address above is only for signing in. Share the code, or print cards from the class."
					: "No e-mail was sent. Share the code yourself."
			}
		/>
	)
}

export function InviteDetailScreen({ route }: ScreenProps<"InviteDetail">) {
	const path = { invite_id: route.params.inviteId }
	const { api } = useSession()
	const { documents } = useServices()
	const query = useApiQuery(
		"/invites/{invite_id}",
		{ path },
		{
			refreshInterval: (latest) => (latest?.mailStatus === "pending" ? MAIL_POLL_INTERVAL_MS : 0),
		},
	)
	const invite = query.data
	const { runAction } = useServerAction()
	const { isRunning, runPeopleAction } = usePeopleAction()
	const isArchived = useClass(invite?.classId ?? undefined)?.archived
	const isOpen = !isArchived && invite?.status === "open"
	const isExpired = !isArchived && invite?.status === "expired"

	function renewInvite(): Promise<void> {
		return runPeopleAction({
			confirmation: isOpen
				? {
						title: "Make a new code?",
						message: "The old code stops working, also on a printed card.",
						confirmLabel: "Make a new code",
					}
				: undefined,
			sendRequest: () => api.request("patch", "/invites/{invite_id}", { path }),
			successMessage: "The invite has a new code",
		})
	}

	function revokeInvite(): Promise<void> {
		return runPeopleAction({
			confirmation: {
				title: "Revoke this invite?",
				message: "Nobody can join with its code.",
				confirmLabel: "Revoke invite",
				isDestructive: true,
			},
			sendRequest: () => api.request("delete", "/invites/{invite_id}", { path }),
			successMessage: "The invite was revoked",
		})
	}

	function renderMainAction() {
		if (isExpired) {
			return <Button label="Renew" icon="refresh" isLoading={isRunning} onPress={renewInvite} />
		}
		return (
			isOpen && (
				<Button
					label="Share invite"
					icon="share-outline"
					onPress={() => runAction(() => documents.shareText(createInviteMessage(invite)))}
				/>
			)
		)
	}

	return (
		<DetailScreen title="Invite" footer={renderMainAction()}>
			<QueryContent query={query} skeleton="cards">
				{(loadedInvite) => (
					<ScrollContent>
						{isArchived && (
							<Notice
								icon="archive"
								accent="amber"
								message="This class is archived. Nobody can join it."
							/>
						)}
						<InviteCard invite={loadedInvite} isArchived={isArchived} />
						{isOpen && <MailStatus invite={loadedInvite} />}
						{(isOpen || isExpired) && (
							<Row gap="sm">
								{isOpen && (
									<Button
										label="Renew"
										icon="refresh"
										variant="surface"
										fill
										disabled={isRunning}
										onPress={renewInvite}
									/>
								)}
								<Button
									label="Revoke"
									icon="close-circle-outline"
									variant="danger"
									fill
									disabled={isRunning}
									onPress={revokeInvite}
								/>
							</Row>
						)}
					</ScrollContent>
				)}
			</QueryContent>
		</DetailScreen>
	)
}
