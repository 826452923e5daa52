import { describeNotification, type InboxItem } from "../../helpers/notifications"
import type { AccentName } from "../../helpers/theme"
import type { IconName } from "../ui/Icon"
import { IconTile } from "../ui/IconTile"
import { Column } from "../ui/Stack"
import { Text } from "../ui/Text"

interface NotificationSummaryProps {
	item: InboxItem
	caption?: string
	/** Keeps it to the height of a banner. */
	isCompact?: boolean
}

const TILES: Record<InboxItem["kind"], { icon: IconName; accent: AccentName }> = {
	mission_released: { icon: "flag", accent: "rose" },
	submission_received: { icon: "paper-plane", accent: "violet" },
	submission_approved: { icon: "star", accent: "amber" },
	submission_redo: { icon: "bulb", accent: "mint" },
	comment_added: { icon: "chatbubble", accent: "sky" },
	post_hidden: { icon: "eye-off", accent: "neutral" },
	content_reported: { icon: "shield", accent: "red" },
	erasure_requested: { icon: "person-remove", accent: "red" },
}

/** The icon and text of a notification, for a parent that lays its children out in a row. */
export function NotificationSummary({ item, caption, isCompact }: NotificationSummaryProps) {
	const { title, detail } = describeNotification(item)
	const maxFontSizeMultiplier = isCompact ? 1.4 : 2
	return (
		<>
			<IconTile {...TILES[item.kind]} size={isCompact ? 36 : 44} />
			<Column fill>
				<Text
					variant={isCompact ? "small" : "body"}
					weight="extraBold"
					numberOfLines={isCompact ? 2 : undefined}
					maxFontSizeMultiplier={maxFontSizeMultiplier}
				>
					{title}
				</Text>
				<Text
					variant="small"
					color="textMuted"
					numberOfLines={isCompact ? 1 : 2}
					maxFontSizeMultiplier={maxFontSizeMultiplier}
				>
					{detail}
				</Text>
				{!!caption && (
					<Text variant="caption" weight="bold" color="textMuted">
						{caption}
					</Text>
				)}
			</Column>
		</>
	)
}
