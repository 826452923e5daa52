import { useState } from "react"
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native"
import { formatDuration } from "../../helpers/dates"
import { getMediaId } from "../../helpers/media"
import { radius, spacing } from "../../helpers/theme"
import { useIsOnline } from "../../hooks/useSession"
import { createThemedStyles } from "../../hooks/useTheme"
import type { LocalMedia, Media } from "../../types/records"
import { Icon } from "../ui/Icon"
import { Text } from "../ui/Text"
import { MediaImage } from "./MediaImage"

interface MediaThumbnailProps {
	media: Media | LocalMedia
	/** Must give the thumbnail its size. */
	style?: StyleProp<ViewStyle>
	onLoadEnd?: (hasLoaded: boolean) => void
}

/** Decorative: the control or text around it carries the label. */
export function MediaThumbnail({ media, style, onLoadEnd }: MediaThumbnailProps) {
	const styles = useStyles()
	const isOnline = useIsOnline()
	const [failedMediaId, setFailedMediaId] = useState<string>()
	const mediaId = getMediaId(media)
	const hasFailed = failedMediaId === mediaId

	function handleLoadEnd(hasLoaded: boolean): void {
		setFailedMediaId(hasLoaded ? undefined : mediaId)
		onLoadEnd?.(hasLoaded)
	}

	return (
		<View aria-hidden style={[styles.frame, style]}>
			{hasFailed && (
				<Icon
					name={media.mediaType === "video" ? "videocam" : "image"}
					size={28}
					color="inputOutline"
				/>
			)}
			{/* An image that failed offline mounts again, and so reloads, when the connection returns. */}
			{(isOnline || !hasFailed) && (
				<MediaImage
					media={media}
					onLoad={() => handleLoadEnd(true)}
					onError={() => handleLoadEnd(false)}
					style={styles.image}
				/>
			)}
			{media.durationSec !== null && (
				<View style={styles.badge}>
					<Text variant="caption" weight="extraBold" color="onMedia" maxFontSizeMultiplier={1.3}>
						{formatDuration(media.durationSec)}
					</Text>
				</View>
			)}
		</View>
	)
}

const useStyles = createThemedStyles(({ colors }) => ({
	frame: {
		alignItems: "center",
		justifyContent: "center",
		overflow: "hidden",
		borderRadius: radius.input,
		backgroundColor: colors.track,
	},
	image: StyleSheet.absoluteFill,
	badge: {
		position: "absolute",
		right: spacing.xs,
		bottom: spacing.xs,
		paddingHorizontal: spacing.xs,
		paddingVertical: 2,
		borderRadius: radius.pill,
		backgroundColor: colors.mediaScrim,
	},
}))
