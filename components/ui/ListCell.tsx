import { useLayoutEffect, useRef } from "react"
import { View, type ViewProps } from "react-native"

/**
 * FlashList 2.0 throws on a layout event whose index is past the end of its data. An event can
 * arrive after its row was removed, so it goes only to the current handler of a mounted cell.
 */
export function ListCell({ onLayout, ...props }: ViewProps) {
	const currentHandler = useRef(onLayout)
	useLayoutEffect(() => {
		currentHandler.current = onLayout
		return () => {
			currentHandler.current = undefined
		}
	}, [onLayout])
	return <View {...props} onLayout={(event) => currentHandler.current?.(event)} />
}
