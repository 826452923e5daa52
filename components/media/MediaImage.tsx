import { Image, type ImageProps } from "expo-image"
import { useEffect, useState } from "react"
import { isLocalMedia } from "../../helpers/media"
import { useServices } from "../../hooks/useAppRuntime"
import { useSession } from "../../hooks/useSession"
import type { LocalMedia, Media } from "../../types/records"
import { RemoteImage } from "../ui/RemoteImage"

type ImageOptions = Omit<ImageProps, "source">

interface MediaImageProps extends ImageOptions {
	media: Media | LocalMedia
}

function LocalPoster({ videoUri, ...props }: ImageOptions & { videoUri: string }) {
	const { videos } = useServices()
	const [posterUri, setPosterUri] = useState<string>()
	useEffect(() => {
		// Without a poster the frame keeps its background, and the video still plays.
		videos.createPoster(videoUri).then(setPosterUri, () => undefined)
	}, [videos, videoUri])
	return <Image source={posterUri} accessibilityLabel="" {...props} />
}

/** A photo's thumbnail or a video's poster, from the server or from the user's file store. */
export function MediaImage({ media, ...props }: MediaImageProps) {
	const { files } = useSession()
	if (!isLocalMedia(media)) return <RemoteImage mediaKey={media.mediaKey} {...props} />
	const uri = files.getUri(media)
	if (media.mediaType === "video") return <LocalPoster key={uri} videoUri={uri} {...props} />
	return <Image source={uri} recyclingKey={uri} accessibilityLabel="" {...props} />
}
