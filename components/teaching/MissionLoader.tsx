import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useClassMissions, type ClassMission } from "../../hooks/useClassMissions"
import { DetailScreen } from "../layout/DetailScreen"
import { EmptyState } from "../ui/EmptyState"
import { QueryContent } from "../ui/QueryContent"
import { ScrollContent } from "../ui/ScrollContent"

interface MissionLoaderProps {
	title: string
	classId: string
	missionId: string
	/** Renders the whole screen. */
	children: (mission: ClassMission) => ReactNode
}

/** Finds a mission in the class's cached list, so that its screens open offline. */
export function MissionLoader({ title, classId, missionId, children }: MissionLoaderProps) {
	const navigation = useNavigation()
	const query = useClassMissions(classId)
	const mission = query.data?.find((each) => each.missionId === missionId)
	if (mission) return children(mission)
	return (
		<DetailScreen title={title}>
			<QueryContent query={query} skeleton="cards">
				{() => (
					<ScrollContent>
						<EmptyState
							icon="flag"
							accent="neutral"
							isFailure
							title="This mission is no longer available"
							action={{ label: "Go back", onPress: navigation.goBack }}
						/>
					</ScrollContent>
				)}
			</QueryContent>
		</DetailScreen>
	)
}
