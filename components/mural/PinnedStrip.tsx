import { useNavigation } from "@react-navigation/native"
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native"
import { radius, spacing } from "../../helpers/theme"
import type { DisplayedPost } from "../../hooks/usePost"
import { MediaThumbnail } from "../media/MediaThumbnail"
import { Card } from "../ui/Card"
import { Icon } from "../ui/Icon"
import { Column, Row } from "../ui/Stack"
import { Text } from "../ui/Text"

const THUMBNAIL_SIZE = 56
/** How much of the next card shows, as a sign that the strip scrolls. */
const NEXT_CARD_VISIBLE_WIDTH = 48

export function PinnedStrip({ posts }: { posts: DisplayedPost[] }) {
	const navigation = useNavigation()
	const contentWidth = useWindowDimensions().width - 2 * spacing.md
	const width = posts.length > 1 ? contentWidth - NEXT_CARD_VISIBLE_WIDTH : contentWidth
	return (
		<ScrollView
			horizontal
			showsHorizontalScrollIndicator={false}
			snapToInterval={width + spacing.xs}
			decelerationRate="fast"
			style={styles.strip}
			contentContainerStyle={styles.content}
		>
			{posts.map(({ id, author, text, media, mission }) => {
				const summary = text || mission?.title || `Shared a ${media?.mediaType}`
				return (
					<Card
						key={id}
						accent="amber"
						aria-label={`Pinned post by ${author.name}: ${summary}`}
						onPress={() => navigation.navigate("PostDetail", { postId: id })}
						style={[styles.card, { width }]}
					>
						<Column fill gap="xxs">
							<Row gap="xxs">
								<Icon name="pin" size={14} accent="amber" isInline />
								<Column fill>
									<Text variant="caption" weight="extraBold" accent="amber" numberOfLines={1}>
										Pinned · {author.name}
									</Text>
								</Column>
							</Row>
							<Text variant="small" weight="bold" numberOfLines={2}>
								{summary}
							</Text>
						</Column>
						{media && <MediaThumbnail media={media} style={styles.thumbnail} />}
					</Card>
				)
			})}
		</ScrollView>
	)
}

const styles = StyleSheet.create({
	strip: { flexGrow: 0, marginHorizontal: -spacing.md },
	content: { gap: spacing.xs, paddingHorizontal: spacing.md },
	card: { flexDirection: "row", alignItems: "center", paddingVertical: spacing.sm },
	thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radius.input },
})
