import { useNavigation } from "@react-navigation/native"
import { use, type ReactNode } from "react"
import { View } from "react-native"
import { KeyboardStickyView } from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { spacing } from "../../helpers/theme"
import { SessionContext } from "../../hooks/useSession"
import { createThemedStyles } from "../../hooks/useTheme"
import { IconButton } from "../ui/IconButton"
import { Text } from "../ui/Text"
import { HeaderBar } from "./HeaderBar"
import { OfflineBanner } from "./OfflineBanner"

interface DetailScreenProps {
	title: string
	headerRight?: ReactNode
	/** The main action, fixed above the keyboard and the safe area. */
	footer?: ReactNode
	children: ReactNode
}

/** The frame of every screen outside the tabs. */
export function DetailScreen({ title, headerRight, footer, children }: DetailScreenProps) {
	const styles = useStyles()
	const navigation = useNavigation()
	const { bottom } = useSafeAreaInsets()
	const isSignedIn = use(SessionContext) !== null
	return (
		<View style={[styles.screen, !footer && { paddingBottom: bottom }]}>
			<HeaderBar>
				<IconButton icon="chevron-back" label="Back" variant="disc" onPress={navigation.goBack} />
				<Text
					role="heading"
					variant="subtitle"
					numberOfLines={1}
					maxFontSizeMultiplier={1.5}
					style={styles.title}
				>
					{title}
				</Text>
				{headerRight}
			</HeaderBar>
			{isSignedIn && <OfflineBanner />}
			<View style={styles.content}>{children}</View>
			{!!footer && (
				<KeyboardStickyView offset={{ opened: bottom }}>
					<View style={[styles.footer, { paddingBottom: bottom + spacing.sm }]}>{footer}</View>
				</KeyboardStickyView>
			)}
		</View>
	)
}

const useStyles = createThemedStyles(({ colors }) => ({
	screen: { flex: 1, backgroundColor: colors.background },
	title: { flex: 1, marginLeft: spacing.xxs },
	content: { flex: 1 },
	footer: {
		gap: spacing.xs,
		paddingHorizontal: spacing.md,
		paddingTop: spacing.sm,
		borderTopWidth: 1,
		borderTopColor: colors.border,
		backgroundColor: colors.surface,
	},
}))
