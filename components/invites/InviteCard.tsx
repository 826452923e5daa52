import { formatDate } from "../../helpers/dates"
import { getInviteeName } from "../../helpers/invites"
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

function describeStatus({ status, expiresAt, usedAt }: Invite): string {
	if (usedAt) return `Joined on ${formatDate(usedAt)}.`
	if (status === "revoked") return "This code no longer works."
	return status === "expired"
		? `This code expired on ${formatDate(expiresAt)}. Renew it to get a new one.`
		: `The code works once, until ${formatDate(expiresAt)}.`
}

/** The code of an archived class admits nobody, so `isArchived` hides it. */
export function InviteCard({ invite, isArchived }: { invite: Invite; isArchived?: boolean }) {
	const name = getInviteeName(invite)
	return (
		<Card>
			<Column gap="xxs">
				<Row justify="center">
					<Avatar person={{ name }} size={64} />
				</Row>
				<Text variant="title" align="center" selectable>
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
			{!isArchived && invite.status === "open" && <CodeDisplay code={invite.code} />}
			{!isArchived && (
				<Text variant="small" color="textMuted" align="center">
					{describeStatus(invite)}
				</Text>
			)}
		</Card>
	)
}
