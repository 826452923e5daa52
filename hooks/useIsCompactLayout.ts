import { useWindowDimensions } from "react-native"

const MIN_REGULAR_WIDTH = 360

/** True on a narrow phone, and on any phone whose text size leaves as little room for a line. */
export function useIsCompactLayout(): boolean {
	const { width, fontScale } = useWindowDimensions()
	return width / Math.max(1, fontScale) < MIN_REGULAR_WIDTH
}
