import { View } from "react-native"
import { formatTimeAgo } from "../../helpers/dates"
import { describeNotification, type InboxItem } from "../../helpers/notifications"
import { radius, spacing } from "../../helpers/theme"
import { useClassSelection } from "../../hooks/useActiveClass"
import { createThemedStyles } from "../../hooks/useTheme"
import { Card } from "../ui/Card"
import { NotificationSummary } from "./NotificationSummary"

interface InboxRowProps {
	item: InboxItem
	isUnread: boolean
	onPress: () => void
}

export function InboxRow({ item, isUnread, onPress }: InboxRowProps) {
	const styles = useStyles()
	const hasSeveralClasses = useClassSelection().classes.length > 1
	const { title, detail } = describeNotification(item)
	const caption = [hasSeveralClasses && item.className, formatTimeAgo(item.createdAt)]
		.filter(Boolean)
		.join(" · ")
	return (
		<Card
			aria-label={`${isUnread ? "Unread: " : ""}${title}, ${detail}, ${caption}`}
			onPress={onPress}
			style={[styles.row, isUnread && styles.unread]}
		>
			<NotificationSummary item={item} caption={caption} />
			{isUnread && <View style={styles.unreadDot} />}
		</Card>
	)
}

const useStyles = createThemedStyles(({ colors, accents }) => ({
	row: { flexDirection: "row", alignItems: "flex-start" },
	unread: { borderColor: accents.rose.fill },
	// On the corner of the icon tile.
	unreadDot: {
		position: "absolute",
		top: spacing.sm,
		left: spacing.sm,
		width: 16,
		height: 16,
		borderRadius: radius.pill,
		borderWidth: 2,
		borderColor: colors.surface,
		backgroundColor: colors.primary,
	},
}))
