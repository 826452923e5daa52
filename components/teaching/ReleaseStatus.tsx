import { View } from "react-native"
import { getReleaseStatus } from "../../helpers/releases"
import { radius } from "../../helpers/theme"
import { useClass } from "../../hooks/useActiveClass"
import type { ClassMission } from "../../hooks/useClassMissions"
import { createThemedStyles } from "../../hooks/useTheme"
import { Badge } from "../ui/Badge"
import { isVisibleToStudents } from "./releaseState"

const STATUS_BADGES = {
	scheduled: { label: "Scheduled", accent: "sky" },
	open: { label: "Open", accent: "green" },
	pastDue: { label: "Past due", accent: "neutral" },
} as const

/** Renders nothing for a send that opens at once and has not reached the server. */
export function ReleaseStatusBadge({
	classId,
	mission,
}: {
	classId: string
	mission: ClassMission
}) {
	const isArchived = useClass(classId)?.archived
	if (!mission.release) return null
	if (isArchived) return <Badge label="Closed" icon="archive-outline" />
	const status = getReleaseStatus(mission.release)
	if (status !== "scheduled" && !isVisibleToStudents(mission)) return null
	return <Badge {...STATUS_BADGES[status]} />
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
