import { useNavigation } from "@react-navigation/native"
import type { ActiveClass } from "../../hooks/useActiveClass"
import { useClassMissions, type ClassMission } from "../../hooks/useClassMissions"
import { useProfile } from "../../hooks/useProfile"
import type { ReviewQueue } from "../../hooks/useReviewQueue"
import type { Schemas } from "../../types/records"
import type { EmptyStateProps } from "../ui/EmptyState"
import { List } from "../ui/List"
import { QueryContent } from "../ui/QueryContent"
import { SectionHeader } from "../ui/SectionHeader"
import { ClassMissionCard } from "./ClassMissionCard"

type MissionRow = ClassMission | Schemas["ValueSummary"]

interface ClassMissionsSectionProps {
	schoolClass: ActiveClass
	reviewQueue: ReviewQueue
	onShowReviewQueue: () => void
}

/** Puts each value before its first mission. `missions` is in journey order. */
function insertValueRows(missions: ClassMission[]): MissionRow[] {
	return missions.flatMap<MissionRow>((mission, index) =>
		mission.value.id === missions[index - 1]?.value.id ? [mission] : [mission.value, mission],
	)
}

export function ClassMissionsSection({
	schoolClass,
	reviewQueue,
	onShowReviewQueue,
}: ClassMissionsSectionProps) {
	const navigation = useNavigation()
	const query = useClassMissions(schoolClass.id)
	const isCoordinator = useProfile().role === "coordinator"
	const empty: EmptyStateProps = {
		icon: "flag",
		accent: "rose",
		title: "No missions yet",
		message: isCoordinator
			? "Build the values journey, then send its missions from here."
			: "Your coordinator builds the values journey. Its missions show here.",
		action: isCoordinator
			? { label: "Add missions", onPress: () => navigation.navigate("MissionList") }
			: { label: "Check again", icon: "refresh", onPress: query.refresh },
	}

	function startReview(releaseId: string | undefined): void {
		const oldest = reviewQueue.data?.find((submission) => submission.releaseId === releaseId)
		if (!oldest) return onShowReviewQueue()
		navigation.navigate("Review", { classId: schoolClass.id, releaseId, submissionId: oldest.id })
	}

	function renderRow({ item }: { item: MissionRow }) {
		if (!("missionId" in item)) {
			return <SectionHeader title={item.name} icon={item.icon} accent={item.accentColor} />
		}
		const releaseId = item.release?.id
		const reviewed = reviewQueue.reviewedSubmissions.filter((each) => each.releaseId === releaseId)
		return (
			<ClassMissionCard
				mission={item}
				schoolClass={schoolClass}
				reviewCount={schoolClass.archived ? 0 : item.pendingCount - reviewed.length}
				onReview={() => startReview(releaseId)}
			/>
		)
	}

	return (
		<QueryContent query={query} skeleton="cards">
			{(missions) => (
				<List
					query={query}
					data={insertValueRows(missions)}
					keyExtractor={(row) => ("missionId" in row ? row.missionId : row.id)}
					getItemType={(row) => ("missionId" in row ? "mission" : "value")}
					renderItem={renderRow}
					empty={empty}
				/>
			)}
		</QueryContent>
	)
}
