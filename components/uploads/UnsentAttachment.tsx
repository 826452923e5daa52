import { useNavigation } from "@react-navigation/native"
import { StyleSheet } from "react-native"
import { radius } from "../../helpers/theme"
import type { LocalMedia } from "../../types/records"
import { MediaThumbnail } from "../media/MediaThumbnail"
import { Touchable } from "../ui/Touchable"

export const UNSENT_THUMBNAIL_SIZE = 56

/** The thumbnail of a queue item's or a draft's attachment. It opens the viewer. */
export function UnsentAttachment({ media }: { media: LocalMedia }) {
	const navigation = useNavigation()
	const title = `your unsent ${media.mediaType}`
	return (
		<Touchable
			aria-label={`Open ${title}`}
			onPress={() => navigation.navigate("MediaViewer", { media, title })}
		>
			<MediaThumbnail media={media} style={styles.thumbnail} />
		</Touchable>
	)
}

const styles = StyleSheet.create({
	thumbnail: {
		width: UNSENT_THUMBNAIL_SIZE,
		height: UNSENT_THUMBNAIL_SIZE,
		borderRadius: radius.button,
	},
})
