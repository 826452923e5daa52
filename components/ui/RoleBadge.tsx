import { ROLE_LABELS } from "../../helpers/text"
import type { Role } from "../../types/records"
import { Badge } from "./Badge"

export function RoleBadge({ userRole }: { userRole: Role }) {
	return (
		<Badge label={ROLE_LABELS[userRole]} accent={userRole === "student" ? "neutral" : "violet"} />
	)
}
