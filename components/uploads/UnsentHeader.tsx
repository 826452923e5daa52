import type { ReactNode } from "react"
import type { AccentName, ColorName } from "../../helpers/theme"
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout"
import type { LocalMedia } from "../../types/records"
import type { IconName } from "../ui/Icon"
import { IconButton } from "../ui/IconButton"
import { IconTile } from "../ui/IconTile"
import { Column, Row } from "../ui/Stack"
import { Text } from "../ui/Text"
import { UNSENT_THUMBNAIL_SIZE, UnsentAttachment } from "./UnsentAttachment"

interface UnsentHeaderProps {
	title: string
	titleColor?: ColorName
	attachment: LocalMedia | null
	/** Shown when there is no attachment. */
	tile: { icon: IconName; accent: AccentName }
	/** Sits under the title, or takes the card's whole width in a compact layout. */
	status: ReactNode
	discardLabel: string
	onDiscard: () => void
}

/** The top of a queue item's or a draft's card. */
export function UnsentHeader({
	title,
	titleColor,
	attachment,
	tile,
	status,
	discardLabel,
	onDiscard,
}: UnsentHeaderProps) {
	const isCompact = useIsCompactLayout()
	return (
		<>
			<Row gap="sm">
				{attachment ? (
					<UnsentAttachment media={attachment} />
				) : (
					<IconTile {...tile} size={UNSENT_THUMBNAIL_SIZE} />
				)}
				<Column fill gap="xxs">
					<Text weight="extraBold" color={titleColor}>
						{title}
					</Text>
					{!isCompact && status}
				</Column>
				<IconButton
					icon="trash-outline"
					label={discardLabel}
					color="textMuted"
					onPress={onDiscard}
				/>
			</Row>
			{isCompact && status}
		</>
	)
}
