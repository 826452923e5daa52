import { radius, type ColorName } from "../../helpers/theme"
import { createThemedStyles } from "../../hooks/useTheme"
import { CountBadge } from "./CountBadge"
import { Icon, type IconName } from "./Icon"
import { Touchable, type TouchableProps } from "./Touchable"

interface IconButtonProps extends Omit<TouchableProps, "children"> {
	icon: IconName
	label: string
	variant?: "plain" | "disc" | "primary"
	color?: ColorName
	badgeCount?: number
}

export function IconButton({
	icon,
	label,
	variant = "plain",
	color = variant === "primary" ? "onPrimary" : "text",
	badgeCount = 0,
	style,
	...props
}: IconButtonProps) {
	const styles = useStyles()
	return (
		<Touchable aria-label={label} style={[styles.plain, styles[variant], style]} {...props}>
			<Icon name={icon} color={color} />
			<CountBadge count={badgeCount} />
		</Touchable>
	)
}

const useStyles = createThemedStyles(({ colors }) => ({
	plain: { alignItems: "center", borderRadius: radius.pill },
	disc: { backgroundColor: colors.background },
	primary: { backgroundColor: colors.primary },
}))
