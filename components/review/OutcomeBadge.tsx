import type { Schemas } from "../../types/records"
import { Badge } from "../ui/Badge"

export function OutcomeBadge({ outcome }: Pick<Schemas["ReviewCreate"], "outcome">) {
	return outcome === "approve" ? (
		<Badge label="Approved" icon="checkmark" accent="green" />
	) : (
		<Badge label="Redo" icon="refresh" accent="amber" />
	)
}
