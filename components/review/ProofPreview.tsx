import { View } from "react-native"
import { radius } from "../../helpers/theme"
import { createThemedStyles } from "../../hooks/useTheme"
import type { Media } from "../../types/records"
import { MediaThumbnail } from "../media/MediaThumbnail"
import { Icon } from "../ui/Icon"

const PREVIEW_SIZE = 60

/** Shows whether a submission is a photo, a video or only text. Decorative. */
export function ProofPreview({ media }: { media: Media | null }) {
	const styles = useStyles()
	return (
		<View aria-hidden style={styles.frame}>
			{media ? (
				// The duration badge is wider than this thumbnail.
				<MediaThumbnail media={{ ...media, durationSec: null }} style={styles.thumbnail} />
			) : (
				<Icon name="document-text" size={28} accent="sky" />
			)}
			{media?.mediaType === "video" && (
				<View style={styles.playDisc}>
					<Icon name="play" size={14} color="onMedia" />
				</View>
			)}
		</View>
	)
}

const useStyles = createThemedStyles(({ colors, accents }) => ({
	frame: {
		width: PREVIEW_SIZE,
		height: PREVIEW_SIZE,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: radius.input,
		backgroundColor: accents.sky.container,
	},
	thumbnail: { position: "absolute", inset: 0 },
	playDisc: {
		width: 28,
		height: 28,
		alignItems: "center",
		justifyContent: "center",
		// A triangle looks centred only when it is offset towards its tip.
		paddingLeft: 2,
		borderRadius: radius.pill,
		backgroundColor: colors.mediaScrim,
	},
}))
