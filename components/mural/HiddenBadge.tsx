import { Badge } from "../ui/Badge"

export function HiddenBadge() {
	return <Badge label="Hidden from students" icon="eye-off" accent="amber" />
}
