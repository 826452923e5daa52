import { Badge } from "../ui/Badge"

export function LateBadge() {
	return <Badge label="late" icon="time" accent="amber" />
}
