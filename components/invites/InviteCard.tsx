import { formatDate } from "../../helpers/dates"
import { getInviteeName, getInviteState } from "../../helpers/invites"
import type { Schemas } from "../../types/records"
import { Avatar } from "../ui/Avatar"
import { Badge } from "../ui/Badge"
import { Card } from "../ui/Card"
import { CodeDisplay } from "../ui/CodeDisplay"
import { RoleBadge } from "../ui/RoleBadge"
import { Column, Row } from "../ui/Stack"
import { Text } from "../ui/Text"
import { InviteStatusBadge } from "./InviteStatusBadge"

type Invite = Schemas["InviteDetails"]

function describeState(invite: Invite): string {
	const expiryDate = formatDate(invite.expiresAt)
	switch (getInviteState(invite)) {
		case "open":
			return `The code works once, until ${expiryDate}.`
		case "expired":
			return `This code expired on ${expiryDate}.\nRenew it to get a new one.`
		case "archived":
			return "This class is archived.\nNobody can join it."
		case "used":
			return `Joined on ${formatDate(invite.usedAt ?? invite.createdAt)}.`
		case "revoked":
			return "This code no longer works."
	}
}

export function InviteCard({ invite }: { invite: Invite }) {
	const name = getInviteeName(invite)
	return (
		<Card>
			<Column gap="xxs">
				<Row justify="center">
					<Avatar person={{ name }} size={64} />
				</Row>
				<Text role="heading" variant="title" align="center" selectable>
					{name}
				</Text>
				{!!invite.name && (
					<Text variant="small" color="textMuted" align="center" selectable>
						{invite.email}
					</Text>
				)}
			</Column>
			<Row wrap justify="center">
				<RoleBadge userRole={invite.role} />
				{!!invite.className && <Badge label={invite.className} accent="sky" />}
				<InviteStatusBadge invite={invite} />
			</Row>
			{getInviteState(invite) === "open" && <CodeDisplay code={invite.code} />}
			<Text variant="small" color="textMuted" align="center">
				{describeState(invite)}
			</Text>
		</Card>
	)
}
