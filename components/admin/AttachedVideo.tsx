import { useNavigation } from "@react-navigation/native"
import { StyleSheet } from "react-native"
import type { Media } from "../../types/records"
import { MediaThumbnail } from "../media/MediaThumbnail"
import { IconButton } from "../ui/IconButton"
import { ListRow } from "../ui/ListRow"
import { Row } from "../ui/Stack"

interface AttachedVideoProps {
	video: Media
	title: string
	onRemove: () => void
}

export function AttachedVideo({ video, title, onRemove }: AttachedVideoProps) {
	const navigation = useNavigation()
	return (
		<Row>
			<ListRow
				title={title}
				subtitle="Tap to watch"
				leading={<MediaThumbnail media={video} style={styles.thumbnail} />}
				trailing={null}
				onPress={() => navigation.navigate("MediaViewer", { media: video, title })}
				style={styles.row}
			/>
			<IconButton icon="trash-outline" label={`Remove ${title}`} color="error" onPress={onRemove} />
		</Row>
	)
}

const styles = StyleSheet.create({ row: { flex: 1 }, thumbnail: { width: 96, height: 64 } })
