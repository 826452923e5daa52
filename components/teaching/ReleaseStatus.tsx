import { View } from "react-native"
import { getReleaseStatus, type ReleaseDates } from "../../helpers/releases"
import { radius } from "../../helpers/theme"
import type { ClassMission } from "../../hooks/useClassMissions"
import { createThemedStyles } from "../../hooks/useTheme"
import { Badge } from "../ui/Badge"

const STATUS_BADGES = {
	scheduled: { label: "Scheduled", accent: "sky" },
	open: { label: "Open", accent: "green" },
	pastDue: { label: "Past due", accent: "neutral" },
} as const

export function ReleaseStatusBadge({ release }: { release: ReleaseDates }) {
	return <Badge {...STATUS_BADGES[getReleaseStatus(release)]} />
}

/** Approved, then submitted but not approved, as shares of the class. */
export function SubmissionBar({ mission }: { mission: ClassMission }) {
	const styles = useStyles()
	const { studentCount, submittedCount, approvedCount } = mission
	return (
		<View
			accessible
			role="img"
			aria-label={`${approvedCount} of ${studentCount} approved`}
			style={styles.track}
		>
			<View style={[styles.approved, { flex: approvedCount }]} />
			<View style={[styles.submitted, { flex: submittedCount - approvedCount }]} />
			<View style={{ flex: studentCount - submittedCount }} />
		</View>
	)
}

const useStyles = createThemedStyles(({ colors, accents }) => ({
	track: {
		flexDirection: "row",
		height: 12,
		overflow: "hidden",
		borderRadius: radius.pill,
		backgroundColor: colors.border,
	},
	approved: { backgroundColor: accents.green.fill },
	submitted: { backgroundColor: accents.amber.fill },
}))
