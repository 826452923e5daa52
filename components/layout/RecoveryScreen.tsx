import { SafeAreaView } from "react-native-safe-area-context"
import { createThemedStyles } from "../../hooks/useTheme"
import { EmptyState } from "../ui/EmptyState"
import { ScrollContent } from "../ui/ScrollContent"

export function RecoveryScreen({ onRestart }: { onRestart: () => void }) {
	const styles = useStyles()
	return (
		<SafeAreaView style={styles.screen}>
			<ScrollContent>
				<EmptyState
					icon="bandage"
					accent="amber"
					isFailure
					title="Something went wrong"
					message="Your work is still saved on this phone."
					action={{ label: "Start again", icon: "refresh", onPress: onRestart }}
				/>
			</ScrollContent>
		</SafeAreaView>
	)
}

const useStyles = createThemedStyles(({ colors }) => ({
	screen: { flex: 1, backgroundColor: colors.background },
}))
