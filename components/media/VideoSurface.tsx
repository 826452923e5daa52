import { useIsFocused } from "@react-navigation/native"
import { useEventListener } from "expo"
import { useVideoPlayer, VideoView } from "expo-video"
import { useEffect } from "react"
import { StyleSheet } from "react-native"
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

	useEventListener(player, "statusChange", ({ status }) => {
		if (status === "error") onError()
	})
	useEffect(() => {
		player.play()
	}, [player])
	useEffect(() => {
		if (!isFocused) player.pause()
	}, [isFocused, player])

	return (
		<VideoView
			player={player}
			aria-label={label}
			playsInline
			fullscreenOptions={{ enable: true }}
			allowsVideoFrameAnalysis={false}
			// Android's default surface ignores the frame's rounded corners.
			surfaceType="textureView"
			onFirstFrameRender={onReady}
			style={styles.video}
		/>
	)
}

const styles = StyleSheet.create({ video: { width: "100%", height: "100%" } })
