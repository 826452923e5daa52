import type { Route } from "@react-navigation/native"
import { useCallback, useEffect, useState } from "react"
import { Keyboard } from "react-native"
import { Gesture, GestureDetector } from "react-native-gesture-handler"
import Animated, { FadeInUp } from "react-native-reanimated"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { shallowEqual } from "react-redux"
import {
	describeNotification,
	getNotificationRoute,
	type InboxItem,
} from "../../helpers/notifications"
import { radius, spacing } from "../../helpers/theme"
import { useAnnouncement } from "../../hooks/useAnnouncement"
import { useInbox } from "../../hooks/useInbox"
import { useOpenNotification } from "../../hooks/useOpenNotification"
import { useSessionEvent } from "../../hooks/useSession"
import { createThemedStyles } from "../../hooks/useTheme"
import { IconButton } from "../ui/IconButton"
import { Touchable } from "../ui/Touchable"
import { NotificationSummary } from "./NotificationSummary"

interface NotificationBannerProps {
	currentRoute: Route<string> | undefined
}

interface BannerCardProps {
	item: InboxItem
	onDismiss: () => void
}

export const BANNER_DURATION_MS = 6000
const SWIPE_THRESHOLD = 16
/** These screens already list the notification, or need the user's full attention. */
const ROUTES_WITHOUT_BANNER = ["Inbox", "MediaViewer", "Review"]

function isSubjectOpen(item: InboxItem, route: Route<string> | undefined): boolean {
	const { name, params } = getNotificationRoute(item)
	return name !== "Tabs" && route?.name === name && shallowEqual(route.params, params)
}

function BannerCard({ item, onDismiss }: BannerCardProps) {
	const styles = useStyles()
	const { top } = useSafeAreaInsets()
	const openNotification = useOpenNotification()
	const { title, detail } = describeNotification(item)
	const label = `${title}, ${detail}`
	useAnnouncement(label)

	const swipe = Gesture.Pan()
		.withTestId("banner-swipe")
		.minDistance(SWIPE_THRESHOLD)
		.runOnJS(true)
		.onStart(onDismiss)

	function handlePress(): void {
		onDismiss()
		openNotification(item)
	}

	return (
		<GestureDetector gesture={swipe}>
			<Animated.View
				entering={FadeInUp.duration(200)}
				style={[styles.banner, { top: top + spacing.xxs }]}
			>
				<Touchable
					aria-label={`Notification: ${label}`}
					onPress={handlePress}
					style={styles.content}
				>
					<NotificationSummary item={item} isCompact />
				</Touchable>
				<IconButton
					icon="close"
					label="Dismiss notification"
					color="textMuted"
					onPress={onDismiss}
				/>
			</Animated.View>
		</GestureDetector>
	)
}

/**
 * Shows the latest live notification over the header, so that no content moves.
 * Without a banner, as while the user types, the inbox badge still counts the notification.
 */
export function NotificationBanner({ currentRoute }: NotificationBannerProps) {
	const { query, isUnread } = useInbox()
	const [notificationId, setNotificationId] = useState<string>()
	const dismissBanner = useCallback(() => setNotificationId(undefined), [])
	// The event carries only the id. The item arrives with the refetch that the event causes.
	const item = query.data?.find(({ id }) => id === notificationId)

	useSessionEvent((event) => {
		if (event.type !== "socket" || event.name !== "notification:new") return
		const isUserBusy =
			Keyboard.isVisible() || ROUTES_WITHOUT_BANNER.includes(String(currentRoute?.name))
		if (!isUserBusy) setNotificationId(event.ids.notificationId)
	})
	// A celebration opens just after its notification arrives, and replaces the banner.
	if (notificationId && currentRoute?.name === "Celebration") dismissBanner()

	const loadedId = item?.id
	useEffect(() => {
		if (!loadedId) return
		const timer = setTimeout(dismissBanner, BANNER_DURATION_MS)
		return () => clearTimeout(timer)
	}, [loadedId, dismissBanner])

	if (!item || !isUnread(item) || isSubjectOpen(item, currentRoute)) return null
	return <BannerCard key={item.id} item={item} onDismiss={dismissBanner} />
}

const useStyles = createThemedStyles(({ colors, accents, shadows }) => ({
	banner: {
		position: "absolute",
		left: spacing.xs,
		right: spacing.xs,
		flexDirection: "row",
		alignItems: "center",
		borderRadius: radius.button,
		borderWidth: 1,
		borderColor: accents.rose.fill,
		backgroundColor: colors.surface,
		boxShadow: shadows.raised,
	},
	content: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: spacing.xs,
		paddingVertical: 10,
		paddingLeft: 10,
	},
}))
