import type { Schemas } from "../../types/records"
import { Badge } from "../ui/Badge"

const STATUS_BADGES = {
	open: { label: "Open", accent: "sky" },
	expired: { label: "Expired", accent: "amber" },
	used: { label: "Joined", accent: "green" },
	revoked: { label: "Revoked", accent: "neutral" },
} as const

export function InviteStatusBadge({ invite }: { invite: Schemas["InviteDetails"] }) {
	if (invite.status === "open" && invite.mailStatus === "failed") {
		return <Badge label="Mail failed" accent="red" />
	}
	return <Badge {...STATUS_BADGES[invite.status]} />
}
