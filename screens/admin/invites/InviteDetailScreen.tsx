import { StyleSheet } from "react-native"
import { InviteCard } from "../../../components/invites/InviteCard"
import { MailStatusNotice } from "../../../components/invites/MailStatusNotice"
import { DetailScreen } from "../../../components/layout/DetailScreen"
import { Button } from "../../../components/ui/Button"
import { QueryContent } from "../../../components/ui/QueryContent"
import { ScrollContent } from "../../../components/ui/ScrollContent"
import { Row } from "../../../components/ui/Stack"
import { createInviteMessage, getInviteState } from "../../../helpers/invites"
import { useApiQuery } from "../../../hooks/useApiQuery"
import { useServices } from "../../../hooks/useAppRuntime"
import { usePeopleAction } from "../../../hooks/usePeopleAction"
import { useRefreshControl } from "../../../hooks/useRefreshControl"
import { useServerAction } from "../../../hooks/useServerAction"
import { useSession } from "../../../hooks/useSession"
import type { ScreenProps } from "../../../types/navigation"
import type { Schemas } from "../../../types/records"

const MAIL_POLL_INTERVAL_MS = 1500

export function InviteDetailScreen({ navigation, route }: ScreenProps<"InviteDetail">) {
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
	const refreshControl = useRefreshControl(query.refresh)
	const { runAction } = useServerAction()
	const { isRunning, runPeopleAction } = usePeopleAction()
	const state = query.data && getInviteState(query.data)

	function renewInvite(): Promise<void> {
		return runPeopleAction({
			confirmation:
				state === "open"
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

	function renderMainAction(invite: Schemas["InviteDetails"]) {
		const { classId } = invite
		if (state === "open") {
			const shareInvite = () => documents.shareText(createInviteMessage(invite))
			return (
				<Button label="Share invite" icon="share-outline" onPress={() => runAction(shareInvite)} />
			)
		}
		if (state === "expired") {
			return <Button label="Renew" icon="refresh" isLoading={isRunning} onPress={renewInvite} />
		}
		if (state === "used") {
			if (!classId) return null
			return (
				<Button
					label="See the class"
					icon="school"
					onPress={() => navigation.navigate("ClassDetail", { classId })}
				/>
			)
		}
		return (
			<Button
				label={invite.isClassArchived ? "Invite to another class" : "Invite again"}
				icon="ticket"
				onPress={() => navigation.replace("InviteForm", { previousInvite: invite })}
			/>
		)
	}

	return (
		<DetailScreen title="Invite" footer={query.data && renderMainAction(query.data)}>
			<QueryContent query={query} skeleton="cards">
				{(invite) => (
					<ScrollContent refreshControl={refreshControl}>
						<InviteCard invite={invite} />
						{state === "open" && <MailStatusNotice invite={invite} />}
						{(state === "open" || state === "expired") && (
							<Row wrap gap="sm">
								{state === "open" && (
									<Button
										label="Renew"
										icon="refresh"
										variant="surface"
										style={styles.action}
										disabled={isRunning}
										onPress={renewInvite}
									/>
								)}
								<Button
									label="Revoke"
									icon="close-circle-outline"
									variant="danger"
									style={styles.action}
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

const styles = StyleSheet.create({ action: { flexGrow: 1 } })
