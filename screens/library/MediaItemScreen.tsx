import { StyleSheet, View } from "react-native"
import { DetailScreen } from "../../components/layout/DetailScreen"
import { MoreVideos } from "../../components/library/MoreVideos"
import { VideoPlayer } from "../../components/media/VideoPlayer"
import { Badge } from "../../components/ui/Badge"
import { Card } from "../../components/ui/Card"
import { ScrollContent } from "../../components/ui/ScrollContent"
import { Row } from "../../components/ui/Stack"
import { Text } from "../../components/ui/Text"
import { formatDuration } from "../../helpers/dates"
import { getFrameAspectRatio } from "../../helpers/media"
import type { ScreenProps } from "../../types/navigation"

export function MediaItemScreen({ route }: ScreenProps<"MediaItem">) {
	const { item } = route.params
	const { id, section, title, description, video, durationSec, value } = item
	return (
		// "More to watch" replaces the parameters of the open screen.
		<DetailScreen key={id} title={section === "value" ? "Value video" : "Technical content"}>
			<View style={[styles.player, { aspectRatio: Math.max(getFrameAspectRatio(video), 1) }]}>
				<VideoPlayer media={video} label={title} />
			</View>
			<ScrollContent>
				<Card>
					<Text role="heading" variant="title">
						{title}
					</Text>
					<Row wrap>
						{value && <Badge label={value.name} icon={value.icon} accent={value.accentColor} />}
						<Badge label={formatDuration(durationSec)} icon="time" />
					</Row>
					{!!description && <Text selectable>{description}</Text>}
				</Card>
				<MoreVideos item={item} />
			</ScrollContent>
		</DetailScreen>
	)
}

const styles = StyleSheet.create({ player: { width: "100%" } })
