import { useEffect, useState } from "react"
import { View, type ViewProps } from "react-native"
import type { PlayerSource } from "../../services/types"

type StatusListener = (event: { status: string }) => void

function createPlayer(source: PlayerSource) {
	const listeners = new Set<StatusListener>()
	const player = {
		source,
		playing: false,
		play: () => void (player.playing = true),
		pause: () => void (player.playing = false),
		addListener(_eventName: "statusChange", listener: StatusListener) {
			listeners.add(listener)
			return { remove: () => listeners.delete(listener) }
		},
		emitStatus: (status: string) => listeners.forEach((listener) => listener({ status })),
	}
	return player
}

const livePlayers = new Set<ReturnType<typeof createPlayer>>()

/** The players that exist now, oldest first. */
export function getVideoPlayers() {
	return [...livePlayers]
}

export function useVideoPlayer(source: PlayerSource) {
	const [player] = useState(() => createPlayer(source))
	useEffect(() => {
		livePlayers.add(player)
		return () => void livePlayers.delete(player)
	}, [player])
	return player
}

export function VideoView(props: ViewProps) {
	return <View testID="video-view" {...props} />
}
