import { useNavigation } from "@react-navigation/native"
import { memo } from "react"
import { useWindowDimensions, View } from "react-native"
import type { NodeRow } from "../../helpers/journeyRows"
import { radius, spacing } from "../../helpers/theme"
import { createThemedStyles } from "../../hooks/useTheme"
import { Patch } from "../ui/Patch"
import { Text } from "../ui/Text"
import { Touchable } from "../ui/Touchable"
import { NodeDisc } from "./NodeDisc"
import type { JourneyPatch } from "./PatchSheet"
import { PathSegments } from "./PathSegments"
import { describeNode } from "./nodeDescriptions"

const ROW_HEIGHT = 116
const ARTWORK_WIDTH = 96
const MAX_PATH_WIDTH = 440
const MAX_FONT_SCALE = 2

const STATUS_ICONS = {
	available: "flag",
	in_review: "hourglass",
	done: "checkmark-circle",
	attempt_limit_reached: "remove",
} as const

interface JourneyNodeRowProps {
	row: NodeRow
	classId: string
	isNext: boolean
	onPatchPress: (journeyPatch: JourneyPatch) => void
}

function NodeArtwork({
	row: { node, value },
	isNext,
}: Pick<JourneyNodeRowProps, "row" | "isNext">) {
	if (node.kind === "comingSoon") return <NodeDisc icon="lock-closed" accent="neutral" isSolid />
	if (node.kind === "patch") {
		const { icon, accentColor, imageKey, awardedAt } = node.patch
		return (
			<Patch icon={icon} accent={accentColor} imageKey={imageKey} size={92} isLocked={!awardedAt} />
		)
	}
	return (
		<NodeDisc
			icon={STATUS_ICONS[node.status]}
			accent={node.status === "attempt_limit_reached" ? "neutral" : value.accentColor}
			isSolid={node.status === "done" || isNext}
			hasRing={isNext}
		/>
	)
}

/** One node, its label on the wider side, and its piece of the path. */
export const JourneyNodeRow = memo(function JourneyNodeRow({
	row,
	classId,
	isNext,
	onPatchPress,
}: JourneyNodeRowProps) {
	const styles = useStyles()
	const navigation = useNavigation()
	const { width: windowWidth, fontScale } = useWindowDimensions()
	const width = Math.min(windowWidth - 2 * spacing.md, MAX_PATH_WIDTH)
	const height = Math.round(ROW_HEIGHT * Math.min(Math.max(1, fontScale), MAX_FONT_SCALE))
	const { node, position, value } = row
	const { title, caption, spokenLabel } = describeNode(row, isNext)
	const isOnLeft = position < 0.5
	const edgeDistance = Math.min(position, 1 - position) * width - ARTWORK_WIDTH / 2
	const align = isOnLeft || isNext ? undefined : "right"
	const nodeStyle = [
		styles.node,
		isOnLeft ? { marginLeft: edgeDistance } : [styles.mirroredNode, { marginRight: edgeDistance }],
	]
	const content = (
		<>
			<View style={styles.artwork}>
				<NodeArtwork row={row} isNext={isNext} />
			</View>
			<View style={[styles.label, isNext && styles.callout]}>
				<Text
					variant="small"
					weight="extraBold"
					color={node.kind === "comingSoon" ? "textMuted" : "text"}
					align={align}
					numberOfLines={3}
				>
					{title}
				</Text>
				<Text
					variant="caption"
					weight={isNext ? "extraBold" : "regular"}
					color="textMuted"
					accent={isNext ? value.accentColor : undefined}
					align={align}
					numberOfLines={2}
				>
					{caption}
				</Text>
			</View>
		</>
	)

	/** Undefined for a mission that is not open yet, or that only another class has. */
	function getPressHandler(): (() => void) | undefined {
		if (node.kind === "patch") return () => onPatchPress({ patch: node.patch, value })
		const releaseId = node.kind === "mission" && node.mission.releaseId
		if (releaseId) return () => navigation.navigate("MissionDetail", { classId, releaseId })
	}

	const onPress = getPressHandler()
	return (
		<View style={[styles.row, { width, height }]}>
			<PathSegments row={row} width={width} height={height} />
			{onPress ? (
				<Touchable aria-label={spokenLabel} onPress={onPress} style={nodeStyle}>
					{content}
				</Touchable>
			) : (
				<View accessible role="img" aria-label={spokenLabel} style={nodeStyle}>
					{content}
				</View>
			)}
		</View>
	)
})

const useStyles = createThemedStyles(({ colors, shadows }) => ({
	row: { alignSelf: "center", justifyContent: "center" },
	node: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "flex-start",
		gap: spacing.xxs,
	},
	mirroredNode: { flexDirection: "row-reverse" },
	artwork: { width: ARTWORK_WIDTH, alignItems: "center" },
	label: { flexShrink: 1 },
	callout: {
		flexDirection: "column-reverse",
		marginHorizontal: 2,
		paddingHorizontal: spacing.sm,
		paddingVertical: spacing.xs,
		borderRadius: radius.button,
		backgroundColor: colors.surface,
		boxShadow: shadows.card,
	},
}))
