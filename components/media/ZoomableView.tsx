import type { ReactNode } from "react"
import { StyleSheet, useWindowDimensions, View } from "react-native"
import { Gesture, GestureDetector } from "react-native-gesture-handler"
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"
import { clampZoom, scaleZoom, type Size } from "../../helpers/zoom"

interface ZoomableViewProps {
	/** The dimensions of the image that `children` fit into the window. */
	imageSize: Size
	label: string
	onDismiss: () => void
	children: ReactNode
}

const DOUBLE_TAP_SCALE = 2.5
const DISMISS_DISTANCE = 120

/** Fills the window. Pinch or double-tap to zoom, and drag to pan or, at the original size, to dismiss. */
export function ZoomableView({ imageSize, label, onDismiss, children }: ZoomableViewProps) {
	const viewport = useWindowDimensions()
	const zoom = useSharedValue({ x: 0, y: 0, scale: 1 })
	const dismissOffset = useSharedValue(0)

	const pinch = Gesture.Pinch()
		.withTestId("photo-pinch")
		.onChange(({ scaleChange, focalX, focalY }) => {
			const focus = { x: focalX, y: focalY }
			const scaledZoom = scaleZoom(zoom.get(), zoom.get().scale * scaleChange, focus, viewport)
			zoom.set(clampZoom(scaledZoom, imageSize, viewport))
		})
	const pan = Gesture.Pan()
		.withTestId("photo-pan")
		.averageTouches(true)
		.onChange(({ changeX, changeY, numberOfPointers }) => {
			const { x, y, scale } = zoom.get()
			const isDismissing = scale === 1 && numberOfPointers === 1
			dismissOffset.set(isDismissing ? dismissOffset.get() + changeY : 0)
			zoom.set(clampZoom({ x: x + changeX, y: y + changeY, scale }, imageSize, viewport))
		})
		.onEnd((_event, isCompleted) => {
			if (isCompleted && Math.abs(dismissOffset.get()) > DISMISS_DISTANCE) scheduleOnRN(onDismiss)
			else dismissOffset.set(withTiming(0))
		})
	const doubleTap = Gesture.Tap()
		.withTestId("photo-double-tap")
		.numberOfTaps(2)
		.onStart((focus) => {
			const scale = zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE
			const { x, y } = clampZoom(scaleZoom(zoom.get(), scale, focus, viewport), imageSize, viewport)
			zoom.set(withTiming({ x, y, scale }))
		})
	const zoomStyle = useAnimatedStyle(() => {
		const { x, y, scale } = zoom.get()
		return { transform: [{ translateX: x }, { translateY: y + dismissOffset.get() }, { scale }] }
	})

	return (
		<GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan))}>
			<View accessible role="img" aria-label={label} collapsable={false} style={styles.viewport}>
				<Animated.View testID="zoomed-content" style={[StyleSheet.absoluteFill, zoomStyle]}>
					{children}
				</Animated.View>
			</View>
		</GestureDetector>
	)
}

const styles = StyleSheet.create({
	viewport: { position: "absolute", inset: 0, overflow: "hidden" },
})
