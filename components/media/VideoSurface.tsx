import { useIsFocused } from "@react-navigation/native"
import { useEventListener } from "expo"
import { useVideoPlayer, VideoView } from "expo-video"
import { useEffect, useState } from "react"
import { StyleSheet } from "react-native"
import { useIsInForeground } from "../../hooks/useIsInForeground"
import type { PlayerSource } from "../../services/types"

interface VideoSurfaceProps {
	source: PlayerSource
	label: string
	onReady: () => void
	onError: () => void
}

/** Owns the native player, which is released when this unmounts. */
export function VideoSurface({ source, label, onReady, onError }: VideoSurfaceProps) {
	const player = useVideoPlayer(source)
	const isFocused = useIsFocused()
	const isInForeground = useIsInForeground()
	const [isFullscreen, setIsFullscreen] = useState(false)
	// Android's full-screen player is another activity, which puts the app's own in the background.
	const isVisible = isFocused && (isInForeground || isFullscreen)

	useEventListener(player, "statusChange", ({ status }) => {
		if (status === "error") onError()
	})
	useEffect(() => {
		player.play()
	}, [player])
	// In the background expo-video pauses a playing video, but on Android not one that is buffering.
	useEffect(() => {
		if (!isVisible) player.pause()
	}, [isVisible, player])

	return (
		<VideoView
			player={player}
			aria-label={label}
			playsInline
			fullscreenOptions={{ enable: true }}
			allowsVideoFrameAnalysis={false}
			// Android's default surface ignores the frame's rounded corners.
			surfaceType="textureView"
			onFullscreenEnter={() => setIsFullscreen(true)}
			onFullscreenExit={() => setIsFullscreen(false)}
			onFirstFrameRender={onReady}
			style={styles.video}
		/>
	)
}

const styles = StyleSheet.create({ video: { width: "100%", height: "100%" } })
