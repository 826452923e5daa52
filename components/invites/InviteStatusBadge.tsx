import { getInviteState, hasFailedMail, type InviteState } from "../../helpers/invites"
import type { AccentName } from "../../helpers/theme"
import type { Schemas } from "../../types/records"
import { Badge } from "../ui/Badge"

const STATE_BADGES: Record<InviteState, { label: string; accent: AccentName }> = {
	open: { label: "Open", accent: "sky" },
	expired: { label: "Expired", accent: "amber" },
	archived: { label: "Class archived", accent: "neutral" },
	used: { label: "Joined", accent: "green" },
	revoked: { label: "Revoked", accent: "neutral" },
}

export function InviteStatusBadge({ invite }: { invite: Schemas["InviteDetails"] }) {
	if (hasFailedMail(invite)) return <Badge label="Mail failed" accent="red" />
	return <Badge {...STATE_BADGES[getInviteState(invite)]} />
}
