import { useNavigation } from "@react-navigation/native"
import { StyleSheet, View } from "react-native"
import { spacing } from "../../helpers/theme"
import { useClassMissions, type ClassMission } from "../../hooks/useClassMissions"
import { useMissionReviews } from "../../hooks/useMissionReviews"
import { useProfile } from "../../hooks/useProfile"
import { useRefreshOnReturn } from "../../hooks/useRefreshOnReturn"
import type { Schemas } from "../../types/records"
import type { EmptyStateProps } from "../ui/EmptyState"
import { List } from "../ui/List"
import { QueryContent } from "../ui/QueryContent"
import { SectionHeader } from "../ui/SectionHeader"
import { ClassMissionCard } from "./ClassMissionCard"

type MissionRow = ClassMission | Schemas["ValueSummary"]

/** Puts each value before its first mission. `missions` is in journey order. */
function insertValueRows(missions: ClassMission[]): MissionRow[] {
	return missions.flatMap<MissionRow>((mission, index) =>
		mission.value.id === missions[index - 1]?.value.id ? [mission] : [mission.value, mission],
	)
}

export function ClassMissionsSection({ classId }: { classId: string }) {
	const navigation = useNavigation()
	const query = useClassMissions(classId)
	useRefreshOnReturn(query.refresh)
	const reviews = useMissionReviews(classId)
	const isCoordinator = useProfile().role === "coordinator"
	const empty: EmptyStateProps = {
		icon: "flag",
		accent: "rose",
		title: "No missions yet",
		message: isCoordinator
			? "Build the values journey, then send its missions from here."
			: "Your coordinator builds the missions that you send.",
		action: isCoordinator
			? { label: "Add missions", onPress: () => navigation.navigate("MissionList") }
			: { label: "Check again", icon: "refresh", onPress: query.refresh },
	}

	function renderRow({ item, index }: { item: MissionRow; index: number }) {
		if (!("missionId" in item)) {
			return (
				<View style={index > 0 && styles.laterValue}>
					<SectionHeader title={item.name} icon={item.icon} accent={item.accentColor} />
				</View>
			)
		}
		return (
			<ClassMissionCard
				classId={classId}
				mission={item}
				pendingCount={reviews.countPending(item)}
				onReview={() => reviews.startReview(item)}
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

const styles = StyleSheet.create({ laterValue: { paddingTop: spacing.sm } })
