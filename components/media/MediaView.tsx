import { useNavigation } from "@react-navigation/native"
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native"
import { getFrameAspectRatio, getMediaId } from "../../helpers/media"
import { radius } from "../../helpers/theme"
import { useExclusivePlayback } from "../../hooks/useExclusivePlayback"
import type { LocalMedia, Media } from "../../types/records"
import { Touchable } from "../ui/Touchable"
import { MediaThumbnail } from "./MediaThumbnail"
import { PlayDisc } from "./PlayDisc"
import { VideoPlayer } from "./VideoPlayer"

interface MediaViewProps {
	media: Media | LocalMedia
	/** Follows "Open" or "Play" in the button's name, for example "Maya's photo". */
	label: string
	style?: StyleProp<ViewStyle>
	onPhotoLoadEnd?: (hasLoaded: boolean) => void
}

function InlineVideo({ media, label }: MediaViewProps) {
	const { isActive, startPlayback } = useExclusivePlayback(getMediaId(media))
	if (isActive) return <VideoPlayer media={media} label={label} />
	return (
		<Touchable aria-label={`Play ${label}`} onPress={startPlayback} style={styles.button}>
			<MediaThumbnail media={media} style={StyleSheet.absoluteFill} />
			<PlayDisc />
		</Touchable>
	)
}

/** A photo that opens the viewer, or a video that plays inline. Its size is known before it loads. */
export function MediaView({ media, label, style, onPhotoLoadEnd }: MediaViewProps) {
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
					<MediaThumbnail
						media={media}
						style={StyleSheet.absoluteFill}
						onLoadEnd={onPhotoLoadEnd}
					/>
				</Touchable>
			)}
		</View>
	)
}

const styles = StyleSheet.create({
	frame: { width: "100%", overflow: "hidden", borderRadius: radius.button },
	button: { position: "absolute", inset: 0, alignItems: "center" },
})
