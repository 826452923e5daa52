import { StyleSheet } from "react-native"
import Animated, {
	useAnimatedStyle,
	useSharedValue,
	withSequence,
	withSpring,
	withTiming,
} from "react-native-reanimated"
import { formatCount, formatNumber } from "../../helpers/text"
import { spacing } from "../../helpers/theme"
import type { DisplayedPost } from "../../hooks/usePost"
import { useEnqueue } from "../../hooks/useUploadQueue"
import { Icon } from "../ui/Icon"
import { Row } from "../ui/Stack"
import { Text } from "../ui/Text"
import { Touchable } from "../ui/Touchable"

const POP_SCALE = 1.4
const POP_DURATION_MS = 110

interface PostReactionsProps {
	post: DisplayedPost
	isReadOnly: boolean
	onCommentPress(): void
}

export function PostReactions({ post, isReadOnly, onCommentPress }: PostReactionsProps) {
	const { id: postId, likedByMe, likeCount, commentCount } = post
	const enqueue = useEnqueue()
	const scale = useSharedValue(1)
	const heartStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }))
	const likeColor = likedByMe ? "primary" : "textMuted"

	// Reanimated skips the animation when the system's reduce-motion setting is on.
	function toggleLike(): void {
		if (!likedByMe) {
			scale.set(withSequence(withTiming(POP_SCALE, { duration: POP_DURATION_MS }), withSpring(1)))
		}
		void enqueue({ type: "likePost", postId, isLiked: !likedByMe })
	}

	return (
		<Row wrap gap="xxs" style={styles.row}>
			<Touchable
				aria-label={`${likedByMe ? "Unlike" : "Like"}, ${formatCount(likeCount, "like")}`}
				disabled={isReadOnly}
				onPress={toggleLike}
				style={styles.button}
			>
				<Animated.View style={heartStyle}>
					<Icon name={likedByMe ? "heart" : "heart-outline"} size={24} color={likeColor} isInline />
				</Animated.View>
				<Text variant="small" weight="extraBold" color={likeColor}>
					{likeCount > 0 ? formatNumber(likeCount) : "Like"}
				</Text>
			</Touchable>
			<Touchable
				aria-label={`Comment, ${formatCount(commentCount, "comment")}`}
				onPress={onCommentPress}
				style={styles.button}
			>
				<Icon name="chatbubble-outline" color="textMuted" isInline />
				<Text variant="small" weight="extraBold" color="textMuted">
					{commentCount > 0 ? formatNumber(commentCount) : "Comment"}
				</Text>
			</Touchable>
		</Row>
	)
}

const styles = StyleSheet.create({
	row: { margin: -spacing.xs },
	button: { flexDirection: "row", alignItems: "center", gap: 6, paddingHorizontal: spacing.xs },
})
