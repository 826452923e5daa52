import { StyleSheet } from "react-native"
import Svg, { Path } from "react-native-svg"
import type { NodeRow, PathSegment } from "../../helpers/journeyRows"
import { useTheme } from "../../hooks/useTheme"

interface PathSegmentsProps {
	row: NodeRow
	width: number
	height: number
}

/**
 * Draws both of a node's curves from centre to centre, clipped to the row. Adjacent rows draw the
 * same curve, so its dashes continue across their boundary.
 */
export function PathSegments({ row, width, height }: PathSegmentsProps) {
	const { accents } = useTheme()
	const { position, incomingSegment, outgoingSegment, value } = row

	function renderCurve({ isUnlocked }: PathSegment, from: number, to: number, startY: number) {
		const [startX, endX] = [from * width, to * width]
		const [middleY, endY] = [startY + height / 2, startY + height]
		return (
			<Path
				d={`M ${startX} ${startY} C ${startX} ${middleY + height / 6} ${endX} ${middleY - height / 6} ${endX} ${endY}`}
				fill="none"
				stroke={accents[isUnlocked ? value.accentColor : "neutral"].fill}
				strokeOpacity={isUnlocked ? 0.7 : 1}
				strokeWidth={6}
				strokeDasharray="9 13"
				strokeLinecap="round"
			/>
		)
	}

	return (
		<Svg aria-hidden width={width} height={height} style={styles.canvas}>
			{incomingSegment &&
				renderCurve(incomingSegment, incomingSegment.position, position, -height / 2)}
			{outgoingSegment &&
				renderCurve(outgoingSegment, position, outgoingSegment.position, height / 2)}
		</Svg>
	)
}

const styles = StyleSheet.create({
	canvas: { position: "absolute", overflow: "hidden", pointerEvents: "none" },
})
