import type { ReactNode } from "react"
import { ScrollView } from "react-native"
import Animated, { SlideInDown } from "react-native-reanimated"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { radius, spacing } from "../../helpers/theme"
import { createThemedStyles } from "../../hooks/useTheme"
import { IconButton } from "./IconButton"
import { Overlay } from "./Overlay"
import { Row } from "./Stack"
import { Text } from "./Text"

export interface SheetProps {
	title: string
	isOpen: boolean
	onClose: () => void
	children: ReactNode
}

/** A bottom sheet for choices. Anything that needs the keyboard is a screen. */
export function Sheet({ title, isOpen, onClose, children }: SheetProps) {
	const styles = useStyles()
	const { bottom } = useSafeAreaInsets()
	if (!isOpen) return null
	return (
		<Overlay label={title} onClose={onClose} style={styles.overlay}>
			<Animated.View entering={SlideInDown.duration(200)} style={styles.sheet}>
				<Row style={styles.header}>
					<Text role="heading" variant="subtitle" numberOfLines={3} style={styles.title}>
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
				<ScrollView
					contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.lg }]}
				>
					{children}
				</ScrollView>
			</Animated.View>
		</Overlay>
	)
}

const useStyles = createThemedStyles(({ colors }) => ({
	overlay: { justifyContent: "flex-end" },
	sheet: {
		maxHeight: "85%",
		borderTopLeftRadius: radius.sheet,
		borderTopRightRadius: radius.sheet,
		backgroundColor: colors.surface,
	},
	header: { padding: spacing.md, paddingLeft: spacing.lg, paddingBottom: spacing.xs },
	title: { flex: 1 },
	content: { gap: spacing.xs, paddingHorizontal: spacing.lg },
}))
