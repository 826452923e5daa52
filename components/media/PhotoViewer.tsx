import { useState } from "react"
import { ActivityIndicator, StyleSheet, View } from "react-native"
import { isLocalMedia } from "../../helpers/media"
import { useIsOnline } from "../../hooks/useSession"
import { useTheme } from "../../hooks/useTheme"
import type { LocalMedia, Media } from "../../types/records"
import { RemoteImage } from "../ui/RemoteImage"
import { MediaImage } from "./MediaImage"
import { MediaMessage } from "./MediaMessage"
import { ZoomableView } from "./ZoomableView"

interface PhotoViewerProps {
	media: Media | LocalMedia
	label: string
	onDismiss: () => void
}

// By default the image is decoded at the view's size, which would blur it when zoomed.
const IMAGE_OPTIONS = {
	contentFit: "contain",
	allowDownscaling: false,
	style: StyleSheet.absoluteFill,
} as const

/** Shows the cached thumbnail at once, and the original over it when that has loaded. */
export function PhotoViewer({ media, label, onDismiss }: PhotoViewerProps) {
	const { colors } = useTheme()
	const isOnline = useIsOnline()
	const [status, setStatus] = useState<"loading" | "ready" | "failed">("loading")

	if (status === "failed") {
		return (
			<MediaMessage
				icon={isOnline ? "alert-circle" : "cloud-offline"}
				message={isOnline ? "This photo didn’t load" : "This photo needs a connection"}
				onRetry={() => setStatus("loading")}
			/>
		)
	}
	return (
		<View style={styles.frame}>
			{status === "loading" && (
				<ActivityIndicator aria-label="Loading photo" size="large" color={colors.onMedia} />
			)}
			<ZoomableView imageSize={media} label={label} onDismiss={onDismiss}>
				<MediaImage
					testID="photo-preview"
					media={media}
					onLoad={() => setStatus("ready")}
					onError={() => setStatus((current) => (current === "ready" ? current : "failed"))}
					{...IMAGE_OPTIONS}
				/>
				{!isLocalMedia(media) && (
					<RemoteImage
						mediaKey={media.mediaKey}
						rendition="original"
						onLoad={() => setStatus("ready")}
						{...IMAGE_OPTIONS}
					/>
				)}
			</ZoomableView>
		</View>
	)
}

const styles = StyleSheet.create({
	frame: { position: "absolute", inset: 0, justifyContent: "center" },
})
