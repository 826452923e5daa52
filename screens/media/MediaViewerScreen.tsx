import { useIsFocused } from "@react-navigation/native"
import { StatusBar } from "expo-status-bar"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { PhotoViewer } from "../../components/media/PhotoViewer"
import { VideoPlayer } from "../../components/media/VideoPlayer"
import { IconButton } from "../../components/ui/IconButton"
import { Row } from "../../components/ui/Stack"
import { Text } from "../../components/ui/Text"
import { capitalizeFirstLetter } from "../../helpers/text"
import { spacing } from "../../helpers/theme"
import { createThemedStyles } from "../../hooks/useTheme"
import type { ScreenProps } from "../../types/navigation"

export function MediaViewerScreen({ navigation, route }: ScreenProps<"MediaViewer">) {
	const styles = useStyles()
	const { top, bottom } = useSafeAreaInsets()
	const isFocused = useIsFocused()
	const { media } = route.params
	const title = capitalizeFirstLetter(route.params.title ?? media.mediaType)
	return (
		<View onAccessibilityEscape={navigation.goBack} style={styles.screen}>
			{/* A notification can open a light screen over this one. */}
			{isFocused && <StatusBar style="light" />}
			<Row style={[styles.header, { paddingTop: top + spacing.xs }]}>
				<IconButton icon="close" label="Close" color="onMedia" onPress={navigation.goBack} />
				<Text
					role="heading"
					variant="subtitle"
					color="onMedia"
					numberOfLines={2}
					maxFontSizeMultiplier={1.5}
					style={styles.fill}
				>
					{title}
				</Text>
			</Row>
			{media.mediaType === "photo" ? (
				<PhotoViewer media={media} label={title} onDismiss={navigation.goBack} />
			) : (
				// The player stays below the header, which would otherwise cover its controls.
				<View style={[styles.fill, { marginBottom: bottom }]}>
					<VideoPlayer media={media} label={title} />
				</View>
			)}
		</View>
	)
}

const useStyles = createThemedStyles(({ colors }) => ({
	screen: { flex: 1, backgroundColor: colors.mediaBackground },
	header: {
		zIndex: 1,
		paddingLeft: spacing.xs,
		paddingRight: spacing.md,
		paddingBottom: spacing.xs,
		backgroundColor: colors.mediaScrim,
	},
	fill: { flex: 1 },
}))
