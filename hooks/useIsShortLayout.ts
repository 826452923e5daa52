import { useWindowDimensions } from "react-native"

const MIN_REGULAR_HEIGHT = 740

/** True on a short phone, and on any phone whose text size leaves room for as few lines. */
export function useIsShortLayout(): boolean {
	const { height, fontScale } = useWindowDimensions()
	return height / Math.max(1, fontScale) < MIN_REGULAR_HEIGHT
}
