import { useNavigation } from "@react-navigation/native"
import { StyleSheet, View } from "react-native"
import { formatDuration } from "../../helpers/dates"
import { radius, spacing } from "../../helpers/theme"
import type { Schemas } from "../../types/records"
import { MediaThumbnail } from "../media/MediaThumbnail"
import { PlayDisc } from "../media/PlayDisc"
import { Badge } from "../ui/Badge"
import { Card } from "../ui/Card"
import { Column, Row } from "../ui/Stack"
import { Text } from "../ui/Text"

interface MediaItemCardProps {
	item: Schemas["MediaItemRecord"]
	/** A full-width poster instead of a thumbnail. */
	isFeatured?: boolean
}

export function MediaItemCard({ item, isFeatured }: MediaItemCardProps) {
	const navigation = useNavigation()
	const { title, description, video, durationSec, value } = item
	const valueBadge = value && <Badge label={value.name} accent={value.accentColor} />
	const descriptionText = !!description && (
		<Text variant="small" color="textMuted" numberOfLines={2}>
			{description}
		</Text>
	)
	return (
		<Card
			aria-label={[`Play ${title}`, formatDuration(durationSec), value?.name]
				.filter(Boolean)
				.join(", ")}
			onPress={() => navigation.navigate("MediaItem", { item })}
			style={styles.card}
		>
			{isFeatured ? (
				<>
					<View style={styles.posterFrame}>
						<MediaThumbnail media={video} style={styles.poster} />
						<PlayDisc />
					</View>
					<Column gap="xxs" style={styles.caption}>
						<Row wrap justify="space-between" style={styles.heading}>
							<Text variant="subtitle" numberOfLines={2} style={styles.title}>
								{title}
							</Text>
							{valueBadge}
						</Row>
						{descriptionText}
					</Column>
				</>
			) : (
				<Row gap="sm">
					<MediaThumbnail media={video} style={styles.thumbnail} />
					<Column fill gap="xxs">
						<Text weight="extraBold" numberOfLines={2}>
							{title}
						</Text>
						{value ? <Row>{valueBadge}</Row> : descriptionText}
					</Column>
				</Row>
			)}
		</Card>
	)
}

const styles = StyleSheet.create({
	card: { gap: spacing.xs, padding: 10 },
	posterFrame: { aspectRatio: 16 / 9, alignItems: "center", justifyContent: "center" },
	poster: { position: "absolute", inset: 0, borderRadius: radius.button },
	caption: { paddingHorizontal: 6, paddingBottom: spacing.xxs },
	heading: { rowGap: spacing.xxs },
	title: { flexShrink: 1 },
	thumbnail: { width: "38%", aspectRatio: 3 / 2 },
})
