import Animated, { FadeInUp } from "react-native-reanimated"
import { radius, spacing } from "../../helpers/theme"
import { useAnnouncement } from "../../hooks/useAnnouncement"
import { createThemedStyles } from "../../hooks/useTheme"
import { Button } from "../ui/Button"

const LABEL = "New posts"

export function NewPostsPill({ onPress }: { onPress(): void }) {
	const styles = useStyles()
	useAnnouncement(LABEL)
	return (
		<Animated.View entering={FadeInUp.duration(200)} style={styles.position}>
			<Button label={LABEL} icon="arrow-up" isCompact onPress={onPress} style={styles.pill} />
		</Animated.View>
	)
}

const useStyles = createThemedStyles(({ shadows }) => ({
	position: { position: "absolute", top: spacing.sm, alignSelf: "center" },
	pill: { borderRadius: radius.pill, boxShadow: shadows.raised },
}))
