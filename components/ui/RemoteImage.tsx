import { Image, type ImageProps } from "expo-image"
import { useMemo } from "react"
import { useSession } from "../../hooks/useSession"
import { getMediaSource } from "../../services/api/media"

interface RemoteImageProps extends Omit<ImageProps, "source"> {
	mediaKey: string
	/** The thumbnail suits a card, and is a video's poster. */
	rendition?: "thumbnail" | "original"
}

/** An image from the server, requested with the user's token. */
export function RemoteImage({ mediaKey, rendition = "thumbnail", ...props }: RemoteImageProps) {
	const { api } = useSession()
	const source = useMemo(() => getMediaSource(api, mediaKey, rendition), [api, mediaKey, rendition])
	return <Image source={source} recyclingKey={mediaKey} accessibilityLabel="" {...props} />
}
