import { countDaysFromToday, formatDate, formatTime } from "../../helpers/dates"
import { spacing } from "../../helpers/theme"
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout"
import { useIsOnline, useSession } from "../../hooks/useSession"
import { createThemedStyles } from "../../hooks/useTheme"
import { Icon } from "../ui/Icon"
import { Row } from "../ui/Stack"
import { Text } from "../ui/Text"

function describeSaveTime(savedAt: number): string {
	const isToday = countDaysFromToday(savedAt) === 0
	return isToday ? `at ${formatTime(savedAt)}` : `on ${formatDate(savedAt)}`
}

export function OfflineBanner() {
	const styles = useStyles()
	const isOnline = useIsOnline()
	const savedAt = useSession().cache.getLastSaveTime()
	const prefix = useIsCompactLayout() ? "last online" : "showing what was saved"
	if (isOnline) return null
	return (
		<Row role="status" style={styles.banner}>
			<Icon name="cloud-offline" size={18} color="onInverseSurface" isInline />
			<Text
				variant="small"
				color="onInverseSurface"
				maxFontSizeMultiplier={1.4}
				style={styles.message}
			>
				<Text
					variant="small"
					weight="extraBold"
					color="onInverseSurface"
					maxFontSizeMultiplier={1.4}
				>
					Offline
				</Text>
				{savedAt !== undefined && ` · ${prefix} ${describeSaveTime(savedAt)}`}
			</Text>
		</Row>
	)
}

const useStyles = createThemedStyles(({ colors }) => ({
	banner: {
		paddingHorizontal: spacing.md,
		paddingVertical: spacing.xs,
		backgroundColor: colors.inverseSurface,
	},
	message: { flex: 1 },
}))
