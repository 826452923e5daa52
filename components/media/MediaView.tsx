import { useNavigation } from "@react-navigation/native"
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native"
import { getFrameAspectRatio, getMediaId } from "../../helpers/media"
import { radius } from "../../helpers/theme"
import { useExclusivePlayback } from "../../hooks/useExclusivePlayback"
import { createThemedStyles } from "../../hooks/useTheme"
import type { LocalMedia, Media } from "../../types/records"
import { Icon } from "../ui/Icon"
import { Touchable } from "../ui/Touchable"
import { MediaThumbnail } from "./MediaThumbnail"
import { VideoPlayer } from "./VideoPlayer"

interface MediaViewProps {
	media: Media | LocalMedia
	/** Follows "Open" or "Play" in the button's name, for example "Maya's photo". */
	label: string
	style?: StyleProp<ViewStyle>
}

function InlineVideo({ media, label }: MediaViewProps) {
	const styles = useStyles()
	const { isActive, startPlayback } = useExclusivePlayback()
	if (isActive) return <VideoPlayer media={media} label={label} />
	return (
		<Touchable aria-label={`Play ${label}`} onPress={startPlayback} style={styles.button}>
			<MediaThumbnail media={media} style={StyleSheet.absoluteFill} />
			<View style={styles.playDisc}>
				<Icon name="play" size={30} color="primary" />
			</View>
		</Touchable>
	)
}

/** A photo that opens the viewer, or a video that plays inline. Its size is known before it loads. */
export function MediaView({ media, label, style }: MediaViewProps) {
	const styles = useStyles()
	const navigation = useNavigation()
	return (
		<View style={[styles.frame, { aspectRatio: getFrameAspectRatio(media) }, style]}>
			{media.mediaType === "video" ? (
				// The key releases the player when a list recycles this view for another video.
				<InlineVideo key={getMediaId(media)} media={media} label={label} />
			) : (
				<Touchable
					aria-label={`Open ${label}`}
					onPress={() => navigation.navigate("MediaViewer", { media, title: label })}
					style={styles.button}
				>
					<MediaThumbnail media={media} style={StyleSheet.absoluteFill} />
				</Touchable>
			)}
		</View>
	)
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
	frame: { width: "100%", overflow: "hidden", borderRadius: radius.button },
	button: { position: "absolute", inset: 0, alignItems: "center" },
	playDisc: {
		alignItems: "center",
		justifyContent: "center",
		width: 64,
		height: 64,
		// A triangle looks centred only when it is offset towards its tip.
		paddingLeft: 4,
		borderRadius: radius.pill,
		backgroundColor: colors.surface,
		boxShadow: shadows.raised,
	},
}))
