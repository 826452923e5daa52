import { useIsCompactLayout } from "../../hooks/useIsCompactLayout"
import { Button } from "../ui/Button"
import type { IconName } from "../ui/Icon"
import { IconButton } from "../ui/IconButton"

interface HeaderButtonProps {
	label: string
	"aria-label"?: string
	icon: IconName
	variant?: "tonal" | "text"
	onPress: () => void
}

/** Shows only its icon where the label would truncate the title beside it. */
export function HeaderButton({ variant = "tonal", ...props }: HeaderButtonProps) {
	return useIsCompactLayout() ? (
		<IconButton variant="disc" color="primary" {...props} />
	) : (
		<Button variant={variant} isCompact {...props} />
	)
}
