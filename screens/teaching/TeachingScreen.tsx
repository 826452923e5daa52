import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs"
import { useNavigation, useRoute } from "@react-navigation/native"
import { ClassTabScreen, Toolbar } from "../../components/layout/TabScreen"
import { ReviewQueueSection } from "../../components/review/ReviewQueueSection"
import { RosterExportButton } from "../../components/roster/RosterExportButton"
import { RosterSection } from "../../components/roster/RosterSection"
import { ClassMissionsSection } from "../../components/teaching/ClassMissionsSection"
import { SegmentedControl } from "../../components/ui/SegmentedControl"
import type { ActiveClass } from "../../hooks/useActiveClass"
import { useProfile } from "../../hooks/useProfile"
import { useReviewQueue } from "../../hooks/useReviewQueue"
import type { TabParams, TeachingSection } from "../../types/navigation"

type TabProps = BottomTabScreenProps<TabParams, "Teaching">

interface TeachingSectionsProps {
	schoolClass: ActiveClass
	section: TeachingSection
	hasRoster: boolean
}

function TeachingSections({ schoolClass, section, hasRoster }: TeachingSectionsProps) {
	const navigation = useNavigation<TabProps["navigation"]>()
	const reviewQueue = useReviewQueue(schoolClass.id)
	return (
		<>
			<Toolbar>
				<SegmentedControl<TeachingSection>
					segments={[
						{ value: "missions", label: "Missions" },
						{ value: "review", label: "Review queue", count: reviewQueue.pendingCount },
						...(hasRoster ? [{ value: "roster", label: "Roster" } as const] : []),
					]}
					value={section}
					onChange={(value) => navigation.setParams({ section: value })}
				/>
			</Toolbar>
			{section === "missions" && (
				<ClassMissionsSection
					schoolClass={schoolClass}
					reviewQueue={reviewQueue}
					onShowReviewQueue={() => navigation.setParams({ section: "review" })}
				/>
			)}
			{section === "review" && <ReviewQueueSection classId={schoolClass.id} />}
			{section === "roster" && <RosterSection classId={schoolClass.id} />}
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
			{(schoolClass) => (
				<TeachingSections schoolClass={schoolClass} section={section} hasRoster={isCoordinator} />
			)}
		</ClassTabScreen>
	)
}
