import { useEffect, useState } from "react"
import { ActivityIndicator, StyleSheet, View } from "react-native"
import { isLocalMedia } from "../../helpers/media"
import { radius, spacing } from "../../helpers/theme"
import { useServices } from "../../hooks/useAppRuntime"
import { useIsOnline, useSession } from "../../hooks/useSession"
import { createThemedStyles, useTheme } from "../../hooks/useTheme"
import { getMediaSource } from "../../services/api/media"
import type { PlayerSource } from "../../services/types"
import type { LocalMedia, Media } from "../../types/records"
import { MediaImage } from "./MediaImage"
import { MediaMessage } from "./MediaMessage"
import { VideoSurface } from "./VideoSurface"

interface VideoPlayerProps {
	media: Media | LocalMedia
	label: string
}

function PlaybackAttempt({ media, label, onRetry }: VideoPlayerProps & { onRetry: () => void }) {
	const styles = useStyles()
	const { colors } = useTheme()
	const { videos } = useServices()
	const { api, files } = useSession()
	const isOnline = useIsOnline()
	const mediaKey = isLocalMedia(media) ? undefined : media.mediaKey
	const [source, setSource] = useState<PlayerSource | undefined>(() =>
		isLocalMedia(media) ? { uri: files.getUri(media) } : undefined,
	)
	const [status, setStatus] = useState<"loading" | "ready" | "failed">("loading")
	// A video that is already playing keeps its buffer when the connection drops.
	const needsConnection = !!mediaKey && !isOnline && status !== "ready"

	useEffect(() => {
		if (!mediaKey || !isOnline || source) return
		videos
			.resolveSource(getMediaSource(api, mediaKey, "original"))
			.then(setSource, () => setStatus("failed"))
	}, [api, isOnline, mediaKey, source, videos])

	return (
		<View style={styles.frame}>
			{source && status !== "failed" && (
				<VideoSurface
					source={source}
					label={label}
					onReady={() => setStatus("ready")}
					onError={() => setStatus("failed")}
				/>
			)}
			{status !== "ready" && (
				<MediaImage media={media} contentFit="contain" style={StyleSheet.absoluteFill} />
			)}
			{needsConnection && (
				<MediaMessage icon="cloud-offline" message="This video needs a connection" />
			)}
			{!needsConnection && status === "failed" && (
				<MediaMessage icon="alert-circle" message="This video could not play" onRetry={onRetry} />
			)}
			{!needsConnection && status === "loading" && (
				<View style={styles.spinner}>
					<ActivityIndicator aria-label="Loading video" size="large" color={colors.onMedia} />
				</View>
			)}
		</View>
	)
}

/** Fills its parent and starts playing at once. */
export function VideoPlayer(props: VideoPlayerProps) {
	const [retryCount, setRetryCount] = useState(0)
	return (
		<PlaybackAttempt key={retryCount} onRetry={() => setRetryCount(retryCount + 1)} {...props} />
	)
}

const useStyles = createThemedStyles(({ colors }) => ({
	frame: {
		position: "absolute",
		inset: 0,
		alignItems: "center",
		justifyContent: "center",
		backgroundColor: colors.mediaBackground,
	},
	spinner: {
		position: "absolute",
		padding: spacing.sm,
		borderRadius: radius.pill,
		backgroundColor: colors.mediaScrim,
	},
}))
