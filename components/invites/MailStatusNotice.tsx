import type { Schemas } from "../../types/records"
import { Notice } from "../ui/Notice"
import { MailFailureCard } from "./MailFailureCard"

export function MailStatusNotice({ invite }: { invite: Schemas["InviteDetails"] }) {
	const { mailStatus, isEmailGenerated } = invite
	switch (mailStatus) {
		case "failed":
			return <MailFailureCard message="The e-mail could not be sent. The code still works." />
		case "sent":
			return <Notice accent="green" icon="mail" message="Sent by e-mail." isAnnounced />
		case "pending":
			return <Notice icon="mail" message="Sending the e-mail…" />
		case "not_sent":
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
}
