import { View } from "react-native"
import { spacing } from "../../helpers/theme"
import { useAnnouncement } from "../../hooks/useAnnouncement"
import { createThemedStyles } from "../../hooks/useTheme"
import { Button } from "../ui/Button"
import { Icon, type IconName } from "../ui/Icon"
import { Text } from "../ui/Text"

interface MediaMessageProps {
	icon: IconName
	message: string
	onRetry?: () => void
}

/** Covers a media frame to say why nothing shows or plays. */
export function MediaMessage({ icon, message, onRetry }: MediaMessageProps) {
	const styles = useStyles()
	useAnnouncement(message)
	return (
		<View style={styles.scrim}>
			<Icon name={icon} size={28} color="onMedia" />
			<Text weight="extraBold" color="onMedia" align="center" maxFontSizeMultiplier={1.3}>
				{message}
			</Text>
			{onRetry && (
				<Button label="Retry" icon="refresh" variant="surface" isCompact onPress={onRetry} />
			)}
		</View>
	)
}

const useStyles = createThemedStyles(({ colors }) => ({
	scrim: {
		position: "absolute",
		inset: 0,
		alignItems: "center",
		justifyContent: "center",
		gap: spacing.xxs,
		padding: spacing.xs,
		backgroundColor: colors.mediaScrim,
	},
}))
