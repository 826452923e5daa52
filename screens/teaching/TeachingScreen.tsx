import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs"
import { useNavigation, useRoute } from "@react-navigation/native"
import { ClassTabScreen, Toolbar } from "../../components/layout/TabScreen"
import { ReviewQueueSection } from "../../components/review/ReviewQueueSection"
import { RosterExportButton } from "../../components/roster/RosterExportButton"
import { RosterSection } from "../../components/roster/RosterSection"
import { ClassMissionsSection } from "../../components/teaching/ClassMissionsSection"
import { SegmentedControl } from "../../components/ui/SegmentedControl"
import { useProfile } from "../../hooks/useProfile"
import { useReviewQueue } from "../../hooks/useReviewQueue"
import type { TabParams, TeachingSection } from "../../types/navigation"

type TabProps = BottomTabScreenProps<TabParams, "Teaching">

interface TeachingSectionsProps {
	classId: string
	section: TeachingSection
	hasRoster: boolean
}

function TeachingSections({ classId, section, hasRoster }: TeachingSectionsProps) {
	const navigation = useNavigation<TabProps["navigation"]>()
	const { pendingCount } = useReviewQueue(classId)
	return (
		<>
			<Toolbar>
				<SegmentedControl<TeachingSection>
					segments={[
						{ value: "missions", label: "Missions" },
						{ value: "review", label: "Review queue", count: pendingCount },
						...(hasRoster ? [{ value: "roster", label: "Roster" } as const] : []),
					]}
					value={section}
					onChange={(value) => navigation.setParams({ section: value })}
				/>
			</Toolbar>
			{section === "missions" && <ClassMissionsSection classId={classId} />}
			{section === "review" && <ReviewQueueSection classId={classId} />}
			{section === "roster" && <RosterSection classId={classId} />}
		</>
	)
}

/** A coordinator has no Roster tab, so the roster is a third section here. */
export function TeachingScreen() {
	const section = useRoute<TabProps["route"]>().params?.section ?? "missions"
	const isCoordinator = useProfile().role === "coordinator"
	return (
		<ClassTabScreen
			title={isCoordinator ? "Teaching" : "Missions"}
			actions={section === "roster" && <RosterExportButton />}
		>
			{({ id }) => <TeachingSections classId={id} section={section} hasRoster={isCoordinator} />}
		</ClassTabScreen>
	)
}
