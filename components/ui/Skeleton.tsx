import { View } from "react-native"
import Animated, { useReducedMotion, type CSSAnimationProperties } from "react-native-reanimated"
import { radius, spacing } from "../../helpers/theme"
import { createThemedStyles } from "../../hooks/useTheme"
import { Card } from "./Card"
import { GroupedRow } from "./GroupedRow"
import { Column, Row } from "./Stack"

const CARD_SHAPES = {
	rows: { cardCount: 9, bodyHeight: 0 },
	cards: { cardCount: 6, bodyHeight: 24 },
	media: { cardCount: 3, bodyHeight: 180 },
}
const GROUP_ROW_COUNT = 12
const PATH_NODE_OFFSETS = ["22%", "52%", "16%", "48%", "22%"] as const

const PULSE: CSSAnimationProperties = {
	animationName: { to: { opacity: 0.55 } },
	animationDuration: 900,
	animationDirection: "alternate",
	animationIterationCount: "infinite",
}

export type SkeletonShape = keyof typeof CARD_SHAPES | "path" | "library" | "group"

function SkeletonRow({ isRound }: { isRound?: boolean }) {
	const styles = useStyles()
	return (
		<Row gap="sm">
			<View style={[styles.block, styles.avatar, isRound && styles.round]} />
			<Column fill gap="xs">
				<View style={[styles.block, styles.title]} />
				<View style={[styles.block, styles.subtitle]} />
			</Column>
		</Row>
	)
}

export function SkeletonCard({ bodyHeight = 0 }: { bodyHeight?: number }) {
	const styles = useStyles()
	return (
		<Card>
			<SkeletonRow />
			{bodyHeight > 0 && <View style={[styles.block, { height: bodyHeight }]} />}
		</Card>
	)
}

function SkeletonPath() {
	const styles = useStyles()
	return (
		<>
			<SkeletonCard />
			{PATH_NODE_OFFSETS.map((marginLeft, index) => (
				<View key={index} style={[styles.node, { marginLeft }]} />
			))}
		</>
	)
}

function SkeletonLibrary() {
	const styles = useStyles()
	return (
		<>
			<Card>
				<View style={[styles.block, styles.poster]} />
				<View style={[styles.block, styles.title]} />
			</Card>
			<SkeletonCards {...CARD_SHAPES.rows} />
		</>
	)
}

function SkeletonGroup() {
	return (
		<View>
			{Array.from({ length: GROUP_ROW_COUNT }, (_, index) => (
				<GroupedRow key={index} isFirst={index === 0} isLast={index === GROUP_ROW_COUNT - 1}>
					<SkeletonRow isRound />
				</GroupedRow>
			))}
		</View>
	)
}

function SkeletonContent({ shape }: { shape: SkeletonShape }) {
	if (shape === "path") return <SkeletonPath />
	if (shape === "library") return <SkeletonLibrary />
	if (shape === "group") return <SkeletonGroup />
	return <SkeletonCards {...CARD_SHAPES[shape]} />
}

function SkeletonCards({ cardCount, bodyHeight }: { cardCount: number; bodyHeight: number }) {
	return Array.from({ length: cardCount }, (_, index) => (
		<SkeletonCard key={index} bodyHeight={bodyHeight} />
	))
}

export function Skeleton({ shape }: { shape: SkeletonShape }) {
	const styles = useStyles()
	const isMotionReduced = useReducedMotion()
	return (
		<Animated.View
			accessible
			role="progressbar"
			aria-label="Loading"
			style={[styles.container, !isMotionReduced && PULSE]}
		>
			<SkeletonContent shape={shape} />
		</Animated.View>
	)
}

const useStyles = createThemedStyles(({ colors, accents }) => ({
	container: { flex: 1, gap: spacing.sm, padding: spacing.md, overflow: "hidden" },
	block: { borderRadius: radius.input, backgroundColor: accents.neutral.container },
	avatar: { width: 44, height: 44 },
	round: { borderRadius: radius.pill },
	node: {
		width: 72,
		height: 72,
		marginVertical: spacing.md,
		borderRadius: radius.pill,
		backgroundColor: colors.track,
	},
	poster: { aspectRatio: 16 / 9 },
	title: { width: "65%", height: 14 },
	subtitle: { width: "40%", height: 12 },
}))
