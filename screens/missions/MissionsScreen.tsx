import type { BottomTabNavigationProp } from "@react-navigation/bottom-tabs"
import { useNavigation, useRoute, type RouteProp } from "@react-navigation/native"
import { ClassTabScreen, Toolbar } from "../../components/layout/TabScreen"
import { MissionCard } from "../../components/missions/MissionCard"
import type { EmptyStateProps } from "../../components/ui/EmptyState"
import { List } from "../../components/ui/List"
import { QueryContent } from "../../components/ui/QueryContent"
import { SegmentedControl } from "../../components/ui/SegmentedControl"
import { Column } from "../../components/ui/Stack"
import { UploadCard } from "../../components/uploads/UploadCard"
import { useStudentMissions, type DisplayedMission } from "../../hooks/useStudentMissions"
import { needsAttention, useQueueItems } from "../../hooks/useUploadQueue"
import type { MissionSegment, TabParams } from "../../types/navigation"

const SEGMENTS = [
	{ value: "available", label: "Available" },
	{ value: "in_review", label: "In review" },
	{ value: "done", label: "Done" },
] as const

const EMPTY_STATES: Record<MissionSegment, EmptyStateProps> = {
	available: {
		icon: "flag",
		accent: "rose",
		title: "No missions right now",
		message: "New missions from your teacher show up here.",
	},
	in_review: {
		icon: "hourglass",
		accent: "sky",
		title: "Nothing in review",
		message: "Missions you send wait here for your teacher.",
	},
	done: {
		icon: "trophy",
		accent: "amber",
		title: "No missions done yet",
		message: "Finish a mission to earn your first points.",
	},
}

function getReviewTime({ attempts }: DisplayedMission): number {
	return Date.parse(attempts.at(-1)?.reviewedAt ?? "")
}

/** Done lists the latest approval first. Available ends with the missions without attempts left. */
function listSegmentMissions(
	missions: DisplayedMission[],
	segment: MissionSegment,
): DisplayedMission[] {
	const matches = missions.filter(({ status }) => status === segment)
	if (segment === "done")
		return matches.sort((first, second) => getReviewTime(second) - getReviewTime(first))
	if (segment === "in_review") return matches
	return [...matches, ...missions.filter(({ status }) => status === "attempt_limit_reached")]
}

function MissionList({ classId }: { classId: string }) {
	const navigation = useNavigation<BottomTabNavigationProp<TabParams, "Missions">>()
	const query = useStudentMissions(classId)
	const segment = useRoute<RouteProp<TabParams, "Missions">>().params?.segment ?? "available"
	const setSegment = (nextSegment: MissionSegment) => navigation.setParams({ segment: nextSegment })
	const failedItems = useQueueItems(
		"createSubmission",
		(write) => write.classId === classId,
	).filter(needsAttention)
	const segments = SEGMENTS.map((each) => ({
		...each,
		count: query.data?.filter(({ status }) => status === each.value).length,
	}))
	const emptyAction =
		segment === "available"
			? {
					label: "See my journey",
					onPress: () => navigation.navigate("Journey"),
				}
			: { label: "Find a mission", onPress: () => setSegment("available") }
	const header = (
		<Column gap="sm">
			{failedItems.map((item) => (
				<UploadCard key={item.id} item={item} />
			))}
		</Column>
	)

	return (
		<>
			<Toolbar>
				<SegmentedControl segments={segments} value={segment} onChange={setSegment} />
			</Toolbar>
			<QueryContent query={query} skeleton="cards">
				{(missions) => (
					<List
						key={segment}
						query={query}
						data={listSegmentMissions(missions, segment)}
						keyExtractor={({ releaseId }) => releaseId}
						renderItem={({ item }) => <MissionCard mission={item} />}
						header={failedItems.length > 0 ? header : undefined}
						empty={{ ...EMPTY_STATES[segment], action: emptyAction }}
					/>
				)}
			</QueryContent>
		</>
	)
}

export function MissionsScreen() {
	return (
		<ClassTabScreen title="Missions">{({ id }) => <MissionList classId={id} />}</ClassTabScreen>
	)
}
