import type { ReactNode } from "react"
import { ScrollView, View } from "react-native"
import { Gesture, GestureDetector } from "react-native-gesture-handler"
import Animated, {
	SlideInDown,
	useAnimatedStyle,
	useSharedValue,
	withTiming,
} from "react-native-reanimated"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { radius, spacing } from "../../helpers/theme"
import { createThemedStyles } from "../../hooks/useTheme"
import { IconButton } from "./IconButton"
import { Overlay } from "./Overlay"
import { Row } from "./Stack"
import { Text } from "./Text"

const CLOSING_DRAG_DISTANCE = 64

export interface SheetProps {
	title: string
	isOpen: boolean
	onClose: () => void
	/** Stays in view while `children` scroll. */
	footer?: ReactNode
	children: ReactNode
}

/** A bottom sheet for choices. Anything that needs the keyboard is a screen. */
export function Sheet({ isOpen, ...props }: SheetProps) {
	return isOpen && <OpenSheet {...props} />
}

function OpenSheet({ title, onClose, footer, children }: Omit<SheetProps, "isOpen">) {
	const styles = useStyles()
	const { top, bottom } = useSafeAreaInsets()
	const dragOffset = useSharedValue(0)
	const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }))
	const drag = Gesture.Pan()
		.withTestId("sheet-drag")
		.activeOffsetY(spacing.xs)
		.runOnJS(true)
		.onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
		.onEnd(({ translationY }) => {
			if (translationY > CLOSING_DRAG_DISTANCE) onClose()
			else dragOffset.set(withTiming(0))
		})

	return (
		<Overlay
			label={title}
			onClose={onClose}
			style={[styles.overlay, { paddingTop: top + spacing.lg }]}
		>
			<Animated.View entering={SlideInDown.duration(200)} style={styles.frame}>
				<Animated.View style={[styles.sheet, { paddingBottom: bottom }, dragStyle]}>
					<GestureDetector gesture={drag}>
						<View collapsable={false}>
							<View style={styles.grabber} />
							<Row style={styles.header}>
								<Text
									role="heading"
									variant="subtitle"
									numberOfLines={3}
									maxFontSizeMultiplier={1.5}
									style={styles.title}
								>
									{title}
								</Text>
								<IconButton
									icon="close"
									label="Close"
									variant="disc"
									color="textMuted"
									onPress={onClose}
								/>
							</Row>
						</View>
					</GestureDetector>
					<ScrollView
						alwaysBounceVertical={false}
						contentContainerStyle={[styles.content, !footer && styles.lastSection]}
					>
						{children}
					</ScrollView>
					{!!footer && <View style={styles.footer}>{footer}</View>}
				</Animated.View>
			</Animated.View>
		</Overlay>
	)
}

const useStyles = createThemedStyles(({ colors, accents }) => ({
	overlay: { justifyContent: "flex-end" },
	frame: { flexShrink: 1 },
	sheet: {
		flexShrink: 1,
		borderTopLeftRadius: radius.sheet,
		borderTopRightRadius: radius.sheet,
		backgroundColor: colors.surface,
	},
	grabber: {
		alignSelf: "center",
		width: 40,
		height: 4,
		marginTop: spacing.xs,
		borderRadius: radius.pill,
		backgroundColor: accents.neutral.fill,
	},
	header: {
		paddingTop: spacing.xxs,
		paddingRight: spacing.md,
		paddingBottom: spacing.xs,
		paddingLeft: spacing.lg,
	},
	title: { flex: 1, paddingVertical: spacing.xs },
	content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
	lastSection: { paddingBottom: spacing.lg },
	footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
}))
